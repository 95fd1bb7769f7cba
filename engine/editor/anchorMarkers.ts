import { TOUCH_RADIUS } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import type { HandleMarker, Overlay } from '@/engine/editor/types';
import {
    getHandle,
    getNeighborIndex,
    isAnchorSmooth,
    type HandleSide,
} from '@/engine/geometry/anchors';
import { unpackAnchors } from '@/engine/geometry/packing';
import { transformPoint, transformVector } from '@/engine/geometry/transform';
import { addVectors, getLength, resizeVector } from '@/engine/geometry/vectors';

/** A shorter handle is shown at this many screen points, so its target clears the anchor's. */
const MIN_HANDLE_DISTANCE = 2 * TOUCH_RADIUS;

/** Returns a marker for every anchor, and for the handles of the one at `selectedIndex`. */
export const getAnchorMarkers = (
    path: PathRecord,
    selectedIndex: number | undefined,
    zoom: number,
): Pick<Overlay, 'anchors' | 'anchorHandles'> => {
    const anchors = unpackAnchors(path.anchors);
    const markers = anchors.map((anchor, index) => ({
        point: transformPoint(path.transform, anchor),
        isSelected: index === selectedIndex,
        isSmooth: isAnchorSmooth(anchor),
    }));

    const getHandleMarkers = (side: HandleSide): HandleMarker[] => {
        if (selectedIndex === undefined) return [];
        const handle = transformVector(path.transform, getHandle(anchors[selectedIndex], side));
        const hasSegment =
            getNeighborIndex(anchors.length, path.closed, selectedIndex, side) !== null;
        if (!hasSegment || getLength(handle) === 0) return [];
        const anchorPoint = markers[selectedIndex].point;
        const distance = Math.max(getLength(handle), MIN_HANDLE_DISTANCE / zoom);
        return [
            { side, anchorPoint, point: addVectors(anchorPoint, resizeVector(handle, distance)) },
        ];
    };

    return {
        anchors: markers,
        anchorHandles: [...getHandleMarkers('in'), ...getHandleMarkers('out')],
    };
};
