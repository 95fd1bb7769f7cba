import { compareStackOrder } from '@/engine/document/stacking';
import type { Layer, PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { EMPTY_BOUNDS, isBoundsEmpty, uniteBounds } from '@/engine/geometry/bounds';
import type { Bounds } from '@/engine/geometry/types';

export type ContentOptions = Readonly<{
    hasHiddenLayers: boolean;
    hasBackground: boolean;
    /** Awaited between short steps of work. A rejection stops the work and is passed on. */
    yieldIfDue: () => Promise<void>;
}>;

/** The number of paths that one step sorts and formats. */
const BATCH_SIZE = 64;

/** Returns the layers that have paths, from the bottom up. */
export const getExportLayers = (document: ReadonlyDocument, hasHiddenLayers: boolean): Layer[] =>
    document
        .getLayers()
        .filter(
            (layer) =>
                (layer.visible || hasHiddenLayers) &&
                !isBoundsEmpty(document.getLayerBounds(layer.id)),
        );

/** Returns the area that an export covers, or null when there is nothing to export. */
export const getExportBounds = (
    document: ReadonlyDocument,
    hasHiddenLayers: boolean,
): Bounds | null => {
    const layerBounds = getExportLayers(document, hasHiddenLayers).map((layer) =>
        document.getLayerBounds(layer.id),
    );
    return layerBounds.length > 0 ? layerBounds.reduce(uniteBounds, EMPTY_BOUNDS) : null;
};

/**
 * Yields the paths of one layer in paint order. It is a quicksort that yields an empty batch after
 * each partition, because one sort of 100,000 paths would block the thread for several frames.
 */
export function* sortInBatches(paths: PathRecord[]): Generator<PathRecord[]> {
    const stack = [paths];
    for (let part = stack.pop(); part; part = stack.pop()) {
        if (part.length <= BATCH_SIZE) {
            yield part.sort(compareStackOrder);
            continue;
        }
        const pivot = [part[0], part[part.length >> 1], part[part.length - 1]].sort(
            compareStackOrder,
        )[1];
        const lower: PathRecord[] = [];
        const upper: PathRecord[] = [];
        part.forEach((path) =>
            (path === pivot || compareStackOrder(path, pivot) < 0 ? lower : upper).push(path),
        );
        stack.push(upper, lower);
        yield [];
    }
}
