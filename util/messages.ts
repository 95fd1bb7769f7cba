import '@/util/intlPolyfills';

import editorMessages from '@/assets/l10n/parts/editor-ui.json';
import proMessages from '@/assets/l10n/parts/pro.json';
import shellMessages from '@/assets/l10n/parts/shell.json';
import socialMessages from '@/assets/l10n/parts/social.json';
import surfaceMessages from '@/assets/l10n/parts/surface.json';

export const LOCALE = 'en';

export const messages = {
    ...shellMessages,
    ...surfaceMessages,
    ...editorMessages,
    ...socialMessages,
    ...proMessages,
};

export type MessageId = keyof typeof messages;

declare global {
    namespace FormatjsIntl {
        // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- It must merge.
        interface Message {
            ids: MessageId;
        }
    }
}
