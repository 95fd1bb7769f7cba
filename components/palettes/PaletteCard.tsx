import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { Palette } from '@/sync/palettes/types';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

type PaletteCardProps = {
    palette: Palette;
    onPress: () => void;
    /** When set, the card is one option of a radio group. */
    isChecked?: boolean;
    /** Shown after the name. */
    badge?: ReactNode;
    /** A control at the end of the card. */
    action?: ReactNode;
    style?: StyleProp<ViewStyle>;
};

const PaletteCard = ({
    palette: { name, swatches },
    onPress,
    isChecked,
    badge,
    action,
    style,
}: PaletteCardProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const countText = formatMessage('palettes.colorCount', { count: swatches.length });

    return (
        <View style={[styles.card, isChecked && styles.checked, style]}>
            <Touchable
                label={name}
                accessibilityHint={countText}
                role={isChecked === undefined ? 'button' : 'radio'}
                aria-checked={isChecked}
                onPress={onPress}
                style={[styles.body, !!action && styles.bodyBeforeAction]}
            >
                <View style={styles.heading}>
                    <AppText variant="label" numberOfLines={1} style={styles.name}>
                        {name}
                    </AppText>
                    {badge}
                    <AppText variant="caption" color={colors.secondaryText} style={styles.count}>
                        {countText}
                    </AppText>
                </View>
                <View style={styles.bands}>
                    {swatches.map((backgroundColor, index) => (
                        <View key={index} style={[styles.band, { backgroundColor }]} />
                    ))}
                </View>
            </Touchable>
            {action}
        </View>
    );
};

export default PaletteCard;

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        borderWidth: sizes.border,
        borderColor: 'transparent',
        borderRadius: radii.lg,
        backgroundColor: colors.raised,
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.band },
    body: { flex: 1, gap: spacing.sm, padding: spacing.md },
    bodyBeforeAction: { paddingRight: spacing.xs },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.xl },
    name: { flexShrink: 1 },
    count: { flexShrink: 0, marginLeft: 'auto' },
    bands: {
        flexDirection: 'row',
        height: spacing.xxl,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.divider,
        overflow: 'hidden',
    },
    band: { flex: 1 },
});
