import { createRetryLoop } from '@/sync/scheduling/retryLoop';
import { coalesceTask } from '@/sync/scheduling/tasks';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import { createFakeClock, waitForDelay } from '@/sync/testing/fakeClock';

test('a retry loop doubles its backoff up to 30 seconds', async () => {
    const clock = createFakeClock();
    const attemptTimes: number[] = [];
    const failStep = () => {
        attemptTimes.push(clock.getTime());
        return Promise.reject(new Error('No response'));
    };

    createRetryLoop(clock, failStep, () => {}).runSteps();
    await clock.advanceTime(100_000);

    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays).toEqual([500, 1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('calls that arrive during a coalesced task share one later run', async () => {
    const clock = createFakeClock();
    const runTask = jest.fn(() => waitForDelay(clock, 100));
    const runCoalesced = coalesceTask(runTask);
    void runCoalesced();
    await clock.advanceTime(50);

    void runCoalesced();
    void runCoalesced();

    await clock.advanceTime(49);
    expect(runTask).toHaveBeenCalledTimes(1);
    await clock.advanceTime(1_000);
    expect(runTask).toHaveBeenCalledTimes(2);
});

test('a time slicer divides a second of work into tasks of under 50 ms', async () => {
    let time = 0;
    const yieldTimes = [0];
    const slicer = createTimeSlicer({
        getTime: () => time,
        startTimer: (callback) => {
            yieldTimes.push(time);
            callback();
            return () => {};
        },
    });

    await slicer.visitItems(Array(50_000), () => (time += 0.02));

    const durations = [...yieldTimes.slice(1), time].map((end, index) => end - yieldTimes[index]);
    expect(Math.max(...durations)).toBeLessThan(50);
});
