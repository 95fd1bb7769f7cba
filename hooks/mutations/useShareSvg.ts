import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { exportSvg, type ExportOptions } from '@/engine/export/exportSvg';
import { getExportFileName } from '@/engine/export/fileName';
import { createCancellableYield } from '@/util/cancellableYield';

import { useServices } from '@/hooks/useServices';
import type { DrawingImages } from '@/sync/session/types';

/** Holds the latest export, which the receiving app may read after the share sheet has closed. */
const EXPORT_DIRECTORY = 'exports';

type ShareOptions = Pick<ExportOptions, 'title' | 'hasHiddenLayers' | 'hasBackground'>;

export type SvgSharing = {
    shareSvg: (options: ShareOptions) => void;
    /** From 0 to 1 while an export runs, otherwise null. */
    progress: number | null;
    error: Error | null;
};

/** Writes `document` to an SVG file and opens the share sheet. Unmounting cancels the export. */
export const useShareSvg = (document: ReadonlyDocument, images: DrawingImages): SvgSharing => {
    const { files, sharing } = useServices();
    const [percentage, setPercentage] = useState(0);
    const controllerRef = useRef<AbortController>(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    const { mutate, isPending, error } = useMutation({
        mutationFn: async (options: ShareOptions) => {
            controllerRef.current = new AbortController();
            const { signal } = controllerRef.current;
            setPercentage(0);
            const svg = await exportSvg(document, {
                ...options,
                yieldIfDue: createCancellableYield(signal),
                readImageBase64: async (url) => files.readBase64(await images.loadImageFile(url)),
                onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
            });
            if (svg === null) return;

            const path = `${EXPORT_DIRECTORY}/${getExportFileName(options.title)}`;
            await files.removePath(EXPORT_DIRECTORY);
            await files.writeText(path, svg);
            if (!signal.aborted) await sharing.shareSvgFile(path);
        },
    });

    return { shareSvg: mutate, progress: isPending ? percentage / 100 : null, error };
};
