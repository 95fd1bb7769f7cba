import { hasErrorCode, NetworkError } from '@/api/errors';
import { ServerError, type ServerErrorBody } from '@/sync/serverError';

export const RESPONSE_TIMEOUT_MS = 15_000;
export const BODY_TIMEOUT_MS = 120_000;

export type ApiConnection = {
    /** The server's address, without a trailing slash. */
    baseUrl: string;
    fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
    getToken: () => string | null;
    responseTimeoutMs?: number;
    /** Called when the server refuses `token` as expired, revoked or suspended. */
    onTokenRejected?: (token: string, error: ServerError) => void;
};

export const getAuthorizationHeaders = (token: string | null): Record<string, string> =>
    token === null ? {} : { Authorization: `Bearer ${token}` };

/** Parses a response body. Our server sends only JSON, so anything else is a `NetworkError`. */
export const parseJsonBody = (body: string): unknown => {
    try {
        return JSON.parse(body);
    } catch (cause) {
        throw new NetworkError('The response body is not JSON', { cause });
    }
};

/** Throws `ServerError` when `body` is our server's error body, and `NetworkError` otherwise. */
export const throwResponseError = (
    connection: ApiConnection,
    token: string | null,
    { status, body }: { status: number; body: string },
): never => {
    const detail = (parseJsonBody(body) as { error?: ServerErrorBody } | null)?.error;
    if (detail?.status !== status || typeof detail.code !== 'string') {
        throw new NetworkError(`The HTTP ${status} response has no API error body`);
    }

    const error = new ServerError(detail);
    if (token !== null && hasErrorCode(error, 'unauthorized', 'account_suspended')) {
        connection.onTokenRejected?.(token, error);
    }
    throw error;
};

/**
 * Sends `request` with the bearer token and passes a successful response to `readBody`.
 * Rejects with `ServerError` or `NetworkError`.
 */
export const sendRequest = async <Body>(
    connection: ApiConnection,
    request: Request,
    readBody: (response: Response) => Promise<Body>,
): Promise<Body> => {
    const { fetch, getToken, responseTimeoutMs = RESPONSE_TIMEOUT_MS } = connection;
    const token = getToken();
    for (const [name, value] of Object.entries(getAuthorizationHeaders(token))) {
        request.headers.set(name, value);
    }

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    request.signal.addEventListener('abort', abortRequest);
    let timer = setTimeout(abortRequest, responseTimeoutMs);

    try {
        const response = await fetch(request, { signal: controller.signal });
        clearTimeout(timer);
        timer = setTimeout(abortRequest, BODY_TIMEOUT_MS);
        if (response.ok) return await readBody(response);

        const body = await response.text();
        return throwResponseError(connection, token, { status: response.status, body });
    } catch (cause) {
        if (cause instanceof ServerError || cause instanceof NetworkError) throw cause;
        throw new NetworkError(`${request.method} ${request.url} did not complete`, { cause });
    } finally {
        clearTimeout(timer);
        request.signal.removeEventListener('abort', abortRequest);
    }
};
