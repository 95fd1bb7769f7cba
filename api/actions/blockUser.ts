import type { ApiClient } from '@/api/client';

export const blockUser = async (api: ApiClient, userId: string): Promise<void> => {
    await api.PUT('/blocks/{userId}', { params: { path: { userId } } });
};
