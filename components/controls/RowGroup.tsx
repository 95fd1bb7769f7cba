import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';

type RowGroupProps = {
    title?: string;
    /** A sentence of explanation under the rows. */
    footnote?: string;
    children: ReactNode;
};

const RowGroup = ({ title, footnote, children }: RowGroupProps): ReactElement => (
    <View style={styles.group}>
        {title !== undefined && (
            <AppText
                variant="captionStrong"
                role="heading"
                color={colors.secondaryText}
                style={styles.note}
            >
                {title}
            </AppText>
        )}
        <View style={styles.card}>
            {(Children.toArray(children) as ReactElement[]).map((row, index) => (
                <View key={row.key} style={index > 0 && styles.dividedRow}>
                    {row}
                </View>
            ))}
        </View>
        {footnote !== undefined && (
            <AppText variant="caption" color={colors.secondaryText} style={styles.note}>
                {footnote}
            </AppText>
        )}
    </View>
);

export default RowGroup;

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    note: { paddingHorizontal: spacing.sm },
    card: { borderRadius: radii.lg, backgroundColor: colors.raised, overflow: 'hidden' },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
});
