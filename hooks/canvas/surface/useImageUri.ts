import { useEffect, useState } from 'react';

import type { DrawingImages } from '@/sync/session/types';

import { useServices } from '@/hooks/useServices';

const RETRY_DELAY_MS = 5000;

/** Returns the URI of the image's file, or null while the file is missing. */
export const useImageUri = (
    loadImageFile: DrawingImages['loadImageFile'],
    imageUrl: string | null,
): string | null => {
    const { files } = useServices();
    const [filePath, setFilePath] = useState<string | null>(null);

    useEffect(() => {
        if (imageUrl === null) return;
        let isCancelled = false;
        let timerId: ReturnType<typeof setTimeout> | undefined;
        const loadFile = (): void => {
            loadImageFile(imageUrl).then(setFilePath, () => {
                if (!isCancelled) timerId = setTimeout(loadFile, RETRY_DELAY_MS);
            });
        };
        loadFile();
        return () => {
            isCancelled = true;
            clearTimeout(timerId);
        };
    }, [loadImageFile, imageUrl]);

    return filePath === null ? null : files.getUri(filePath);
};
