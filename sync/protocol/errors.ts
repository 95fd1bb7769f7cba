import { ServerError, type ServerErrorBody } from '@/sync/serverError';
import type { AccessLoss } from '@/sync/session/types';

const ACCESS_LOSS_BY_CODE: Readonly<Record<string, AccessLoss>> = {
    not_participant: 'removed',
    participant_removed: 'removed',
    drawing_not_found: 'deleted',
};

export const ERROR_CODE_BY_ACCESS_LOSS: Readonly<Record<AccessLoss, string>> = {
    removed: 'participant_removed',
    deleted: 'drawing_not_found',
};

export const MISSING_IMAGE_CODE = 'image_not_found';

export const getErrorCode = (error: unknown): string | null =>
    error instanceof ServerError ? error.code : null;

export const getAccessLoss = (error: unknown): AccessLoss | null =>
    ACCESS_LOSS_BY_CODE[getErrorCode(error) ?? ''] ?? null;

/** Whether the server refused the request for its content, so that a retry would fail too. */
export const isFinalRefusal = ({ status, code }: ServerErrorBody): boolean =>
    status < 500 && status !== 401 && status !== 429 && code !== 'account_suspended';

export const isFinalError = (error: unknown): error is ServerError =>
    error instanceof ServerError && isFinalRefusal(error);
