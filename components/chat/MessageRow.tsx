import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { useIntl } from 'react-intl';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/util/theme';

import type { Schemas } from '@/api/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import DayHeading from '@/components/chat/DayHeading';
import MessageBubble from '@/components/chat/MessageBubble';
import AppText from '@/components/controls/AppText';
import Avatar from '@/components/controls/Avatar';
import Touchable from '@/components/controls/Touchable';

const AVATAR_SIZE = spacing.xxl;

type ChatMessage = Schemas['ChatMessage'];

type MessageRowProps = {
    message: ChatMessage;
    previousMessage: ChatMessage | undefined;
    /** Unknown for an author who is no longer a participant. */
    authorColor: string | undefined;
    isOwn: boolean;
    onShowActions: (message: ChatMessage) => void;
};

const MessageRow = ({
    message,
    previousMessage,
    authorColor = colors.border,
    isOwn,
    onShowActions,
}: MessageRowProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { username, text, sentAt } = message;
    const time = useIntl().formatTime(sentAt);
    const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.sentAt, sentAt);
    const isFirstOfAuthor = isFirstOfDay || previousMessage.userId !== message.userId;

    return (
        <View>
            {isFirstOfDay && <DayHeading date={sentAt} />}
            <View style={[styles.row, isFirstOfAuthor && styles.firstRow]}>
                <View style={styles.avatar}>
                    {isFirstOfAuthor && !isOwn && (
                        <Avatar username={username} color={authorColor} size={AVATAR_SIZE} />
                    )}
                </View>
                <Touchable
                    label={formatMessage('chat.message', { username, time, text })}
                    accessibilityActions={[
                        { name: 'activate', label: formatMessage('chat.messageActions') },
                    ]}
                    onAccessibilityAction={() => onShowActions(message)}
                    // VoiceOver's double tap does not send `activate`.
                    onAccessibilityTap={() => onShowActions(message)}
                    onLongPress={() => onShowActions(message)}
                    style={[styles.content, isOwn ? styles.ownContent : styles.otherContent]}
                >
                    {isFirstOfAuthor && (
                        <AppText variant="captionStrong" color={colors.link} numberOfLines={1}>
                            {username}
                        </AppText>
                    )}
                    <MessageBubble
                        text={text}
                        caption={time}
                        variant={isOwn ? 'sent' : 'received'}
                    />
                </Touchable>
            </View>
        </View>
    );
};

export default memo(MessageRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
    firstRow: { paddingTop: spacing.md },
    avatar: { width: AVATAR_SIZE },
    content: { flex: 1, gap: spacing.xs },
    ownContent: { alignItems: 'flex-end' },
    otherContent: { alignItems: 'flex-start', marginRight: spacing.xl },
});
