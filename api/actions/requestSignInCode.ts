import type { ApiClient } from '@/api/client';

export const requestSignInCode = async (api: ApiClient, email: string): Promise<void> => {
    await api.POST('/auth/request-code', { body: { email } });
};
