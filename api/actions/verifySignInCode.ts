import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const verifySignInCode = (
    api: ApiClient,
    email: string,
    code: string,
): Promise<{ token: string; user: Schemas['User'] }> =>
    getData(api.POST('/auth/verify', { body: { email, code } }));
