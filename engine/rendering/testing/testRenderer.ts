import type { PathRecord } from '@/engine/document/types';
import type { ToolName } from '@/engine/editor/types';
import type { Scene } from '@/engine/rendering/scene';
import { createSceneRenderer } from '@/engine/rendering/sceneRenderer';
import type { FrameScheduler } from '@/engine/rendering/types';
import { createStore } from '@/engine/store';
import { createTestPath } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';
import type { Camera } from '@/engine/viewport/camera';
import { createViewport } from '@/engine/viewport/testing/viewports';

const FRAME_DURATION_MS = 16;

const startTimer = (callback: () => void, delayMs: number) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
};

/** Runs on Jest's fake timers. Each reading of the clock also advances it by `stepCostMs`. */
const createTestScheduler = (stepCostMs: number): FrameScheduler => {
    let workMs = 0;
    return {
        getTime: () => jest.now() + (workMs += stepCostMs),
        requestFrame: (callback) => startTimer(callback, FRAME_DURATION_MS),
        startTimer,
    };
};

export const runFrame = () => jest.advanceTimersByTime(FRAME_DURATION_MS);

/** Returns the tile surfaces of `scene` that have a bitmap. */
export const getSurfaces = (scene: Scene) =>
    scene.levels
        .flatMap((level) => level.groups)
        .flatMap(({ generationId, tiles }) => tiles.map((tile) => ({ ...tile, generationId })))
        .filter((tile) => tile.shapes.length > 0);

/** Returns short strokes on a square grid that begins at the canvas's top left corner. */
export const createStrokeGrid = (
    sideCount: number,
    spacing: number,
    getProperties: (index: number) => Partial<PathRecord> = () => ({}),
) =>
    Array.from({ length: sideCount ** 2 }, (_, index) => {
        const x = (index % sideCount) * spacing + 20;
        const y = Math.floor(index / sideCount) * spacing + 20;
        return createTestPath({ id: `grid-${index}`, z: index, ...getProperties(index) }, [
            [x, y],
            [x + 30, y + 30],
        ]);
    });

type TestRendererOptions = { paths?: PathRecord[]; tool?: ToolName; stepCostMs?: number };

/** Starts a renderer whose screen coordinates equal canvas coordinates. No frame has run yet. */
export const startTestRenderer = ({ paths, tool, stepCostMs = 0 }: TestRendererOptions = {}) => {
    jest.useFakeTimers();
    const testEditor = createTestEditor({ paths, tool });
    const { document } = testEditor;
    const viewport = createStore(createViewport());
    const scheduler = createTestScheduler(stepCostMs);
    const sceneRenderer = createSceneRenderer({ document, viewport, pixelRatio: 3, scheduler });
    const scenes: Scene[] = [];
    sceneRenderer.scene.subscribe(() => scenes.push(sceneRenderer.scene.getState()));

    const getCurrentSurfaces = () => getSurfaces(sceneRenderer.scene.getState());

    return {
        ...testEditor,
        scheduler,
        sceneRenderer,
        stopRenderer: sceneRenderer.startRendering(),
        /** Every published scene. */
        scenes,
        getCurrentSurfaces,
        moveCamera: (camera: Partial<Camera>) => viewport.setState(createViewport(camera)),
        /** Returns the keys of the tiles that are drawn anew because of `action`. */
        findRedrawnTiles: (action: () => void) => {
            jest.runAllTimers();
            const previousShapes = new Set(getCurrentSurfaces().map((tile) => tile.shapes));
            action();
            jest.runAllTimers();
            return getCurrentSurfaces()
                .filter((tile) => !previousShapes.has(tile.shapes))
                .map((tile) => tile.key);
        },
    };
};
