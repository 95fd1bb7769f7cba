import { createSpatialIndex, type SpatialIndex } from '@/engine/document/spatialIndex';
import type { PathChange, PathRecord } from '@/engine/document/types';
import { intersectsBounds } from '@/engine/geometry/bounds';
import type { Bounds } from '@/engine/geometry/types';

/**
 * A spatial index whose R-trees take a large change in steps. Queries see every change at once,
 * and are slower while some are buffered.
 */
export type BufferedIndex = SpatialIndex & {
    hasBufferedChanges(): boolean;
    /** Moves up to `maxCount` buffered removals and additions into the R-trees. */
    flushChanges(maxCount?: number): void;
};

export const createBufferedIndex = (): BufferedIndex => {
    const trees = createSpatialIndex();
    const removedPaths = new Set<PathRecord>();
    const addedPaths = new Set<PathRecord>();

    const hasBufferedChanges = (): boolean => removedPaths.size + addedPaths.size > 0;

    const flushChanges = (maxCount = Infinity): void => {
        const changes: PathChange[] = [];
        for (const path of removedPaths) {
            if (changes.length === maxCount) break;
            removedPaths.delete(path);
            changes.push({ before: path, after: null });
        }
        for (const path of addedPaths) {
            if (changes.length === maxCount) break;
            addedPaths.delete(path);
            changes.push({ before: null, after: path });
        }
        trees.applyChanges(changes);
    };

    const searchPaths = (bounds: Bounds): PathRecord[] => {
        if (!hasBufferedChanges()) return trees.searchPaths(bounds);
        const paths = trees.searchPaths(bounds).filter((path) => !removedPaths.has(path));
        addedPaths.forEach((path) => {
            if (intersectsBounds(path.bounds, bounds)) paths.push(path);
        });
        return paths;
    };

    const hasPath = (layerIds: readonly string[], bounds: Bounds): boolean => {
        const isMatch = (path: PathRecord): boolean =>
            intersectsBounds(path.bounds, bounds) &&
            layerIds.includes(path.layerId) &&
            !removedPaths.has(path);
        const hasIndexedPath =
            trees.hasPath(layerIds, bounds) &&
            (removedPaths.size === 0 || trees.searchPaths(bounds).some(isMatch));
        return hasIndexedPath || Array.from(addedPaths).some(isMatch);
    };

    return {
        hasBufferedChanges,
        flushChanges,
        applyChanges: (changes) =>
            changes.forEach(({ before, after }) => {
                // A change that undoes a buffered one cancels it.
                if (before && !addedPaths.delete(before)) removedPaths.add(before);
                if (after && !removedPaths.delete(after)) addedPaths.add(after);
            }),
        searchPaths,
        hasPath,
        getLayerPaths: (layerId) => {
            flushChanges();
            return trees.getLayerPaths(layerId);
        },
        getLayerBounds: (layerId) => {
            flushChanges();
            return trees.getLayerBounds(layerId);
        },
    };
};
