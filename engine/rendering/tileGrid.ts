import { containsBounds, expandBounds, getBoundsArea } from '@/engine/geometry/bounds';
import type { Bounds } from '@/engine/geometry/types';
import type { Size } from '@/engine/viewport/camera';

/** In points. 160 is a whole number of pixels at every Android density. */
export const TILE_SIZE = 160;

/** Tiles extend at least this many points beyond the screen. A shorter pan renders nothing. */
export const TILE_MARGIN = 60;

/** Returns the smallest union of tiles that contains `bounds`. */
export const snapToTiles = (bounds: Bounds): Bounds => ({
    // Rounding first keeps floating-point error from adding a row or a column.
    minX: Math.floor(Math.round(bounds.minX) / TILE_SIZE) * TILE_SIZE,
    minY: Math.floor(Math.round(bounds.minY) / TILE_SIZE) * TILE_SIZE,
    maxX: Math.ceil(Math.round(bounds.maxX) / TILE_SIZE) * TILE_SIZE,
    maxY: Math.ceil(Math.round(bounds.maxY) / TILE_SIZE) * TILE_SIZE,
});

/** `tiledBounds` is a result of `snapToTiles`. */
export const countTiles = (tiledBounds: Bounds): number =>
    getBoundsArea(tiledBounds) / TILE_SIZE ** 2;

/** Returns how many tiles a screen of `size` and its margin can touch. */
export const getMaxTileCount = (size: Size): number => {
    const countSpan = (length: number): number =>
        Math.ceil((length + 4 * TILE_MARGIN) / TILE_SIZE) + 1;
    return countSpan(size.width) * countSpan(size.height);
};

/**
 * Keeps `tiledBounds` while they hold the margin of `visibleBounds`, and otherwise returns bounds
 * with twice that margin, or with none when that would exceed `maxTileCount`.
 */
export const updateTiledBounds = (
    tiledBounds: Bounds,
    visibleBounds: Bounds,
    maxTileCount: number,
): Bounds => {
    if (containsBounds(tiledBounds, expandBounds(visibleBounds, TILE_MARGIN))) return tiledBounds;
    const paddedBounds = snapToTiles(expandBounds(visibleBounds, 2 * TILE_MARGIN));
    if (countTiles(paddedBounds) <= maxTileCount) return paddedBounds;
    return containsBounds(tiledBounds, visibleBounds) ? tiledBounds : snapToTiles(visibleBounds);
};
