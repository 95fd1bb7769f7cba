import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { verifySignInCode } from '@/api/actions/verifySignInCode';
import { hasUsername } from '@/context/authStore';
import { useRuntime } from '@/hooks/useRuntime';

export type Verification = { token: string; isUsernameRequired: boolean };

/** Signs a returning member in. A new account's session starts once it has a username. */
export const useVerifySignInCode = (
    email: string,
): UseMutationResult<Verification, Error, string> => {
    const { auth, createTokenClient } = useRuntime();

    return useMutation({
        mutationFn: async (code) => {
            const { token, user } = await verifySignInCode(createTokenClient(null), email, code);
            if (hasUsername(user)) await auth.startSession(token, user);
            return { token, isUsernameRequired: !hasUsername(user) };
        },
    });
};
