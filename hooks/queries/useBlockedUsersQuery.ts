import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { getBlockedUsers } from '@/api/queries/getBlockedUsers';
import type { Schemas } from '@/api/types';
import { PERSISTED_QUERY_OPTIONS } from '@/context/queryCache';
import { useAuth } from '@/hooks/useAuth';
import { useRuntime } from '@/hooks/useRuntime';

export const BLOCKED_USERS_KEY = ['blockedUsers'];

export const useBlockedUsersQuery = (): UseQueryResult<Schemas['BlockedUser'][]> => {
    const { api } = useRuntime();
    const { status } = useAuth();

    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: BLOCKED_USERS_KEY,
        queryFn: () => getBlockedUsers(api),
        enabled: status === 'signedIn',
        staleTime: millisecondsInMinute,
    });
};
