import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Returns the first page of the operations whose `sequenceNumber` is above `since`. */
export const getOperations = (
    api: ApiClient,
    drawingId: string,
    since: number,
): Promise<Schemas['OperationPage']> =>
    // openapi-fetch's response type omits the fields that are always null.
    getData(
        api.GET('/drawings/{drawingId}/operations', {
            params: { path: { drawingId }, query: { since } },
        }),
    ) as Promise<Schemas['OperationPage']>;
