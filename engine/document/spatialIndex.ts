import RBush from 'rbush';

import type { PathChange, PathRecord } from '@/engine/document/types';
import { EMPTY_BOUNDS } from '@/engine/geometry/bounds';
import type { Bounds } from '@/engine/geometry/types';

/** A bulk load adds one subtree, which makes searches slower when it is small and scattered. */
const MIN_BULK_LOAD_COUNT = 24;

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
    getLayerBounds(layerId: string): Bounds;
};

/** Keeps one R-tree per layer, so that a layer's bounds are those of its root node. */
export const createSpatialIndex = (): SpatialIndex => {
    const trees = new Map<string, PathTree>();

    const insertPaths = (paths: PathRecord[], layerId: string): void => {
        const tree = trees.get(layerId) ?? new PathTree();
        trees.set(layerId, tree);
        if (paths.length >= MIN_BULK_LOAD_COUNT) tree.load(paths);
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
        getLayerBounds: (layerId) => trees.get(layerId)?.toJSON() ?? EMPTY_BOUNDS,
    };
};
