import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/util/theme';

import type { Schemas } from '@/api/types';
import { useAuth } from '@/hooks/useAuth';
import { useBlockedUserIds } from '@/hooks/useBlockedUserIds';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import Avatar from '@/components/controls/Avatar';
import IconButton from '@/components/controls/IconButton';
import Row from '@/components/controls/Row';

type ParticipantRowProps = {
    participant: Schemas['Participant'];
    onShowActions: () => void;
    /** By default a press shows the actions. */
    onPress?: () => void;
    /** A control between the name and the actions button. */
    children?: ReactNode;
};

/** The current user's own row has no actions. */
const ParticipantRow = ({
    participant,
    onShowActions,
    onPress = onShowActions,
    children,
}: ParticipantRowProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { userId, username, cursorColor, role, status } = participant;
    const isCurrentUser = useAuth().user?.id === userId;
    const isBlocked = useBlockedUserIds().has(userId);

    return (
        <View style={styles.row}>
            <View style={styles.identity}>
                <Row
                    leading={<Avatar username={username} color={cursorColor} />}
                    label={username}
                    maxLabelLineCount={1}
                    description={formatMessage('participant.description', {
                        state: formatMessage(
                            `participant.state.${status === 'active' ? role : status}`,
                        ),
                        isCurrentUser,
                        isBlocked,
                    })}
                    onPress={isCurrentUser ? undefined : onPress}
                />
            </View>
            {children}
            {!isCurrentUser && (
                <IconButton
                    icon={EllipsisVertical}
                    color={colors.secondaryText}
                    label={formatMessage('participant.actions', { username })}
                    onPress={onShowActions}
                />
            )}
        </View>
    );
};

export default ParticipantRow;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    // The controls take over half of the row's end padding.
    identity: { flex: 1, marginRight: -spacing.sm },
});
