import { useEffect } from 'react';

import { useLocalChatState } from '@/hooks/chat/useLocalChatState';
import { useChatMessagesQuery } from '@/hooks/queries/useChatMessagesQuery';
import { useAuth } from '@/hooks/useAuth';

/** A badge shows "99+" from this count on, so earlier pages would not change it. */
const MAX_UNREAD_COUNT = 100;

/** Counts the other users' messages that arrived after the chat was last open on this device. */
export const useUnreadCount = (drawingId: string): number => {
    const { user } = useAuth();
    const [lastReadSequenceNumber] = useLocalChatState(drawingId, 'lastReadSequenceNumber');
    const {
        data: messages = [],
        hasNextPage,
        isSuccess,
        fetchStatus,
        fetchNextPage,
    } = useChatMessagesQuery(drawingId);

    const newMessages = messages.filter(
        ({ sequenceNumber }) => sequenceNumber > lastReadSequenceNumber,
    );
    // The user has read whatever precedes their own message, perhaps on another device.
    const unreadCount =
        newMessages.length - 1 - newMessages.findLastIndex(({ userId }) => userId === user?.id);
    const isCountIncomplete =
        hasNextPage && unreadCount === messages.length && unreadCount < MAX_UNREAD_COUNT;

    useEffect(() => {
        if (isCountIncomplete && isSuccess && fetchStatus === 'idle') void fetchNextPage();
    }, [isCountIncomplete, isSuccess, fetchStatus, fetchNextPage]);

    return unreadCount;
};
