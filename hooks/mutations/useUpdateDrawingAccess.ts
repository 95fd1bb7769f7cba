import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateDrawing } from '@/api/actions/updateDrawing';
import type { Schemas } from '@/api/types';
import { getRoomQueryKey } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

type AccessUpdate = Pick<Schemas['UpdateDrawingRequest'], 'visibility' | 'newcomerRole'>;

export const useUpdateDrawingAccess = (
    drawingId: string,
): UseMutationResult<Schemas['Drawing'], Error, AccessUpdate> => {
    const { api, queryClient } = useRuntime();
    const { showError } = useToast();

    return useMutation({
        mutationFn: (update) => updateDrawing(api, drawingId, update),
        onSuccess: (drawing) =>
            queryClient.setQueryData(getRoomQueryKey(drawingId, 'drawing'), drawing),
        onError: (error) => showError(error),
    });
};
