import RBush from 'rbush';

import { getPathsBounds } from '@/engine/document/paths';
import type { PathChange, PathRecord } from '@/engine/document/types';
import { EMPTY_BOUNDS, getBoundsCenter, transformBounds } from '@/engine/geometry/bounds';
import { createScaling } from '@/engine/geometry/transform';
import type { Bounds } from '@/engine/geometry/types';

const MIN_BULK_LOAD_COUNT = 24;
const SAMPLE_SCALE = 1 / 4;

class PathTree extends RBush<PathRecord> {
    override toBBox(path: PathRecord): Bounds {
        return path.bounds;
    }

    override compareMinX(first: PathRecord, second: PathRecord): number {
        return first.bounds.minX - second.bounds.minX;
    }

    override compareMinY(first: PathRecord, second: PathRecord): number {
        return first.bounds.minY - second.bounds.minY;
    }
}

export type SpatialIndex = {
    applyChanges(changes: readonly PathChange[]): void;
    searchPaths(bounds: Bounds): PathRecord[];
    hasPath(layerId: string, bounds: Bounds): boolean;
    getLayerPaths(layerId: string): PathRecord[];
    getLayerBounds(layerId: string): Bounds;
};

/**
 * A bulk load is several times faster than single inserts, but it adds one subtree, which every
 * search and removal in its area must then visit. It suits paths that outnumber those already in
 * their area; a sample from the middle of the area estimates that number.
 */
const canBulkLoad = (tree: PathTree, paths: PathRecord[]): boolean => {
    if (paths.length < MIN_BULK_LOAD_COUNT) return false;
    const bounds = getPathsBounds(paths);
    const scaling = createScaling(SAMPLE_SCALE, SAMPLE_SCALE, getBoundsCenter(bounds));
    return tree.search(transformBounds(scaling, bounds)).length <= paths.length * SAMPLE_SCALE ** 2;
};

/** Keeps one R-tree per layer, so that a layer's bounds are those of its root node. */
export const createSpatialIndex = (): SpatialIndex => {
    const trees = new Map<string, PathTree>();

    const insertPaths = (paths: PathRecord[], layerId: string): void => {
        const tree = trees.get(layerId) ?? new PathTree();
        trees.set(layerId, tree);
        if (canBulkLoad(tree, paths)) tree.load(paths);
        else paths.forEach((path) => tree.insert(path));
    };

    return {
        applyChanges: (changes) => {
            const pathsByLayerId = new Map<string, PathRecord[]>();
            changes.forEach(({ before, after }) => {
                if (before) trees.get(before.layerId)?.remove(before);
                if (!after) return;
                const paths = pathsByLayerId.get(after.layerId);
                if (paths) paths.push(after);
                else pathsByLayerId.set(after.layerId, [after]);
            });
            pathsByLayerId.forEach(insertPaths);
        },
        searchPaths: (bounds) => {
            let paths: PathRecord[] = [];
            trees.forEach((tree) => {
                paths = paths.concat(tree.search(bounds));
            });
            return paths;
        },
        hasPath: (layerId, bounds) => trees.get(layerId)?.collides(bounds) ?? false,
        getLayerPaths: (layerId) => trees.get(layerId)?.all() ?? [],
        getLayerBounds: (layerId) => {
            const { minX, minY, maxX, maxY }: Bounds = trees.get(layerId)?.toJSON() ?? EMPTY_BOUNDS;
            return { minX, minY, maxX, maxY };
        },
    };
};
