import { getData, type ApiClient } from '@/api/client';
import { getAllItems } from '@/api/pagination';
import type { Schemas } from '@/api/types';

export const getBlockedUsers = (api: ApiClient): Promise<Schemas['BlockedUser'][]> =>
    getAllItems((cursor) => getData(api.GET('/blocks', { params: { query: { cursor } } })));
