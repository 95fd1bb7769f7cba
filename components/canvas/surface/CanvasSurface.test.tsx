import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { GestureStateManager } from 'react-native-gesture-handler';

import { getBoundsCenter } from '@/engine/geometry/bounds';
import { HOLD_DELAY_MS } from '@/engine/gestures/toolPhase';
import { createTestImage, createTestPath } from '@/engine/testing/paths';
import { CORNER_CAMERA } from '@/engine/viewport/testing/viewports';
import { advanceTime } from '@/testing/timers';

import {
    findImages,
    findSurfaces,
    readPaths,
} from '@/components/canvas/surface/testing/nativeTree';
import {
    readInk,
    renderSurface,
    runAction,
} from '@/components/canvas/surface/testing/renderSurface';
import { emitLayout } from '@/components/canvas/surface/testing/testSurface';
import {
    cancelPointers,
    movePointers,
    pressFingers,
    pressStylus,
    releasePointers,
} from '@/components/canvas/surface/testing/touches';

const SHORT_DELAY_MS = HOLD_DELAY_MS / 5;

const startStroke = (pressPointer = pressFingers) =>
    runAction(() => {
        pressPointer([20, 50]);
        movePointers([60, 50]);
        movePointers([100, 50]);
    }, SHORT_DELAY_MS);

describe('the pen', () => {
    test('draws live ink before anything is committed', async () => {
        await renderSurface();

        await startStroke();

        expect(readInk()).toEqual({ live: [expect.stringMatching(/80.0 50.0$/)], rendered: [] });
    });

    test('shows its stroke exactly once at every moment of the handover', async () => {
        await renderSurface();
        await startStroke();

        await runAction(() => releasePointers([100, 50]), 0);

        for (let timeMs = 0; timeMs < 60; timeMs++) {
            expect(Object.values(readInk()).flat()).toHaveLength(1);
            await advanceTime(1);
        }
        expect(readInk()).toEqual({ live: [], rendered: ['M20 50L100 50'] });
    });

    test('keeps the next stroke when the previous one is handed over', async () => {
        await renderSurface();
        await startStroke();

        await runAction(() => {
            releasePointers([100, 50]);
            pressFingers([30, 90]);
        }, SHORT_DELAY_MS);

        expect(readInk()).toEqual({ live: ['M30.0 90.0h.01'], rendered: ['M20 50L100 50'] });
    });

    test('draws again in every cell that a long stroke has used', async () => {
        await renderSurface();
        await runAction(() => {
            pressFingers([10, 10]);
            movePointers([380, 830]);
            movePointers([380, 830]);
            releasePointers([380, 830]);
        });

        await runAction(() => pressFingers([300, 800]), SHORT_DELAY_MS);

        expect(readInk().live).toHaveLength(1);
    });

    test('replaces its ink with a shape when it is held', async () => {
        await renderSurface();
        await startStroke();

        await advanceTime(HOLD_DELAY_MS);
        await advanceTime(SHORT_DELAY_MS);

        expect(readInk()).toEqual({ live: [], rendered: ['M3 3L83 3'] });
    });

    test('draws no ink on a locked layer', async () => {
        const { editor } = await renderSurface();
        await runAction(() => editor.setLayerLocked(editor.state.getState().activeLayerId, true));

        await startStroke();

        expect(readInk().live).toEqual([]);
    });

    test.each([
        { name: 'a finger', pressPointer: pressFingers, strokeCount: 0 },
        { name: 'a stylus', pressPointer: pressStylus, strokeCount: 1 },
    ])(
        'in stylus-only mode, $name draws $strokeCount strokes',
        async ({ pressPointer, strokeCount }) => {
            const { changeSets } = await renderSurface({ isStylusOnly: true });

            await startStroke(pressPointer);
            await runAction(() => releasePointers([100, 50]));

            expect(changeSets).toHaveLength(strokeCount);
        },
    );
});

test('a cancelled gesture is closed once on iOS, and left to the library on Android', async () => {
    const failGesture = jest.spyOn(GestureStateManager, 'fail').mockImplementation();
    await renderSurface();
    await startStroke();

    await runAction(cancelPointers);
    await runAction(cancelPointers);

    expect(failGesture).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a translucent stroke has a stroke opacity and no fill', async () => {
    await renderSurface({ paths: [createTestPath({ opacity: 0.5 })] });

    const [path] = readPaths(screen.container);

    expect(path).toMatchObject({ strokeOpacity: 0.5, fill: null });
    expect(path.opacity).toBeUndefined();
});

describe('the view', () => {
    test('opens on the content when none was saved', async () => {
        const path = createTestPath({ transform: [1, 0, 0, 1, 7000, 9000] });

        const { getView } = await renderSurface({ paths: [path], savedCamera: null });

        expect(getView()).toMatchObject(getBoundsCenter(path.bounds));
    });

    test('is saved once when a pan comes to rest', async () => {
        const { session } = await renderSurface();
        session.saveView.mockClear();

        await runAction(() => pressFingers([100, 300], [200, 300]), 20);
        await runAction(() => movePointers([100, 250], [200, 250]), 20);
        await runAction(() => movePointers([100, 200], [200, 200]));

        expect(session.saveView.mock.calls).toEqual([[{ ...CORNER_CAMERA, y: 522 }]]);
    });

    test('keeps its centre when the phone is turned', async () => {
        const { getCamera } = await renderSurface();
        const size = { width: 844, height: 390 };

        await runAction(() => emitLayout(screen.container, size));

        expect(getCamera().viewport.getState()).toEqual({ camera: CORNER_CAMERA, size });
    });
});

describe('an image', () => {
    test('is one view between the surfaces beneath and above it', async () => {
        const createLine = (z: number) =>
            createTestPath({ id: `line-${z}`, z }, [
                [110, 120],
                [150, 120],
            ]);
        await renderSurface({
            tool: 'select',
            paths: [createLine(1), createTestImage({ z: 2 }), createLine(3)],
        });

        const canvas = screen.getByRole('img');
        const [lower, upper] = findSurfaces(canvas);
        const views = [lower, ...findImages(canvas), upper];

        expect(
            canvas.queryAll((node) => views.includes(node)).map((node) => views.indexOf(node)),
        ).toEqual([0, 1, 2]);
    });

    test('has an untransformed view of the size at which it is decoded', async () => {
        await renderSurface({ paths: [createTestImage({ imageW: 1200, imageH: 900 })] });

        const [image] = findImages(screen.container);

        expect(StyleSheet.flatten(image.props.style)).toEqual({
            width: 400,
            height: 300,
            opacity: 1,
        });
    });

    test('appears when a failed download succeeds later', async () => {
        const loadImageFile = jest
            .fn()
            .mockRejectedValueOnce(new Error())
            .mockResolvedValue('a.png');
        await renderSurface({ paths: [createTestImage()], loadImageFile });
        expect(findImages(screen.container)).toHaveLength(0);

        await advanceTime(10_000);

        expect(findImages(screen.container)).toHaveLength(1);
    });
});

describe('the read-only viewer', () => {
    test('pans with one finger', async () => {
        const { getView } = await renderSurface({ isViewer: true });

        await startStroke();

        expect(getView().x).toBe(CORNER_CAMERA.x - 80);
    });

    test('follows changes of its document', async () => {
        const { document } = await renderSurface({ isViewer: true });

        await runAction(() =>
            document.loadPaths([
                createTestPath({}, [
                    [10, 10],
                    [50, 10],
                ]),
            ]),
        );

        expect(readInk().rendered).toEqual(['M10 10L50 10']);
    });
});
