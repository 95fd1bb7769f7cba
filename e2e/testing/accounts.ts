import { randomUUID } from 'node:crypto';

import { requestSignInCode } from '@/api/actions/requestSignInCode';
import { updateUsername } from '@/api/actions/updateUsername';
import { verifySignInCode } from '@/api/actions/verifySignInCode';
import { createApiClient, getData } from '@/api/client';
import { API_URL } from '@/e2e/settings';

const createClient = (token: string | null) =>
    createApiClient({ baseUrl: API_URL, fetch, getToken: () => token });

/** Returns a username and an email address that no account has. */
export const generateIdentity = (name = 'user') => {
    const username = `${name}_${randomUUID().slice(0, 6)}`;
    return { username, email: `${username.toLowerCase()}@example.com` };
};

export const readSignInCode = async (email: string): Promise<string> => {
    const response = await fetch(`${API_URL}/dev/outbox?${new URLSearchParams({ email })}`);
    return (await response.json()).code;
};

/** Signs up through the API. `api` is the app's typed client, with the account's token. */
export const createAccount = async (name?: string) => {
    const { username, email } = generateIdentity(name);
    const guestApi = createClient(null);
    await requestSignInCode(guestApi, email);
    const { token } = await verifySignInCode(guestApi, email, await readSignInCode(email));

    const api = createClient(token);
    const user = await updateUsername(api, username);
    return { user, username, email, token, api };
};

export type Account = Awaited<ReturnType<typeof createAccount>>;

export const createOnlineDrawing = ({ api }: Account, title = 'Shared sketch') =>
    getData(api.POST('/drawings', { body: { id: randomUUID(), title } }));

export const joinDrawing = ({ api }: Account, { joinCode }: { joinCode: string }) =>
    getData(api.POST('/join', { body: { code: joinCode } }));
