import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { createCancellableYield } from '@/util/cancellableYield';

import { getTimeline } from '@/api/queries/getTimeline';
import type { TimelinePlayer } from '@/engine/timeline/player';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import { createTimelineLoader } from '@/sync/timeline/timelineLoader';

type TimelineQuery = {
    query: UseQueryResult<TimelinePlayer>;
    /** From 0 to 1. */
    progress: number;
};

/** Loads the history up to now. It is large, so it is kept only while the caller is mounted. */
export const useTimelineQuery = (drawingId: string): TimelineQuery => {
    const { api } = useRuntime();
    const [loader] = useState(() =>
        createTimelineLoader((since) => getTimeline(api, drawingId, since)),
    );

    const query = useQuery({
        queryKey: ['timeline', useId()],
        queryFn: ({ signal }) => loader.loadTimeline(createCancellableYield(signal)),
        staleTime: 'static',
        gcTime: 0,
        structuralSharing: false,
    });

    return { query, progress: useStore(loader.progress) };
};
