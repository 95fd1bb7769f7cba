import { sliceSegment } from '@/engine/geometry/cutting';
import type { Anchor, Point } from '@/engine/geometry/types';
import {
    addVectors,
    getDistance,
    getDotProduct,
    getLength,
    resizeVector,
    scaleVector,
    subtractVectors,
    ZERO_VECTOR,
} from '@/engine/geometry/vectors';

export type HandleSide = 'in' | 'out';

/** Handles within about 8° of opposite count as smooth, which allows for rounded coordinates. */
const MAX_SMOOTH_COSINE = -0.99;

export const getHandle = (anchor: Anchor, side: HandleSide): Point =>
    side === 'in' ? { x: anchor.inX, y: anchor.inY } : { x: anchor.outX, y: anchor.outY };

const replaceHandle = (anchor: Anchor, side: HandleSide, { x, y }: Point): Anchor =>
    side === 'in' ? { ...anchor, inX: x, inY: y } : { ...anchor, outX: x, outY: y };

const replaceHandles = (anchor: Anchor, inHandle: Point, outHandle: Point): Anchor =>
    replaceHandle(replaceHandle(anchor, 'in', inHandle), 'out', outHandle);

export const isAnchorSmooth = (anchor: Anchor): boolean =>
    getDotProduct(
        resizeVector(getHandle(anchor, 'in'), 1),
        resizeVector(getHandle(anchor, 'out'), 1),
    ) < MAX_SMOOTH_COSINE;

/** Returns the index of the adjacent anchor on `side`, or null at the end of an open path. */
export const getNeighborIndex = (
    anchorCount: number,
    isClosed: boolean,
    index: number,
    side: HandleSide,
): number | null => {
    const neighborIndex = side === 'in' ? index - 1 : index + 1;
    if (neighborIndex >= 0 && neighborIndex < anchorCount) return neighborIndex;
    return isClosed && anchorCount > 1 ? (neighborIndex + anchorCount) % anchorCount : null;
};

/** Coincident anchors, such as the two at the tip of an arrow, move together. */
export const moveAnchor = (anchors: readonly Anchor[], index: number, point: Point): Anchor[] =>
    anchors.map((anchor) =>
        anchor.x === anchors[index].x && anchor.y === anchors[index].y
            ? { ...anchor, x: point.x, y: point.y }
            : anchor,
    );

/** The opposite handle of a smooth anchor turns with the moved one and keeps its length. */
export const moveHandle = (
    anchors: readonly Anchor[],
    index: number,
    side: HandleSide,
    handle: Point,
): Anchor[] => {
    const result = [...anchors];
    result[index] = replaceHandle(anchors[index], side, handle);
    if (isAnchorSmooth(anchors[index]) && getLength(handle) > 0) {
        const oppositeSide = side === 'in' ? 'out' : 'in';
        const oppositeLength = getLength(getHandle(anchors[index], oppositeSide));
        result[index] = replaceHandle(
            result[index],
            oppositeSide,
            resizeVector(handle, -oppositeLength),
        );
    }
    return result;
};

/** Splits the segment after anchor `segmentIndex` at parameter `t`, without changing the curve. */
export const insertAnchor = (
    anchors: readonly Anchor[],
    segmentIndex: number,
    t: number,
): Anchor[] => {
    const endIndex = (segmentIndex + 1) % anchors.length;
    const start = anchors[segmentIndex];
    const end = anchors[endIndex];
    const segment = [
        start,
        addVectors(start, getHandle(start, 'out')),
        addVectors(end, getHandle(end, 'in')),
        end,
    ].flatMap((point) => [point.x, point.y]);
    const [inX, inY, x, y] = sliceSegment(segment, 0, 0, t).slice(4);
    const [outX, outY] = sliceSegment(segment, 0, t, 1).slice(2);

    const result = [...anchors];
    result[segmentIndex] = replaceHandle(start, 'out', scaleVector(getHandle(start, 'out'), t));
    result[endIndex] = replaceHandle(end, 'in', scaleVector(getHandle(end, 'in'), 1 - t));
    result.splice(segmentIndex + 1, 0, {
        x,
        y,
        inX: inX - x,
        inY: inY - y,
        outX: outX - x,
        outY: outY - y,
    });
    return result;
};

/** The neighbours' handles grow in proportion to the longer segment that they now shape. */
export const removeAnchor = (
    anchors: readonly Anchor[],
    isClosed: boolean,
    index: number,
): Anchor[] => {
    const result = [...anchors];
    const previousIndex = getNeighborIndex(anchors.length, isClosed, index, 'in');
    const nextIndex = getNeighborIndex(anchors.length, isClosed, index, 'out');
    if (previousIndex !== null && nextIndex !== null) {
        const span =
            getDistance(anchors[previousIndex], anchors[index]) +
            getDistance(anchors[nextIndex], anchors[index]);
        const extendHandle = (neighborIndex: number, side: HandleSide): void => {
            const neighbor = result[neighborIndex];
            const handle = getHandle(neighbor, side);
            const ratio = getLength(handle) / (getDistance(neighbor, anchors[index]) || 1);
            result[neighborIndex] = replaceHandle(
                neighbor,
                side,
                resizeVector(handle, span * Math.min(ratio, 1)),
            );
        };
        extendHandle(previousIndex, 'out');
        extendHandle(nextIndex, 'in');
    }
    result.splice(index, 1);
    return result;
};

/** A smooth anchor gets opposite handles a third of the way to its neighbours; a corner gets none. */
export const convertAnchor = (
    anchors: readonly Anchor[],
    isClosed: boolean,
    index: number,
    isSmooth: boolean,
): Anchor[] => {
    const anchor = anchors[index];
    const getChord = (side: HandleSide): Point =>
        subtractVectors(
            anchors[getNeighborIndex(anchors.length, isClosed, index, side) ?? index],
            anchor,
        );
    const inChord = getChord('in');
    const outChord = getChord('out');
    const bisector = subtractVectors(resizeVector(outChord, 1), resizeVector(inChord, 1));
    const tangent = getLength(bisector) > 0 ? bisector : { x: -outChord.y, y: outChord.x };
    const inLength = getLength(inChord) || getLength(outChord);
    const outLength = getLength(outChord) || inLength;

    const result = [...anchors];
    result[index] = isSmooth
        ? replaceHandles(
              anchor,
              resizeVector(tangent, -inLength / 3),
              resizeVector(tangent, outLength / 3),
          )
        : replaceHandles(anchor, ZERO_VECTOR, ZERO_VECTOR);
    return result;
};
