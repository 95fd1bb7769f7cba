import { getPathData } from '@/engine/document/paths';
import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import {
    getExportBounds,
    getExportLayers,
    sortInBatches,
    type ContentOptions,
} from '@/engine/export/content';
import {
    formatBackground,
    formatElement,
    formatImage,
    formatPath,
    formatSvg,
    formatTitle,
} from '@/engine/export/markup';
import { ANCHOR_DECIMALS } from '@/engine/geometry/packing';
import { createTranslation } from '@/engine/geometry/transform';
import { normalizeText } from '@/engine/text';

export type ExportOptions = ContentOptions &
    Readonly<{
        title: string;
        /** Rejects when the image's file is not available. */
        readImageBase64: (imageUrl: string) => Promise<string>;
        /** `fraction` grows to 1. */
        onProgress?: (fraction: number) => void;
    }>;

export class MissingImageError extends Error {
    constructor(imageUrl: string, cause?: unknown) {
        super(`The image file of imageUrl "${imageUrl}" is empty or unreadable.`, { cause });
        this.name = 'MissingImageError';
    }
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const readDataUri = async (imageUrl: string, options: ExportOptions): Promise<string> => {
    const base64 = await options.readImageBase64(imageUrl).catch((error: unknown) => {
        throw new MissingImageError(imageUrl, error);
    });
    if (!base64) throw new MissingImageError(imageUrl);
    return `data:image/${imageUrl.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
};

/** Reads each file once, and before any path is formatted, so that a missing one fails early. */
const readImages = async (
    paths: PathRecord[],
    options: ExportOptions,
): Promise<Map<string | null, string>> => {
    const dataUris = new Map<string | null, string>();
    for (const { imageUrl } of paths) {
        if (imageUrl && !dataUris.has(imageUrl))
            dataUris.set(imageUrl, await readDataUri(imageUrl, options));
    }
    return dataUris;
};

/**
 * Returns the SVG file of `document` as it is at the call, or null when there is nothing to
 * export. Rejects with a `MissingImageError` rather than leave out an image.
 */
export const exportSvg = async (
    document: ReadonlyDocument,
    options: ExportOptions,
): Promise<string | null> => {
    const bounds = getExportBounds(document, options.hasHiddenLayers);
    if (!bounds) return null;

    const groups = getExportLayers(document, options.hasHiddenLayers).map((layer) => ({
        layer,
        paths: document.getLayerPaths(layer.id),
    }));
    const pathCount = groups.reduce((count, { paths }) => count + paths.length, 0);
    await options.yieldIfDue();
    const images = groups.flatMap(({ paths }) => paths.filter((path) => path.kind === 'image'));
    const dataUris = await readImages(images, options);

    const projection = createTranslation(-bounds.minX, -bounds.minY);
    const formatRecord = (path: PathRecord): string => {
        const dataUri = dataUris.get(path.imageUrl);
        return dataUri
            ? formatImage(path, projection, dataUri)
            : formatPath(getPathData(path, projection, ANCHOR_DECIMALS), path);
    };

    const width = bounds.maxX - bounds.minX;
    const height = bounds.maxY - bounds.minY;
    let content = formatTitle(normalizeText(options.title));
    if (options.hasBackground) content += formatBackground(width, height);
    let formattedCount = 0;
    for (const { layer, paths } of groups) {
        let layerContent = '';
        for (const batch of sortInBatches(paths)) {
            layerContent += batch.map(formatRecord).join('');
            formattedCount += batch.length;
            options.onProgress?.(formattedCount / pathCount);
            await options.yieldIfDue();
        }
        const attributes = {
            id: `layer-${layer.index + 1}`,
            'data-name': normalizeText(layer.name),
        };
        content += formatElement('g', attributes, layerContent);
    }
    return XML_DECLARATION + formatSvg(width, height, content);
};
