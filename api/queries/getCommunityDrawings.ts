import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const getCommunityDrawings = (
    api: ApiClient,
    searchText: string,
    cursor?: string,
): Promise<Schemas['CommunityPage']> =>
    getData(api.GET('/community', { params: { query: { q: searchText, cursor } } }));
