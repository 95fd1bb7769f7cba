import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import ProgressBar from '@/components/controls/ProgressBar';

const MAX_WIDTH = 320;

type LoadingStateProps = {
    message?: string;
    /** From 0 to 1. Above 0, a progress bar replaces the spinner. */
    fraction?: number;
};

const LoadingState = ({ message, fraction = 0 }: LoadingStateProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const label = message ?? formatMessage('common.loading');

    return (
        <View style={styles.container}>
            {fraction === 0 ? (
                // Unlike `View`, this component does not translate `aria-label`.
                <ActivityIndicator
                    accessible
                    size="large"
                    color={colors.link}
                    accessibilityRole="progressbar"
                    accessibilityLabel={label}
                />
            ) : (
                <ProgressBar label={label} fraction={fraction} />
            )}
            {message !== undefined && (
                <AppText color={colors.secondaryText} style={styles.message}>
                    {message}
                </AppText>
            )}
        </View>
    );
};

export default LoadingState;

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        width: '100%',
        maxWidth: MAX_WIDTH,
        padding: spacing.xl,
    },
    message: { textAlign: 'center' },
});
