import { useMemo } from 'react';

import { useStore } from '@/hooks/useStore';
import type { Presence } from '@/sync/presence/types';

/** Returns the ids of the other present users, and does not render again when a cursor moves. */
export const usePresentUserIds = (presence: Presence): ReadonlySet<string> => {
    const idsJson = useStore(presence.users, (users) =>
        JSON.stringify(users.map(({ userId }) => userId)),
    );
    return useMemo(() => new Set(JSON.parse(idsJson) as string[]), [idsJson]);
};
