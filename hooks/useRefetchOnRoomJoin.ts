import { useEffect } from 'react';

import { getRoomQueryKey, type RoomResource } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

/** Refetches `resource` whenever the socket enters the room, since it missed the earlier events. */
export const useRefetchOnRoomJoin = (
    { drawingId, status }: DrawingSession,
    resource: RoomResource,
): void => {
    const { queryClient } = useRuntime();
    const isInRoom = useStore(status, ({ isConnected }) => isConnected);

    useEffect(() => {
        if (!isInRoom) return;
        const filters = { queryKey: getRoomQueryKey(drawingId, resource) };
        // Invalidation alone would reuse a first request that started before the join.
        void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    }, [isInRoom, queryClient, drawingId, resource]);
};
