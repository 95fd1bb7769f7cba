import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { regenerateJoinCode } from '@/api/actions/regenerateJoinCode';
import type { Schemas } from '@/api/types';
import { getRoomQueryKey } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

export const useRegenerateJoinCode = (
    drawingId: string,
): UseMutationResult<Schemas['Drawing'], Error, void> => {
    const { api, queryClient } = useRuntime();
    const { showError } = useToast();

    return useMutation({
        mutationFn: () => regenerateJoinCode(api, drawingId),
        onSuccess: (drawing) =>
            queryClient.setQueryData(getRoomQueryKey(drawingId, 'drawing'), drawing),
        onError: (error) => showError(error),
    });
};
