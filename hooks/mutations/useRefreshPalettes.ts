import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

export const useRefreshPalettes = (): UseMutationResult<void, Error, void> => {
    const { palettes } = useRuntime();
    const { showError } = useToast();

    return useMutation({
        mutationFn: palettes.refreshPalettes,
        onError: (error) => showError(error),
    });
};
