import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { clampNumber, roundNumber } from '@/engine/geometry/numbers';

export type StackSide = 'front' | 'back';

const Z_DECIMALS = 4;
const MIN_Z_STEP = 0.001;
/** Above this magnitude, which another client can send, a step is relative so that it registers. */
const LARGE_Z = 1e9;

/** Orders two different paths of one layer from the bottom up. */
export const compareStackOrder = (first: PathRecord, second: PathRecord): number =>
    first.z - second.z || (first.id < second.id ? -1 : 1);

/**
 * Returns a function that gives each call a `z` further to `side` of a layer than the last. Steps
 * are random fractions, so that concurrent paths do not tie.
 */
export const createZAllocator = (
    document: ReadonlyDocument,
    random: () => number,
    side: StackSide,
): ((layerId: string) => number) => {
    const lastZByLayerId = new Map<string, number>();
    return (layerId) => {
        const lastZ =
            lastZByLayerId.get(layerId) ??
            document.getZRange(layerId)[side === 'front' ? 'max' : 'min'];
        const step = (side === 'front' ? 1 : -1) * Math.max(random(), MIN_Z_STEP);
        const z =
            Math.abs(lastZ) < LARGE_Z
                ? roundNumber(lastZ + step, Z_DECIMALS)
                : clampNumber(
                      lastZ + step * Math.abs(lastZ / LARGE_Z),
                      -Number.MAX_VALUE,
                      Number.MAX_VALUE,
                  );
        lastZByLayerId.set(layerId, z);
        return z;
    };
};
