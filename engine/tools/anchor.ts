import { TOUCH_RADIUS } from '@/engine/constants';
import { clampPointToCanvas, isGeometryValid } from '@/engine/document/canvasLimits';
import { getPathSpline, updatePathRecord } from '@/engine/document/paths';
import type { PathRecord } from '@/engine/document/types';
import { commitAnchors } from '@/engine/editor/anchorCommands';
import { getAnchorMarkers } from '@/engine/editor/anchorMarkers';
import type { EditorContext } from '@/engine/editor/context';
import { getSelectedPaths, pickPath, selectPaths } from '@/engine/editor/selection';
import type { HandleMarker } from '@/engine/editor/types';
import { getHandle, insertAnchor, moveAnchor, moveHandle } from '@/engine/geometry/anchors';
import { packAnchors, unpackAnchors } from '@/engine/geometry/packing';
import { findNearestIndex, findNearestLocation } from '@/engine/geometry/proximity';
import { invertTransform, transformPoint, transformVector } from '@/engine/geometry/transform';
import type { Anchor, Point } from '@/engine/geometry/types';
import { addVectors, getLength, resizeVector, subtractVectors } from '@/engine/geometry/vectors';
import { createPressedState } from '@/engine/tools/states';
import type { Tool, ToolState } from '@/engine/tools/types';

/** Returns a path's anchors for an offset of the pointer from where it went down. */
type AnchorDrag = (offset: Point) => Anchor[];

const createAnchorDrag = (path: PathRecord, index: number): AnchorDrag => {
    const anchors = unpackAnchors(path.anchors);
    const start = transformPoint(path.transform, anchors[index]);
    const fromCanvas = invertTransform(path.transform);
    return (offset) =>
        moveAnchor(
            anchors,
            index,
            transformPoint(fromCanvas, clampPointToCanvas(addVectors(start, offset))),
        );
};

/** `marker` can lie beyond a short handle, so the handle's length changes by the marker's delta. */
const createHandleDrag = (path: PathRecord, index: number, marker: HandleMarker): AnchorDrag => {
    const anchors = unpackAnchors(path.anchors);
    const handleLength = getLength(
        transformVector(path.transform, getHandle(anchors[index], marker.side)),
    );
    const markerOffset = subtractVectors(marker.point, marker.anchorPoint);
    const markerDistance = getLength(markerOffset);
    const fromCanvas = invertTransform(path.transform);
    return (offset) => {
        const direction = addVectors(markerOffset, offset);
        const distance = getLength(direction);
        const length = Math.max(
            handleLength + distance - markerDistance,
            (handleLength * distance) / markerDistance,
        );
        return moveHandle(
            anchors,
            index,
            marker.side,
            transformVector(fromCanvas, resizeVector(direction, length)),
        );
    };
};

/** A tap on the edited curve adds an anchor, and a tap elsewhere picks the path to edit. */
const handleTap = (context: EditorContext, point: Point): void => {
    const [editedPath] = getSelectedPaths(context);
    const path = pickPath(context, point);
    if (path?.kind === 'image') context.reportRefusal('image_has_no_anchors');
    if (!path || path.kind === 'image') return selectPaths(context, []);

    const maxDistance = TOUCH_RADIUS / context.getView().zoom + path.strokeWidth / 2;
    const location =
        path === editedPath && findNearestLocation(getPathSpline(path), point, maxDistance);
    if (!location || location.t === 0 || location.t === 1) return selectPaths(context, [path]);
    const anchors = insertAnchor(unpackAnchors(path.anchors), location.segmentIndex, location.t);
    commitAnchors(context, anchors, location.segmentIndex + 1);
};

/** Pressed → dragging when the pointer went down on an anchor or a handle of the edited path. */
export const startAnchorEdit: Tool = (context, origin) => {
    const { zoom } = context.getView();
    const { anchors: anchorMarkers, anchorHandles } = context.overlay.getState();
    const markers = [...anchorMarkers, ...anchorHandles];
    const markerIndex = findNearestIndex(markers, origin, TOUCH_RADIUS / zoom);
    if (markerIndex < 0) {
        return createPressedState(context, origin, {
            onTap: () => handleTap(context, origin),
            startDrag: () => ({}),
        });
    }

    const [path] = getSelectedPaths(context);
    const marker = markers[markerIndex];
    const index =
        'side' in marker ? anchorMarkers.findIndex(({ isSelected }) => isSelected) : markerIndex;

    const enterDragging = (): ToolState => {
        const getAnchors =
            'side' in marker
                ? createHandleDrag(path, index, marker)
                : createAnchorDrag(path, index);
        const hiddenPathIds = new Set([path.id]);
        let anchors = unpackAnchors(path.anchors);
        return {
            handleMove: (point) => {
                const nextAnchors = getAnchors(subtractVectors(point, origin));
                const preview = updatePathRecord(path, { anchors: packAnchors(nextAnchors) });
                if (!isGeometryValid(preview)) return;
                anchors = nextAnchors;
                context.updateOverlay({
                    hiddenPathIds,
                    previewPaths: [preview],
                    ...getAnchorMarkers(preview, index, zoom),
                });
            },
            handleUp: () => commitAnchors(context, anchors, index),
        };
    };

    return createPressedState(context, origin, {
        onTap: () => selectPaths(context, getSelectedPaths(context), index),
        startDrag: enterDragging,
    });
};
