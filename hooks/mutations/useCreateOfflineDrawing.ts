import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';
import type { NewOfflineDrawing } from '@/sync/library/types';

/** Resolves with the new drawing's id. */
export const useCreateOfflineDrawing = (): UseMutationResult<string, Error, NewOfflineDrawing> => {
    const { library } = useRuntime();
    return useMutation({ mutationFn: (drawing) => library.createOfflineDrawing(drawing) });
};
