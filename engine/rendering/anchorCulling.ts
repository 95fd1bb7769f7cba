import type { AnchorMarker } from '@/engine/editor/types';
import { containsPoint } from '@/engine/geometry/bounds';
import { transformPoint } from '@/engine/geometry/transform';
import type { Layout } from '@/engine/rendering/types';

/** Each marker is a native view, and a path can have 2,000 anchors. */
export const MAX_ANCHOR_MARKER_COUNT = 120;

/** Returns the selected anchor and an even sample of the others within `layout.bounds`. */
export const selectAnchorIndexes = (anchors: readonly AnchorMarker[], layout: Layout): number[] => {
    const nearIndexes = Array.from(anchors.keys()).filter((index) =>
        containsPoint(layout.bounds, transformPoint(layout.projection, anchors[index].point)),
    );
    const stride = Math.ceil(nearIndexes.length / MAX_ANCHOR_MARKER_COUNT);
    return nearIndexes.filter(
        (anchorIndex, position) => position % stride === 0 || anchors[anchorIndex].isSelected,
    );
};
