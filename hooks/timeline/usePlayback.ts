import { useCallback, useEffect, useState } from 'react';

import { clampNumber } from '@/engine/geometry/numbers';
import { SEEK_STEP_OPERATION_COUNT, type TimelinePlayer } from '@/engine/timeline/player';

const TICK_INTERVAL_MS = 100;
/** A long history advances by several rows a tick, so that it plays in 30 s at most. */
const MAX_TICK_COUNT = 300;

export type Playback = {
    /** The number of rows that are applied. The player's document follows over the next frames. */
    position: number;
    rowCount: number;
    isPlaying: boolean;
    /** Also pauses. */
    seekPosition: (position: number) => void;
    togglePlaying: () => void;
};

export const usePlayback = (player: TimelinePlayer): Playback => {
    const rowCount = player.getRowCount();
    const [{ position, isPlaying }, setState] = useState({ position: rowCount, isPlaying: false });

    useEffect(() => {
        const seekStep = (): void => {
            const isComplete = player.seekPosition(position, SEEK_STEP_OPERATION_COUNT);
            if (!isComplete) frameId = requestAnimationFrame(seekStep);
        };
        let frameId = requestAnimationFrame(seekStep);
        return () => cancelAnimationFrame(frameId);
    }, [player, position]);

    useEffect(() => {
        if (!isPlaying) return;
        const rowsPerTick = Math.ceil(rowCount / MAX_TICK_COUNT);
        const advancePosition = (): void =>
            setState((state) => {
                const nextPosition = Math.min(state.position + rowsPerTick, rowCount);
                return { position: nextPosition, isPlaying: nextPosition < rowCount };
            });
        const timerId = setInterval(advancePosition, TICK_INTERVAL_MS);
        return () => clearInterval(timerId);
    }, [isPlaying, rowCount]);

    const seekPosition = useCallback(
        (nextPosition: number) =>
            setState({ position: clampNumber(nextPosition, 0, rowCount), isPlaying: false }),
        [rowCount],
    );

    const togglePlaying = (): void =>
        setState({ position: position === rowCount ? 0 : position, isPlaying: !isPlaying });

    return { position, rowCount, isPlaying, seekPosition, togglePlaying };
};
