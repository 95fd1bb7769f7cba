import { getChangedPathProperties } from '@/engine/document/comparison';
import { findPathAt } from '@/engine/document/hitTest';
import { getLayerIds, isLayerEditable, isLayerVisibleAndLocked } from '@/engine/document/layers';
import type { Edit, PathRecord } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';
import { mergeStyle } from '@/engine/editor/state';
import type { Selection } from '@/engine/editor/types';
import { isAnchorSmooth } from '@/engine/geometry/anchors';
import { unpackAnchors } from '@/engine/geometry/packing';
import type { Point } from '@/engine/geometry/types';

export const getSelectedPaths = ({ state }: EditorContext): PathRecord[] =>
    state.getState().selection?.paths.slice() ?? [];

/** Returns the document's records of the selected paths that still exist on an editable layer. */
export const findRemainingPaths = ({ document, state }: EditorContext): PathRecord[] => {
    const layerIds = getLayerIds(document.getLayers().filter(isLayerEditable));
    const paths: PathRecord[] = [];
    state.getState().selection?.pathIds.forEach((pathId) => {
        const path = document.getPath(pathId);
        if (path && layerIds.includes(path.layerId)) paths.push(path);
    });
    return paths;
};

const describeSelection = (paths: readonly PathRecord[]): Selection => {
    const styledPaths = paths.filter((path) => path.kind !== 'image');
    const { layerId } = paths[0];
    return {
        paths,
        pathIds: new Set(paths.map((path) => path.id)),
        imageCount: paths.length - styledPaths.length,
        style: mergeStyle(styledPaths[0] ?? paths[0], {}),
        layerId: paths.every((path) => path.layerId === layerId) ? layerId : null,
    };
};

/** `anchorIndex` selects an anchor of the first path, if that anchor exists. */
export const selectPaths = (
    context: EditorContext,
    paths: readonly PathRecord[],
    anchorIndex = -1,
): void => {
    const anchor =
        anchorIndex >= 0 && paths.length > 0 && unpackAnchors(paths[0].anchors)[anchorIndex];
    context.updateState({
        selection: paths.length > 0 ? describeSelection(paths) : null,
        selectedAnchor: anchor ? { index: anchorIndex, isSmooth: isAnchorSmooth(anchor) } : null,
    });
};

/** Returns the editable path at `point`, and reports a refusal when only a locked one is there. */
export const pickPath = (context: EditorContext, point: Point): PathRecord | null => {
    const { document } = context;
    const { zoom } = context.getView();
    const hit = findPathAt(document, point, zoom, isLayerEditable);
    if (!hit && findPathAt(document, point, zoom, isLayerVisibleAndLocked))
        context.reportRefusal('layer_locked');
    return hit?.path ?? null;
};

/** Commits `updatePath`'s results as one step. Pass `paths` when the order of the calls matters. */
export const updateSelectedPaths = (
    context: EditorContext,
    updatePath: (path: PathRecord) => PathRecord,
    paths = getSelectedPaths(context),
): void => {
    const edits: Edit[] = [];
    paths.forEach((original) => {
        const path = updatePath(original);
        if (getChangedPathProperties(original, path).length > 0)
            edits.push({ type: 'update', path });
    });
    context.commitEdits(edits);
};
