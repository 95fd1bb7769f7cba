import type { ReadonlyStore } from '@/engine/store';
import type { SyncPorts } from '@/sync/ports';
import { createPresenceReceiver } from '@/sync/presence/presenceReceiver';
import { createPresenceSender } from '@/sync/presence/presenceSender';
import type { Presence } from '@/sync/presence/types';
import type { SessionStatus } from '@/sync/session/types';

export type PresenceOptions = {
    drawingId: string;
    status: ReadonlyStore<SessionStatus>;
    getUserId(): string | null;
    isPathPending(pathId: string): boolean;
};

/** Connects a sender and a receiver to the socket and to one session. */
export const createPresence = (
    ports: SyncPorts,
    { drawingId, status, getUserId, isPathPending }: PresenceOptions,
): Presence & { dispose(): void } => {
    const { requestUpdate, ...sender } = createPresenceSender(ports, {
        drawingId,
        isInRoom: () => status.getState().isConnected,
        isPathPending,
    });
    const receiver = createPresenceReceiver(ports.clock, {
        isPathCommitted: (pathId) => status.getState().document?.getPath(pathId) !== undefined,
        // A newcomer then sees this user without waiting for the next repeat.
        onUserArrival: requestUpdate,
    });

    let previousStatus = status.getState();
    let unsubscribeFromDocument: (() => void) | undefined;

    const unsubscribeFromStatus = status.subscribe(() => {
        const { document, isConnected } = status.getState();
        if (document !== previousStatus.document) {
            unsubscribeFromDocument?.();
            unsubscribeFromDocument = document?.subscribe(receiver.removeCommittedPreviews);
        }
        if (isConnected && !previousStatus.isConnected) requestUpdate();
        previousStatus = status.getState();
    });

    const unsubscribeFromSocket = ports.realtime.subscribe('presence', (entries) =>
        receiver.receiveEntries(
            entries.filter(
                (entry) => entry.drawingId === drawingId && entry.userId !== getUserId(),
            ),
        ),
    );

    return {
        ...sender,
        users: receiver.users,
        strokePreviews: receiver.strokePreviews,
        dispose: () => {
            unsubscribeFromSocket();
            unsubscribeFromStatus();
            unsubscribeFromDocument?.();
            sender.stopSending();
            receiver.clear();
        },
    };
};
