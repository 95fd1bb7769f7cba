import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, updated every `intervalMs`. */
export const useCurrentTime = (intervalMs: number): number => {
    const [currentTime, setCurrentTime] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);

    return currentTime;
};
