import { MAX_ANCHOR_COUNT } from '@/engine/constants';
import { updatePathRecord } from '@/engine/document/paths';
import type { PathRecord } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';
import { getSelectedPaths, selectPaths, updateSelectedPaths } from '@/engine/editor/selection';
import type { AnchorCommands } from '@/engine/editor/types';
import { convertAnchor, insertAnchor, removeAnchor } from '@/engine/geometry/anchors';
import { packAnchors, unpackAnchors } from '@/engine/geometry/packing';
import type { Anchor } from '@/engine/geometry/types';

/** Replaces the anchors of the selected path, and selects the one at `selectedIndex`. */
export const commitAnchors = (
    context: EditorContext,
    anchors: readonly Anchor[],
    selectedIndex: number,
): void => {
    if (anchors.length > MAX_ANCHOR_COUNT) return context.reportRefusal('anchor_limit');
    updateSelectedPaths(context, (path) =>
        updatePathRecord(path, { anchors: packAnchors(anchors) }),
    );
    selectPaths(context, getSelectedPaths(context), selectedIndex);
};

export const createAnchorCommands = (context: EditorContext): AnchorCommands => {
    const editSelectedAnchor = (
        edit: (anchors: Anchor[], index: number, path: PathRecord) => void,
    ): void => {
        const { selectedAnchor } = context.state.getState();
        const [path] = getSelectedPaths(context);
        if (selectedAnchor) edit(unpackAnchors(path.anchors), selectedAnchor.index, path);
    };

    return {
        addAnchor: () =>
            editSelectedAnchor((anchors, index, path) => {
                if (anchors.length === 1) return;
                const segmentIndex = path.closed ? index : Math.min(index, anchors.length - 2);
                commitAnchors(context, insertAnchor(anchors, segmentIndex, 0.5), segmentIndex + 1);
            }),
        deleteAnchor: () =>
            editSelectedAnchor((anchors, index, path) => {
                if (anchors.length === 1)
                    context.commitEdits([{ type: 'delete', pathId: path.id }]);
                else
                    commitAnchors(
                        context,
                        removeAnchor(anchors, path.closed, index),
                        Math.max(0, index - 1),
                    );
            }),
        setAnchorSmooth: (isSmooth) =>
            editSelectedAnchor((anchors, index, path) =>
                commitAnchors(context, convertAnchor(anchors, path.closed, index, isSmooth), index),
            ),
    };
};
