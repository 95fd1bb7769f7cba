import { clampNumber } from '@/engine/geometry/numbers';
import type { Generation, Tile } from '@/engine/rendering/generation';
import { MAX_SURFACES_PER_REGION } from '@/engine/rendering/stacking';
import { getMaxTileCount } from '@/engine/rendering/tileGrid';

/** Every tile can have this many native nodes, and can also take those that others leave unused. */
export const NODES_PER_TILE = 27;

/** Keeps the React commit of one tile below 50 ms without a JIT. */
const MAX_NODES_PER_TILE = 120;

/** How far old and new tiles together can exceed the budgets of one generation. */
const PEAK_FACTOR = 1.75;

const countNodes = (tiles: readonly Tile[]): number =>
    tiles.reduce((sum, tile) => sum + (tile.plan?.nodeCount ?? 0), 0);

const countSurfaces = (tiles: readonly Tile[]): number =>
    tiles.reduce((sum, tile) => sum + (tile.plan?.surfaces.length ?? 0), 0);

const getSurfaceBudget = (generation: Generation): number =>
    getMaxTileCount(generation.layout.viewport.size);

const getNodeBudget = (generation: Generation): number =>
    getSurfaceBudget(generation) * NODES_PER_TILE;

/** An unplanned tile reserves its share. */
const getUsage = (tile: Tile): number =>
    tile.plan ? Math.min(tile.plan.nodeCount, tile.nodeLimit) : NODES_PER_TILE;

const countUnusedNodes = (generation: Generation): number =>
    generation.tiles.reduce((count, tile) => count - getUsage(tile), getNodeBudget(generation));

/** Divides the unused nodes equally among the visible tiles that need more than their share. */
export const getNodeLimit = (generation: Generation, tile: Tile): number => {
    const needsMoreNodes = (other: Tile): boolean =>
        !other.plan || other.plan.exactNodeCount > other.plan.nodeCount;
    const limitedTileCount = generation.visibleTiles.filter(needsMoreNodes).length;
    const unusedCount = countUnusedNodes(generation);
    const share = Math.min(unusedCount, unusedCount / Math.max(1, limitedTileCount));
    return clampNumber(Math.floor(getUsage(tile) + share), NODES_PER_TILE, MAX_NODES_PER_TILE);
};

/**
 * Returns a tile whose plan no longer suits the node budget: the farthest one above its share when
 * the budget is exceeded, or else a visible one that lacks detail and can now have much more.
 */
export const findTileToRebalance = (generation: Generation): Tile | undefined => {
    if (countUnusedNodes(generation) < 0) {
        const farthestFirst = generation.visibleTiles.concat(generation.marginTiles).reverse();
        return farthestFirst.find((tile) => getUsage(tile) > NODES_PER_TILE);
    }
    return generation.visibleTiles.find((tile) => {
        if (!tile.plan || tile.plan.exactNodeCount <= tile.nodeLimit) return false;
        const requiredLimit = Math.min(tile.plan.exactNodeCount, 2 * tile.nodeLimit);
        return getNodeLimit(generation, tile) >= requiredLimit;
    });
};

export const canPlanMargin = (generation: Generation): boolean =>
    countSurfaces(generation.tiles) < getSurfaceBudget(generation);

/** Unloads margin tiles, farthest first, while images have split tiles into too many surfaces. */
export const trimMargin = (generation: Generation): void => {
    const surfaceLimit = getSurfaceBudget(generation) + MAX_SURFACES_PER_REGION;
    for (const tile of generation.marginTiles.slice().reverse()) {
        if (countSurfaces(generation.tiles) < surfaceLimit) return;
        tile.plan = null;
    }
};

export const exceedsPeakBudget = (generation: Generation, staleTiles: readonly Tile[]): boolean => {
    const tiles = generation.tiles.concat(staleTiles);
    return (
        countSurfaces(tiles) > PEAK_FACTOR * getSurfaceBudget(generation) ||
        countNodes(tiles) > PEAK_FACTOR * getNodeBudget(generation)
    );
};
