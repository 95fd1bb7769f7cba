import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Repeating `drawing.id` returns the drawing that the first call created. */
export const createDrawing = (
    api: ApiClient,
    drawing: Schemas['CreateDrawingRequest'],
): Promise<Schemas['Drawing']> => getData(api.POST('/drawings', { body: drawing }));
