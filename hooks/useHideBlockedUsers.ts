import { useEffect } from 'react';

import { useBlockedUserIds } from '@/hooks/useBlockedUserIds';
import { useRuntime } from '@/hooks/useRuntime';

/** Keeps blocked users' cursors and stroke previews out of every drawing. */
export const useHideBlockedUsers = (): void => {
    const { library } = useRuntime();
    const blockedUserIds = useBlockedUserIds();

    useEffect(() => library.setBlockedUserIds([...blockedUserIds]), [library, blockedUserIds]);
};
