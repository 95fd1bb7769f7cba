import { CANVAS_SIZE } from '@/engine/constants';
import { toRadians } from '@/engine/geometry/angles';
import { clampNumber } from '@/engine/geometry/numbers';
import type { Point } from '@/engine/geometry/types';

export type Camera = Readonly<{
    /** `x` and `y` are the canvas point at the centre of the screen. */
    x: number;
    y: number;
    /** Screen points per canvas unit. */
    zoom: number;
    /** From 0 up to 360. A positive value turns the canvas clockwise on the screen. */
    rotationDeg: number;
}>;

export type Size = Readonly<{ width: number; height: number }>;

/** Defines screen coordinates, in points from the top left corner of the surface. */
export type Viewport = Readonly<{ camera: Camera; size: Size }>;

export const MAX_ZOOM = 32;

export const DEFAULT_CAMERA: Camera = {
    x: CANVAS_SIZE / 2,
    y: CANVAS_SIZE / 2,
    zoom: 1,
    rotationDeg: 0,
};

/** The fraction of the screen's shorter side that the whole canvas takes at the minimum zoom. */
const MIN_CANVAS_FRACTION = 0.9;

export const normalizeRotation = (rotationDeg: number): number => {
    'worklet';
    const isNormalized = rotationDeg >= 0 && rotationDeg < 360;
    return isNormalized ? rotationDeg : ((rotationDeg % 360) + 360) % 360 || 0;
};

/** Returns the clockwise angle of `vector` from the positive x axis. */
export const getAngleDeg = (vector: Point): number => {
    'worklet';
    return (Math.atan2(vector.y, vector.x) * 180) / Math.PI;
};

export const rotateVector = (vector: Point, rotationDeg: number): Point => {
    'worklet';
    const radians = toRadians(rotationDeg);
    const cosine = Math.cos(radians);
    const sine = Math.sin(radians);
    return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
};

export const clampZoom = (zoom: number, size: Size): number => {
    'worklet';
    const shorterSide = Math.max(1, Math.min(size.width, size.height));
    return clampNumber(zoom, (shorterSide * MIN_CANVAS_FRACTION) / CANVAS_SIZE, MAX_ZOOM);
};

/** Returns a finite camera whose centre is on the canvas. */
export const clampCamera = (camera: Camera, size: Size): Camera => {
    'worklet';
    return {
        x: clampNumber(camera.x, 0, CANVAS_SIZE),
        y: clampNumber(camera.y, 0, CANVAS_SIZE),
        zoom: clampZoom(camera.zoom, size),
        rotationDeg: normalizeRotation(camera.rotationDeg),
    };
};

/** Returns the offset of `canvasPoint` from the centre of the screen, in screen points. */
export const getScreenOffset = (camera: Camera, canvasPoint: Point): Point => {
    'worklet';
    const x = (canvasPoint.x - camera.x) * camera.zoom;
    const y = (canvasPoint.y - camera.y) * camera.zoom;
    return rotateVector({ x, y }, camera.rotationDeg);
};

export const projectPoint = (viewport: Viewport, canvasPoint: Point): Point => {
    'worklet';
    const offset = getScreenOffset(viewport.camera, canvasPoint);
    return { x: viewport.size.width / 2 + offset.x, y: viewport.size.height / 2 + offset.y };
};

export const unprojectPoint = (viewport: Viewport, screenPoint: Point): Point => {
    'worklet';
    const { camera, size } = viewport;
    const x = (screenPoint.x - size.width / 2) / camera.zoom;
    const y = (screenPoint.y - size.height / 2) / camera.zoom;
    const offset = rotateVector({ x, y }, -camera.rotationDeg);
    return { x: camera.x + offset.x, y: camera.y + offset.y };
};

/** Returns the camera of `viewport`, panned so that `canvasPoint` is shown at `screenPoint`. */
export const alignCamera = (viewport: Viewport, canvasPoint: Point, screenPoint: Point): Camera => {
    'worklet';
    const { camera, size } = viewport;
    const currentPoint = unprojectPoint(viewport, screenPoint);
    const x = camera.x + canvasPoint.x - currentPoint.x;
    const y = camera.y + canvasPoint.y - currentPoint.y;
    return clampCamera({ ...camera, x, y }, size);
};

/** Interpolates the visible extent linearly, and the rotation along the shorter arc. */
export const interpolateCamera = (start: Camera, end: Camera, progress: number): Camera => {
    'worklet';
    if (progress >= 1) return end;
    const arcDeg = normalizeRotation(end.rotationDeg - start.rotationDeg + 180) - 180;
    return {
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
        zoom: start.zoom / (1 + (start.zoom / end.zoom - 1) * progress),
        rotationDeg: normalizeRotation(start.rotationDeg + arcDeg * progress),
    };
};
