import { buildTimelinePage } from '@/sync/testing/timelinePages';
import { createTimelineLoader } from '@/sync/timeline/timelineLoader';

const USERNAMES = ['ada', 'ben', 'ada', 'ben', 'ada'];

const getPage = async (since: number) => buildTimelinePage(USERNAMES, since);
const skipYield = async () => {};

it('loads every page and ends at the latest state', async () => {
    const player = await createTimelineLoader(getPage).loadTimeline(skipYield);

    expect(player.document.getPathCount()).toBe(5);
});

it('reports progress after each page', async () => {
    const loader = createTimelineLoader(getPage);
    const fractions: number[] = [];
    loader.progress.subscribe(() => fractions.push(loader.progress.getState()));

    await loader.loadTimeline(skipYield);

    expect(fractions).toEqual([0.4, 0.8, 1]);
});

it('requests only the missing pages after a failure', async () => {
    const getFailingPage = jest.fn(getPage);
    getFailingPage.mockImplementationOnce(getPage).mockRejectedValueOnce(new Error('Timeout'));
    const loader = createTimelineLoader(getFailingPage);
    await expect(loader.loadTimeline(skipYield)).rejects.toThrow('Timeout');

    await loader.loadTimeline(skipYield);

    expect(getFailingPage.mock.calls).toEqual([[0], [2], [2], [4]]);
});

it('requests the next page before it replays the current one', async () => {
    const getRecordedPage = jest.fn(getPage);
    const rejectYield = () => Promise.reject(new Error('Cancelled'));

    const loading = createTimelineLoader(getRecordedPage).loadTimeline(rejectYield);

    await expect(loading).rejects.toThrow('Cancelled');
    expect(getRecordedPage.mock.calls).toEqual([[0], [2]]);
});
