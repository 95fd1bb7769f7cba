import type { Scene } from '@/engine/rendering/scene';
import {
    createStrokeGrid,
    getSurfaces,
    runFrame,
    startTestRenderer,
} from '@/engine/rendering/testing/testRenderer';
import { TILE_MARGIN } from '@/engine/rendering/tileGrid';
import { SLICE_DURATION_MS } from '@/engine/rendering/timeSlicing';
import { createTestImage, createTestPath } from '@/engine/testing/paths';

const GRID = createStrokeGrid(30, 80);

const countNodes = (scene: Scene) =>
    getSurfaces(scene).reduce((sum, surface) => sum + 2 + surface.shapes.length, 0);

const createLongStroke = () =>
    createTestPath({ id: 'long' }, [
        [10, 10],
        [380, 830],
    ]);

describe('opening', () => {
    test('gives only tiles with content a surface', () => {
        const { getCurrentSurfaces } = startTestRenderer({ paths: [createTestPath()] });

        jest.runAllTimers();

        expect(getCurrentSurfaces().map((tile) => tile.key)).toEqual(['0 0', '160 0']);
    });

    test('draws the four central tiles in the first frame', () => {
        const { getCurrentSurfaces } = startTestRenderer({ paths: GRID });

        runFrame();

        const keys = getCurrentSurfaces().map((tile) => tile.key);
        expect(keys).toEqual(['0 320', '160 320', '0 480', '160 480']);
    });

    test('marks the visible tiles whose content is not drawn yet', () => {
        const { scenes } = startTestRenderer({ paths: GRID });

        jest.runAllTimers();

        expect(scenes[0].pending?.tiles).toHaveLength(14);
        expect(scenes.at(-1)?.pending).toBeNull();
    });

    test('spreads one expensive tile over several frames', () => {
        const paths = createStrokeGrid(10, 5);
        const { getCurrentSurfaces } = startTestRenderer({ paths, stepCostMs: 1 });

        let frameCount = 0;
        for (; getCurrentSurfaces().length === 0; frameCount++) runFrame();

        expect(frameCount).toBeGreaterThan(paths.length / SLICE_DURATION_MS);
    });
});

describe('the camera', () => {
    test('publishes nothing during a pan inside the tile margin', () => {
        const { scenes, moveCamera } = startTestRenderer({ paths: GRID });
        jest.runAllTimers();
        scenes.length = 0;

        moveCamera({ x: 195 + TILE_MARGIN, y: 422 + TILE_MARGIN });
        jest.runAllTimers();

        expect(scenes).toEqual([]);
    });

    test('draws only the new column after a longer pan', () => {
        const { findRedrawnTiles, moveCamera } = startTestRenderer({ paths: GRID });

        const keys = findRedrawnTiles(() => moveCamera({ x: 400 }));

        expect(new Set(keys.map((key) => key.split(' ')[0]))).toEqual(new Set(['640']));
    });

    test('keeps old tiles beneath new ones until those cover the screen', () => {
        const { scenes, moveCamera } = startTestRenderer({ paths: GRID });
        jest.runAllTimers();
        scenes.length = 0;

        moveCamera({ zoom: 1.5 });
        jest.runAllTimers();

        const getGenerationIds = (scene: Scene) =>
            scene.levels[0].groups.map((group) => group.generationId);
        expect(getGenerationIds(scenes[0])).toEqual([1, 2]);
        expect(getGenerationIds(scenes.at(-1)!)).toEqual([2]);
    });

    test('keeps tile positions small after a long pan at the highest zoom', () => {
        const { scenes, moveCamera } = startTestRenderer();

        for (let x = 0; x <= 3000; x += 10) {
            moveCamera({ x, zoom: 32 });
            runFrame();
        }

        const { tiles } = scenes.at(-1)!.levels[0].groups[0];
        expect(Math.max(...tiles.map((tile) => tile.x))).toBeLessThan(20_000);
    });
});

