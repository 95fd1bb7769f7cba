import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { blockUser } from '@/api/actions/blockUser';
import type { Schemas } from '@/api/types';
import { BLOCKED_USERS_KEY } from '@/hooks/queries/useBlockedUsersQuery';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

type BlockedUser = Schemas['BlockedUser'];

export const useBlockUser = ({
    userId,
    username,
}: BlockedUser): UseMutationResult<void, Error, void> => {
    const formatMessage = useFormatMessage();
    const { api, queryClient } = useRuntime();
    const { showToast, showError } = useToast();

    return useMutation({
        mutationFn: () => blockUser(api, userId),
        onSuccess: () => {
            // Messages, cursors and listings are filtered by this list, so they vanish at once.
            queryClient.setQueryData<BlockedUser[]>(BLOCKED_USERS_KEY, (users = []) => [
                ...users.filter((user) => user.userId !== userId),
                { userId, username },
            ]);
            void queryClient.invalidateQueries({ queryKey: BLOCKED_USERS_KEY });
            showToast({ message: formatMessage('block.done', { username }) });
        },
        onError: (error) => showError(error),
    });
};
