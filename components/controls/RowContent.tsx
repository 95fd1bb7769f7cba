import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';

export type RowContentProps = {
    label: string;
    /** Pass 1 for a username, which would otherwise break in the middle. */
    maxLabelLineCount?: number;
    description?: string;
    icon?: LucideIcon;
    /** Shown before the label, such as an avatar. */
    leading?: ReactNode;
    isDestructive?: boolean;
};

/** The layout that `Row` and `SwitchRow` share. `children` follow the label. */
const RowContent = ({
    label,
    maxLabelLineCount = 2,
    description,
    icon: Icon,
    leading,
    isDestructive = false,
    children,
}: RowContentProps & { children: ReactNode }): ReactElement => {
    const color = isDestructive ? colors.dangerText : colors.text;

    return (
        <View style={styles.row}>
            {Icon && <Icon size={sizes.icon} color={color} />}
            {leading}
            <View style={styles.labels}>
                <AppText variant="row" color={color} numberOfLines={maxLabelLineCount}>
                    {label}
                </AppText>
                {description !== undefined && (
                    <AppText variant="caption" color={colors.secondaryText}>
                        {description}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
};

export default RowContent;

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.row,
        paddingHorizontal: spacing.lg,
    },
    labels: { flex: 1, gap: spacing.xs / 2, paddingVertical: spacing.md },
});
