import {
    createPreviewRenderer,
    MAX_PREVIEW_COUNT,
    type RemoteStroke,
} from '@/engine/rendering/previewRenderer';
import { MAX_PIXELS_PER_FRAME } from '@/engine/rendering/sprites';
import { runFrame, startTestRenderer } from '@/engine/rendering/testing/testRenderer';
import { createStore } from '@/engine/store';
import { createTestPath } from '@/engine/testing/paths';

const startPreviews = (strokeCount: number, points: number[]) => {
    const renderer = startTestRenderer();
    jest.runAllTimers();
    const style = { strokeColor: '#FF0000', strokeWidth: 4, opacity: 1 };
    const strokes = createStore<readonly RemoteStroke[]>(
        Array.from({ length: strokeCount }, (_, index) => ({
            ...style,
            pathId: `path-${index}`,
            points,
        })),
    );
    const { previews, startRendering } = createPreviewRenderer({ ...renderer, strokes });
    startRendering();
    runFrame();
    return { ...renderer, strokes, getPreviews: previews.getState };
};

test('a preview grows with its stroke', () => {
    const { strokes, getPreviews } = startPreviews(1, [100, 100, 150, 100]);

    strokes.setState([{ ...strokes.getState()[0], points: [100, 100, 150, 100, 150, 200] }]);
    runFrame();

    expect(getPreviews()[0].sprite.shapes).toMatchObject([{ data: 'M3 3L53 3L53 103' }]);
});

test('an offscreen stroke has no surface', () => {
    expect(startPreviews(1, [5000, 100, 5100, 100]).getPreviews()).toEqual([]);
});

test('a full room has a limited number of previews', () => {
    const { getPreviews } = startPreviews(49, [100, 100, 150, 100]);

    jest.runAllTimers();

    expect(getPreviews()).toHaveLength(MAX_PREVIEW_COUNT);
});

test('large previews take turns within the pixels of one frame', () => {
    const sizes = startPreviews(5, [0, 0, 390, 844])
        .getPreviews()
        .map(({ sprite }) => sprite.size);

    const pixelCount = sizes.reduce((sum, { width, height }) => sum + width * height * 9, 0);
    expect(pixelCount).toBeLessThanOrEqual(MAX_PIXELS_PER_FRAME);
});

test('the committed path replaces the preview within one frame', () => {
    const { document, strokes, getPreviews, getCurrentSurfaces } = startPreviews(
        1,
        [20, 20, 20, 800],
    );

    strokes.setState([]);
    document.loadPaths([
        createTestPath({ id: 'path-0' }, [
            [20, 20],
            [20, 800],
        ]),
    ]);

    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
        runFrame();
        expect(getCurrentSurfaces()).toHaveLength(getPreviews().length > 0 ? 0 : 6);
    }
    expect(getPreviews()).toEqual([]);
});

test('a cancelled stroke disappears', () => {
    const { strokes, getPreviews } = startPreviews(1, [100, 100, 150, 100]);

    strokes.setState([]);
    runFrame();

    expect(getPreviews()).toEqual([]);
});
