import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateUsername } from '@/api/actions/updateUsername';
import { useRuntime } from '@/hooks/useRuntime';

export const useUpdateUsername = (): UseMutationResult<void, Error, string> => {
    const { api, auth } = useRuntime();

    return useMutation({
        mutationFn: async (username) => auth.updateUser(await updateUsername(api, username)),
    });
};
