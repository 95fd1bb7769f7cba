import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Returns the first page of the history after the operation with `sequenceNumber` `since`. */
export const getTimeline = (
    api: ApiClient,
    drawingId: string,
    since: number,
): Promise<Schemas['TimelinePage']> =>
    // openapi-fetch's response type omits the fields that are always null.
    getData(
        api.GET('/drawings/{drawingId}/timeline', {
            params: { path: { drawingId }, query: { since } },
        }),
    ) as Promise<Schemas['TimelinePage']>;
