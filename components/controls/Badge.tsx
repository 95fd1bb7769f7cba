import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';

const TONE_COLORS = {
    highlight: { fill: colors.badge, content: colors.darkText },
    accent: { fill: colors.accent, content: colors.text },
    neutral: { fill: colors.divider, content: colors.text },
    danger: { fill: colors.danger, content: colors.text },
};

type BadgeProps = {
    label: string;
    tone?: keyof typeof TONE_COLORS;
    icon?: LucideIcon;
    style?: StyleProp<ViewStyle>;
};

const Badge = ({ label, tone = 'highlight', icon: Icon, style }: BadgeProps): ReactElement => {
    const { fill, content } = TONE_COLORS[tone];

    return (
        <View style={[styles.badge, { backgroundColor: fill }, style]}>
            {Icon && <Icon size={sizes.smallIcon} color={content} />}
            <AppText
                variant="captionStrong"
                color={content}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {label}
            </AppText>
        </View>
    );
};

export default Badge;

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md / 2,
        paddingVertical: spacing.xs / 2,
        borderRadius: radii.md,
    },
});
