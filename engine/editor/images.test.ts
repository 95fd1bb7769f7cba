import { placeImage, type ImageViewport } from '@/engine/editor/images';
import { getAnchorPositions } from '@/engine/testing/curves';
import { createTestEditor } from '@/engine/testing/testEditor';

const SIZE = { imageW: 4000, imageH: 2000 };
const VIEWPORT = { center: { x: 1000, y: 1000 }, zoom: 2, rotationDeg: 0, width: 400, height: 800 };

const createImage = (viewport: Partial<ImageViewport> = {}) => ({
    ...SIZE,
    imageUrl: 'photo.jpg',
    transform: placeImage(SIZE, { ...VIEWPORT, ...viewport }),
});

test.each([
    ['in the middle of the view', {}, [940, 970], [1060, 1030]],
    ['upright on a turned screen', { rotationDeg: 90 }, [970, 1060], [1030, 940]],
    ['inside the canvas', { center: { x: 0, y: 0 } }, [0, 0], [120, 60]],
])('an image is placed %s', (_, viewport, topLeft, bottomRight) => {
    const { editor, getPaths } = createTestEditor();

    editor.addImage(createImage(viewport));

    expect(getAnchorPositions(getPaths()[0])).toMatchObject({ 0: topLeft, 2: bottomRight });
});

test('a new image is selected', () => {
    const { editor } = createTestEditor();

    editor.addImage(createImage());

    expect(editor.state.getState()).toMatchObject({ tool: 'select', selection: { imageCount: 1 } });
});

test('an image that arrives during a stroke does not cancel the stroke', () => {
    const { editor, sendEvent, getPaths } = createTestEditor();
    sendEvent('down', [10, 10]);

    editor.addImage(createImage());
    sendEvent('up', [90, 90]);

    expect(getPaths().map((path) => path.kind)).toEqual(['image', 'stroke']);
});

test('an image is refused on a locked layer', () => {
    const { editor, refusals } = createTestEditor();
    editor.setLayerLocked('layer-1', true);

    expect([editor.addImage(createImage()), refusals]).toEqual([false, ['layer_locked']]);
});
