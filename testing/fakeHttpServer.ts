import { createStore } from '@/engine/store';
import type { NetworkService } from '@/services/types';
import { ServerError } from '@/sync/serverError';

export type RecordedRequest = {
    /** The method and path, such as `POST /drawings`. */
    route: string;
    query: Record<string, string>;
    body: Record<string, unknown>;
    token: string | null;
};

/** Returns the JSON body of a 200 response, or nothing for a 204. */
export type RouteHandler = (request: RecordedRequest) => unknown;

/** Creates a handler that answers with the server's error body. */
export const createErrorHandler =
    (status: number, code: string): RouteHandler =>
    () => {
        throw new ServerError({ status, code, message: code });
    };

const createJsonResponse = (status: number, body: unknown) =>
    new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });

const recordRequest = async (request: Request): Promise<RecordedRequest> => {
    const { pathname, searchParams } = new URL(request.url);
    return {
        route: `${request.method} ${pathname}`,
        query: Object.fromEntries(searchParams),
        body: JSON.parse((await request.text()) || '{}'),
        token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    };
};

/** Answers the app's requests. A route without a handler fails like an unreachable server. */
export const createFakeHttpServer = (initialHandlers: Record<string, RouteHandler> = {}) => {
    const handlers = { ...initialHandlers };
    const requests: RecordedRequest[] = [];
    const isOnline = createStore(true);

    const network: NetworkService = {
        subscribe: (listener) => {
            listener(isOnline.getState());
            return isOnline.subscribe(() => listener(isOnline.getState()));
        },
        fetch: async (rawRequest) => {
            const request = await recordRequest(rawRequest);
            if (!isOnline.getState()) throw new Error('The device is offline');
            requests.push(request);
            if (!handlers[request.route]) throw new Error(`No handler for ${request.route}`);

            try {
                const body = await handlers[request.route](request);
                if (body === undefined) return new Response(null, { status: 204 });
                return createJsonResponse(200, body);
            } catch (error) {
                if (!(error instanceof ServerError)) throw error;
                const { status, code, message } = error;
                return createJsonResponse(status, { error: { status, code, message } });
            }
        },
    };

    return {
        network,
        setOnline: isOnline.setState,
        setHandler: (route: string, handler: RouteHandler) => {
            handlers[route] = handler;
        },
        getRequests: (route: string) => requests.filter((request) => request.route === route),
    };
};
