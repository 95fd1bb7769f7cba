import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
export const API_PORT = process.env.E2E_API_PORT ?? '5051';

/** With `E2E_APP_URL` or `E2E_API_URL`, the tests use a running preview or server. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
// With `localhost`, `setOffline` stalls the socket without closing it.
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;

export const findChromium = (): string => {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        (process.env.PATH ?? '')
            .split(delimiter)
            .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
            .find(existsSync);

    if (!executablePath)
        throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
    return executablePath;
};
