import { QUARTER_TURN, toRadians } from '@/engine/geometry/angles';
import { getBoundsCenter, getPointsBounds } from '@/engine/geometry/bounds';
import { resamplePolyline } from '@/engine/geometry/polyline';
import type { Shape } from '@/engine/geometry/shapes';
import { createRotation, transformPoint } from '@/engine/geometry/transform';
import type { Point, Polyline } from '@/engine/geometry/types';
import {
    addVectors,
    getDistance,
    getLength,
    getSegmentDistance,
    subtractVectors,
} from '@/engine/geometry/vectors';

/** The bounding box of a stroke in a frame turned by `angle`, and its points about the centre. */
type OrientedBox = Readonly<{ angle: number; center: Point; radii: Point; offsets: Point[] }>;

type Outline = Readonly<{ kind: 'rectangle' | 'ellipse'; box: OrientedBox; error: number }>;

const POINT_COUNT = 48;
const ANGLE_STEP_COUNT = 30;

/** The largest deviation from a line, as a fraction of its length. */
const MAX_LINE_ERROR = 0.09;
/** The largest mean deviation from an outline, as a fraction of its mean radius. */
const MAX_OUTLINE_ERROR = 0.1;
/** The largest gap between a closed stroke's start and its last part, relative to its diagonal. */
const MAX_GAP_RATIO = 0.2;
/** A box within this angle of the screen's axes is aligned with them. */
const ALIGNMENT_ANGLE = toRadians(10);
/** Radii within this ratio of each other become equal, which gives a circle or a square. */
const EQUAL_RADII_RATIO = 1.12;
/** A thinner loop is a line that was retraced. */
const MAX_ASPECT_RATIO = 15;

const getAspectRatio = ({ x, y }: Point): number => Math.max(x / y, y / x);

const getMean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0) / values.length;

const measureBox = (points: Point[], angle: number): OrientedBox => {
    const toFrame = createRotation(-angle);
    const framePoints = points.map((point) => transformPoint(toFrame, point));
    const bounds = getPointsBounds(framePoints);
    const center = getBoundsCenter(bounds);
    const radii = { x: bounds.maxX - center.x, y: bounds.maxY - center.y };
    return {
        angle,
        center,
        radii,
        offsets: framePoints.map((point) => subtractVectors(point, center)),
    };
};

const getRectangleError = ({ offsets, radii }: OrientedBox): number =>
    getMean(offsets.map(({ x, y }) => Math.min(radii.x - Math.abs(x), radii.y - Math.abs(y))));

/** Estimates each distance as the ellipse's implicit function divided by its gradient. */
const getEllipseError = ({ offsets, radii }: OrientedBox): number =>
    getMean(
        offsets.map(({ x, y }) => {
            const level = Math.hypot(x / radii.x, y / radii.y);
            return (Math.abs(level - 1) * level) / Math.hypot(x / radii.x ** 2, y / radii.y ** 2);
        }),
    );

/** Tries both outlines in the bounding box at every angle. */
const findBestOutline = (points: Point[], screenAngle: number): Outline =>
    Array.from({ length: ANGLE_STEP_COUNT }, (_, step) =>
        measureBox(points, screenAngle + (step / ANGLE_STEP_COUNT - 0.5) * QUARTER_TURN),
    )
        .flatMap((box): Outline[] => [
            { kind: 'rectangle', box, error: getRectangleError(box) },
            { kind: 'ellipse', box, error: getEllipseError(box) },
        ])
        .reduce((best, outline) => (outline.error < best.error ? outline : best));

const recognizeClosedShape = (points: Point[], screenAngle: number): Shape | null => {
    const { kind, box, error } = findBestOutline(points, screenAngle);
    const meanRadius = Math.sqrt(box.radii.x * box.radii.y);
    const gap = Math.min(
        ...points.slice(-POINT_COUNT / 4).map((point) => getDistance(point, points[0])),
    );
    const isMatch =
        error < MAX_OUTLINE_ERROR * meanRadius &&
        gap < MAX_GAP_RATIO * 2 * getLength(box.radii) &&
        getAspectRatio(box.radii) < MAX_ASPECT_RATIO;
    if (!isMatch) return null;

    const isCircle = kind === 'ellipse' && getAspectRatio(box.radii) < EQUAL_RADII_RATIO;
    const isAligned = isCircle || Math.abs(box.angle - screenAngle) < ALIGNMENT_ANGLE;
    const { angle, center, radii } = isAligned ? measureBox(points, screenAngle) : box;
    const hasEqualRadii = isCircle || getAspectRatio(radii) < EQUAL_RADII_RATIO;
    const cornerOffset = hasEqualRadii ? { x: meanRadius, y: meanRadius } : radii;
    const toCanvas = createRotation(angle);
    return {
        kind,
        start: transformPoint(toCanvas, subtractVectors(center, cornerOffset)),
        end: transformPoint(toCanvas, addVectors(center, cornerOffset)),
        angle,
    };
};

/**
 * Returns the line, rectangle or ellipse that a freehand stroke approximates, or null.
 * `screenAngle` is the direction of the screen's x axis on the canvas.
 */
export const recognizeShape = (stroke: Polyline, screenAngle: number): Shape | null => {
    const points = resamplePolyline(stroke, POINT_COUNT);
    const start = points[0];
    const end = points[POINT_COUNT - 1];
    const lineError = Math.max(...points.map((point) => getSegmentDistance(point, start, end)));
    return lineError < MAX_LINE_ERROR * getDistance(start, end)
        ? { kind: 'line', start, end, angle: screenAngle }
        : recognizeClosedShape(points, screenAngle);
};
