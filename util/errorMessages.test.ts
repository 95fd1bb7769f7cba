import { NetworkError } from '@/api/errors';
import { ServerError } from '@/sync/serverError';
import { getErrorMessageId } from '@/util/errorMessages';

const createServerError = (code: string) => new ServerError({ status: 409, code, message: code });

it.each([
    [createServerError('drawing_full'), 'error.drawing_full'],
    [createServerError('code_of_a_newer_server'), 'error.unknown'],
    [new NetworkError('timeout'), 'error.network'],
    [new TypeError('x is undefined'), 'error.unknown'],
    [null, 'error.unknown'],
])('maps %p to %s', (error, expectedId) => {
    expect(getErrorMessageId(error)).toBe(expectedId);
});
