import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import type { OfflineCopy } from '@/sync/library/types';

export const useSaveOfflineCopy = (): UseMutationResult<OfflineCopy, Error, string> => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { showToast } = useToast();

    return useMutation({
        mutationFn: (drawingId) => library.saveOfflineCopy(drawingId),
        onSuccess: (copy) => showToast({ message: formatMessage('offlineCopy.saved', copy) }),
    });
};
