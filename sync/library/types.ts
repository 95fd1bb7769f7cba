import type { Layer, PathRecord } from '@/engine/document/types';
import type { ReadonlyStore } from '@/engine/store';
import type { ProgressListener } from '@/sync/ports';
import type { RemoteDrawing } from '@/sync/protocol/types';
import type { AccessLoss, DrawingSession } from '@/sync/session/types';

export type Role = 'owner' | 'editor' | 'viewer';

export type DefaultPalette = Readonly<{ id: string; name: string; swatches: readonly string[] }>;

export type MoveStatus = Readonly<{
    /** From 0 to 1. */
    progress: number;
    isRunning: boolean;
    /** The server's error code when it refused a step, otherwise null. */
    errorCode: string | null;
}>;

export type DrawingSummary = Readonly<{
    id: string;
    mode: 'offline' | 'online';
    /** Empty when the drawing is unreadable and its title is lost too. */
    title: string;
    /** `owner` for an offline drawing. */
    role: Role;
    /** In milliseconds since the Unix epoch. */
    updatedAt: number;
    defaultPalette: DefaultPalette | null;
    /** The `FileStorage` path of an SVG file. It changes whenever the thumbnail does. */
    thumbnailPath: string | null;
    /** The server's thumbnail, relative to the API. Null when the local one is as recent. */
    thumbnailUrl: string | null;
    /** Operations not yet confirmed, plus one for a queued rename or palette change. */
    pendingCount: number;
    failedCount: number;
    /** Why "Save as offline copy" is offered, or null when it is not. */
    copyOffer: AccessLoss | 'viewer' | 'rejected' | null;
    move: MoveStatus | null;
    isUnreadable: boolean;
    hasWriteError: boolean;
}>;

export type LibraryState = Readonly<{
    /** `failed`: storage could not be listed, and `refreshDrawings` tries again. */
    phase: 'loading' | 'ready' | 'failed';
    /** Most recently edited first. An unchanged summary keeps its identity. */
    drawings: readonly DrawingSummary[];
    /** The sum of the summaries' `pendingCount`. */
    pendingCount: number;
}>;

export type CurrentUser = Readonly<{ id: string; token: string }>;

export type NewOfflineDrawing = Readonly<{
    title: string;
    layers: readonly Layer[];
    /** Stored under new ids. */
    paths?: Iterable<PathRecord>;
    /** The drawing that `paths` come from. Its image files and default palette are copied. */
    sourceDrawingId?: string;
    onProgress?: ProgressListener;
}>;

/** `missingImageCount` counts the images that are left out because they can't be downloaded. */
export type OfflineCopy = Readonly<{ drawingId: string; title: string; missingImageCount: number }>;

/** A method's promise resolves when its change is in storage and in `state`. */
export type DrawingLibrary = {
    state: ReadonlyStore<LibraryState>;
    /** Lists and syncs that user's online drawings, and connects the socket with the token. */
    setCurrentUser(user: CurrentUser | null): Promise<void>;
    /** Hides these users' cursors and stroke previews in every session. */
    setBlockedUserIds(userIds: readonly string[]): void;
    /** Updates the online drawings from the server. It also runs after every connection. */
    refreshDrawings(): Promise<void>;
    /** Each call needs one `close`. Sessions of one drawing share their stores and document. */
    openDrawing(drawingId: string): DrawingSession;
    /** Resolves with the new drawing's id. */
    createOfflineDrawing(drawing: NewOfflineDrawing): Promise<string>;
    /** Stores the server's response to creating, joining or updating a drawing. */
    recordOnlineDrawing(drawing: RemoteDrawing): Promise<void>;
    renameDrawing(drawingId: string, title: string): Promise<void>;
    /** The owner's choice is queued for the server, and another participant's stays local. */
    setDefaultPalette(drawingId: string, palette: DefaultPalette | null): Promise<void>;
    /** Resolves with the id of the new offline drawing. */
    duplicateDrawing(
        drawingId: string,
        title: string,
        onProgress?: ProgressListener,
    ): Promise<string>;
    /** Deletes an offline or owned drawing, or leaves a joined one. The last two need the server. */
    removeDrawing(drawingId: string): Promise<void>;
    /** Drops the device's data of an unreadable online drawing, so that it is downloaded again. */
    forgetDrawing(drawingId: string): Promise<void>;
    /** Copies the drawing with its pending and failed edits, then withdraws the `copyOffer`. */
    saveOfflineCopy(drawingId: string): Promise<OfflineCopy>;
    /** Withdraws the `copyOffer`. A drawing that the user has lost access to leaves the device. */
    discardFailedEdits(drawingId: string): Promise<void>;
    /** Queues the edits that failed with `errorCode` again, as after a purchase lifts a limit. */
    retryFailedEdits(drawingId: string, errorCode: string): Promise<void>;
    /** Starts or resumes Move online, and resolves with the online drawing's id. */
    moveOnline(drawingId: string, plan: { isPro: boolean }): Promise<string>;
    cancelMoveOnline(drawingId: string): Promise<void>;
    /** Removes everything that the device holds of the user's online drawings. */
    removeUserData(userId: string): Promise<void>;
    /** Reports each copy that was saved because the server's log had diverged from the device's. */
    subscribeToRecoveries(listener: (copy: OfflineCopy) => void): () => void;
};
