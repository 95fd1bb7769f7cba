import { request } from '@playwright/test';

import { APP_URL } from '@/e2e/settings';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Has Metro build the bundle before the first test, so that no test waits for a cold build. */
const buildPreview = async (): Promise<void> => {
    const client = await request.newContext({
        baseURL: APP_URL,
        timeout: BUNDLE_TIMEOUT_MS,
        failOnStatusCode: true,
    });
    const html = await (await client.get('/')).text();
    for (const [, scriptUrl] of html.matchAll(/<script[^>]* src="([^"]+)"/g)) {
        await client.get(scriptUrl);
    }
    await client.dispose();
};

export default buildPreview;
