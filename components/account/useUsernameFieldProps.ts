import { useFormatMessage } from '@/hooks/useFormatMessage';

import type { TextFieldProps } from '@/components/controls/TextField';

export const useUsernameFieldProps = (): TextFieldProps => {
    const formatMessage = useFormatMessage();

    return {
        label: formatMessage('username.label'),
        hint: formatMessage('username.hint'),
        autoCapitalize: 'none',
        autoCorrect: false,
        enterKeyHint: 'done',
    };
};
