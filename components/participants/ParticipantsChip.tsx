import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useParticipantsQuery } from '@/hooks/queries/useParticipantsQuery';
import { usePresentUserIds } from '@/hooks/usePresentUserIds';
import { useRefetchOnRoomJoin } from '@/hooks/useRefetchOnRoomJoin';
import type { DrawingSession } from '@/sync/session/types';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

type ParticipantsChipProps = {
    session: DrawingSession;
    onPress: () => void;
};

/** Shows how many participants are present, the current user included. */
const ParticipantsChip = ({ session, onPress }: ParticipantsChipProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const presentUserIds = usePresentUserIds(session.presence);
    const { data: participants } = useParticipantsQuery(session.drawingId);
    useRefetchOnRoomJoin(session, 'participants');

    // A removed participant's presence lasts until it expires.
    const otherCount =
        participants?.filter(({ userId }) => presentUserIds.has(userId)).length ??
        presentUserIds.size;
    const presentCount = otherCount + 1;

    return (
        <Touchable
            label={formatMessage('participants.open', { presentCount })}
            onPress={() => onPress()}
            style={styles.target}
        >
            <View style={[styles.chip, otherCount > 0 && styles.activeChip]}>
                <Users size={sizes.smallIcon} color={colors.text} />
                <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {presentCount}
                </AppText>
            </View>
        </Touchable>
    );
};

export default ParticipantsChip;

const styles = StyleSheet.create({
    target: { alignItems: 'center', justifyContent: 'center' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: spacing.xxl,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: colors.control,
    },
    activeChip: { backgroundColor: colors.communityAccent },
});
