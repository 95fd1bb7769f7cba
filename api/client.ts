import createClient, { type Client } from 'openapi-fetch';

import { sendRequest, type ApiConnection } from '@/api/connection';
import { NetworkError } from '@/api/errors';
import type { paths } from '@/api/schema.generated';

export type ApiClient = Client<paths>;

/** Reads the body while the timeout runs, and returns a response for openapi-fetch to parse. */
const bufferJsonResponse = async (response: Response): Promise<Response> => {
    const { status, headers } = response;
    if (status === 204) return new Response(null, { status });

    const contentType = headers.get('Content-Type');
    if (!contentType?.startsWith('application/json')) {
        throw new NetworkError(`Expected a JSON response, got Content-Type ${contentType}`);
    }
    return new Response(await response.text(), { status });
};

/** Creates a typed client whose calls reject with `ServerError` or `NetworkError`. */
export const createApiClient = (connection: ApiConnection): ApiClient =>
    createClient<paths>({
        baseUrl: connection.baseUrl,
        fetch: (request) => sendRequest(connection, request, bufferJsonResponse),
    });

/** Returns the body of an `ApiClient` call. A failed call rejects, so `data` is always set. */
export const getData = async <Data>(call: Promise<{ data?: Data }>): Promise<Data> =>
    (await call).data as Data;
