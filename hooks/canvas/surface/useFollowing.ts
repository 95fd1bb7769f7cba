import { useEffect } from 'react';

import { getFollowingCamera } from '@/engine/viewport/framing';
import type { Camera } from '@/engine/viewport/camera';
import type { Presence } from '@/sync/presence/types';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { findUser } from '@/hooks/canvas/surface/useUserPosition';
import { useStore } from '@/hooks/useStore';

/** Centres the followed user's cursor, and then keeps it near the centre. */
export const useFollowing = (camera: CanvasCamera, users: Presence['users']): void => {
    const followedUserId = useStore(camera.followedUserId);

    useEffect(() => {
        if (followedUserId === null) return;
        let target: Camera | null = null;

        const followCursor = (): void => {
            const user = findUser(users, followedUserId);
            if (!user) return camera.stopFollowing();

            const viewport = camera.viewport.getState();
            const nextTarget = target
                ? getFollowingCamera({ ...viewport, camera: target }, user)
                : { ...viewport.camera, x: user.x, y: user.y };
            if (nextTarget !== target) camera.moveTo(nextTarget);
            target = nextTarget;
        };
        followCursor();
        return users.subscribe(followCursor);
    }, [camera, users, followedUserId]);
};
