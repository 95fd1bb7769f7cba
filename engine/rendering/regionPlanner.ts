import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { transformBounds } from '@/engine/geometry/bounds';
import { selectDetail } from '@/engine/rendering/levelOfDetail';
import { mergeExactly, mergeToLimit } from '@/engine/rendering/merging';
import { createDotItem, createOutlineItems, getPathExtent } from '@/engine/rendering/shapeItems';
import { splitAtImages, type ItemRun } from '@/engine/rendering/stacking';
import type {
    ImageItem,
    Job,
    Region,
    RegionPlan,
    ShapeItem,
    Surface,
} from '@/engine/rendering/types';

/** A native surface has a root group. */
const NODES_PER_SURFACE = 2;

const NODES_PER_IMAGE = 4;

/** A smaller image, in points, is drawn as a plain fill and its file is not decoded. */
const MIN_IMAGE_EXTENT = 8;

/** The items of each path in one region. They stay valid while its record does. */
export type ItemCache = Readonly<{
    outlines: WeakMap<PathRecord, ShapeItem[]>;
    dots: WeakMap<PathRecord, ShapeItem[]>;
}>;

export const createItemCache = (): ItemCache => ({ outlines: new WeakMap(), dots: new WeakMap() });

export type PlanRequest = Readonly<{
    document: ReadonlyDocument;
    /** In any order. */
    paths: PathRecord[];
    region: Region;
    maxNodeCount: number;
    cache: ItemCache;
}>;

/** Returns the images that are large enough for a view of their own, largest first. */
const selectImages = (outlines: PathRecord[], request: PlanRequest): PathRecord[] => {
    const getExtent = (path: PathRecord): number => getPathExtent(path, request.region.zoom);
    return outlines
        .filter((path) => path.kind === 'image' && getExtent(path) >= MIN_IMAGE_EXTENT)
        .sort((first, second) => getExtent(second) - getExtent(first));
};

function* createItems(
    sortedPaths: PathRecord[],
    dots: ReadonlySet<PathRecord>,
    images: ReadonlySet<PathRecord>,
    { region, cache }: PlanRequest,
): Job<(ShapeItem | ImageItem)[]> {
    const items: (ShapeItem | ImageItem)[] = [];
    for (const path of sortedPaths) {
        if (images.has(path)) {
            items.push({ image: path, bounds: transformBounds(region.projection, path.bounds) });
            continue;
        }
        const isDot = dots.has(path);
        const itemsByPath = isDot ? cache.dots : cache.outlines;
        let pathItems = itemsByPath.get(path);
        if (!pathItems) {
            pathItems = isDot ? [createDotItem(path, region)] : createOutlineItems(path, region);
            itemsByPath.set(path, pathItems);
            yield;
        }
        items.push(...pathItems);
    }
    return items;
}

const countShapes = (surfaces: readonly Surface[]): number =>
    surfaces.reduce((sum, surface) => sum + surface.shapes.length, 0);

/** Divides `maxShapeCount` among `runs` in proportion to the shapes of their exact surfaces. */
function* reduceSurfaces(
    runs: ItemRun[],
    exactSurfaces: Surface[],
    maxShapeCount: number,
    region: Region,
): Job<Surface[]> {
    const fraction = maxShapeCount / countShapes(exactSurfaces);
    if (fraction >= 1) return exactSurfaces;

    const surfaces: Surface[] = [];
    for (const [index, { imageId, items }] of runs.entries()) {
        const shapeLimit = Math.floor(exactSurfaces[index].shapes.length * fraction);
        surfaces.push({ imageId, shapes: yield* mergeToLimit(items, region.size, shapeLimit) });
    }
    return surfaces;
}

/** Turns the paths of a tile or a sprite into stacked surfaces of merged shapes. */
export function* planRegion(request: PlanRequest): Job<RegionPlan> {
    const { document, paths, region, maxNodeCount } = request;
    const { outlines, dots } = yield* selectDetail(paths, document.getLayers(), region.zoom);
    const largeImages = selectImages(outlines, request);
    // Images take at most half of the nodes.
    const images = largeImages.slice(0, Math.floor(maxNodeCount / 2 / NODES_PER_IMAGE));
    const sortedPaths = document.sortPaths(outlines.concat(dots));
    yield;

    const items = yield* createItems(sortedPaths, new Set(dots), new Set(images), request);
    const runs = yield* splitAtImages(items);
    const exactSurfaces: Surface[] = [];
    for (const run of runs) {
        const shapes = yield* mergeExactly(run.items, region.size);
        exactSurfaces.push({ imageId: run.imageId, shapes });
    }

    const viewCount = runs.length * NODES_PER_SURFACE + images.length * NODES_PER_IMAGE;
    const surfaces = yield* reduceSurfaces(runs, exactSurfaces, maxNodeCount - viewCount, region);
    const exactNodeCount = viewCount + countShapes(exactSurfaces);
    const hasAllImages = images.length === largeImages.length;
    return {
        surfaces,
        images,
        nodeCount: viewCount + countShapes(surfaces),
        exactNodeCount:
            exactNodeCount + (hasAllImages ? 0 : 2 * largeImages.length * NODES_PER_IMAGE),
    };
}
