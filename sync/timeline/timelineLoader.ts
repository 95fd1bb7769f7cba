import type { components } from '@/api/schema.generated';
import { createStore, type ReadonlyStore } from '@/engine/store';
import { createTimelinePlayer, type TimelinePlayer } from '@/engine/timeline/player';
import { decodeLayers } from '@/sync/protocol/drawings';
import { decodeEdit } from '@/sync/protocol/operations';
import { createPagePrefetcher } from '@/sync/scheduling/pagePrefetcher';

const OPERATIONS_PER_SLICE = 50;

export type TimelinePage = components['schemas']['TimelinePage'];

export type TimelineLoader = {
    /** From 0 to 1. */
    progress: ReadonlyStore<number>;
    /**
     * Resolves with a player at the end of the history. After a failure, or a rejection of
     * `yieldIfDue`, the next call continues with the operations that are missing.
     */
    loadTimeline(yieldIfDue: () => Promise<void>): Promise<TimelinePlayer>;
};

export const createTimelineLoader = (
    getPage: (since: number) => Promise<TimelinePage>,
): TimelineLoader => {
    const progress = createStore(0);
    let player: TimelinePlayer | undefined;
    let sequenceNumber = 0;

    const loadTimeline: TimelineLoader['loadTimeline'] = async (yieldIfDue) => {
        const pages = createPagePrefetcher(getPage);
        let page: TimelinePage;
        do {
            page = await pages.getPage(sequenceNumber);
            if (page.nextCursor !== null) pages.prefetchPage(sequenceNumber + page.items.length);
            player ??= createTimelinePlayer(decodeLayers(page.initialLayers));

            for (let index = 0; index < page.items.length; index += OPERATIONS_PER_SLICE) {
                await yieldIfDue();
                const operations = page.items.slice(index, index + OPERATIONS_PER_SLICE);
                player.appendOperations(
                    operations.map((operation) => ({ ...operation, edit: decodeEdit(operation) })),
                );
                player.seekPosition(Infinity);
                sequenceNumber = operations[operations.length - 1].sequenceNumber;
            }
            progress.setState(sequenceNumber / Math.max(page.sequenceNumber, 1));
        } while (page.nextCursor !== null);
        return player;
    };

    return { progress, loadTimeline };
};
