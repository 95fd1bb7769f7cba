import RBush from 'rbush';

import { getPathsBounds } from '@/engine/document/paths';
import type { PathChange, PathRecord } from '@/engine/document/types';
import { EMPTY_BOUNDS, getBoundsCenter, transformBounds } from '@/engine/geometry/bounds';
import { createScaling } from '@/engine/geometry/transform';
import type { Bounds } from '@/engine/geometry/types';

const MIN_BULK_LOAD_COUNT = 24;
const SAMPLE_SCALE = 1 / 4;
/** Removing one path costs about as much as bulk-loading three. */
const REBUILD_RATIO = 1 / 3;

type TreeChange = { removedPaths: PathRecord[]; addedPaths: PathRecord[] };

class PathTree extends RBush<PathRecord> {
    pathCount = 0;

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
    hasPath(layerIds: readonly string[], bounds: Bounds): boolean;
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

const updateTree = (tree: PathTree, { removedPaths, addedPaths }: TreeChange): void => {
    const isRebuildFaster = removedPaths.length > tree.pathCount * REBUILD_RATIO;
    tree.pathCount += addedPaths.length - removedPaths.length;
    if (isRebuildFaster) {
        const removed = new Set(removedPaths);
        const keptPaths = tree.all().filter((path) => !removed.has(path));
        tree.clear().load(keptPaths.concat(addedPaths));
        return;
    }
    removedPaths.forEach((path) => tree.remove(path));
    if (canBulkLoad(tree, addedPaths)) tree.load(addedPaths);
    else addedPaths.forEach((path) => tree.insert(path));
};

/** Keeps one R-tree per layer, so that a layer's bounds are those of its root node. */
export const createSpatialIndex = (): SpatialIndex => {
    const trees = new Map<string, PathTree>();

    return {
        applyChanges: (changes) => {
            const treeChanges = new Map<string, TreeChange>();
            const getTreeChange = ({ layerId }: PathRecord): TreeChange => {
                let change = treeChanges.get(layerId);
                if (!change)
                    treeChanges.set(layerId, (change = { removedPaths: [], addedPaths: [] }));
                return change;
            };
            changes.forEach(({ before, after }) => {
                if (before) getTreeChange(before).removedPaths.push(before);
                if (after) getTreeChange(after).addedPaths.push(after);
            });
            treeChanges.forEach((change, layerId) => {
                const tree = trees.get(layerId) ?? new PathTree();
                trees.set(layerId, tree);
                updateTree(tree, change);
            });
        },
        searchPaths: (bounds) => {
            let paths: PathRecord[] = [];
            trees.forEach((tree) => {
                paths = paths.concat(tree.search(bounds));
            });
            return paths;
        },
        hasPath: (layerIds, bounds) => layerIds.some((id) => trees.get(id)?.collides(bounds)),
        getLayerPaths: (layerId) => trees.get(layerId)?.all() ?? [],
        getLayerBounds: (layerId) => {
            const { minX, minY, maxX, maxY }: Bounds = trees.get(layerId)?.toJSON() ?? EMPTY_BOUNDS;
            return { minX, minY, maxX, maxY };
        },
    };
};
