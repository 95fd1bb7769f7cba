import { memo, type ReactElement } from 'react';
import { useIntl } from 'react-intl';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import type { TimelineRow } from '@/engine/timeline/player';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

const TIME_FORMAT = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
} as const;

type ChangeRowProps = {
    row: TimelineRow;
    /** The timeline's position just after this change. */
    position: number;
    height: number;
    isApplied: boolean;
    isSelected: boolean;
    onSelect: (position: number) => void;
};

const ChangeRow = ({
    row,
    position,
    height,
    isApplied,
    isSelected,
    onSelect,
}: ChangeRowProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const username = row.username ?? formatMessage('timeline.unknownUser');
    const action = formatMessage(`timeline.action.${row.action}`);
    const time = useIntl().formatDate(row.serverTime, TIME_FORMAT);

    return (
        <Touchable
            label={`${username} ${action}, ${time}`}
            aria-selected={isSelected}
            onPress={() => onSelect(position)}
            style={[styles.row, { height }, isSelected && styles.selectedRow]}
        >
            <View style={[styles.marker, isApplied && styles.appliedMarker]} />
            <View style={styles.labels}>
                <View style={styles.sentence}>
                    <AppText
                        variant="label"
                        color={row.userId ? colors.link : colors.secondaryText}
                        numberOfLines={1}
                        style={styles.username}
                    >
                        {username}
                    </AppText>
                    <AppText numberOfLines={1} style={styles.action}>
                        {action}
                    </AppText>
                </View>
                <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
                    {time}
                </AppText>
            </View>
        </Touchable>
    );
};

export default memo(ChangeRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.divider,
    },
    selectedRow: { backgroundColor: colors.band },
    marker: {
        width: spacing.md,
        height: spacing.md,
        borderWidth: sizes.border,
        borderColor: colors.secondaryText,
        borderRadius: radii.round,
    },
    appliedMarker: { borderColor: colors.link, backgroundColor: colors.link },
    labels: { flex: 1 },
    sentence: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
    username: { flexShrink: 1 },
    action: { maxWidth: '70%' },
});
