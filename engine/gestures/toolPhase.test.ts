import { createTouchscreen } from '@/engine/gestures/testing/touchscreen';
import { HOLD_DELAY_MS } from '@/engine/gestures/toolPhase';
import { CORNER_CAMERA } from '@/engine/viewport/testing/viewports';

/** Leaves pointer 0 down at the end of a stroke from (50, 300) to (150, 300). */
const startStroke = (options?: Parameters<typeof createTouchscreen>[0], isStylus = false) => {
    const touchscreen = createTouchscreen(options);
    touchscreen.pressContacts({ 0: [50, 300] }, { isStylus });
    touchscreen.moveContacts({ 0: [150, 300] });
    return touchscreen;
};

describe('one finger', () => {
    test('operates the tool', () => {
        const touchscreen = startStroke();

        touchscreen.releaseContacts(0);

        expect(touchscreen.effectNames).toEqual(['down', 'move', 'up']);
    });

    test('is cancelled once, however often the system cancels', () => {
        const touchscreen = startStroke();

        touchscreen.cancelContacts();
        touchscreen.cancelContacts();

        expect(touchscreen.effectNames).toEqual(['down', 'move', 'cancel']);
    });

    test('holds once when it rests at the end of a stroke, despite a tremor', () => {
        const touchscreen = startStroke();

        touchscreen.advanceTime(HOLD_DELAY_MS - 1);
        touchscreen.moveContacts({ 0: [152, 301] });
        touchscreen.advanceTime(1);
        touchscreen.advanceTime(HOLD_DELAY_MS);

        expect(touchscreen.effectNames).toEqual(['down', 'move', 'move', 'hold']);
    });

    test('does not hold while it keeps moving', () => {
        const touchscreen = startStroke();

        touchscreen.advanceTime(HOLD_DELAY_MS - 1);
        touchscreen.moveContacts({ 0: [170, 300] });
        touchscreen.advanceTime(HOLD_DELAY_MS - 1);

        expect(touchscreen.effectNames).not.toContain('hold');
    });

    test('keeps a stroke that is well under way when another contact lands', () => {
        const touchscreen = startStroke();

        touchscreen.advanceTime(400);
        touchscreen.pressContacts({ 1: [300, 700] });
        touchscreen.releaseContacts(0);
        touchscreen.moveContacts({ 1: [200, 600] });

        expect(touchscreen.effectNames).toEqual(['down', 'move', 'up']);
    });
});

describe.each(['pen', 'eraser'] as const)('with the %s', (tool) => {
    test.each([10, 50, 150])('a second finger after %d ms leaves no edit', (delayMs) => {
        const touchscreen = createTouchscreen({ tool });
        const initialOverlay = touchscreen.editor.overlay.getState();

        touchscreen.pressContacts({ 0: [150, 80] });
        touchscreen.moveContacts({ 0: [150, 130] });
        touchscreen.advanceTime(delayMs);
        touchscreen.pressContacts({ 1: [250, 130] });
        touchscreen.moveContacts({ 0: [150, 300], 1: [250, 300] });
        touchscreen.releaseContacts(0, 1);

        expect(touchscreen.changeSets).toEqual([]);
        expect(touchscreen.editor.state.getState().canUndo).toBe(false);
        expect(touchscreen.editor.overlay.getState()).toEqual(initialOverlay);
    });
});

describe('a stylus', () => {
    test('draws one path with a still camera while extra contacts land and move', () => {
        const touchscreen = startStroke({}, true);

        touchscreen.pressContacts({ 1: [300, 600], 2: [340, 640] });
        touchscreen.moveContacts({ 0: [200, 300], 1: [200, 500], 2: [380, 800] });
        touchscreen.releaseContacts(1);
        touchscreen.moveContacts({ 0: [250, 300] });
        touchscreen.releaseContacts(0, 2);

        const bounds = { minX: 48, minY: 298, maxX: 252, maxY: 302 };
        expect(touchscreen.changeSets).toMatchObject([{ edits: [{ path: { bounds } }] }]);
        expect(touchscreen.getViewport().camera).toEqual(CORNER_CAMERA);
    });

    test.each([
        { name: 'near where it lifted is its next stroke', position: [170, 310], strokeCount: 2 },
        { name: 'far from where it lifted is ignored', position: [340, 640], strokeCount: 1 },
    ] as const)('above a resting palm: a contact $name', ({ position, strokeCount }) => {
        const touchscreen = startStroke({}, true);
        touchscreen.pressContacts({ 1: [300, 600] });
        touchscreen.releaseContacts(0);

        touchscreen.pressContacts({ 0: position });
        touchscreen.releaseContacts(0);

        expect(touchscreen.changeSets).toHaveLength(strokeCount);
    });

    test('draws in stylus-only mode', () => {
        expect(startStroke({ toolInput: 'stylus' }, true).effectNames).toEqual(['down', 'move']);
    });

    test('pans when no contact operates the tool', () => {
        expect(startStroke({ toolInput: 'none' }, true).effectNames).toEqual(['camera']);
    });
});

test('a finger pans in stylus-only mode', () => {
    const touchscreen = startStroke({ toolInput: 'stylus' });

    touchscreen.releaseContacts(0);

    expect(touchscreen.effectNames).toEqual(['camera']);
    expect(touchscreen.getViewport().camera.x).toBe(CORNER_CAMERA.x - 100);
});
