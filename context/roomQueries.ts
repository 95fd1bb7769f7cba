import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { produce } from 'immer';

import type { Schemas } from '@/api/types';
import type { RealtimeConnection } from '@/sync/protocol/types';

/** Server data of one drawing that the events of its socket room keep current. */
export type RoomResource = 'drawing' | 'participants' | 'messages';

export const ROOMS_KEY = ['rooms'];

const getRoomKey = (drawingId: string): string[] => [...ROOMS_KEY, drawingId];

export const getRoomQueryKey = (drawingId: string, resource: RoomResource): string[] => [
    ...getRoomKey(drawingId),
    resource,
];

/** Adds `message` to the cached history, whose reader sorts it and drops duplicates. */
export const cacheChatMessage = async (
    queryClient: QueryClient,
    message: Schemas['ChatMessage'],
): Promise<void> => {
    const queryKey = getRoomQueryKey(message.drawingId, 'messages');
    const insertMessage = (): void => {
        queryClient.setQueryData<InfiniteData<Schemas['ChatMessagePage']>>(queryKey, (history) =>
            produce(history, (draft) => {
                draft?.pages[0].items.unshift(message);
            }),
        );
    };

    insertMessage();
    const state = queryClient.getQueryState(queryKey);
    if (state?.data && state.fetchStatus === 'idle') return;

    // Retries a history that failed to load, or awaits the request in flight. Its response
    // replaces the history, and may have been read before `message` was stored.
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    insertMessage();
};

export const subscribeToRoomEvents = (
    realtime: RealtimeConnection,
    queryClient: QueryClient,
): void => {
    realtime.subscribe('chat:message', (message) => void cacheChatMessage(queryClient, message));
    // This includes the messages, because a deleted account's messages are deleted with it.
    realtime.subscribe('drawing:updated', ({ drawingId }) => {
        void queryClient.invalidateQueries({ queryKey: getRoomKey(drawingId) });
    });
};
