import {
    containsBounds,
    EMPTY_BOUNDS,
    expandBounds,
    getBoundsCenter,
    transformBounds,
} from '@/engine/geometry/bounds';
import { invertTransform, multiplyTransforms } from '@/engine/geometry/transform';
import type { Bounds } from '@/engine/geometry/types';
import { getDistance } from '@/engine/geometry/vectors';
import type { OutlineCache } from '@/engine/rendering/regionPlanner';
import {
    countTiles,
    getMaxTileCount,
    snapToTiles,
    TILE_SIZE,
    updateTiledBounds,
} from '@/engine/rendering/tileGrid';
import type { Layout, RegionPlan } from '@/engine/rendering/types';
import type { Viewport } from '@/engine/viewport/camera';
import { getProjection, getScreenBounds, NO_INSETS } from '@/engine/viewport/framing';

/** Dots and hairlines reach this many points beyond the bounds of their paths. */
const SEARCH_MARGIN = 1;

/** Tiles that a gesture magnifies more than this are too blurred to wait for its end. */
const MAX_MAGNIFICATION = 2;

/** Float32 layout is exact to a hundredth of a pixel within this many points of its origin. */
const MAX_LAYOUT_OFFSET = 16_384;

export type Tile = {
    readonly key: string;
    /** In layout coordinates. */
    readonly bounds: Bounds;
    /** Intersects the bounds of every path that the tile can show. */
    readonly canvasBounds: Bounds;
    readonly cache: OutlineCache;
    plan: RegionPlan | null;
    /** The node limit that `plan` was made for. */
    nodeLimit: number;
    /** The version of the oldest edit that `plan` lacks, or Infinity. */
    oldestEditVersion: number;
    latestEditVersion: number;
    /** Until this time, an edit that nothing waits for does not plan the tile again. */
    cooldownEndMs: number;
};

/** The tiles of one zoom and rotation. */
export type Generation = {
    layout: Layout;
    tiles: Tile[];
    /** The tiles that touch the screen, and the others, each from the centre outwards. */
    visibleTiles: Tile[];
    marginTiles: Tile[];
};

const getVisibleBounds = (layout: Layout, viewport: Viewport): Bounds =>
    transformBounds(
        multiplyTransforms(layout.projection, invertTransform(getProjection(viewport))),
        getScreenBounds(viewport.size, NO_INSETS),
    );

/** Returns the tiles within `layout.bounds`, taking those that exist from `previousTiles`. */
const createTiles = (layout: Layout, previousTiles: readonly Tile[]): Tile[] => {
    const tilesByKey = new Map(previousTiles.map((tile) => [tile.key, tile]));
    const toCanvas = invertTransform(layout.projection);
    const tiles: Tile[] = [];
    for (let y = layout.bounds.minY; y < layout.bounds.maxY; y += TILE_SIZE) {
        for (let x = layout.bounds.minX; x < layout.bounds.maxX; x += TILE_SIZE) {
            const key = `${x} ${y}`;
            const bounds = { minX: x, minY: y, maxX: x + TILE_SIZE, maxY: y + TILE_SIZE };
            tiles.push(
                tilesByKey.get(key) ?? {
                    key,
                    bounds,
                    canvasBounds: transformBounds(toCanvas, expandBounds(bounds, SEARCH_MARGIN)),
                    cache: new WeakMap(),
                    plan: null,
                    nodeLimit: 0,
                    oldestEditVersion: Infinity,
                    latestEditVersion: 0,
                    cooldownEndMs: 0,
                },
            );
        }
    }
    return tiles;
};

/** Adds and drops tiles so that `generation` covers `viewport`. */
export const moveGeneration = (generation: Generation, viewport: Viewport): void => {
    const visibleBounds = getVisibleBounds(generation.layout, viewport);
    const maxTileCount = getMaxTileCount(viewport.size);
    const bounds = updateTiledBounds(generation.layout.bounds, visibleBounds, maxTileCount);
    if (bounds !== generation.layout.bounds) {
        generation.layout = { ...generation.layout, bounds };
        generation.tiles = createTiles(generation.layout, generation.tiles);
    }

    const center = getBoundsCenter(visibleBounds);
    const sortedTiles = generation.tiles
        .map((tile) => ({ tile, distance: getDistance(getBoundsCenter(tile.bounds), center) }))
        .sort((first, second) => first.distance - second.distance)
        .map(({ tile }) => tile);
    const screenTileBounds = snapToTiles(visibleBounds);
    const isVisible = (tile: Tile): boolean => containsBounds(screenTileBounds, tile.bounds);
    generation.visibleTiles = sortedTiles.filter(isVisible);
    generation.marginTiles = sortedTiles.filter((tile) => !isVisible(tile));
};

export const createGeneration = (
    generationId: number,
    viewport: Viewport,
    pixelRatio: number,
): Generation => {
    const projection = getProjection(viewport);
    const generation: Generation = {
        layout: { generationId, viewport, projection, bounds: EMPTY_BOUNDS, pixelRatio },
        tiles: [],
        visibleTiles: [],
        marginTiles: [],
    };
    moveGeneration(generation, viewport);
    return generation;
};

/** Returns true when the tiles of `layout` map one to one onto the pixels of `viewport`. */
export const isLayoutSharp = (layout: Layout, { camera }: Viewport): boolean =>
    layout.viewport.camera.zoom === camera.zoom &&
    layout.viewport.camera.rotationDeg === camera.rotationDeg;

/** Returns true when the tiles of `layout` can cover `viewport` until a gesture ends. */
export const isLayoutUsable = (layout: Layout, viewport: Viewport): boolean => {
    const { camera, size } = layout.viewport;
    return (
        size === viewport.size &&
        viewport.camera.zoom / camera.zoom <= MAX_MAGNIFICATION &&
        getDistance(camera, viewport.camera) * camera.zoom <= MAX_LAYOUT_OFFSET &&
        countTiles(snapToTiles(getVisibleBounds(layout, viewport))) <= getMaxTileCount(size)
    );
};
