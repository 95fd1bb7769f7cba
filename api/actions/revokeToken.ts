import type { ApiClient } from '@/api/client';

export const revokeToken = async (api: ApiClient): Promise<void> => {
    await api.POST('/auth/sign-out');
};
