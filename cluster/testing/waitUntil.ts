import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 120_000;

/** Resolves with the first truthy result of `getResult`. The timeout error names `condition`. */
export const waitUntil = async <Result>(
    condition: string,
    getResult: () => Result | Promise<Result>,
) => {
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline) {
        const result = await getResult();
        if (result) return result;
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${condition}`);
};
