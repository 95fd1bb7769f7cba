import { defineConfig } from '@playwright/test';

import { API_PORT, APP_PORT, APP_URL, findChromium } from '@/e2e/settings';

const processOptions = {
    cwd: '..',
    timeout: 180_000,
    // The server drops its temporary database on SIGTERM.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const server = {
    ...processOptions,
    command: 'npm run dev:server -- --temporary-database',
    env: { API_PORT },
    port: Number(API_PORT),
};

const preview = {
    ...processOptions,
    // A production bundle loads faster and has no hot reload.
    command: `npm run dev:app -- --no-dev --port ${APP_PORT}`,
    env: { CI: '1', EXPO_OFFLINE: '1' },
    url: `${APP_URL}/status`,
};

export default defineConfig({
    testMatch: '**/*.spec.ts',
    outputDir: '../test-results',
    globalSetup: './buildPreview.ts',
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        isMobile: true,
        hasTouch: true,
        permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: [
        ...(process.env.E2E_API_URL ? [] : [server]),
        ...(process.env.E2E_APP_URL ? [] : [preview]),
    ],
});
