import '@/util/intlPolyfills';

import englishMessages from '@/assets/l10n/en.json';

export const LOCALE = 'en';

export const messages = englishMessages;

export type MessageId = keyof typeof messages;

declare global {
    namespace FormatjsIntl {
        // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- It must merge.
        interface Message {
            ids: MessageId;
        }
    }
}
