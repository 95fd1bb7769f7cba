import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { revokeToken } from '@/api/actions/revokeToken';
import { isTransientError } from '@/api/errors';
import { useRuntime } from '@/hooks/useRuntime';

/** Signs out at once, also offline. The token is revoked when the server can be reached. */
export const useSignOut = (): UseMutationResult<void, Error, void> => {
    const { auth, createTokenClient } = useRuntime();

    const revocation = useMutation({
        mutationFn: (token: string | null) => revokeToken(createTokenClient(token)),
        networkMode: 'offlineFirst',
        retry: (_, error) => isTransientError(error),
    });

    return useMutation({
        mutationFn: async () => {
            const { token } = auth.getState();
            await auth.endSession();
            revocation.mutate(token);
        },
    });
};
