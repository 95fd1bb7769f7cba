import { request } from '@playwright/test';

import { APP_URL } from '@/e2e/settings';

const BUNDLE_TIMEOUT_MS = 600_000;

type BundleOutput = { artifacts: { type: string; source: string }[] };

/**
 * Has Metro build the bundle before the first test, so that no test waits for a cold build.
 * With `--no-dev`, Expo leaves the bundle's CSS out of the page, and true-sheet needs it. The
 * fixtures add it from `E2E_PREVIEW_CSS`.
 */
const buildPreview = async (): Promise<void> => {
    const client = await request.newContext({
        baseURL: APP_URL,
        timeout: BUNDLE_TIMEOUT_MS,
        failOnStatusCode: true,
    });
    const html = await (await client.get('/')).text();
    const bundleUrl = /<script src="([^"]+)"/.exec(html)?.[1];
    const response = await client.get(`${bundleUrl}&serializer.output=static`);
    const { artifacts } = (await response.json()) as BundleOutput;
    await client.dispose();

    process.env.E2E_PREVIEW_CSS = artifacts
        .filter(({ type }) => type === 'css')
        .map(({ source }) => source)
        .join('\n');
};

export default buildPreview;
