import * as fc from 'fast-check';

import { CANVAS_SIZE } from '@/engine/constants';
import { MAX_ZOOM, type Camera, type Viewport } from '@/engine/viewport/camera';

export const PHONE_SIZE = { width: 390, height: 844 };

/** Canvas coordinates equal screen coordinates for this camera. */
export const CORNER_CAMERA: Camera = { x: 195, y: 422, zoom: 1, rotationDeg: 0 };

export const createViewport = (camera: Partial<Camera> = {}): Viewport => ({
    camera: { ...CORNER_CAMERA, ...camera },
    size: PHONE_SIZE,
});

export const arbitraryCamera = fc.record({
    x: fc.integer({ min: 0, max: CANVAS_SIZE }),
    y: fc.integer({ min: 0, max: CANVAS_SIZE }),
    zoom: fc.double({ min: 0.004, max: MAX_ZOOM, noNaN: true }),
    rotationDeg: fc.integer({ min: 0, max: 359 }),
});
