import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/util/navigation';
import { hasLostAccess } from '@/util/syncState';
import { colors, radii, sizes, spacing } from '@/util/theme';

import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

import DrawingTitle from '@/components/canvas/status/DrawingTitle';
import ChatButton from '@/components/chat/ChatButton';
import IconButton from '@/components/controls/IconButton';
import ParticipantsChip from '@/components/participants/ParticipantsChip';

type CanvasTopBarProps = {
    session: DrawingSession;
    onOpenParticipants: () => void;
    onOpenChat: () => void;
    onOpenLayers: () => void;
    onOpenMenu: () => void;
};

const CanvasTopBar = ({
    session,
    onOpenParticipants,
    onOpenChat,
    onOpenLayers,
    onOpenMenu,
}: CanvasTopBarProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const drawing = useDrawingSummary(session.drawingId);
    const isAccessLost = useStore(session.status, hasLostAccess);

    return (
        <View style={styles.bar}>
            <IconButton
                icon={ArrowLeft}
                label={formatMessage('common.back')}
                onPress={navigateBack}
            />
            {drawing && <DrawingTitle drawing={drawing} session={session} />}
            {drawing?.mode === 'online' && !isAccessLost && (
                <>
                    <ParticipantsChip session={session} onPress={onOpenParticipants} />
                    <ChatButton session={session} onPress={onOpenChat} />
                </>
            )}
            <IconButton
                icon={Layers}
                label={formatMessage('layers.title')}
                onPress={onOpenLayers}
            />
            <IconButton
                icon={EllipsisVertical}
                label={formatMessage('canvasMenu.open')}
                onPress={onOpenMenu}
            />
        </View>
    );
};

export default CanvasTopBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        height: sizes.header,
        paddingHorizontal: spacing.xs / 2,
        borderRadius: radii.lg,
        backgroundColor: colors.card,
    },
});
