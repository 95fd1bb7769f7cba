import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

export const useRefreshDrawings = (): UseMutationResult<void, Error, void> => {
    const { library } = useRuntime();
    const { showError } = useToast();

    return useMutation({
        mutationFn: () => library.refreshDrawings(),
        onError: (error) => showError(error),
    });
};
