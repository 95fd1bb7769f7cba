import { useSyncExternalStore } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { getExportBounds, getExportLayers } from '@/engine/export/content';
import { MAX_PREVIEW_PATH_COUNT } from '@/engine/export/previewSvg';
import { useFormatMessage } from '@/hooks/useFormatMessage';

/** Describes the file's size and layers, or returns null when there is nothing to export. */
export const useExportSummary = (
    document: ReadonlyDocument,
    hasHiddenLayers: boolean,
): string | null => {
    const formatMessage = useFormatMessage();

    return useSyncExternalStore(document.subscribe, () => {
        const bounds = getExportBounds(document, hasHiddenLayers);
        if (!bounds) return null;
        return formatMessage('export.summary', {
            width: bounds.maxX - bounds.minX,
            height: bounds.maxY - bounds.minY,
            layerCount: getExportLayers(document, hasHiddenLayers).length,
            isSimplified: document.getPathCount() > MAX_PREVIEW_PATH_COUNT,
        });
    });
};
