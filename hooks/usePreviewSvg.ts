import { useEffect, useState } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { createPreviewSvg, type PreviewOptions } from '@/engine/export/previewSvg';
import { useServices } from '@/hooks/useServices';
import { ignoreError } from '@/sync/scheduling/tasks';
import type { DrawingImages } from '@/sync/session/types';
import { createCancellableYield } from '@/util/cancellableYield';

/**
 * Returns a simplified SVG of `document`, which is made again when `options` changes identity.
 * Null until the first one is ready, and when there is nothing to show.
 */
export const usePreviewSvg = (
    document: ReadonlyDocument,
    images: DrawingImages,
    options: Omit<PreviewOptions, 'yieldIfDue' | 'loadImageHref'>,
): string | null => {
    const { files } = useServices();
    const [svg, setSvg] = useState<string | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        const yieldIfDue = createCancellableYield(controller.signal);
        const loadImageHref = (imageUrl: string): Promise<string | null> =>
            images
                .loadImageFile(imageUrl)
                .then(files.readImagePreview)
                .catch(() => null);

        createPreviewSvg(document, { ...options, yieldIfDue, loadImageHref }).then((result) => {
            if (!controller.signal.aborted) setSvg(result);
        }, ignoreError);
        return () => controller.abort();
    }, [document, images, options, files]);

    return svg;
};
