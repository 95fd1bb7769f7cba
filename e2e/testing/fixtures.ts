import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { API_URL_KEY, INITIAL_SESSION_KEY } from '@/dev/browser/storageKeys';
import { API_URL, APP_URL } from '@/e2e/settings';
import { createAccount, type Account } from '@/e2e/testing/accounts';

export { expect };

/** An account, and the phone on which it is signed in. */
export type Member = Account & { page: Page };

type Fixtures = {
    /** Opens Home on a new phone, signed in as `account` or as a guest. */
    openPhone: (account?: Account) => Promise<Page>;
    /** A fresh installation that shows Home. */
    guest: Page;
    /** Creates a unique account whose username starts with `name`, on a phone of its own. */
    createMember: (name?: string) => Promise<Member>;
    member: Member;
};

const appFiles = new Map<string, { body: Buffer | string; contentType?: string }>();

const fetchAppFile = async (url: string) => {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} failed: ${await response.text()}`);

    const contentType = response.headers.get('Content-Type') ?? undefined;
    if (url !== APP_URL) return { contentType, body: Buffer.from(await response.arrayBuffer()) };

    const styledHead = `<style>${process.env.E2E_PREVIEW_CSS}</style></head>`;
    return { contentType, body: (await response.text()).replace('</head>', styledHead) };
};

/** Serves the app's own files from memory, so that it starts offline like an installed app. */
const serveAppFiles = (context: BrowserContext) =>
    context.route(`${APP_URL}/**`, async (route) => {
        const url = route.request().isNavigationRequest() ? APP_URL : route.request().url();
        if (!appFiles.has(url)) appFiles.set(url, await fetchAppFile(url));
        await route.fulfill(appFiles.get(url));
    });

const buildStorageState = (account?: Account) => {
    const localStorage = [{ name: API_URL_KEY, value: API_URL }];
    if (account) {
        const { token, user } = account;
        localStorage.push({ name: INITIAL_SESSION_KEY, value: JSON.stringify({ token, user }) });
    }
    return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
};

export const test = base.extend<Fixtures>({
    openPhone: async ({ browser }, provideFixture) => {
        const contexts: BrowserContext[] = [];
        const pageErrors: Error[] = [];

        await provideFixture(async (account) => {
            const context = await browser.newContext({ storageState: buildStorageState(account) });
            contexts.push(context);
            context.on('weberror', (webError) => pageErrors.push(webError.error()));
            await serveAppFiles(context);

            const page = await context.newPage();
            await page.goto('/');
            await expect(page.getByRole('heading', { name: 'My drawings' })).toBeVisible();
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(pageErrors).toEqual([]);
    },

    guest: async ({ openPhone }, provideFixture) => provideFixture(await openPhone()),

    createMember: ({ openPhone }, provideFixture) =>
        provideFixture(async (name) => {
            const account = await createAccount(name);
            return { ...account, page: await openPhone(account) };
        }),

    member: async ({ createMember }, provideFixture) => provideFixture(await createMember()),
});
