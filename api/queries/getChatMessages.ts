import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Returns the newest messages first. `nextCursor` leads to earlier ones. */
export const getChatMessages = (
    api: ApiClient,
    drawingId: string,
    cursor?: string,
): Promise<Schemas['ChatMessagePage']> =>
    getData(
        api.GET('/drawings/{drawingId}/messages', {
            params: { path: { drawingId }, query: { cursor } },
        }),
    );
