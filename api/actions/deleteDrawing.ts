import type { ApiClient } from '@/api/client';

export const deleteDrawing = async (api: ApiClient, drawingId: string): Promise<void> => {
    await api.DELETE('/drawings/{drawingId}', { params: { path: { drawingId } } });
};
