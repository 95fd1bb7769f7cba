import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';

const TONE_COLORS = {
    info: { fill: colors.input, icon: colors.link },
    warning: { fill: colors.warningBand, icon: colors.badge },
    danger: { fill: colors.dangerBand, icon: colors.dangerText },
};

type BannerProps = {
    message: string;
    icon?: LucideIcon;
    tone?: keyof typeof TONE_COLORS;
    action?: { label: string; onPress: () => void };
    style?: StyleProp<ViewStyle>;
};

const Banner = ({
    message,
    icon: Icon,
    tone = 'info',
    action,
    style,
}: BannerProps): ReactElement => (
    <View style={[styles.banner, { backgroundColor: TONE_COLORS[tone].fill }, style]}>
        {Icon && <Icon size={sizes.icon} color={TONE_COLORS[tone].icon} />}
        <AppText role="alert" style={styles.message}>
            {message}
        </AppText>
        {action && <TextButton variant="link" {...action} style={styles.action} />}
    </View>
);

export default Banner;

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.lg,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { maxWidth: '40%', paddingHorizontal: 0 },
});