describe('budgets', () => {
    const getUniqueColor = (index: number) => ({
        strokeColor: `#${((index * 2654435761) % 2 ** 24).toString(16).padStart(6, '0')}`,
    });

    test('hold at rest and at the peak while a dense drawing is zoomed and rotated', () => {
        const paths = createStrokeGrid(70, 20, getUniqueColor);
        const { scenes, moveCamera } = startTestRenderer({ paths });

        for (let step = 0; step < 30; step++) {
            moveCamera({ x: 700, y: 700, zoom: 1.5 - step / 40, rotationDeg: step * 6 });
            runFrame();
        }
        jest.runAllTimers();

        expect(Math.max(...scenes.map(countNodes))).toBeLessThanOrEqual(1900);
        expect(Math.max(...scenes.map((scene) => getSurfaces(scene).length))).toBeLessThanOrEqual(
            70,
        );
        expect(countNodes(scenes.at(-1)!)).toBeLessThanOrEqual(1080);
    });

    test('let one dense tile take the nodes that empty tiles leave unused', () => {
        const paths = createStrokeGrid(10, 2, getUniqueColor);
        const { getCurrentSurfaces } = startTestRenderer({ paths });

        jest.runAllTimers();

        expect(getCurrentSurfaces()[0].shapes).toHaveLength(paths.length);
    });

    test('give up the margin when an image doubles the surfaces of every tile', () => {
        const paths = [
            ...createStrokeGrid(30, 80, (index) => ({ id: `low-${index}`, z: -2 })),
            createTestImage({ z: -1, transform: [30, 0, 0, 30, 0, 0] }),
            ...GRID,
        ];
        const { scenes, moveCamera } = startTestRenderer({ paths });

        for (let offset = 500; offset < 1200; offset += 50) {
            moveCamera({ x: offset, y: offset });
            jest.runAllTimers();
        }

        expect(Math.max(...scenes.map((scene) => getSurfaces(scene).length))).toBeLessThanOrEqual(
            56,
        );
    });
});

describe('an edit', () => {
    test('redraws only the tiles that its curve touches', () => {
        const { document, findRedrawnTiles } = startTestRenderer({ paths: GRID });
        const corner = createTestPath({}, [
            [100, 100],
            [200, 100],
            [200, 200],
        ]);

        const keys = findRedrawnTiles(() => document.loadPaths([corner]));

        expect(keys).toEqual(['0 0', '160 0', '160 160']);
    });

    test('in the margin is drawn only when it comes into view', () => {
        const { document, findRedrawnTiles, moveCamera } = startTestRenderer({ paths: GRID });
        const path = createTestPath({}, [
            [500, 100],
            [520, 100],
        ]);

        expect(findRedrawnTiles(() => document.loadPaths([path]))).toEqual([]);
        expect(findRedrawnTiles(() => moveCamera({ x: 320 }))).toEqual(['480 0']);
    });

    test('that arrives while its tile is being planned is not lost', () => {
        const paths = createStrokeGrid(20, 2);
        const { document, getCurrentSurfaces } = startTestRenderer({ paths, stepCostMs: 1 });

        const deletions = paths.slice(1).map(({ id }) => ({ type: 'delete', pathId: id }) as const);
        while (deletions.length > 0) {
            document.applyEdits(deletions.splice(0, 10));
            runFrame();
        }
        jest.runAllTimers();

        expect(getCurrentSurfaces()).toMatchObject([{ shapes: [{ data: 'M20 20L50 50' }] }]);
    });

    test('that hides a layer removes its paths', () => {
        const { editor, getCurrentSurfaces } = startTestRenderer({ paths: [createTestPath()] });
        jest.runAllTimers();

        editor.setLayerVisible('layer-1', false);
        jest.runAllTimers();

        expect(getCurrentSurfaces()).toEqual([]);
    });

    test('that deletes an image removes it, although margin tiles still refer to it', () => {
        const image = createTestImage({ transform: [10, 0, 0, 10, 0, 0] });
        const { document, scenes } = startTestRenderer({ paths: [image] });
        jest.runAllTimers();

        document.applyEdits([{ type: 'delete', pathId: image.id }]);
        jest.runAllTimers();

        expect(scenes.at(-1)!.levels.filter((level) => level.image)).toEqual([]);
    });
});

test('a waiter is called right after one scene brings all tiles of a long stroke', () => {
    const { document, sceneRenderer, scenes } = startTestRenderer();
    jest.runAllTimers();
    scenes.length = 0;
    const callback = jest.fn(() => scenes.length);

    document.loadPaths([createLongStroke()]);
    sceneRenderer.callWhenRendered(callback);
    jest.runAllTimers();

    expect(callback.mock.results).toEqual([{ type: 'return', value: 1 }]);
    expect(scenes).toHaveLength(1);
});

test('a stopped renderer publishes nothing', () => {
    const { document, scenes, stopRenderer } = startTestRenderer();

    stopRenderer();
    document.loadPaths([createLongStroke()]);
    jest.runAllTimers();

    expect(scenes).toEqual([]);
});
