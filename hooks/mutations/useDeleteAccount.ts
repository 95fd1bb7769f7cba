import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '@/api/actions/deleteAccount';
import { useRuntime } from '@/hooks/useRuntime';

export const DELETE_ACCOUNT_KEY = ['deleteAccount'];

export const useDeleteAccount = (): UseMutationResult<void, Error, string> => {
    const { api, auth, library, palettes } = useRuntime();

    return useMutation({
        mutationKey: DELETE_ACCOUNT_KEY,
        mutationFn: async (userId) => {
            await deleteAccount(api);
            await auth.endSession();
            await library.removeUserData(userId);
            await palettes.removeUserData(userId);
        },
    });
};
