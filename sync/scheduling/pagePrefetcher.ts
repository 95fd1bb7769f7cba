import { ignoreError } from '@/sync/scheduling/tasks';

/** Requests the next page of a list while the current one is processed. */
export type PagePrefetcher<Cursor, Page> = {
    prefetchPage(cursor: Cursor): void;
    /** Uses the prefetched request once if it has this `cursor`, and otherwise makes a new one. */
    getPage(cursor: Cursor): Promise<Page>;
};

export const createPagePrefetcher = <Cursor, Page>(
    fetchPage: (cursor: Cursor) => Promise<Page>,
): PagePrefetcher<Cursor, Page> => {
    let prefetched: { cursor: Cursor; request: Promise<Page> } | null = null;

    return {
        prefetchPage: (cursor) => {
            prefetched = { cursor, request: fetchPage(cursor) };
            // `getPage` reports the failure, if the page is still needed.
            prefetched.request.catch(ignoreError);
        },
        getPage: (cursor) => {
            const request =
                prefetched && prefetched.cursor === cursor ? prefetched.request : fetchPage(cursor);
            prefetched = null;
            return request;
        },
    };
};
