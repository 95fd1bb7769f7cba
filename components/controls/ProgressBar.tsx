import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/util/theme';

type ProgressBarProps = {
    label: string;
    /** From 0 to 1. */
    fraction: number;
};

const ProgressBar = ({ label, fraction }: ProgressBarProps): ReactElement => {
    const percentage = Math.round(fraction * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
    );
};

export default ProgressBar;

const styles = StyleSheet.create({
    track: {
        alignSelf: 'stretch',
        height: spacing.sm,
        borderRadius: radii.sm,
        backgroundColor: colors.control,
        overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radii.sm, backgroundColor: colors.link },
});
