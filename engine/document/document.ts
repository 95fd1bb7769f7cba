import { applyLayerEdit, getLayerIds } from '@/engine/document/layers';
import { createSpatialIndex, type SpatialIndex } from '@/engine/document/spatialIndex';
import { compareStackOrder } from '@/engine/document/stacking';
import type {
    DocumentChange,
    Edit,
    Layer,
    MutableDocument,
    PathChange,
    PathRecord,
    ZRange,
} from '@/engine/document/types';
import { EMPTY_BOUNDS, isBoundsEmpty, uniteBounds } from '@/engine/geometry/bounds';

export type EditResult = { paths: Map<string, PathRecord | null>; layers: readonly Layer[] };

/** Returns the final record of each edited path, null when deleted, and the final layers. */
export const reduceEdits = (layers: readonly Layer[], edits: readonly Edit[]): EditResult => {
    const result: EditResult = { paths: new Map(), layers };
    edits.forEach((edit) => {
        if ('path' in edit) result.paths.set(edit.path.id, edit.path);
        else if (edit.type === 'delete') result.paths.set(edit.pathId, null);
        else result.layers = applyLayerEdit(result.layers, edit);
    });
    return result;
};

/** `initialLayers` are ordered by ascending index. */
export const createDocument = (
    initialLayers: readonly Layer[],
    spatialIndex: SpatialIndex = createSpatialIndex(),
): MutableDocument => {
    const paths = new Map<string, PathRecord>();
    const zRanges = new Map<string, { min: number; max: number }>();
    const listeners = new Set<(change: DocumentChange) => void>();
    let layers = initialLayers;

    const includeZ = (layerId: string, z: number): void => {
        const range = zRanges.get(layerId);
        if (!range) zRanges.set(layerId, { min: Math.min(0, z), max: Math.max(0, z) });
        else if (z > range.max) range.max = z;
        else if (z < range.min) range.min = z;
    };

    const writeRecords: MutableDocument['writeRecords'] = (records, nextLayers = layers) => {
        const pathChanges: PathChange[] = [];
        records.forEach((after, pathId) => {
            const before = paths.get(pathId) ?? null;
            if (before === after) return;
            pathChanges.push({ before, after });
            if (after) {
                paths.set(pathId, after);
                includeZ(after.layerId, after.z);
            } else {
                paths.delete(pathId);
            }
        });
        spatialIndex.applyChanges(pathChanges);

        const layerChange = nextLayers === layers ? null : { before: layers, after: nextLayers };
        layers = nextLayers;

        const change = { paths: pathChanges, layers: layerChange };
        if (layerChange || pathChanges.length > 0)
            listeners.forEach((listener) => listener(change));
        return change;
    };

    return {
        getLayers: () => layers,
        getPath: (pathId) => paths.get(pathId),
        getPathCount: () => paths.size,
        getPaths: () => paths.values(),
        getLayerPaths: spatialIndex.getLayerPaths,
        getLayerBounds: spatialIndex.getLayerBounds,
        searchPaths: spatialIndex.searchPaths,
        hasVisiblePath: (bounds) =>
            spatialIndex.hasPath(getLayerIds(layers.filter((layer) => layer.visible)), bounds),
        sortPaths: (unsortedPaths) => {
            const layerIndexes = Object.fromEntries(layers.map(({ id, index }) => [id, index]));
            return unsortedPaths.sort((first, second) =>
                first.layerId === second.layerId
                    ? compareStackOrder(first, second)
                    : layerIndexes[first.layerId] - layerIndexes[second.layerId],
            );
        },
        getContentBounds: () => {
            const bounds = layers
                .filter((layer) => layer.visible)
                .map((layer) => spatialIndex.getLayerBounds(layer.id))
                .reduce(uniteBounds, EMPTY_BOUNDS);
            return isBoundsEmpty(bounds) ? null : bounds;
        },
        getZRange: (layerId): ZRange => ({ min: 0, max: 0, ...zRanges.get(layerId) }),
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        applyEdits: (edits) => {
            const result = reduceEdits(layers, edits);
            return writeRecords(result.paths, result.layers);
        },
        writeRecords,
        loadPaths: (chunk) => {
            const records = new Map<string, PathRecord>();
            chunk.forEach((path) => records.set(path.id, path));
            return writeRecords(records);
        },
        extendZRange: (layerId, { min, max }) => {
            includeZ(layerId, min);
            includeZ(layerId, max);
        },
    };
};
