import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { intersectsBounds } from '@/engine/geometry/bounds';
import { createTranslation, multiplyTransforms } from '@/engine/geometry/transform';
import type { Tile } from '@/engine/rendering/generation';
import { planRegion } from '@/engine/rendering/regionPlanner';
import { TILE_SIZE } from '@/engine/rendering/tileGrid';
import { visitInSteps } from '@/engine/rendering/timeSlicing';
import type { Job, Layout, Region, RegionPlan, Surface } from '@/engine/rendering/types';

/** Uncommitted changes that the tiles show in place of the document's paths. */
export type PathOverrides = Readonly<{
    hiddenPathIds: ReadonlySet<string>;
    replacementPaths: readonly PathRecord[];
}>;

export const NO_OVERRIDES: PathOverrides = { hiddenPathIds: new Set(), replacementPaths: [] };

export type TileRequest = Readonly<{
    document: ReadonlyDocument;
    overrides: PathOverrides;
    layout: Layout;
    tile: Tile;
    maxNodeCount: number;
}>;

function* collectPaths({ document, overrides, tile }: TileRequest): Job<PathRecord[]> {
    const { hiddenPathIds, replacementPaths } = overrides;
    const hiddenLayers = document.getLayers().filter((layer) => !layer.visible);
    const hiddenLayerIds = new Set(hiddenLayers.map((layer) => layer.id));
    const documentPaths = document.searchPaths(tile.canvasBounds);
    yield;

    const paths = replacementPaths.filter(({ bounds }) =>
        intersectsBounds(bounds, tile.canvasBounds),
    );
    if (hiddenLayerIds.size === 0 && hiddenPathIds.size === 0) return paths.concat(documentPaths);
    yield* visitInSteps(documentPaths, (path) => {
        if (!hiddenLayerIds.has(path.layerId) && !hiddenPathIds.has(path.id)) paths.push(path);
    });
    return paths;
}

const getTileRegion = (layout: Layout, { bounds }: Tile): Region => ({
    projection: multiplyTransforms(
        createTranslation(-bounds.minX, -bounds.minY),
        layout.projection,
    ),
    zoom: layout.viewport.camera.zoom,
    size: { width: TILE_SIZE, height: TILE_SIZE },
    pixelRatio: layout.pixelRatio,
});

const isSameList = <Item>(
    first: readonly Item[],
    second: readonly Item[],
    isSameItem: (firstItem: Item, secondItem: Item) => boolean,
): boolean =>
    first.length === second.length && first.every((item, index) => isSameItem(item, second[index]));

const isSameSurface = (first: Surface, second: Surface): boolean =>
    first.imageId === second.imageId &&
    isSameList(
        first.shapes,
        second.shapes,
        (shape, other) => shape.paint.key === other.paint.key && shape.data === other.data,
    );

/** Keeps the identity of each unchanged surface, and of the whole plan when nothing changed. */
const reuseUnchanged = (previous: RegionPlan, plan: RegionPlan): RegionPlan => {
    const surfaces = plan.surfaces.map(
        (surface) => previous.surfaces.find((other) => isSameSurface(surface, other)) ?? surface,
    );
    const isUnchanged =
        plan.exactNodeCount === previous.exactNodeCount &&
        isSameList(surfaces, previous.surfaces, Object.is) &&
        isSameList(plan.images, previous.images, Object.is);
    return isUnchanged ? previous : { ...plan, surfaces };
};

/** The plan shows the document as it is at the job's first step. */
export function* planTile(request: TileRequest): Job<RegionPlan> {
    const { document, layout, tile, maxNodeCount } = request;
    const paths = yield* collectPaths(request);
    const region = getTileRegion(layout, tile);
    const plan = yield* planRegion({ document, paths, region, maxNodeCount, cache: tile.cache });
    return tile.plan ? reuseUnchanged(tile.plan, plan) : plan;
}
