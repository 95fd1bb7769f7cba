import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const regenerateJoinCode = (
    api: ApiClient,
    drawingId: string,
): Promise<Schemas['Drawing']> =>
    getData(api.POST('/drawings/{drawingId}/join-code', { params: { path: { drawingId } } }));
