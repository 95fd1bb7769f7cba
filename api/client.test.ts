import { createApiClient, getData } from '@/api/client';
import { BODY_TIMEOUT_MS, RESPONSE_TIMEOUT_MS, type ApiConnection } from '@/api/connection';
import { NetworkError } from '@/api/errors';

const createClient = (respond: ApiConnection['fetch'], token: string | null = 'token') => {
    const fetch = jest.fn(respond);
    const onTokenRejected = jest.fn();
    const api = createApiClient({
        baseUrl: 'https://api.example.com',
        fetch,
        getToken: () => token,
        onTokenRejected,
    });
    return { api, fetch, onTokenRejected };
};

const createErrorResponse = async (status: number, code: string) =>
    Response.json({ error: { status, code, message: code } }, { status });

const createHtmlResponse = async (status: number) =>
    new Response('<h1>Log in to Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });

const waitForAbort = (signal: AbortSignal) =>
    new Promise<never>((_, reject) => signal.addEventListener('abort', reject));

afterEach(() => jest.useRealTimers());

it('returns the parsed body', async () => {
    const { api } = createClient(async () => Response.json({ username: 'ada' }));

    expect(await getData(api.GET('/me'))).toEqual({ username: 'ada' });
});

it('accepts a response without a body', async () => {
    const { api } = createClient(async () => new Response(null, { status: 204 }));

    await expect(getData(api.DELETE('/me'))).resolves.toBeUndefined();
});

it.each([
    ['token', 'Bearer token'],
    [null, null],
])('sends the token %p as the Authorization header %p', async (token, expectedHeader) => {
    const { api, fetch } = createClient(async () => Response.json({}), token);

    await api.GET('/me');

    expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe(expectedHeader);
});

it('rejects with the status and code of an API error', async () => {
    const { api } = createClient(() => createErrorResponse(402, 'pro_required'));

    await expect(api.GET('/me')).rejects.toMatchObject({ status: 402, code: 'pro_required' });
});

it.each([200, 401, 403, 404, 502])('treats an HTML %i as a network error', async (status) => {
    const { api } = createClient(() => createHtmlResponse(status));

    await expect(api.GET('/me')).rejects.toThrow(NetworkError);
});

it("treats a proxy's JSON error as a network error", async () => {
    const { api } = createClient(async () => Response.json({ error: 'Denied' }, { status: 403 }));

    await expect(api.GET('/me')).rejects.toThrow(NetworkError);
});

it.each([
    [401, 'unauthorized'],
    [403, 'account_suspended'],
])('reports the token that got %i %s', async (status, code) => {
    const { api, onTokenRejected } = createClient(() => createErrorResponse(status, code));

    await expect(api.GET('/me')).rejects.toThrow();

    expect(onTokenRejected).toHaveBeenCalledWith('token', expect.objectContaining({ code }));
});

it("keeps the token after a captive portal's 401", async () => {
    const { api, onTokenRejected } = createClient(() => createHtmlResponse(401));

    await expect(api.GET('/me')).rejects.toThrow();

    expect(onTokenRejected).not.toHaveBeenCalled();
});

it('times out when no response arrives', async () => {
    jest.useFakeTimers();
    const { api } = createClient((_, { signal }) => waitForAbort(signal));

    const failure = api.GET('/me').catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

    expect(await failure).toBeInstanceOf(NetworkError);
});

it('times out when the body stalls', async () => {
    jest.useFakeTimers();
    const { api } = createClient(async (_, { signal }) =>
        Object.assign(Response.json({}), { text: () => waitForAbort(signal) }),
    );

    const failure = api.GET('/me').catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(BODY_TIMEOUT_MS);

    expect(await failure).toBeInstanceOf(NetworkError);
});
