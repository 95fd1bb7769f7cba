import { millisecondsInMinute } from 'date-fns/constants';
import { intlFormatDistance } from 'date-fns/intlFormatDistance';

import { LOCALE } from '@/util/messages';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatMessage } from '@/hooks/useFormatMessage';

/** Returns text such as "5 min. ago" for `timestamp`, in epoch milliseconds, and keeps it current. */
export const useRelativeTime = (timestamp: number): string => {
    const formatMessage = useFormatMessage();
    const currentTime = useCurrentTime(millisecondsInMinute);

    return currentTime - timestamp < millisecondsInMinute
        ? formatMessage('time.justNow')
        : intlFormatDistance(timestamp, currentTime, { locale: LOCALE, style: 'short' });
};
