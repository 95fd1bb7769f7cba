import type { ChangeSet, ReadonlyDocument } from '@/engine/document/types';
import type { ReadonlyStore } from '@/engine/store';
import type { ProgressListener } from '@/sync/ports';
import type { Presence } from '@/sync/presence/types';

/** `x` and `y` are the canvas point at the centre of the screen. */
export type SavedView = Readonly<{ x: number; y: number; zoom: number; rotationDeg: number }>;

export type AccessLoss = 'removed' | 'deleted';

export type ReadOnlyReason = AccessLoss | 'viewer' | 'movingOnline';

/** `missing`: the device has no drawing with this id for the current user, or no longer has. */
export type SessionPhase = 'loading' | 'downloading' | 'ready' | 'unreadable' | 'missing';

export type SessionStatus = Readonly<{
    phase: SessionPhase;
    /**
     * Non-null exactly in the `ready` phase, which starts when the area around the saved view is
     * loaded. It is replaced when the drawing has to be downloaded again.
     */
    document: ReadonlyDocument | null;
    /** From 0 to 1 while paths are loaded or downloaded, also in the `ready` phase. */
    progress: number | null;
    /** Always false for an offline drawing. */
    isConnected: boolean;
    pendingCount: number;
    failedCount: number;
    /** The server's error code for the latest failed operation. */
    failureCode: string | null;
    hasRepeatedFailures: boolean;
    /** Edits are in memory only, and the local write is being retried. */
    hasWriteError: boolean;
    readOnlyReason: ReadOnlyReason | null;
    /** In the `missing` phase, the online drawing that replaced this one after Move online. */
    movedToDrawingId: string | null;
}>;

export type DrawingImages = {
    /** Resolves with the image's `FileStorage` path, after downloading it the first time. */
    loadImageFile(imageUrl: string): Promise<string>;
    /**
     * Copies the `.jpg` or `.png` file at `sourcePath` into the drawing and, for an online drawing,
     * uploads it. Resolves with the `imageUrl` for the new path.
     */
    addImageFile(sourcePath: string, onProgress?: ProgressListener): Promise<string>;
};

export type DrawingSession = {
    drawingId: string;
    status: ReadonlyStore<SessionStatus>;
    presence: Presence;
    images: DrawingImages;
    /** Applies the edits to the document before it returns, then persists and sends them. */
    commitChangeSet(changeSet: ChangeSet): void;
    /** Reports each change set that has failed, after its edits have left the document. */
    subscribeToRejections(listener: (changeSetId: string) => void): () => void;
    /**
     * Resolves when every path is in the document and, if the server is reachable, up to date.
     * Rejects when the drawing is unreadable or missing, or cannot be downloaded.
     */
    waitUntilLoaded(): Promise<ReadonlyDocument>;
    /** Resolves when every committed change set is in storage. Rejects when the write fails. */
    waitUntilPersisted(): Promise<void>;
    /** Repeats a failed read, local write, connection attempt or request at once. */
    retryFailedWork(): void;
    /** Returns null when the current user has not saved a view of this drawing. */
    getSavedView(): SavedView | null;
    saveView(view: SavedView): void;
    /** Releases this reference. The drawing closes with its last one, and its queue keeps draining. */
    close(): void;
};
