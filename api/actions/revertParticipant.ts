import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Removes the participant and reverts their operations. It is safe to repeat. */
export const revertParticipant = (
    api: ApiClient,
    drawingId: string,
    userId: string,
): Promise<Schemas['RevertResult']> =>
    getData(
        api.POST('/drawings/{drawingId}/participants/{userId}/revert', {
            params: { path: { drawingId, userId } },
        }),
    );
