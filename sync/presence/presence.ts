import type { ReadonlyStore } from '@/engine/store';
import type { LibraryContext } from '@/sync/library/context';
import { createPresenceReceiver } from '@/sync/presence/presenceReceiver';
import { createPresenceSender } from '@/sync/presence/presenceSender';
import type { Presence } from '@/sync/presence/types';
import type { SessionStatus } from '@/sync/session/types';

export type PresenceOptions = {
    drawingId: string;
    status: ReadonlyStore<SessionStatus>;
    isPathPending(pathId: string): boolean;
};

/** Connects a sender and a receiver to the socket and to one session. */
export const createPresence = (
    { ports, blockedUserIds, getUserId }: LibraryContext,
    { drawingId, status, isPathPending }: PresenceOptions,
): Presence & { dispose(): void } => {
    const { requestUpdate, ...sender } = createPresenceSender(ports, {
        drawingId,
        isInRoom: () => status.getState().isConnected,
        isPathPending,
    });
    const receiver = createPresenceReceiver(ports.clock, {
        isPathCommitted: (pathId) => status.getState().document?.getPath(pathId) !== undefined,
        isUserHidden: (userId) =>
            userId === getUserId() || blockedUserIds.getState().includes(userId),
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

    const unsubscribeFromBlocks = blockedUserIds.subscribe(receiver.removeHiddenUsers);
    const unsubscribeFromSocket = ports.realtime.subscribe('presence', (entries) =>
        receiver.receiveEntries(entries.filter((entry) => entry.drawingId === drawingId)),
    );

    return {
        ...sender,
        users: receiver.users,
        strokePreviews: receiver.strokePreviews,
        dispose: () => {
            unsubscribeFromSocket();
            unsubscribeFromBlocks();
            unsubscribeFromStatus();
            unsubscribeFromDocument?.();
            sender.stopSending();
            receiver.clearPresence();
        },
    };
};
