import type { ToolName } from '@/engine/editor/types';
import { MAX_PIXELS_PER_FRAME } from '@/engine/rendering/sprites';
import { runFrame, startTestRenderer } from '@/engine/rendering/testing/testRenderer';
import { createToolRenderer } from '@/engine/rendering/toolRenderer';
import { createTestPath } from '@/engine/testing/paths';

/** The document holds one stroke from (20, 100) to (140, 100). */
const startTool = (tool: ToolName) => {
    const renderer = startTestRenderer({
        tool,
        paths: [
            createTestPath({}, [
                [20, 100],
                [140, 100],
            ]),
        ],
    });
    const toolRenderer = createToolRenderer({ ...renderer, overlay: renderer.editor.overlay });
    toolRenderer.startRendering();
    jest.runAllTimers();
    const getTileData = () =>
        renderer.getCurrentSurfaces().flatMap((tile) => tile.shapes.map((shape) => shape.data));
    return { ...renderer, ...toolRenderer, getTileData };
};

describe('the split eraser', () => {
    const startErasing = () => {
        const tool = startTool('eraser');
        tool.editor.setToolOptions({ eraserMode: 'split' });
        tool.pressPointer([
            [80, 50],
            [80, 150],
        ]);
        jest.runAllTimers();
        return tool;
    };

    test('shows its fragments in the tiles before it commits', () => {
        const { getTileData } = startErasing();

        expect(getTileData().join('').match(/M/g)).toHaveLength(2);
    });

    test('restores the tiles when it is cancelled', () => {
        const { editor, getTileData } = startErasing();

        editor.handleToolEvent({ type: 'cancel' });
        jest.runAllTimers();

        expect(getTileData()).toEqual(['M20 100L140 100']);
    });
});

describe('a dragged selection', () => {
    const startDrag = () => {
        const tool = startTool('select');
        tool.tapAt(80, 100);
        tool.pressPointer([
            [80, 100],
            [80, 120],
        ]);
        jest.runAllTimers();
        return tool;
    };

    test('moves from the tiles to a sprite', () => {
        const { dragSprite, getTileData } = startDrag();

        expect(dragSprite.getState()?.sprite.shapes).toHaveLength(1);
        expect(getTileData()).toEqual([]);
    });

    test('is not planned again while it moves', () => {
        const { dragSprite, sendEvent } = startDrag();
        const initialSprite = dragSprite.getState();

        sendEvent('move', [80, 140]);
        jest.runAllTimers();

        expect(dragSprite.getState()).toBe(initialSprite);
    });

    test('is shown exactly once in every frame after the drop', () => {
        const { dragSprite, sendEvent, getTileData } = startDrag();

        sendEvent('up', [80, 120]);

        for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
            expect(getTileData()).toEqual(dragSprite.getState() ? [] : ['M20 120L140 120']);
            runFrame();
        }
        expect(dragSprite.getState()).toBeNull();
    });
});

describe('a new shape', () => {
    test('stays within the pixels of one frame when it fills the screen', () => {
        const { pressPointer, newPathSprite } = startTool('shape');

        pressPointer([
            [5, 5],
            [385, 840],
        ]);

        const { width, height } = newPathSprite.getState()!.size;
        expect(width * height * 9).toBeLessThanOrEqual(MAX_PIXELS_PER_FRAME);
    });

    test('stays until the tiles have it', () => {
        const { dragBetween, newPathSprite } = startTool('shape');

        dragBetween([20, 200], [100, 300]);
        expect(newPathSprite.getState()).not.toBeNull();

        jest.runAllTimers();
        expect(newPathSprite.getState()).toBeNull();
    });
});
