import type { ApiClient } from '@/api/client';

export const deleteAccount = async (api: ApiClient): Promise<void> => {
    await api.DELETE('/me');
};
