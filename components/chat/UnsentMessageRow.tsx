import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageId } from '@/util/messages';
import { spacing } from '@/util/theme';

import { hasErrorCode } from '@/api/errors';
import type { UnsentMessage } from '@/hooks/chat/useChatOutbox';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import MessageBubble from '@/components/chat/MessageBubble';
import TextButton from '@/components/controls/TextButton';

const getStatusMessageId = ({ isSending, error }: UnsentMessage): MessageId => {
    if (isSending) return 'chat.sending';
    return hasErrorCode(error, 'rate_limited') ? 'chat.rateLimited' : 'chat.notSent';
};

type UnsentMessageRowProps = {
    message: UnsentMessage;
    canRetry: boolean;
    onRetry: () => void;
    onDelete: () => void;
};

const UnsentMessageRow = ({
    message,
    canRetry,
    onRetry,
    onDelete,
}: UnsentMessageRowProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const statusText = formatMessage(getStatusMessageId(message));
    useAnnouncement(message.isSending ? null : statusText);

    return (
        <View style={styles.row}>
            <MessageBubble
                text={message.request.text}
                caption={statusText}
                variant={message.isSending ? 'sent' : 'failed'}
            />
            {!message.isSending && (
                <View style={styles.actions}>
                    <TextButton
                        variant="dangerLink"
                        label={formatMessage('common.delete')}
                        onPress={onDelete}
                    />
                    <TextButton
                        variant="link"
                        label={formatMessage('chat.retry')}
                        isDisabled={!canRetry}
                        onPress={onRetry}
                    />
                </View>
            )}
        </View>
    );
};

export default UnsentMessageRow;

const styles = StyleSheet.create({
    row: { alignItems: 'flex-end', paddingTop: spacing.xs, paddingLeft: spacing.xxl + spacing.sm },
    actions: { flexDirection: 'row' },
});
