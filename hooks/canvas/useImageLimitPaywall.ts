import { useEffect } from 'react';

import { usePaywall } from '@/hooks/usePaywall';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import type { DrawingSession } from '@/sync/session/types';

const IMAGE_LIMIT_CODE = 'image_limit_exceeded';

/** Opens the Paywall when a copy, undo or redo exceeds the image limit, and repeats it with Pro. */
export const useImageLimitPaywall = ({ drawingId, status }: DrawingSession): void => {
    const { library } = useRuntime();
    const { requirePro } = usePaywall();
    const { showError } = useToast();

    useEffect(() => {
        const offerPro = async (): Promise<void> => {
            const isPro = await requirePro(IMAGE_LIMIT_CODE);
            if (isPro) await library.retryFailedEdits(drawingId, IMAGE_LIMIT_CODE);
        };

        let previousFailedCount = status.getState().failedCount;
        return status.subscribe(() => {
            const { failedCount, failureCode } = status.getState();
            const hasNewFailure = failedCount > previousFailedCount;
            previousFailedCount = failedCount;
            if (hasNewFailure && failureCode === IMAGE_LIMIT_CODE) offerPro().catch(showError);
        });
    }, [drawingId, status, library, requirePro, showError]);
};
