import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { CURSOR_QUERY_OPTIONS, mergePages } from '@/api/pagination';
import { getChatMessages } from '@/api/queries/getChatMessages';
import type { Schemas } from '@/api/types';
import { getRoomQueryKey } from '@/context/roomQueries';
import { useBlockedUserIds } from '@/hooks/useBlockedUserIds';
import { useRuntime } from '@/hooks/useRuntime';

export type ChatMessagesQuery = UseInfiniteQueryResult<Schemas['ChatMessage'][]>;

/** Lists the loaded messages, oldest first. The next page holds earlier ones. */
export const useChatMessagesQuery = (drawingId: string): ChatMessagesQuery => {
    const { api } = useRuntime();
    const blockedUserIds = useBlockedUserIds();

    return useInfiniteQuery({
        queryKey: getRoomQueryKey(drawingId, 'messages'),
        queryFn: ({ pageParam }) => getChatMessages(api, drawingId, pageParam),
        ...CURSOR_QUERY_OPTIONS,
        // Room events add to the history or invalidate it.
        staleTime: Infinity,
        select: ({ pages }) =>
            mergePages(pages)
                .filter(({ userId }) => !blockedUserIds.has(userId))
                .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    });
};
