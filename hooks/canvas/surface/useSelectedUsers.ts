import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createFrameTask } from '@/engine/rendering/timeSlicing';
import { createStore, type ReadonlyStore } from '@/engine/store';
import type { Viewport } from '@/engine/viewport/camera';
import type { Presence, PresentUser } from '@/sync/presence/types';

import { frameScheduler } from '@/hooks/canvas/surface/frameScheduler';
import { useStore } from '@/hooks/useStore';

/** Mounting the cursors of a full room in one frame would be a long task. */
const MAX_ADDITIONS_PER_FRAME = 4;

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
        const frameTask = createFrameTask(frameScheduler, () => {
            const previousIds = new Set(selection.getState().map((user) => user.userId));
            const selectedUsers = selectUsers(viewport.getState(), users.getState());
            const deferredUsers = selectedUsers
                .filter((user) => !previousIds.has(user.userId))
                .slice(MAX_ADDITIONS_PER_FRAME);
            if (deferredUsers.length > 0) frameTask.requestRun();

            const identities = selectedUsers
                .filter((user) => !deferredUsers.includes(user))
                .map(({ userId, username, color }) => ({ userId, username, color }));
            selection.setState(replaceEqualDeep(selection.getState(), identities));
        });
        frameTask.requestRun();
        const unsubscribeUsers = users.subscribe(frameTask.requestRun);
        const unsubscribeViewport = viewport.subscribe(frameTask.requestRun);
        return () => {
            unsubscribeUsers();
            unsubscribeViewport();
            frameTask.cancelRun();
        };
    }, [users, viewport, selectUsers, selection]);

    return useStore(selection);
};
