import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

type SegmentedControlProps<Value> = {
    /** Names the group for screen readers. */
    label: string;
    options: readonly { value: Value; label: string; icon?: LucideIcon }[];
    value: Value;
    onChange: (value: Value) => void;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

const SegmentedControl = <Value extends string>({
    label,
    options,
    value,
    onChange,
    isDisabled = false,
    style,
}: SegmentedControlProps<Value>): ReactElement => (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
        {options.map(({ icon: Icon, ...option }) => (
            <Touchable
                key={option.value}
                role="radio"
                label={option.label}
                aria-checked={option.value === value}
                isDisabled={isDisabled}
                onPress={() => onChange(option.value)}
                style={[styles.segment, option.value === value && styles.selected]}
            >
                {Icon && <Icon size={sizes.icon} color={colors.text} />}
                <AppText variant="label" style={styles.label}>
                    {option.label}
                </AppText>
            </Touchable>
        ))}
    </View>
);

export default SegmentedControl;

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        padding: spacing.xs,
        borderRadius: radii.lg,
        backgroundColor: colors.input,
    },
    segment: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.md,
    },
    selected: { backgroundColor: colors.accent },
    label: { flexShrink: 1, textAlign: 'center' },
});
