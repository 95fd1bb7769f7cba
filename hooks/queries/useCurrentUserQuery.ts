import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCurrentUser } from '@/api/queries/getCurrentUser';
import type { Schemas } from '@/api/types';
import { useAuth } from '@/hooks/useAuth';
import { useRuntime } from '@/hooks/useRuntime';

export const CURRENT_USER_KEY = ['currentUser'];

/** Keeps the user of `useAuth` current: at launch, on foreground and after a reconnection. */
export const useCurrentUserQuery = (): UseQueryResult<Schemas['User']> => {
    const { api, auth } = useRuntime();
    const { status, user } = useAuth();

    return useQuery({
        queryKey: [...CURRENT_USER_KEY, user?.id],
        enabled: status === 'signedIn' || status === 'suspended',
        queryFn: async ({ signal }) => {
            const currentUser = await getCurrentUser(api);
            if (!signal.aborted) await auth.updateUser(currentUser);
            return currentUser;
        },
    });
};
