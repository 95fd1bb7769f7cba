import {
    keepPreviousData,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { CURSOR_QUERY_OPTIONS, mergePages } from '@/api/pagination';
import { getCommunityDrawings } from '@/api/queries/getCommunityDrawings';
import type { Schemas } from '@/api/types';
import { useAuth } from '@/hooks/useAuth';
import { useBlockedUserIds } from '@/hooks/useBlockedUserIds';
import { useRuntime } from '@/hooks/useRuntime';

export const COMMUNITY_KEY = ['community'];

export type CommunityQuery = UseInfiniteQueryResult<Schemas['CommunityDrawing'][]>;

/** Lists the drawings whose title matches `searchText`, again each time the screen is focused. */
export const useCommunityQuery = (searchText: string): CommunityQuery => {
    const { api } = useRuntime();
    const { status } = useAuth();
    const isFocused = useIsFocused();
    const blockedUserIds = useBlockedUserIds();

    return useInfiniteQuery({
        queryKey: [...COMMUNITY_KEY, searchText],
        queryFn: ({ pageParam }) => getCommunityDrawings(api, searchText, pageParam),
        ...CURSOR_QUERY_OPTIONS,
        enabled: status === 'signedIn' && isFocused,
        placeholderData: keepPreviousData,
        select: ({ pages }) =>
            mergePages(pages).filter(({ ownerId }) => !blockedUserIds.has(ownerId)),
    });
};
