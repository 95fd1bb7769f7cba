import { CANVAS_SIZE } from '@/engine/constants';
import type { Transform } from '@/engine/geometry/types';
import { getAngleDeg, getScreenOffset, rotateVector, type Camera } from '@/engine/viewport/camera';

/** Operations of a view's `transform` style, from the outermost to the innermost. */
export type ViewTransform = (
    | { translateX: number }
    | { translateY: number }
    | { rotate: string }
    | { scale: number }
    | { scaleX: number }
    | { scaleY: number }
)[];

export const CANVAS_SIDES = ['right', 'bottom', 'left', 'top'] as const;

export type CanvasSide = (typeof CANVAS_SIDES)[number];

/** Uses fixed notation, because a tiny angle would otherwise be written with an exponent. */
export const formatAngle = (angleDeg: number): string => {
    'worklet';
    return `${angleDeg.toFixed(6)}deg`;
};

/**
 * Returns the transform of a screen-sized view whose content was laid out for `layoutCamera`, as
 * seen by `camera`. The offset is a whole number of pixels, which keeps panned bitmaps sharp.
 */
export const getLayerTransform = (
    layoutCamera: Camera,
    camera: Camera,
    pixelRatio: number,
): ViewTransform => {
    'worklet';
    const offset = getScreenOffset(camera, layoutCamera);
    return [
        { translateX: Math.round(offset.x * pixelRatio) / pixelRatio },
        { translateY: Math.round(offset.y * pixelRatio) / pixelRatio },
        { rotate: formatAngle(camera.rotationDeg - layoutCamera.rotationDeg) },
        { scale: camera.zoom / layoutCamera.zoom },
    ];
};

/** Returns the transform that moves a centred square of `length` just beyond a canvas side. */
export const getEdgeTransform = (
    camera: Camera,
    side: CanvasSide,
    length: number,
): ViewTransform => {
    'worklet';
    const sideIndex = CANVAS_SIDES.indexOf(side);
    const distances = [CANVAS_SIZE - camera.x, CANVAS_SIZE - camera.y, camera.x, camera.y];
    return [
        { rotate: formatAngle(camera.rotationDeg + 90 * sideIndex) },
        { translateX: Math.min(distances[sideIndex] * camera.zoom, length) + length / 2 },
    ];
};

/** Extends `placement`, which ends in canvas coordinates, to offsets from the screen's centre. */
export const projectPlacement = (camera: Camera, placement: Transform): Transform => {
    'worklet';
    const [a, b, c, d, e, f] = placement;
    const xAxis = rotateVector({ x: a * camera.zoom, y: b * camera.zoom }, camera.rotationDeg);
    const yAxis = rotateVector({ x: c * camera.zoom, y: d * camera.zoom }, camera.rotationDeg);
    const origin = getScreenOffset(camera, { x: e, y: f });
    return [xAxis.x, xAxis.y, yAxis.x, yAxis.y, origin.x, origin.y];
};

/**
 * Splits `transform` into the transforms of two nested views by singular value decomposition,
 * because one Android view can translate, rotate and scale, but not skew.
 */
export const decomposeTransform = (
    transform: Transform,
): { outer: ViewTransform; inner: ViewTransform } => {
    'worklet';
    const [a, b, c, d, e, f] = transform;
    const similarity = { x: (a + d) / 2, y: (b - c) / 2 };
    const reflection = { x: (a - d) / 2, y: (b + c) / 2 };
    const similarityScale = Math.hypot(similarity.x, similarity.y);
    const reflectionScale = Math.hypot(reflection.x, reflection.y);
    return {
        outer: [
            { translateX: e },
            { translateY: f },
            { rotate: formatAngle((getAngleDeg(similarity) + getAngleDeg(reflection)) / 2) },
            { scaleX: similarityScale + reflectionScale },
            { scaleY: similarityScale - reflectionScale },
        ],
        inner: [{ rotate: formatAngle((getAngleDeg(similarity) - getAngleDeg(reflection)) / 2) }],
    };
};
