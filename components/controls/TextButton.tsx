import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

const VARIANT_COLORS = {
    primary: { fill: colors.accent, content: colors.text },
    community: { fill: colors.communityAccent, content: colors.text },
    secondary: { fill: colors.control, content: colors.text },
    danger: { fill: colors.danger, content: colors.text },
    link: { fill: 'transparent', content: colors.link },
    dangerLink: { fill: 'transparent', content: colors.dangerText },
};

type TextButtonProps = {
    label: string;
    /** What a screen reader announces, when `label` alone is ambiguous. */
    accessibilityLabel?: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: LucideIcon;
    isLarge?: boolean;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
};

const TextButton = ({
    label,
    accessibilityLabel = label,
    onPress,
    variant = 'primary',
    icon: Icon,
    isLarge = false,
    isDisabled = false,
    isLoading = false,
    style,
}: TextButtonProps): ReactElement => {
    const { fill, content } = VARIANT_COLORS[variant];

    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isLoading}
            isDisabled={isDisabled || isLoading}
            onPress={() => onPress()}
            style={[styles.button, isLarge && styles.large, { backgroundColor: fill }, style]}
        >
            {isLoading && <ActivityIndicator color={content} />}
            {!isLoading && Icon && <Icon size={sizes.icon} color={content} />}
            <AppText variant="label" color={content} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

export default TextButton;

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.md,
    },
    large: { minHeight: sizes.largeControl, borderRadius: radii.lg },
    label: { flexShrink: 1, textAlign: 'center' },
});
