import type { Clock } from '@/sync/ports';

export const systemClock: Clock = {
    getTime: () => Date.now(),
    startTimer: (callback, delayMs) => {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
    },
};
