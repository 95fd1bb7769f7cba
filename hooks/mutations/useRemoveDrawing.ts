import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';

/** Deletes the drawing with the given id, or leaves it when it belongs to someone else. */
export const useRemoveDrawing = (): UseMutationResult<void, Error, string> => {
    const { library } = useRuntime();
    return useMutation({ mutationFn: (drawingId) => library.removeDrawing(drawingId) });
};
