import type { ApiClient } from '@/api/client';

/** With the caller's own `userId`, this leaves the drawing. */
export const removeParticipant = async (
    api: ApiClient,
    drawingId: string,
    userId: string,
): Promise<void> => {
    await api.DELETE('/drawings/{drawingId}/participants/{userId}', {
        params: { path: { drawingId, userId } },
    });
};
