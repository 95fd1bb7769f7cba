import { createBufferedIndex } from '@/engine/document/bufferedIndex';
import { createDocument } from '@/engine/document/document';
import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import type { Bounds, Point } from '@/engine/geometry/types';
import type { StoragePorts } from '@/sync/ports';
import { createCompactor } from '@/sync/replica/compaction';
import type { EditTarget, ReplicaState } from '@/sync/replica/replicaState';
import { createThumbnailWriter } from '@/sync/replica/thumbnail';
import {
    getVisibleChunkPaths,
    getVisibleLayers,
    getVisibleRecords,
} from '@/sync/replica/visibleState';
import { createTimer } from '@/sync/scheduling/timer';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import type { SavedView } from '@/sync/session/types';
import { createLoadedSnapshot } from '@/sync/storage/loadedSnapshot';
import { splitIntoBatches } from '@/sync/storage/rows';
import {
    type Chunk,
    type ChunkDescriptor,
    getSnapshotZRange,
    readChunk,
    readChunkDescriptors,
} from '@/sync/storage/snapshot';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';
import { isJsonEqual } from '@/sync/values';

/** Half the diagonal of a large phone's screen, in screen points. */
const FIRST_VIEWPORT_RADIUS = 520;
const LOG_TARGETS_PER_STEP = 500;
const INDEX_CHANGES_PER_STEP = 200;

/** `partial`: the area around the saved view is loaded, and the document can be edited. */
export type ContentPhase = 'loading' | 'partial' | 'complete' | 'unreadable' | 'closed';

/** The document of an open drawing: its snapshot, with the replica's state on top. */
export type DrawingContent = {
    document: ReadonlyDocument;
    getPhase(): ContentPhase;
    getProgress(): number;
    /** Brings the document up to date after the replica has changed `targets`. */
    showTargets(targets: ReadonlySet<EditTarget>): void;
    /** Compacts, and returns the confirmed paths in an order that is stable until the next edit. */
    listConfirmedPaths(): Promise<PathRecord[]>;
    /** Finishes loading, writes the thumbnail and compacts. Then closes, unless `isInUse`. */
    startClose(isInUse: () => boolean): void;
};

const getDistance = ({ x, y }: Point, bounds: Bounds): number =>
    Math.max(0, bounds.minX - x, x - bounds.maxX, bounds.minY - y, y - bounds.maxY);

