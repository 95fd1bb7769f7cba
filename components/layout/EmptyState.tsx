import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { colors, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';

const MAX_WIDTH = 400;
const ILLUSTRATION_ASPECT_RATIO = 3 / 2;
/** Leaves room for the actions on a small phone. */
const ILLUSTRATION_WINDOW_HEIGHT_RATIO = 0.19;

type EmptyStateProps = {
    /** An SVG file from `assets/art`. */
    illustration: ComponentType<SvgProps>;
    title: string;
    message: string;
    /** The buttons that say what to do next. */
    children?: ReactNode;
};

const EmptyState = ({
    illustration: Illustration,
    title,
    message,
    children,
}: EmptyStateProps): ReactElement => {
    const height = useWindowDimensions().height * ILLUSTRATION_WINDOW_HEIGHT_RATIO;

    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.illustration}>
                <Illustration width={height * ILLUSTRATION_ASPECT_RATIO} height={height} />
            </View>
            <AppText variant="cardTitle" style={styles.text}>
                {title}
            </AppText>
            <AppText color={colors.secondaryText} style={styles.text}>
                {message}
            </AppText>
            {!!children && <View style={styles.actions}>{children}</View>}
        </View>
    );
};

export default EmptyState;

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        width: '100%',
        maxWidth: MAX_WIDTH,
        padding: spacing.lg,
    },
    illustration: { alignItems: 'center' },
    text: { textAlign: 'center' },
    actions: { gap: spacing.sm, marginTop: spacing.md },
});
