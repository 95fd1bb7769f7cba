import { useEffect, useState } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { createPreviewSvg } from '@/engine/export/previewSvg';
import { ignoreError } from '@/sync/scheduling/tasks';
import { createCancellableYield } from '@/util/cancellableYield';

/** Each path becomes a native view, so a preview keeps only the layer's largest paths. */
const PREVIEW_OPTIONS = {
    width: 80,
    height: 60,
    padding: 4,
    maxPathCount: 80,
    hasHiddenLayers: true,
    hasBackground: false,
};

/** Returns a small SVG of one layer as it was on mount. Null until it is ready, or if it is empty. */
export const useLayerPreview = (document: ReadonlyDocument, layerId: string): string | null => {
    const [svg, setSvg] = useState<string | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        const yieldIfDue = createCancellableYield(controller.signal);
        createPreviewSvg(document, { ...PREVIEW_OPTIONS, layerId, yieldIfDue }).then(
            setSvg,
            ignoreError,
        );
        return () => controller.abort();
    }, [document, layerId]);

    return svg;
};
