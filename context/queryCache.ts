import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';

import { isTransientError } from '@/api/errors';
import { ROOMS_KEY } from '@/context/roomQueries';
import type { KeyValueStorage } from '@/sync/ports';

const MAX_RETRY_COUNT = 2;
/** In UTF-16 code units. At three bytes each, the storage value stays under 256 KB. */
const MAX_ROOM_CACHE_LENGTH = 80_000;

/**
 * Spread into a query's options to keep its data across launches. All such data shares one storage
 * value, so it suits small results only.
 */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export const createQueryClient = (): QueryClient => {
    const queryClient = new QueryClient({
        defaultOptions: {
            // Reachability is only a hint, so the first attempt is always made.
            queries: {
                networkMode: 'offlineFirst',
                retry: (failureCount, error) =>
                    failureCount < MAX_RETRY_COUNT && isTransientError(error),
            },
            mutations: { networkMode: 'always' },
        },
    });
    // A query that leaves memory also leaves storage.
    queryClient.setQueryDefaults(ROOMS_KEY, { gcTime: Infinity });
    return queryClient;
};

/** Keeps the newest queries that fit, marked as invalid because their room events will be missed. */
const serializeRoomQueries = (client: PersistedClient): string => {
    let remainingLength = MAX_ROOM_CACHE_LENGTH;
    const queries = [];
    const newestFirst = [...client.clientState.queries].sort(
        (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    for (const query of newestFirst) {
        const { length } = JSON.stringify(query);
        if (length > remainingLength) continue;
        remainingLength -= length;
        queries.push({ ...query, state: { ...query.state, isInvalidated: true } });
    }
    return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
};

/** The queries that share one storage value. */
type QueryGroup = {
    key: string;
    includesQuery: (query: Query) => boolean;
    serialize?: (client: PersistedClient) => string;
};

const persistQueryGroup = (
    queryClient: QueryClient,
    storage: KeyValueStorage,
    { includesQuery, ...persisterOptions }: QueryGroup,
): (() => void) => {
    let isActive = true;

    const persister = createAsyncStoragePersister({
        ...persisterOptions,
        storage: {
            getItem: async (key) => (await storage.getMany([key]))[key],
            removeItem: (key) => storage.removeMany([key]),
            // Writes are throttled, so one can arrive after the user has signed out.
            setItem: async (key, value) => {
                if (isActive) await storage.setMany({ [key]: value });
            },
        },
    });
    const [unsubscribe] = persistQueryClient({
        queryClient,
        persister,
        maxAge: millisecondsInWeek,
        // Otherwise a restored query is dropped unless a screen observes it within five minutes.
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
            shouldDehydrateQuery: (query) => includesQuery(query) && query.state.data !== undefined,
        },
    });

    return () => {
        isActive = false;
        unsubscribe();
        void persister.removeClient();
    };
};

/** Restores and saves one user's queries. The returned function stops that and erases them. */
export const persistUserQueries = (
    queryClient: QueryClient,
    storage: KeyValueStorage,
    userId: string,
): (() => void) => {
    const groups: QueryGroup[] = [
        { key: `query-cache:${userId}`, includesQuery: ({ meta }) => meta?.isPersisted === true },
        {
            key: `room-cache:${userId}`,
            includesQuery: (query) => matchQuery({ queryKey: ROOMS_KEY }, query),
            serialize: serializeRoomQueries,
        },
    ];
    const erasers = groups.map((group) => persistQueryGroup(queryClient, storage, group));
    return () => erasers.forEach((eraseGroup) => eraseGroup());
};
