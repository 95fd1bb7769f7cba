import type { UseMutationResult } from '@tanstack/react-query';

import { revertParticipant } from '@/api/actions/revertParticipant';
import type { Schemas } from '@/api/types';
import { useParticipantMutation } from '@/hooks/mutations/useParticipantMutation';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

export const useRevertParticipant = ({
    drawingId,
    userId,
    username,
}: Schemas['Participant']): UseMutationResult<void, Error, void> => {
    const formatMessage = useFormatMessage();
    const { longTimeoutApi } = useRuntime();
    const { showToast } = useToast();

    return useParticipantMutation(drawingId, async () => {
        const result = await revertParticipant(longTimeoutApi, drawingId, userId);
        const messageId =
            result.skippedCount > 0 ? 'participant.revert.partial' : 'participant.revert.done';
        showToast({ message: formatMessage(messageId, { username, ...result }) });
    });
};
