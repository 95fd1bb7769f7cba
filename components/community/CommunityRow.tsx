import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import type { Schemas } from '@/api/types';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import IconButton from '@/components/controls/IconButton';
import Thumbnail from '@/components/controls/Thumbnail';
import Touchable from '@/components/controls/Touchable';

type CommunityRowProps = {
    drawing: Schemas['CommunityDrawing'];
    width: number;
    isJoining: boolean;
    onOpen: () => void;
    onShowActions: () => void;
};

/** The current user's own drawing has no actions. */
const CommunityRow = ({
    drawing,
    width,
    isJoining,
    onOpen,
    onShowActions,
}: CommunityRowProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { title, ownerId, ownerUsername, participantCount } = drawing;
    const isOwn = useAuth().user?.id === ownerId;
    const details = formatMessage('community.details', { participantCount, ownerUsername, isOwn });

    return (
        <View style={[styles.card, { width }]}>
            <Touchable
                label={formatMessage('community.row', { title, details })}
                aria-busy={isJoining}
                onPress={() => onOpen()}
                onLongPress={isOwn ? undefined : onShowActions}
                style={styles.content}
            >
                <Thumbnail url={drawing.thumbnailUrl} style={styles.thumbnail} />
                <View style={styles.labels}>
                    <AppText variant="label" numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
                        {details}
                    </AppText>
                </View>
            </Touchable>
            {isJoining && <ActivityIndicator color={colors.link} style={styles.spinner} />}
            {!isJoining && !isOwn && (
                <IconButton
                    icon={EllipsisVertical}
                    color={colors.secondaryText}
                    label={formatMessage('drawing.actions', { title })}
                    onPress={onShowActions}
                />
            )}
        </View>
    );
};

export default CommunityRow;

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.lg,
        backgroundColor: colors.card,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.sm,
    },
    thumbnail: { width: sizes.rowThumbnailWidth },
    labels: { flex: 1, gap: spacing.xs },
    spinner: { width: sizes.touchTarget },
});
