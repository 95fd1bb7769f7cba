import type { PathRecord } from '@/engine/document/types';
import type { ClientScope } from '@/sync/client/types';
import { decodeLayers } from '@/sync/protocol/drawings';
import { decodePath } from '@/sync/protocol/operations';
import { createPagePrefetcher } from '@/sync/scheduling/pagePrefetcher';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import type { DownloadState } from '@/sync/storage/head';

/**
 * Stores one page of paths together with the cursor of the next. Later pages can be newer than the
 * first page's position; replaying the log from there gives the same result either way.
 */
export type PageDownloader = (download: DownloadState) => Promise<void>;

export const createPageDownloader = (scope: ClientScope): PageDownloader => {
    const { ports, stored, replica, awaitWhileActive } = scope;
    const pages = createPagePrefetcher((cursor: string | null) =>
        ports.api.getPaths(stored.location.drawingId, cursor),
    );

    return async (download) => {
        // Pages must not pile up in memory while storage is full.
        await awaitWhileActive(stored.flushWrites());
        const page = await awaitWhileActive(pages.getPage(download.cursor));
        const { layers, sequenceNumber, serverTime, nextCursor } = page;
        if (nextCursor !== null) pages.prefetchPage(nextCursor);

        const paths: PathRecord[] = [];
        const decoding = createTimeSlicer(ports.clock).visitItems(page.items, (item) => {
            paths.push(decodePath(item.id, item));
        });
        await awaitWhileActive(decoding);

        const pathCount = page.pathCount ?? download.pathCount;
        const isFirstPage = layers !== null && sequenceNumber !== null;
        replica.storeDownloadedPaths(paths, {
            ...(isFirstPage && {
                layers: decodeLayers(layers),
                position: { sequenceNumber, serverTime },
            }),
            download: nextCursor === null ? null : { cursor: nextCursor, pathCount },
        });
    };
};
