import { useMemo } from 'react';

import { useBlockedUsersQuery } from '@/hooks/queries/useBlockedUsersQuery';

export const useBlockedUserIds = (): ReadonlySet<string> => {
    const { data: blockedUsers } = useBlockedUsersQuery();
    return useMemo(() => new Set(blockedUsers?.map(({ userId }) => userId)), [blockedUsers]);
};
