import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createReport } from '@/api/actions/createReport';
import type { Schemas } from '@/api/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

export const useCreateReport = (): UseMutationResult<
    void,
    Error,
    Schemas['CreateReportRequest']
> => {
    const formatMessage = useFormatMessage();
    const { api } = useRuntime();
    const { showToast, showError } = useToast();

    return useMutation({
        mutationFn: (report) => createReport(api, report),
        onSuccess: () => showToast({ message: formatMessage('report.done') }),
        onError: (error) => showError(error),
    });
};
