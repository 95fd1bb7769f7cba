import { act, render, screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/timers';

import { readPaths } from '@/components/canvas/surface/testing/nativeTree';
import {
    createTestSurface,
    emitLayout,
    type TestSurfaceOptions,
} from '@/components/canvas/surface/testing/testSurface';

/** Long enough for an animation to end, the camera to rest and every tile to be drawn. */
const SETTLE_DURATION_MS = 1000;

export const settleSurface = () => advanceTime(SETTLE_DURATION_MS);

/** Runs `action`, and then advances the fake timers by `durationMs`. */
export const runAction = async (action: () => unknown, durationMs = SETTLE_DURATION_MS) => {
    await act(async () => void action());
    await advanceTime(durationMs);
};

export const renderSurface = async (options?: TestSurfaceOptions) => {
    jest.useFakeTimers();
    const surface = createTestSurface(options);
    await render(surface.element);
    await runAction(() => emitLayout(screen.container));
    return { ...surface, getView: () => surface.getCamera().viewport.getState().camera };
};

/** Returns the path data on the canvas: that of live strokes, and that of tiles and sprites. */
export const readInk = () => {
    const paths = readPaths(screen.getByRole('img')).filter((path) => path.d);
    return {
        live: paths.filter((path) => path.isLive).map((path): string => path.d),
        rendered: paths.filter((path) => !path.isLive).map((path): string => path.d),
    };
};