/** Starts loading, nearest to `view` first. `onProgress` is called after each step. */
export const openContent = (
    ports: StoragePorts,
    stored: StoredDrawing,
    state: ReplicaState,
    view: SavedView | null,
    onProgress: () => void,
): DrawingContent => {
    const spatialIndex = createBufferedIndex();
    const document = createDocument(getVisibleLayers(state, stored.getMetadata()), spatialIndex);
    const snapshot = createLoadedSnapshot();
    const compactor = createCompactor(ports, stored, state, snapshot);
    const thumbnailWriter = createThumbnailWriter(ports, stored, document);
    const slicer = createTimeSlicer(ports.clock);
    let phase: ContentPhase = 'loading';
    let progress = 0;
    let isClosing = false;

    /** Indexes a small change at once, and a large one over several tasks. */
    const updateIndex = (): void => {
        spatialIndex.flushChanges(INDEX_CHANGES_PER_STEP);
        if (spatialIndex.hasBufferedChanges()) indexTimer.startTimeout(0);
    };

    const indexTimer = createTimer(ports.clock, () => {
        updateIndex();
        scheduleCompaction();
    });

    const writeTargets = (targets: ReadonlySet<EditTarget>): void => {
        const metadata = stored.getMetadata();
        const layers = targets.has(null) ? getVisibleLayers(state, metadata) : undefined;
        const hasNewLayers = layers && !isJsonEqual(layers, document.getLayers());
        const records = getVisibleRecords(state, metadata, snapshot, targets);
        document.writeRecords(records, hasNewLayers ? layers : undefined);
        updateIndex();
    };

    const loadLogTargets = async (): Promise<void> => {
        const targets = [...state.overlay.keys(), ...state.getQueuedTargets()];
        for (const batch of splitIntoBatches(targets, LOG_TARGETS_PER_STEP)) {
            writeTargets(new Set(batch));
            await slicer.yieldIfDue();
        }
    };

    const showChunk = async (chunk: Chunk, nextProgress: number): Promise<void> => {
        document.loadPaths(getVisibleChunkPaths(state, stored.getMetadata(), chunk));
        spatialIndex.flushChanges();
        progress = nextProgress;
        onProgress();
        await slicer.yieldIfDue();
    };

    const getScreenDistance = (bounds: Bounds): number =>
        view ? getDistance(view, bounds) * view.zoom : 0;

    const isInFirstViewport = (bounds: Bounds): boolean =>
        getScreenDistance(bounds) <= FIRST_VIEWPORT_RADIUS;

    const loadChunks = async (descriptors: readonly ChunkDescriptor[]): Promise<void> => {
        let loadedCount = 0;
        const loadChunk = async (descriptor: ChunkDescriptor): Promise<void> => {
            const chunk = await readChunk(ports, stored, descriptor);
            snapshot.addChunk(chunk);
            loadedCount += 1;
            await showChunk(chunk, loadedCount / descriptors.length);
        };

        for (const descriptor of descriptors.filter(isInFirstViewport)) await loadChunk(descriptor);
        if (loadedCount === descriptors.length) return;
        phase = 'partial';
        onProgress();
        // Subscribers get the first viewport before the rest is sorted.
        await slicer.yieldIfDue();

        const remainingDescriptors = descriptors
            .filter((descriptor) => !isInFirstViewport(descriptor))
            .sort((first, second) => getScreenDistance(first) - getScreenDistance(second));
        for (const descriptor of remainingDescriptors) await loadChunk(descriptor);
    };

    /** A download is ordered by path id, and the spatial index is built faster area by area. */
    const loadFirstSnapshot = async (): Promise<void> => {
        await compactor.compactIfDue();
        const chunks = snapshot.getChunks();
        for (const [index, chunk] of chunks.entries()) {
            await showChunk(chunk, (index + 1) / chunks.length);
        }
    };

    const loadDocument = async (): Promise<void> => {
        const descriptors = await readChunkDescriptors(ports, stored);
        const zRange = getSnapshotZRange(descriptors);
        document.getLayers().forEach((layer) => document.extendZRange(layer.id, zRange));
        if (descriptors.length === 0) await loadFirstSnapshot();
        await loadLogTargets();
        await loadChunks(descriptors);
    };

    const finishLoading = (finalPhase: ContentPhase): void => {
        phase = finalPhase;
        onProgress();
        scheduleMaintenance();
    };

    const scheduleCompaction = (): void => {
        // No compaction may outlast this content, since the next one starts its own.
        if (phase !== 'complete' || isClosing) return;
        // A large change is indexed first, so that the two do not share a task.
        if (!spatialIndex.hasBufferedChanges()) void compactor.compactIfDue();
    };

    const scheduleMaintenance = (): void => {
        if (phase === 'complete') thumbnailWriter.scheduleWrite();
        scheduleCompaction();
    };

    const loading = loadDocument().then(
        () => finishLoading('complete'),
        () => finishLoading('unreadable'),
    );

    const closeContent = async (isInUse: () => boolean): Promise<void> => {
        if (isClosing) return;
        isClosing = true;
        await loading;
        if (phase === 'complete') {
            await Promise.allSettled([thumbnailWriter.writeThumbnail(), compactor.compactLog()]);
        }
        isClosing = false;
        if (isInUse()) return scheduleMaintenance();
        phase = 'closed';
        thumbnailWriter.cancelWrite();
        onProgress();
    };

    return {
        document,
        getPhase: () => phase,
        getProgress: () => progress,
        showTargets: (targets) => {
            writeTargets(targets);
            scheduleMaintenance();
        },
        listConfirmedPaths: async () => {
            await compactor.compactLog();
            return [...snapshot.getChunks()]
                .sort((first, second) => (first.descriptor.id < second.descriptor.id ? -1 : 1))
                .flatMap((chunk) => chunk.paths);
        },
        startClose: (isInUse) => void closeContent(isInUse),
    };
};
