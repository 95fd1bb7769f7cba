import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

export const getPaths = (
    api: ApiClient,
    drawingId: string,
    cursor?: string,
): Promise<Schemas['PathPage']> =>
    // openapi-fetch's response type widens the `transform` tuple to an array.
    getData(
        api.GET('/drawings/{drawingId}/paths', {
            params: { path: { drawingId }, query: { cursor } },
        }),
    ) as Promise<Schemas['PathPage']>;
