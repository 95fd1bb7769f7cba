import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const updateDrawing = (
    api: ApiClient,
    drawingId: string,
    update: Schemas['UpdateDrawingRequest'],
): Promise<Schemas['Drawing']> =>
    getData(api.PATCH('/drawings/{drawingId}', { params: { path: { drawingId } }, body: update }));
