import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const getDrawing = (api: ApiClient, drawingId: string): Promise<Schemas['Drawing']> =>
    getData(api.GET('/drawings/{drawingId}', { params: { path: { drawingId } } }));
