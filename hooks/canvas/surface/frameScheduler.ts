import { systemClock } from '@/api/realtime/systemClock';
import type { FrameScheduler } from '@/engine/rendering/types';

export const frameScheduler: FrameScheduler = {
    getTime: () => performance.now(),
    requestFrame: (callback) => {
        const frameId = requestAnimationFrame(callback);
        return () => cancelAnimationFrame(frameId);
    },
    startTimer: systemClock.startTimer,
};
