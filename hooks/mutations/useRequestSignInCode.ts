import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode } from '@/api/actions/requestSignInCode';
import { useRuntime } from '@/hooks/useRuntime';

export const useRequestSignInCode = (): UseMutationResult<void, Error, string> => {
    const { createTokenClient } = useRuntime();
    return useMutation({
        mutationFn: (email) => requestSignInCode(createTokenClient(null), email),
    });
};
