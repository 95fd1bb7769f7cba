import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import ChatIllustration from '@/assets/art/chat.svg';
import { spacing } from '@/util/theme';

import { fetchNextPageIfIdle } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { useAutoScroll } from '@/hooks/chat/useAutoScroll';
import { useChatOutbox } from '@/hooks/chat/useChatOutbox';
import { useLocalChatState } from '@/hooks/chat/useLocalChatState';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useChatMessagesQuery } from '@/hooks/queries/useChatMessagesQuery';
import { useParticipantsQuery } from '@/hooks/queries/useParticipantsQuery';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

import ChatComposer from '@/components/chat/ChatComposer';
import MessageRow from '@/components/chat/MessageRow';
import UnsentMessageRow from '@/components/chat/UnsentMessageRow';
import NextPageButton from '@/components/controls/NextPageButton';
import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import QueryFallback from '@/components/layout/QueryFallback';
import SheetFrame from '@/components/layout/SheetFrame';
import MessageActionsSheet from '@/sheets/chat/messageActions.sheet';

const HEIGHT_FRACTION = 0.8;
/** One page of history, so that the first layout already includes the newest message. */
const INITIAL_ROW_COUNT = 50;
const SCROLL_ANCHOR = { minIndexForVisible: 1 };

type ChatMessage = Schemas['ChatMessage'];

type ChatSheetProps = { session: DrawingSession };

const ChatSheet = ({ session }: ChatSheetProps): ReactElement => {
    const { drawingId } = session;
    const formatMessage = useFormatMessage();
    const { user } = useAuth();
    const { openSheet } = useSheets();
    const isConnected = useStore(session.status, (status) => status.isConnected);
    const query = useChatMessagesQuery(drawingId);
    const { data: participants } = useParticipantsQuery(drawingId);
    const outbox = useChatOutbox(drawingId);
    const unreadCount = useUnreadCount(drawingId);
    const [, updateLastRead] = useLocalChatState(drawingId, 'lastReadSequenceNumber');
    const listRef = useRef<FlatList<ChatMessage>>(null);
    const { isAtEnd, scrollToEnd, handleScroll, handleResize } = useAutoScroll(listRef);

    const messages = query.data ?? [];
    const newestSequenceNumber = messages.at(-1)?.sequenceNumber;
    const colorsByUserId = new Map(
        participants?.map(({ userId, cursorColor }) => [userId, cursorColor]),
    );

    useEffect(() => {
        if (isAtEnd && newestSequenceNumber) updateLastRead(() => newestSequenceNumber);
    }, [isAtEnd, newestSequenceNumber, updateLastRead]);

    const handleShowActions = useCallback(
        (message: ChatMessage) => {
            Keyboard.dismiss();
            void openSheet(MessageActionsSheet, { message });
        },
        [openSheet],
    );

    const handleSend = (text: string): void => {
        outbox.sendText(text);
        scrollToEnd();
    };

    const handleStartReached = (): void => {
        // The list is also at its start when it mounts, before it has scrolled to the end.
        if (!isAtEnd) fetchNextPageIfIdle(query);
    };

    const renderEmptyContent = (): ReactElement | undefined => {
        if (!query.data) return <QueryFallback query={query} />;
        if (outbox.unsentMessages.length > 0) return undefined;
        return (
            <EmptyState
                illustration={ChatIllustration}
                title={formatMessage('chat.empty.title')}
                message={formatMessage('chat.empty.message')}
            />
        );
    };

    const footer = (
        <>
            {!isAtEnd && unreadCount > 0 && (
                <TextButton
                    icon={ArrowDown}
                    label={formatMessage('chat.showNew', { unreadCount })}
                    onPress={scrollToEnd}
                />
            )}
            <ChatComposer
                drawingId={drawingId}
                isConnected={isConnected}
                onSend={handleSend}
                onLayout={handleResize}
            />
        </>
    );

    return (
        <SheetFrame
            title={formatMessage('chat.title')}
            heightFraction={HEIGHT_FRACTION}
            scrollableRef={listRef}
            footer={footer}
            onPresent={handleResize}
        >
            <FlatList
                ref={listRef}
                data={messages}
                renderItem={({ item, index }) => (
                    <MessageRow
                        message={item}
                        previousMessage={messages[index - 1]}
                        authorColor={colorsByUserId.get(item.userId)}
                        isOwn={item.userId === user?.id}
                        onShowActions={handleShowActions}
                    />
                )}
                ListHeaderComponent={
                    <NextPageButton label={formatMessage('chat.showEarlier')} query={query} />
                }
                ListEmptyComponent={renderEmptyContent()}
                ListFooterComponent={
                    <View>
                        {outbox.unsentMessages.map((message) => (
                            <UnsentMessageRow
                                key={message.request.id}
                                message={message}
                                canRetry={isConnected}
                                onRetry={() => outbox.sendRequest(message.request)}
                                onDelete={() => outbox.removeRequest(message.request.id)}
                            />
                        ))}
                    </View>
                }
                initialNumToRender={INITIAL_ROW_COUNT}
                maintainVisibleContentPosition={SCROLL_ANCHOR}
                onStartReached={handleStartReached}
                onStartReachedThreshold={1}
                onScroll={handleScroll}
                onLayout={handleResize}
                onContentSizeChange={handleResize}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
        </SheetFrame>
    );
};

export default ChatSheet;

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: 'flex-end',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
    },
});
