import { IMAGE_PLACEHOLDER_COLOR } from '@/engine/constants';
import { getPathSpline } from '@/engine/document/paths';
import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { getExportBounds, getExportLayers, type ContentOptions } from '@/engine/export/content';
import { formatBackground, formatImage, formatPath, formatSvg } from '@/engine/export/markup';
import { getBoundsCenter, getBoundsExtent } from '@/engine/geometry/bounds';
import { roundNumber } from '@/engine/geometry/numbers';
import { formatPolylineData } from '@/engine/geometry/pathData';
import { simplifyPolyline } from '@/engine/geometry/polyline';
import { flattenSpline } from '@/engine/geometry/spline';
import type { Bounds, Transform } from '@/engine/geometry/types';

export type PreviewOptions = ContentOptions &
    Readonly<{
        /** The size of the SVG, in which the content is centred. */
        width: number;
        height: number;
        padding: number;
        /** Shows only this layer, framed as the whole drawing is. */
        layerId?: string;
        /** Beyond this count, the smallest paths are left out. */
        maxPathCount?: number;
        /** Returns the address of a small copy of an image. Without one, it is a grey rectangle. */
        loadImageHref?: (imageUrl: string) => Promise<string | null>;
    }>;

/** The paths of a preview, without its images, take at most this many characters. */
export const MAX_PREVIEW_LENGTH = 150_000;
export const MAX_PREVIEW_PATH_COUNT = 1_200;
const MAX_PREVIEW_IMAGE_COUNT = 8;

/** All three are in units of the SVG. */
const TOLERANCE = 0.15;
const MIN_STROKE_WIDTH = 0.6;
const DECIMALS = 1;

/** A lone dot would otherwise fill the preview. */
const MAX_SCALE = 2;

const createProjection = (
    bounds: Bounds,
    { width, height, padding }: PreviewOptions,
): Transform => {
    const scale = Math.min(
        (width - 2 * padding) / (bounds.maxX - bounds.minX),
        (height - 2 * padding) / (bounds.maxY - bounds.minY),
        MAX_SCALE,
    );
    const center = getBoundsCenter(bounds);
    return [scale, 0, 0, scale, width / 2 - center.x * scale, height / 2 - center.y * scale];
};

/**
 * Returns the largest paths first. Size classes double, and the last class that is needed is
 * sampled evenly in the order of the spatial index, so that every area with content shows some.
 */
const selectLargestPaths = async (
    pathsByLayer: PathRecord[][],
    options: PreviewOptions,
): Promise<PathRecord[]> => {
    const { maxPathCount = MAX_PREVIEW_PATH_COUNT } = options;
    const sizeClasses = Array.from({ length: 33 }, (): PathRecord[] => []);
    for (const paths of pathsByLayer) {
        await options.yieldIfDue();
        paths.forEach((path) => sizeClasses[Math.clz32(getBoundsExtent(path.bounds))].push(path));
    }
    const selectedPaths: PathRecord[] = [];
    sizeClasses.forEach((paths) => {
        const count = Math.min(paths.length, maxPathCount - selectedPaths.length);
        for (let index = 0; index < count; index++) {
            selectedPaths.push(paths[Math.floor((index * paths.length) / count)]);
        }
    });
    return selectedPaths;
};

const formatSimplifiedPath = (path: PathRecord, projection: Transform): string => {
    const polyline = simplifyPolyline(
        flattenSpline(getPathSpline(path, projection), TOLERANCE),
        TOLERANCE,
    );
    const strokeWidth = roundNumber(
        Math.max(MIN_STROKE_WIDTH, path.strokeWidth * projection[0]),
        DECIMALS,
    );
    return formatPath(
        formatPolylineData(polyline, DECIMALS),
        path.kind === 'image'
            ? { ...path, fillColor: IMAGE_PLACEHOLDER_COLOR, strokeWidth: 0 }
            : { ...path, strokeWidth },
    );
};

/** Returns a simplified SVG of bounded size, or null when there is nothing to show. */
export const createPreviewSvg = async (
    document: ReadonlyDocument,
    options: PreviewOptions,
): Promise<string | null> => {
    const { width, height, hasHiddenLayers, layerId } = options;
    const bounds = getExportBounds(document, hasHiddenLayers);
    if (!bounds) return null;

    const projection = createProjection(bounds, options);
    const pathsByLayer = getExportLayers(document, hasHiddenLayers)
        .filter((layer) => layerId === undefined || layer.id === layerId)
        .map((layer) => document.getLayerPaths(layer.id));
    const elements = new Map<PathRecord, string>();
    let length = 0;
    let imageCount = 0;
    for (const path of await selectLargestPaths(pathsByLayer, options)) {
        await options.yieldIfDue();
        const href =
            path.imageUrl &&
            imageCount++ < MAX_PREVIEW_IMAGE_COUNT &&
            (await options.loadImageHref?.(path.imageUrl));
        if (href) {
            elements.set(path, formatImage(path, projection, href));
            continue;
        }
        const element = formatSimplifiedPath(path, projection);
        if (length + element.length > MAX_PREVIEW_LENGTH) continue;
        length += element.length;
        elements.set(path, element);
    }

    const background = options.hasBackground ? formatBackground(width, height) : '';
    const content = document.sortPaths([...elements.keys()]).map((path) => elements.get(path));
    return formatSvg(width, height, background + content.join(''));
};
