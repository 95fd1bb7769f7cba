import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unblockUser } from '@/api/actions/unblockUser';
import type { Schemas } from '@/api/types';
import { ROOMS_KEY } from '@/context/roomQueries';
import { BLOCKED_USERS_KEY } from '@/hooks/queries/useBlockedUsersQuery';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

type BlockedUser = Schemas['BlockedUser'];

export const useUnblockUser = ({
    userId,
    username,
}: BlockedUser): UseMutationResult<void, Error, void> => {
    const formatMessage = useFormatMessage();
    const { api, queryClient } = useRuntime();
    const { showToast, showError } = useToast();

    return useMutation({
        mutationFn: () => unblockUser(api, userId),
        onSuccess: () => {
            queryClient.setQueryData<BlockedUser[]>(BLOCKED_USERS_KEY, (users) =>
                users?.filter((user) => user.userId !== userId),
            );
            void queryClient.invalidateQueries({ queryKey: BLOCKED_USERS_KEY });
            // The cached chat histories lack this user's messages.
            void queryClient.invalidateQueries({ queryKey: ROOMS_KEY });
            showToast({ message: formatMessage('unblock.done', { username }) });
        },
        onError: (error) => showError(error),
    });
};
