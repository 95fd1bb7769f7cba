import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { transformBounds } from '@/engine/geometry/bounds';
import { selectDetail, type DetailSelection } from '@/engine/rendering/levelOfDetail';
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

const NODES_PER_IMAGE = 5;

/** Images leave room for one surface with a fill and a stroke. */
const RESERVED_NODE_COUNT = NODES_PER_SURFACE + 2;

/** A smaller image, in points, is drawn as a plain fill and its file is not decoded. */
const MIN_IMAGE_EXTENT = 8;

/** A phone parses path data on its UI thread. Outlines beneath this many characters are omitted. */
export const MAX_DATA_LENGTH = 500_000;

/** The outline of each path in one region. It stays valid while its record does. */
export type OutlineCache = WeakMap<PathRecord, ShapeItem[]>;

export type PlanRequest = Readonly<{
    document: ReadonlyDocument;
    /** In any order. */
    paths: PathRecord[];
    region: Region;
    maxNodeCount: number;
    cache: OutlineCache;
}>;

/** Returns the images that are large enough for a view of their own, largest first. */
const selectImages = (outlines: PathRecord[], request: PlanRequest): PathRecord[] => {
    const getExtent = (path: PathRecord): number => getPathExtent(path, request.region.zoom);
    return outlines
        .filter((path) => path.kind === 'image' && getExtent(path) >= MIN_IMAGE_EXTENT)
        .sort((first, second) => getExtent(second) - getExtent(first));
};

function* createItems(
    { outlines, dots, dotSpacing }: DetailSelection,
    images: readonly PathRecord[],
    { document, region, cache }: PlanRequest,
): Job<(ShapeItem | ImageItem)[]> {
    const sortedPaths = document.sortPaths(outlines.concat(dots));
    const dotSet = new Set(dots);
    yield;

    const items: (ShapeItem[] | ShapeItem | ImageItem)[] = [];
    let dataLength = 0;
    for (const path of sortedPaths.reverse()) {
        if (images.includes(path)) {
            items.push({ image: path, bounds: transformBounds(region.projection, path.bounds) });
        } else if (dotSet.has(path)) {
            items.push(createDotItem(path, dotSpacing, region));
        } else if (dataLength < MAX_DATA_LENGTH) {
            const outline = cache.get(path) ?? createOutlineItems(path, region);
            cache.set(path, outline);
            dataLength += outline.reduce((sum, item) => sum + item.data.length, 0);
            items.push(outline);
        }
        yield;
    }
    return items.reverse().flat();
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
    const detail = yield* selectDetail(paths, document.getLayers(), region.zoom);
    const largeImages = selectImages(detail.outlines, request);
    const maxImageCount = Math.floor((maxNodeCount - RESERVED_NODE_COUNT) / NODES_PER_IMAGE);
    const images = largeImages.slice(0, maxImageCount);

    const items = yield* createItems(detail, images, request);
    const runs = yield* splitAtImages(items);
    const exactSurfaces: Surface[] = [];
    for (const run of runs) {
        const shapes = yield* mergeExactly(run.items, region.size);
        exactSurfaces.push({ imageId: run.imageId, shapes });
    }

    const viewCount = runs.length * NODES_PER_SURFACE + images.length * NODES_PER_IMAGE;
    const surfaces = yield* reduceSurfaces(runs, exactSurfaces, maxNodeCount - viewCount, region);
    const omittedImageCount = largeImages.length - images.length;
    return {
        surfaces,
        images,
        nodeCount: viewCount + countShapes(surfaces),
        exactNodeCount:
            viewCount + countShapes(exactSurfaces) + omittedImageCount * NODES_PER_IMAGE,
    };
}
