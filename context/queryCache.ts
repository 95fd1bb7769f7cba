import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';

import { isTransientError } from '@/api/errors';
import type { KeyValueStorage } from '@/sync/ports';

const MAX_RETRY_COUNT = 2;

/**
 * Spread into a query's options to keep its data across launches. All such data shares one storage
 * value, so it suits small results only.
 */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export const createQueryClient = (): QueryClient =>
    new QueryClient({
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

/** Restores and saves one user's queries. The returned function stops that and erases them. */
export const persistUserQueries = (
    queryClient: QueryClient,
    storage: KeyValueStorage,
    userId: string,
): (() => void) => {
    let isActive = true;

    const persister = createAsyncStoragePersister({
        key: `query-cache:${userId}`,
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
            shouldDehydrateQuery: ({ meta, state }) =>
                meta?.isPersisted === true && state.data !== undefined,
        },
    });

    return () => {
        isActive = false;
        unsubscribe();
        void persister.removeClient();
    };
};
