import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getRoomQueryKey } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

/** The base of the owner's actions on a participant: it shows a failure and reloads the lists. */
export const useParticipantMutation = <Result, Variables = void>(
    drawingId: string,
    mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> => {
    const { queryClient } = useRuntime();
    const { showError } = useToast();
    const queryKey = getRoomQueryKey(drawingId, 'participants');

    return useMutation({
        mutationFn,
        onSuccess: () => void queryClient.invalidateQueries({ queryKey }),
        onError: (error) => showError(error),
    });
};
