import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';
import { useIntl } from 'react-intl';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';

type DayHeadingProps = {
    /** An ISO timestamp. */
    date: string;
};

const DayHeading = ({ date }: DayHeadingProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const intl = useIntl();

    const formatDay = (): string => {
        if (isToday(date)) return formatMessage('chat.today');
        if (isYesterday(date)) return formatMessage('chat.yesterday');
        return intl.formatDate(date, { year: 'numeric', month: 'long', day: 'numeric' });
    };

    return (
        <AppText
            variant="captionStrong"
            role="heading"
            color={colors.secondaryText}
            style={styles.heading}
        >
            {formatDay()}
        </AppText>
    );
};

export default DayHeading;

const styles = StyleSheet.create({
    heading: { paddingTop: spacing.md, textAlign: 'center' },
});
