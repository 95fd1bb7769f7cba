import { createSyncClient, type SyncClient } from '@/sync/client/syncClient';
import { createEmitter, type Emitter } from '@/sync/emitter';
import { getViewKey, type LibraryContext } from '@/sync/library/context';
import { ERROR_CODE_BY_ACCESS_LOSS } from '@/sync/protocol/errors';
import { type DrawingContent, openContent } from '@/sync/replica/content';
import { loadReplica, type Replica } from '@/sync/replica/replica';
import { ignoreError } from '@/sync/scheduling/tasks';
import { createHead, type DrawingHead } from '@/sync/storage/head';
import type { DrawingLocation } from '@/sync/storage/keys';
import { createStoredDrawing, type StoredDrawing } from '@/sync/storage/storedDrawing';

/** Each part is null while it is not needed, or not loaded yet. */
export type DrawingParts = {
    /** Needed while the drawing is open or has something to send. */
    replica: Replica | null;
    /** Needed while the drawing is open. */
    content: DrawingContent | null;
    /** Runs while there is a replica and the drawing's user is connected. */
    client: SyncClient | null;
};

/** A drawing on this device. It loads and releases its parts by itself. */
export type LocalDrawing = {
    stored: StoredDrawing;
    parts: Readonly<DrawingParts>;
    changes: Emitter<void>;
    rejections: Emitter<string>;
    /** Keeps the drawing open until the returned function is called. */
    retainParts(): () => void;
    isOpen(): boolean;
    isUnreadable(): boolean;
    /** Starts and stops parts after a change of the user or of the connection. */
    reconcileParts(): void;
    retryFailedWork(): void;
    dispose(): void;
};

export type LocalDrawingOptions = {
    location: DrawingLocation;
    /** Null when the head is unreadable. Nothing is then ever written. */
    head: DrawingHead | null;
    previousRemoval?: Promise<void>;
};

const UNREADABLE_HEAD = createHead({ title: '', layers: [], updatedAt: 0 });

export const createLocalDrawing = (
    context: LibraryContext,
    { location, head, previousRemoval }: LocalDrawingOptions,
): LocalDrawing => {
    const { ports } = context;
    const changes = createEmitter();
    const rejections = createEmitter<string>();
    const parts: DrawingParts = { replica: null, content: null, client: null };
    const stored = createStoredDrawing(ports, {
        location,
        head: head ?? UNREADABLE_HEAD,
        previousRemoval,
        onChange: () => reconcileParts(),
    });
    let shownAccessLoss = stored.getMetadata().accessLoss;
    let openCount = 0;
    let isLoadingReplica = false;
    let isUnreadable = head === null;
    let isDisposed = false;
    if (head === null) stored.stopWriting();

    const isOpen = (): boolean => openCount > 0;

    const canSync = (): boolean =>
        location.userId !== null &&
        location.userId === context.getUserId() &&
        stored.getMetadata().accessLoss === null &&
        ports.realtime.status.getState().isConnected;

    const isReplicaNeeded = (): boolean => {
        const { pendingCount, pendingSettings, accessLoss } = stored.getMetadata();
        if (isOpen() || (accessLoss !== null && pendingCount > 0)) return true;
        return (pendingCount > 0 || pendingSettings !== null) && canSync();
    };

    const startLoadingReplica = async (): Promise<void> => {
        isLoadingReplica = true;
        try {
            parts.replica = await loadReplica(ports, stored, {
                onTargetsChange: (targets) => parts.content?.showTargets(targets),
                onRejection: rejections.emit,
            });
        } catch {
            isUnreadable = true;
        }
        isLoadingReplica = false;
        reconcileParts();
    };

    const reconcileReplica = (): void => {
        if (!isReplicaNeeded()) {
            // Until its changes are written, the replica cannot be loaded again.
            if (!parts.content && !stored.hasUnwrittenChanges()) parts.replica = null;
        } else if (!parts.replica && !isLoadingReplica && !isUnreadable) {
            void startLoadingReplica();
        }
    };

    const reconcileContent = (): void => {
        const phase = parts.content?.getPhase();
        if (phase === 'unreadable') isUnreadable = true;
        if (phase === 'unreadable' || phase === 'closed') parts.content = null;

        const { download, views } = stored.getMetadata();
        if (!isOpen()) {
            parts.content?.startClose(isOpen);
        } else if (!parts.content && parts.replica && !download && !isUnreadable) {
            const view = views[getViewKey(context)] ?? null;
            parts.content = openContent(ports, stored, parts.replica.state, view, reconcileParts);
        }
    };

    const reconcileClient = (): void => {
        if (!parts.replica || !canSync()) {
            parts.client?.stopSync();
            parts.client = null;
            return;
        }
        parts.client ??= createSyncClient(context, stored, parts.replica, reconcileParts);
        parts.client.startSync(isOpen());
    };

    const reconcileAccess = (): void => {
        const { accessLoss, pendingCount } = stored.getMetadata();
        const { replica, content } = parts;
        if (accessLoss !== shownAccessLoss) {
            shownAccessLoss = accessLoss;
            if (replica) content?.showTargets(new Set(replica.state.getQueuedTargets()));
        }
        if (accessLoss !== null && pendingCount > 0) {
            replica?.failOperations(() => ERROR_CODE_BY_ACCESS_LOSS[accessLoss]);
        }
    };

    const reconcileParts = (): void => {
        if (isDisposed) return;
        reconcileAccess();
        reconcileContent();
        reconcileReplica();
        reconcileClient();
        changes.emit();
    };

    const retryFailedWork = (): void => {
        isUnreadable = head === null;
        if (stored.hasWriteError()) stored.flushWrites().catch(ignoreError);
        parts.client?.skipBackoff();
        reconcileParts();
    };

    return {
        stored,
        parts,
        changes,
        rejections,
        retainParts: () => {
            openCount += 1;
            retryFailedWork();
            return () => {
                openCount -= 1;
                reconcileParts();
            };
        },
        isOpen,
        isUnreadable: () => isUnreadable,
        reconcileParts,
        retryFailedWork,
        dispose: () => {
            isDisposed = true;
            stored.stopWriting();
            parts.client?.stopSync();
        },
    };
};
