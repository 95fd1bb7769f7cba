import { turnCamera } from '@/engine/gestures/dial';
import { DEFAULT_CAMERA } from '@/engine/viewport/camera';

const CENTER = { x: 24, y: 24 };

test('a counterclockwise quarter circle gives a rotation of 270', () => {
    const camera = turnCamera(DEFAULT_CAMERA, CENTER, { x: 24, y: 0 }, { x: 0, y: 24 });

    expect(camera.rotationDeg).toBe(270);
});

test('a move across the centre does not flip the canvas', () => {
    expect(turnCamera(DEFAULT_CAMERA, CENTER, { x: 22, y: 24 }, { x: 26, y: 24 })).toBe(
        DEFAULT_CAMERA,
    );
});
