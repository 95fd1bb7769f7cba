import type { UseMutationResult } from '@tanstack/react-query';

import { updateParticipant } from '@/api/actions/updateParticipant';
import type { Schemas } from '@/api/types';
import { useParticipantMutation } from '@/hooks/mutations/useParticipantMutation';
import { useRuntime } from '@/hooks/useRuntime';

type Participant = Schemas['Participant'];

export const useUpdateParticipant = ({
    drawingId,
    userId,
}: Participant): UseMutationResult<Participant, Error, Schemas['UpdateParticipantRequest']> => {
    const { api } = useRuntime();
    return useParticipantMutation(drawingId, (update) =>
        updateParticipant(api, drawingId, userId, update),
    );
};
