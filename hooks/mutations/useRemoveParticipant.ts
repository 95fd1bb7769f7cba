import type { UseMutationResult } from '@tanstack/react-query';

import { removeParticipant } from '@/api/actions/removeParticipant';
import type { Schemas } from '@/api/types';
import { useParticipantMutation } from '@/hooks/mutations/useParticipantMutation';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

export const useRemoveParticipant = ({
    drawingId,
    userId,
    username,
}: Schemas['Participant']): UseMutationResult<void, Error, void> => {
    const formatMessage = useFormatMessage();
    const { api } = useRuntime();
    const { showToast } = useToast();

    return useParticipantMutation(drawingId, async () => {
        await removeParticipant(api, drawingId, userId);
        showToast({ message: formatMessage('participant.remove.done', { username }) });
    });
};
