import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const createReport = async (
    api: ApiClient,
    report: Schemas['CreateReportRequest'],
): Promise<void> => {
    await api.POST('/reports', { body: report });
};
