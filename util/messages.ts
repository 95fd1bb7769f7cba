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
    // eslint-disable-next-line @typescript-eslint/no-namespace -- react-intl's hook for typed ids
    namespace FormatjsIntl {
        interface Message {
            ids: MessageId;
        }
    }
}
