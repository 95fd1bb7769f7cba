import { useCallback } from 'react';
import { useIntl } from 'react-intl';

import type { MessageId } from '@/util/messages';

export type FormatMessage = (
    id: MessageId,
    values?: Record<string, string | number | boolean | Date | null>,
) => string;

export const useFormatMessage = (): FormatMessage => {
    const intl = useIntl();
    return useCallback((id, values) => intl.formatMessage({ id }, values), [intl]);
};
