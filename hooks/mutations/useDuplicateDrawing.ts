import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { truncateTitle } from '@/util/inputRules';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import type { DrawingSummary } from '@/sync/library/types';
import type { ProgressListener } from '@/sync/ports';

export const useDuplicateDrawing = (
    onProgress: ProgressListener,
): UseMutationResult<void, Error, DrawingSummary> => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { showToast, showError } = useToast();

    return useMutation({
        mutationFn: async (drawing) => {
            const title = truncateTitle(
                formatMessage('drawing.duplicate.title', { title: drawing.title }),
            );
            await library.duplicateDrawing(drawing.id, title, onProgress);
            showToast({ message: formatMessage('drawing.duplicate.done', { title }) });
        },
        onError: (error) => showError(error),
    });
};
