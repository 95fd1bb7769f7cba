import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const updateUsername = (api: ApiClient, username: string): Promise<Schemas['User']> =>
    getData(api.PUT('/me/username', { body: { username } }));
