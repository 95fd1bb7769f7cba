import { UNDO_TAP_TIMEOUT_MS } from '@/engine/gestures/cameraPhase';
import { createTouchscreen } from '@/engine/gestures/testing/touchscreen';
import { projectPoint } from '@/engine/viewport/camera';
import { CORNER_CAMERA } from '@/engine/viewport/testing/viewports';

const pressTwoFingers = () => {
    const touchscreen = createTouchscreen();
    touchscreen.pressContacts({ 0: [100, 300] });
    touchscreen.pressContacts({ 1: [200, 300] });
    return touchscreen;
};

/** Leaves three fingers down after a counterclockwise quarter turn about (150, 350). */
const rotateThreeFingers = () => {
    const touchscreen = pressTwoFingers();
    touchscreen.pressContacts({ 2: [150, 450] });
    touchscreen.moveContacts({ 0: [100, 400], 1: [100, 300], 2: [250, 350] });
    return touchscreen;
};

describe('two fingers', () => {
    test('pan without zooming when their distance wavers', () => {
        const touchscreen = pressTwoFingers();

        touchscreen.moveContacts({ 0: [58, 200], 1: [162, 200] });

        expect(touchscreen.getViewport().camera).toEqual({ ...CORNER_CAMERA, x: 235, y: 522 });
    });

    test('zoom about their midpoint', () => {
        const touchscreen = pressTwoFingers();
        const midpoint = { x: 150, y: 300 };

        touchscreen.moveContacts({ 0: [0, 300], 1: [300, 300] });

        expect(touchscreen.getViewport().camera.zoom).toBe(3);
        expect(projectPoint(touchscreen.getViewport(), midpoint)).toEqual({
            x: expect.closeTo(150),
            y: expect.closeTo(300),
        });
    });

    test('do not rotate', () => {
        const touchscreen = pressTwoFingers();

        touchscreen.moveContacts({ 0: [150, 250], 1: [150, 350] });

        expect(touchscreen.getViewport().camera.rotationDeg).toBe(0);
    });

    test('keep the camera finite when they meet in one point', () => {
        const touchscreen = pressTwoFingers();

        touchscreen.moveContacts({ 0: [150, 300], 1: [150, 300] });

        expect(Object.values(touchscreen.getViewport().camera).every(Number.isFinite)).toBe(true);
    });

    test('hand the pan to the remaining finger without a jump', () => {
        const touchscreen = pressTwoFingers();
        touchscreen.moveContacts({ 0: [50, 300], 1: [150, 300] });

        touchscreen.releaseContacts(0);
        touchscreen.moveContacts({ 1: [149, 300] });

        expect(touchscreen.getViewport().camera).toEqual({ ...CORNER_CAMERA, x: 246 });
    });
});

describe('three fingers', () => {
    test('rotate the canvas to an angle from 0 to 360', () => {
        expect(rotateThreeFingers().getViewport().camera.rotationDeg).toBeCloseTo(270);
    });

    test('keep the rotation when the system cancels them, and the next stroke works', () => {
        const touchscreen = rotateThreeFingers();

        touchscreen.cancelContacts();
        touchscreen.pressContacts({ 0: [150, 350] });
        touchscreen.moveContacts({ 0: [200, 350] });
        touchscreen.releaseContacts(0);

        expect(touchscreen.getViewport().camera.rotationDeg).toBeCloseTo(270);
        expect(touchscreen.changeSets).toHaveLength(1);
    });
});

describe('a two-finger tap', () => {
    test('undoes without moving the camera, although the fingers roll', () => {
        const touchscreen = pressTwoFingers();

        touchscreen.moveContacts({ 0: [104, 303] });
        touchscreen.releaseContacts(1);
        touchscreen.releaseContacts(0);

        expect(touchscreen.effectNames).toEqual(['down', 'cancel', 'undo']);
    });

    test.each<[string, (touchscreen: ReturnType<typeof createTouchscreen>) => void]>([
        ['a pan', (touchscreen) => touchscreen.moveContacts({ 0: [100, 330], 1: [200, 330] })],
        ['a long rest', (touchscreen) => touchscreen.advanceTime(UNDO_TAP_TIMEOUT_MS + 1)],
        ['a third finger', (touchscreen) => touchscreen.pressContacts({ 2: [300, 300] })],
        ['a cancellation', (touchscreen) => touchscreen.cancelContacts()],
    ])('does not undo after %s', (_, interruptTap) => {
        const touchscreen = pressTwoFingers();

        interruptTap(touchscreen);
        touchscreen.releaseContacts(0, 1, 2);

        expect(touchscreen.effectNames).not.toContain('undo');
    });
});
