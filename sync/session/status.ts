import type { LibraryContext } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import type { ReadOnlyReason, SessionPhase, SessionStatus } from '@/sync/session/types';
import type { DrawingMetadata } from '@/sync/storage/head';

const REPEATED_FAILURE_COUNT = 3;

export const LOADING_STATUS: SessionStatus = {
    phase: 'loading',
    document: null,
    progress: null,
    isConnected: false,
    pendingCount: 0,
    failedCount: 0,
    failureCode: null,
    hasRepeatedFailures: false,
    hasWriteError: false,
    readOnlyReason: null,
    movedToDrawingId: null,
};

const getPhase = ({ stored, parts, isUnreadable }: LocalDrawing): SessionPhase => {
    if (isUnreadable()) return 'unreadable';
    if (stored.getMetadata().download) return 'downloading';
    const contentPhase = parts.content?.getPhase();
    return contentPhase === 'partial' || contentPhase === 'complete' ? 'ready' : 'loading';
};

const getProgress = ({ stored, parts }: LocalDrawing): number | null => {
    const { replica, content, client } = parts;
    const { download } = stored.getMetadata();
    if (download) {
        const downloadedCount = replica?.state.overlay.size ?? 0;
        return downloadedCount / Math.max(download.pathCount, downloadedCount, 1);
    }
    if (content && content.getPhase() !== 'complete') return content.getProgress();
    return client?.getCatchUpProgress() ?? null;
};

const getReadOnlyReason = ({ accessLoss, move, role }: DrawingMetadata): ReadOnlyReason | null => {
    if (accessLoss) return accessLoss;
    if (move) return 'movingOnline';
    return role === 'viewer' ? 'viewer' : null;
};

/** Returns the number of consecutive failures of the drawing's requests, or of the connection. */
export const getFailureCount = (context: LibraryContext, drawing: LocalDrawing): number => {
    const { stored, parts } = drawing;
    if (stored.location.userId === null || stored.getMetadata().accessLoss) return 0;
    return parts.client?.getFailureCount() ?? context.ports.realtime.status.getState().failureCount;
};

export const getSessionStatus = (context: LibraryContext, drawing: LocalDrawing): SessionStatus => {
    const { replica, content, client } = drawing.parts;
    const metadata = drawing.stored.getMetadata();
    const phase = getPhase(drawing);
    const progress = getProgress(drawing);
    return {
        phase,
        document: phase === 'ready' && content ? content.document : null,
        // Whole percents spare subscribers a render for every chunk.
        progress: progress === null ? null : Math.floor(progress * 100) / 100,
        isConnected: client?.isInRoom() ?? false,
        pendingCount: metadata.pendingCount,
        failedCount: metadata.failedCount,
        failureCode: replica?.state.getLastErrorCode() ?? null,
        hasRepeatedFailures: getFailureCount(context, drawing) >= REPEATED_FAILURE_COUNT,
        hasWriteError: drawing.stored.hasWriteError(),
        readOnlyReason: getReadOnlyReason(metadata),
        movedToDrawingId: null,
    };
};
