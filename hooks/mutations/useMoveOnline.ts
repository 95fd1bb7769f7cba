import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';

/** Starts or resumes moving the offline drawing with the given id. Resolves with its new id. */
export const useMoveOnline = (): UseMutationResult<string, Error, string> => {
    const { auth, library } = useRuntime();

    return useMutation({
        mutationFn: (drawingId) =>
            library.moveOnline(drawingId, { isPro: auth.getState().user?.isPro ?? false }),
    });
};
