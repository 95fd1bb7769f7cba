import { expandBounds, intersectsBounds, transformBounds } from '@/engine/geometry/bounds';
import { invertTransform, multiplyTransforms } from '@/engine/geometry/transform';
import { exceedsPeakBudget } from '@/engine/rendering/budgets';
import type { Generation, Tile } from '@/engine/rendering/generation';
import type { Layout } from '@/engine/rendering/types';

/** A tile of an earlier generation. It shows, scaled, until new tiles cover it. */
export type StaleTile = Readonly<{ layout: Layout; tile: Tile }>;

/** Returns the tiles of `generation` that have content. */
export const retireTiles = ({ layout, tiles }: Generation): StaleTile[] =>
    tiles.filter((tile) => tile.plan?.nodeCount).map((tile) => ({ layout, tile }));

/**
 * Returns the `staleTiles` that still show through `generation`. Beyond the peak budget, it also
 * drops those of the highest zoom, which cover the least of the screen.
 */
export const pruneStaleTiles = (
    staleTiles: readonly StaleTile[],
    generation: Generation,
): StaleTile[] => {
    const gaps = generation.visibleTiles
        .filter((tile) => !tile.plan)
        .map((tile) => expandBounds(tile.bounds, -0.5));
    if (gaps.length === 0) return [];

    const exposedTiles = staleTiles.filter(({ layout, tile }) => {
        const toCanvas = invertTransform(layout.projection);
        const toLayout = multiplyTransforms(generation.layout.projection, toCanvas);
        const bounds = transformBounds(toLayout, tile.bounds);
        return gaps.some((gap) => intersectsBounds(gap, bounds));
    });

    const getZoom = ({ layout }: StaleTile): number => layout.viewport.camera.zoom;
    const keptTiles = exposedTiles
        .slice()
        .sort((first, second) => getZoom(first) - getZoom(second))
        .map(({ tile }) => tile);
    while (keptTiles.length > 0 && exceedsPeakBudget(generation, keptTiles)) keptTiles.pop();
    return exposedTiles.filter(({ tile }) => keptTiles.includes(tile));
};
