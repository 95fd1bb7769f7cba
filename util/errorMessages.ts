import { NetworkError } from '@/api/errors';
import { ConnectionRequiredError } from '@/sync/connectionRequiredError';
import { ImageUnavailableError } from '@/sync/images/imageFiles';
import { ServerError } from '@/sync/serverError';
import { messages, type MessageId } from '@/util/messages';
import { PhotoError } from '@/util/photoError';

const isMessageId = (id: string): id is MessageId => id in messages;

/** Returns the user's message for any thrown value. A server's `code` maps to `error.<code>`. */
export const getErrorMessageId = (error: unknown): MessageId => {
    if (error instanceof NetworkError || error instanceof ConnectionRequiredError) {
        return 'error.network';
    }
    if (error instanceof ImageUnavailableError) return 'error.imageUnavailable';
    if (!(error instanceof ServerError || error instanceof PhotoError)) return 'error.unknown';

    const id = `error.${error.code}`;
    return isMessageId(id) ? id : 'error.unknown';
};
