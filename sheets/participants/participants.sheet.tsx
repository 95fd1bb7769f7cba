import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/util/theme';

import type { Schemas } from '@/api/types';
import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { findUser } from '@/hooks/canvas/surface/useUserPosition';
import { useParticipantsQuery } from '@/hooks/queries/useParticipantsQuery';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePresentUserIds } from '@/hooks/usePresentUserIds';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

import Banner from '@/components/controls/Banner';
import RowGroup from '@/components/controls/RowGroup';
import TextButton from '@/components/controls/TextButton';
import QueryFallback from '@/components/layout/QueryFallback';
import SheetFrame from '@/components/layout/SheetFrame';
import ParticipantRow from '@/components/participants/ParticipantRow';
import ShareCodeSheet from '@/sheets/drawings/shareCode.sheet';
import ParticipantActionsSheet from '@/sheets/participants/participantActions.sheet';

type Participant = Schemas['Participant'];

type ParticipantsSheetProps = {
    session: DrawingSession;
    camera: Pick<CanvasCamera, 'followedUserId' | 'jumpTo' | 'followUser' | 'stopFollowing'>;
};

const ParticipantsSheet = ({ session, camera }: ParticipantsSheetProps): ReactElement => {
    const { drawingId, presence } = session;
    const formatMessage = useFormatMessage();
    const { user } = useAuth();
    const { openSheet, closeSheet } = useSheets();
    const query = useParticipantsQuery(drawingId);
    const presentUserIds = usePresentUserIds(presence);
    const followedUserId = useStore(camera.followedUserId);
    const isConnected = useStore(session.status, (status) => status.isConnected);

    const participants = query.data ?? [];
    const ownParticipant = participants.find(({ userId }) => userId === user?.id);
    const others = participants.filter((participant) => participant !== ownParticipant);
    const presentOthers = others.filter(({ userId }) => presentUserIds.has(userId));
    const absentOthers = others.filter(({ userId }) => !presentUserIds.has(userId));

    const handleJump = ({ userId }: Participant): void => {
        const cursor = findUser(presence.users, userId);
        if (cursor) camera.jumpTo(cursor);
        void closeSheet();
    };

    const handleToggleFollowing = ({ userId }: Participant): void => {
        if (userId === followedUserId) camera.stopFollowing();
        else camera.followUser(userId);
        void closeSheet();
    };

    const handleShowActions = (participant: Participant): void =>
        void openSheet(ParticipantActionsSheet, { participant });

    const renderRow = (participant: Participant): ReactElement => (
        <ParticipantRow
            key={participant.userId}
            participant={participant}
            onShowActions={() => handleShowActions(participant)}
        />
    );

    const renderPresentRow = (participant: Participant): ReactElement => {
        const { userId, username } = participant;
        const isFollowed = userId === followedUserId;
        return (
            <ParticipantRow
                key={participant.userId}
                participant={participant}
                onPress={() => handleJump(participant)}
                onShowActions={() => handleShowActions(participant)}
            >
                <TextButton
                    variant={isFollowed ? 'primary' : 'secondary'}
                    label={formatMessage('participant.follow', { isFollowed })}
                    accessibilityLabel={formatMessage('participant.followUser', {
                        isFollowed,
                        username,
                    })}
                    onPress={() => handleToggleFollowing(participant)}
                    style={styles.followButton}
                />
            </ParticipantRow>
        );
    };

    return (
        <SheetFrame title={formatMessage('participants.title')}>
            {!query.data && <QueryFallback query={query} />}
            {query.data && !isConnected && (
                <Banner
                    tone="warning"
                    icon={WifiOff}
                    message={formatMessage('participants.offline')}
                />
            )}
            {query.data && (
                <RowGroup
                    title={formatMessage('participants.present')}
                    footnote={
                        presentOthers.length > 0
                            ? formatMessage('participants.jumpHint')
                            : undefined
                    }
                >
                    {ownParticipant && renderRow(ownParticipant)}
                    {presentOthers.map(renderPresentRow)}
                </RowGroup>
            )}
            {absentOthers.length > 0 && (
                <RowGroup title={formatMessage('participants.absent')}>
                    {absentOthers.map(renderRow)}
                </RowGroup>
            )}
            {query.data && (
                <TextButton
                    isLarge
                    icon={UserPlus}
                    label={formatMessage('participants.invite')}
                    onPress={() => void openSheet(ShareCodeSheet, { drawingId })}
                />
            )}
        </SheetFrame>
    );
};

export default ParticipantsSheet;

const styles = StyleSheet.create({
    followButton: { paddingHorizontal: spacing.md },
});
