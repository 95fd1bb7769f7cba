import { ServerError } from '@/sync/serverError';

/** Our server did not answer: no connection, a timeout, or a proxy's or captive portal's reply. */
export class NetworkError extends Error {
    override readonly name = 'NetworkError';
}

export const hasErrorCode = (error: unknown, ...codes: string[]): boolean =>
    error instanceof ServerError && codes.includes(error.code);

/** Whether the same request can succeed later with no action from the user. */
export const isTransientError = (error: unknown): boolean =>
    error instanceof NetworkError || (error instanceof ServerError && error.status >= 500);
