import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const getDrawings = (api: ApiClient, cursor?: string): Promise<Schemas['DrawingPage']> =>
    getData(api.GET('/drawings', { params: { query: { cursor } } }));
