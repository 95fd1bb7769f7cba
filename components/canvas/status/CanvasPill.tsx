import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

type CanvasPillProps = {
    icon: LucideIcon;
    label: string;
    /** Says what a press does, when `label` describes a state. */
    actionLabel?: string;
    onPress: () => void;
};

const CanvasPill = ({ icon: Icon, label, actionLabel, onPress }: CanvasPillProps): ReactElement => (
    <Touchable
        label={actionLabel === undefined ? label : `${label}, ${actionLabel}`}
        onPress={() => onPress()}
        style={styles.pill}
    >
        <View>
            <Icon size={sizes.icon} color={colors.link} />
        </View>
        <AppText variant="captionStrong" numberOfLines={2} style={styles.label}>
            {label}
        </AppText>
        {actionLabel !== undefined && (
            <AppText variant="captionStrong" color={colors.link} style={styles.action}>
                {actionLabel}
            </AppText>
        )}
    </Touchable>
);

export default CanvasPill;

const styles = StyleSheet.create({
    pill: {
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        maxWidth: '100%',
        paddingHorizontal: spacing.lg,
        borderRadius: radii.round,
        backgroundColor: colors.card,
    },
    label: { flexShrink: 1, paddingVertical: spacing.xs },
    action: { flexShrink: 0, marginLeft: spacing.xs },
});
