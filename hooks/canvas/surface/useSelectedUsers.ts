import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createStore, type ReadonlyStore } from '@/engine/store';
import type { Viewport } from '@/engine/viewport/camera';
import type { Presence, PresentUser } from '@/sync/presence/types';

import { useStore } from '@/hooks/useStore';

export type UserIdentity = Pick<PresentUser, 'userId' | 'username' | 'color'>;

export type UserSelector = (viewport: Viewport, users: readonly PresentUser[]) => PresentUser[];

/** Returns the users that `selectUsers` picks, and does not render again when they only move. */
export const useSelectedUsers = (
    users: Presence['users'],
    viewport: ReadonlyStore<Viewport>,
    selectUsers: UserSelector,
): readonly UserIdentity[] => {
    const [selection] = useState(() => createStore<readonly UserIdentity[]>([]));

    useEffect(() => {
        const updateSelection = (): void => {
            const identities = selectUsers(viewport.getState(), users.getState()).map(
                ({ userId, username, color }) => ({ userId, username, color }),
            );
            selection.setState(replaceEqualDeep(selection.getState(), identities));
        };
        updateSelection();
        const unsubscribeUsers = users.subscribe(updateSelection);
        const unsubscribeViewport = viewport.subscribe(updateSelection);
        return () => {
            unsubscribeUsers();
            unsubscribeViewport();
        };
    }, [users, viewport, selectUsers, selection]);

    return useStore(selection);
};
