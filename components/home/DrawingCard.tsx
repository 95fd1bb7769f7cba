import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import type { DrawingSummary } from '@/sync/library/types';

import AppText from '@/components/controls/AppText';
import Badge from '@/components/controls/Badge';
import IconButton from '@/components/controls/IconButton';
import Thumbnail from '@/components/controls/Thumbnail';
import Touchable from '@/components/controls/Touchable';
import MoveProgress from '@/components/home/MoveProgress';

const BADGE_STYLES = {
    offline: { tone: 'neutral', icon: Smartphone },
    online: { tone: 'accent', icon: Cloud },
    notSynced: { tone: 'danger', icon: CloudAlert },
    unreadable: { tone: 'danger', icon: TriangleAlert },
} as const;

const getBadgeKind = (drawing: DrawingSummary): keyof typeof BADGE_STYLES => {
    if (drawing.isUnreadable) return 'unreadable';
    return drawing.copyOffer ? 'notSynced' : drawing.mode;
};

type DrawingCardProps = {
    drawing: DrawingSummary;
    width: number;
    onOpen: (drawing: DrawingSummary) => void;
    onShowActions: (drawing: DrawingSummary) => void;
};

const DrawingCard = ({ drawing, width, onOpen, onShowActions }: DrawingCardProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const editedTime = useRelativeTime(drawing.updatedAt);

    const title = drawing.title || formatMessage('drawing.untitled');
    const badgeKind = getBadgeKind(drawing);
    const badgeLabel = formatMessage(`drawing.badge.${badgeKind}`);

    return (
        <View style={[styles.card, { width }]}>
            <Touchable
                label={formatMessage('drawing.card', { title, badgeLabel, editedTime })}
                onPress={() => onOpen(drawing)}
                onLongPress={() => onShowActions(drawing)}
                style={styles.content}
            >
                <Thumbnail url={drawing.thumbnailUrl} filePath={drawing.thumbnailPath}>
                    <Badge label={badgeLabel} {...BADGE_STYLES[badgeKind]} style={styles.badge} />
                </Thumbnail>
                <View style={styles.details}>
                    <AppText variant="label" numberOfLines={1}>
                        {title}
                    </AppText>
                    {drawing.move && <MoveProgress move={drawing.move} />}
                    {!drawing.move && !drawing.isUnreadable && (
                        <AppText variant="caption" color={colors.secondaryText}>
                            {editedTime}
                        </AppText>
                    )}
                    {drawing.pendingCount > 0 && (
                        <AppText variant="caption" color={colors.badge}>
                            {formatMessage('drawing.pending', { count: drawing.pendingCount })}
                        </AppText>
                    )}
                </View>
            </Touchable>
            <IconButton
                icon={EllipsisVertical}
                color={colors.secondaryText}
                label={formatMessage('drawing.actions', { title })}
                onPress={() => onShowActions(drawing)}
                style={styles.actionsButton}
            />
        </View>
    );
};

export default memo(DrawingCard);

const styles = StyleSheet.create({
    card: { borderRadius: radii.lg, backgroundColor: colors.card },
    content: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
    badge: {
        position: 'absolute',
        bottom: 0,
        left: 0,
        borderRadius: 0,
        borderTopRightRadius: radii.md,
    },
    details: { gap: spacing.xs / 2, paddingRight: spacing.xl },
    actionsButton: {
        position: 'absolute',
        right: 0,
        bottom: spacing.xs,
        alignItems: 'flex-end',
        paddingRight: spacing.xs,
    },
});
