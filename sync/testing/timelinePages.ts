import { createTestPath, TEST_LAYERS } from '@/engine/testing/paths';
import { encodeOperation } from '@/sync/protocol/operations';
import type { TimelinePage } from '@/sync/timeline/timelineLoader';

const DRAWING_ID = 'drawing';
const PAGE_SIZE = 2;

/** Returns the page after `since` of a history in which each of `usernames` adds one path. */
export const buildTimelinePage = (usernames: (string | null)[], since: number): TimelinePage => {
    const operations = usernames.map((username, index) => ({
        ...encodeOperation(DRAWING_ID, {
            id: `operation-${index}`,
            changeSetId: `change-set-${index}`,
            clientTime: 0,
            edit: { type: 'add', path: createTestPath({ id: `path-${index}` }) },
        }),
        userId: username,
        username,
        sequenceNumber: index + 1,
        serverTime: new Date(index).toISOString(),
    }));

    return {
        items: operations.slice(since, since + PAGE_SIZE),
        nextCursor: since + PAGE_SIZE < operations.length ? 'next' : null,
        initialLayers: TEST_LAYERS.map((layer) => ({ ...layer, drawingId: DRAWING_ID })),
        sequenceNumber: operations.length,
    };
};
