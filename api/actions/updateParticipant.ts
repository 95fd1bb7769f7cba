import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const updateParticipant = (
    api: ApiClient,
    drawingId: string,
    userId: string,
    update: Schemas['UpdateParticipantRequest'],
): Promise<Schemas['Participant']> =>
    getData(
        api.PATCH('/drawings/{drawingId}/participants/{userId}', {
            params: { path: { drawingId, userId } },
            body: update,
        }),
    );
