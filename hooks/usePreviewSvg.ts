import { useEffect, useState } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { createPreviewSvg, type PreviewOptions } from '@/engine/export/previewSvg';
import { ignoreError } from '@/sync/scheduling/tasks';
import { createCancellableYield } from '@/util/cancellableYield';

/**
 * Returns a simplified SVG of `document`, which is made again when `options` changes identity.
 * Null until the first one is ready, and when there is nothing to show.
 */
export const usePreviewSvg = (
    document: ReadonlyDocument,
    options: Omit<PreviewOptions, 'yieldIfDue'>,
): string | null => {
    const [svg, setSvg] = useState<string | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        const yieldIfDue = createCancellableYield(controller.signal);
        createPreviewSvg(document, { ...options, yieldIfDue }).then((result) => {
            if (!controller.signal.aborted) setSvg(result);
        }, ignoreError);
        return () => controller.abort();
    }, [document, options]);

    return svg;
};
