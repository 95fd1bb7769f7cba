import type { Clock } from '@/sync/ports';

const SLICE_DURATION_MS = 12;
const ITEMS_PER_CLOCK_CHECK = 250;

/** Divides long work into tasks that are short enough for touches and frames to run in between. */
export type TimeSlicer = {
    yieldIfDue(): Promise<void>;
    visitItems<Item>(items: Iterable<Item>, visitItem: (item: Item) => void): Promise<void>;
};

export const createTimeSlicer = (clock: Clock): TimeSlicer => {
    let sliceStartTime = clock.getTime();

    const yieldIfDue = async (): Promise<void> => {
        if (clock.getTime() - sliceStartTime < SLICE_DURATION_MS) return;
        await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
        sliceStartTime = clock.getTime();
    };

    return {
        yieldIfDue,
        visitItems: async (items, visitItem) => {
            let itemCount = 0;
            for (const item of items) {
                visitItem(item);
                itemCount += 1;
                if (itemCount % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfDue();
            }
        },
    };
};
