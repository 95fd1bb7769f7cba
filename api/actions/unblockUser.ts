import type { ApiClient } from '@/api/client';

export const unblockUser = async (api: ApiClient, userId: string): Promise<void> => {
    await api.DELETE('/blocks/{userId}', { params: { path: { userId } } });
};
