import type { InfiniteQueryObserverResult } from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Spread into the options of an infinite query whose pages are `Page`s. */
export const CURSOR_QUERY_OPTIONS = {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

/** For a list that has scrolled near its end. A failed page waits for the user to retry it. */
export const fetchNextPageIfIdle = (query: InfiniteQueryObserverResult): void => {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
};

export const getAllItems = async <Item>(
    getPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> => {
    let page = await getPage();
    const items = [...page.items];
    while (page.nextCursor !== null) {
        page = await getPage(page.nextCursor);
        items.push(...page.items);
    }
    return items;
};

/** Concatenates the items of `pages`. An id that occurs twice keeps its first position. */
export const mergePages = <Item extends { id: string }>(pages: Page<Item>[]): Item[] => {
    const items = pages.flatMap((page) => page.items);
    return [...new Map(items.map((item) => [item.id, item])).values()];
};
