import { memo, useCallback, type ReactElement } from 'react';

import type { Size } from '@/engine/viewport/camera';
import {
    selectMarkerTargets,
    selectNearTargets,
    type MarkerArea,
} from '@/engine/viewport/edgeMarkers';
import type { Presence } from '@/sync/presence/types';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useFollowing } from '@/hooks/canvas/surface/useFollowing';
import { useSelectedUsers, type UserSelector } from '@/hooks/canvas/surface/useSelectedUsers';

import EdgeMarker from '@/components/canvas/surface/presence/EdgeMarker';
import UserCursor from '@/components/canvas/surface/presence/UserCursor';

type PresenceLayerProps = {
    users: Presence['users'];
    camera: CanvasCamera;
    size: Size;
    markerArea: MarkerArea;
};

/** Cursors for the users on the screen, and edge markers for the nearest of the others. */
const PresenceLayer = ({ users, camera, size, markerArea }: PresenceLayerProps): ReactElement => {
    const selectMarkedUsers = useCallback<UserSelector>(
        (viewport, candidates) => selectMarkerTargets(viewport, markerArea, candidates),
        [markerArea],
    );
    const nearUsers = useSelectedUsers(users, camera.viewport, selectNearTargets);
    const markedUsers = useSelectedUsers(users, camera.viewport, selectMarkedUsers);
    useFollowing(camera, users);

    return (
        <>
            {nearUsers.map((user) => (
                <UserCursor
                    key={user.userId}
                    {...user}
                    users={users}
                    sharedCamera={camera.sharedCamera}
                    screenWidth={size.width}
                />
            ))}
            {markedUsers.map((user) => (
                <EdgeMarker
                    key={user.userId}
                    {...user}
                    users={users}
                    camera={camera}
                    size={size}
                    area={markerArea}
                />
            ))}
        </>
    );
};

export default memo(PresenceLayer);
