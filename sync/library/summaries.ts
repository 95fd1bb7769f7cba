import { createStore, type ReadonlyStore } from '@/engine/store';
import type { Catalog } from '@/sync/library/catalog';
import type { LibraryContext } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import { getSettings } from '@/sync/library/settings';
import type { DrawingSummary, LibraryState, MoveStatus } from '@/sync/library/types';
import { createTimer } from '@/sync/scheduling/timer';
import type { DrawingMetadata } from '@/sync/storage/head';
import { isJsonEqual, reuseIfEqual, reuseListIfEqual } from '@/sync/values';

/** Home stays mounted under Canvas, and must not render once for every operation. */
export const SUMMARY_PUBLISH_DELAY_MS = 250;

export type Summaries = {
    state: ReadonlyStore<LibraryState>;
    /** Publishes the changes so far without the usual delay. */
    publishState(): void;
};

const getCopyOffer = (metadata: DrawingMetadata): DrawingSummary['copyOffer'] => {
    if (metadata.accessLoss) return metadata.accessLoss;
    if (metadata.failedCount === 0) return null;
    return metadata.role === 'viewer' ? 'viewer' : 'rejected';
};

const hasCurrentThumbnail = (metadata: DrawingMetadata): boolean =>
    metadata.download === null &&
    (metadata.thumbnailPath !== null || !metadata.isThumbnailStale) &&
    (metadata.pendingCount > 0 ||
        metadata.position.sequenceNumber >= metadata.serverSequenceNumber);

const createSummary = (drawing: LocalDrawing, move: MoveStatus | null): DrawingSummary => {
    const { stored } = drawing;
    const metadata = stored.getMetadata();
    const { title, defaultPalette } = getSettings(metadata);
    const hasAccess = metadata.accessLoss === null;
    return {
        id: stored.location.drawingId,
        mode: stored.location.userId === null ? 'offline' : 'online',
        title,
        defaultPalette,
        role: metadata.role,
        updatedAt: metadata.updatedAt,
        thumbnailPath: metadata.thumbnailPath,
        thumbnailUrl:
            hasAccess && !hasCurrentThumbnail(metadata) ? metadata.serverThumbnailUrl : null,
        pendingCount: metadata.pendingCount + (hasAccess && metadata.pendingSettings ? 1 : 0),
        failedCount: metadata.failedCount,
        copyOffer: getCopyOffer(metadata),
        move,
        isUnreadable: drawing.isUnreadable(),
        hasWriteError: stored.hasWriteError(),
    };
};

export const createSummaries = (
    context: LibraryContext,
    catalog: Catalog,
    getMoveStatus: (drawing: LocalDrawing) => MoveStatus | null,
): Summaries => {
    const state = createStore<LibraryState>({ phase: 'loading', drawings: [], pendingCount: 0 });
    const summariesByDrawing = new WeakMap<LocalDrawing, DrawingSummary>();
    const changedDrawings = new WeakSet<LocalDrawing>();

    const getSummary = (drawing: LocalDrawing): DrawingSummary => {
        const previous = summariesByDrawing.get(drawing);
        const hasChanged = changedDrawings.delete(drawing);
        if (previous && !hasChanged) return previous;
        const summary = createSummary(drawing, getMoveStatus(drawing));
        if (previous && isJsonEqual(previous, summary)) return previous;
        summariesByDrawing.set(drawing, summary);
        return summary;
    };

    const publishState = (): void => {
        publishTimer.cancelTimeout();
        const userId = context.getUserId();
        const drawings = catalog
            .getDrawingsOf(null)
            .concat(userId === null ? [] : catalog.getDrawingsOf(userId))
            .map(getSummary)
            .sort((first, second) => second.updatedAt - first.updatedAt);
        const nextState: LibraryState = {
            phase: catalog.getPhase(),
            drawings: reuseListIfEqual(state.getState().drawings, drawings),
            pendingCount: drawings.reduce((sum, { pendingCount }) => sum + pendingCount, 0),
        };
        state.setState(reuseIfEqual(state.getState(), nextState));
    };

    const publishTimer = createTimer(context.ports.clock, publishState);
    catalog.listChanges.subscribe(() => publishTimer.startTimeout(SUMMARY_PUBLISH_DELAY_MS));
    catalog.drawingChanges.subscribe((drawing) => {
        changedDrawings.add(drawing);
        publishTimer.startTimeout(SUMMARY_PUBLISH_DELAY_MS);
    });

    return { state, publishState };
};
