import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateUsername } from '@/api/actions/updateUsername';
import { useRuntime } from '@/hooks/useRuntime';

/** Gives the new account that `token` belongs to its username, and starts its session. */
export const useCompleteSignUp = (token: string): UseMutationResult<void, Error, string> => {
    const { auth, createTokenClient } = useRuntime();

    return useMutation({
        mutationFn: async (username) => {
            const user = await updateUsername(createTokenClient(token), username);
            await auth.startSession(token, { ...user, username });
        },
    });
};
