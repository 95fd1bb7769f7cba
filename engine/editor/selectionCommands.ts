import { updatePathRecord } from '@/engine/document/paths';
import { createZAllocator, type StackSide } from '@/engine/document/stacking';
import { createTransformClamp, transformPath } from '@/engine/document/transformPaths';
import type { PathRecord } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';
import { commitNewPaths } from '@/engine/editor/newPath';
import { getSelectedPaths, selectPaths, updateSelectedPaths } from '@/engine/editor/selection';
import { getLayerRefusal, getScreenAngle, mergeStyle } from '@/engine/editor/state';
import type { SelectionCommands } from '@/engine/editor/types';
import {
    createRotation,
    IDENTITY_TRANSFORM,
    transformVector,
    translateTransform,
} from '@/engine/geometry/transform';

/** A copy appears this many screen points to the right of and below its original. */
const COPY_OFFSET = 16;

export const createSelectionCommands = (context: EditorContext): SelectionCommands => {
    const { document, random } = context;

    const getSortedPaths = (): PathRecord[] => document.sortPaths(getSelectedPaths(context));

    const restackSelection = (side: StackSide): void => {
        const allocateZ = createZAllocator(document, random, side);
        const paths = getSortedPaths();
        if (side === 'back') paths.reverse();
        updateSelectedPaths(
            context,
            (path) => updatePathRecord(path, { z: allocateZ(path.layerId) }),
            paths,
        );
    };

    return {
        clearSelection: () => selectPaths(context, []),
        deleteSelection: () => {
            context.commitEdits(
                getSelectedPaths(context).map((path) => ({ type: 'delete', pathId: path.id })),
            );
        },
        copySelection: () => {
            const paths = getSortedPaths();
            const view = context.getView();
            const distance = COPY_OFFSET / view.zoom;
            const offset = transformVector(createRotation(getScreenAngle(view)), {
                x: distance,
                y: distance,
            });
            const transform =
                createTransformClamp(paths)(translateTransform(IDENTITY_TRANSFORM, offset)) ??
                IDENTITY_TRANSFORM;
            const allocateZ = createZAllocator(document, random, 'front');
            const copies = paths.map((path) =>
                transformPath(
                    { ...path, id: context.generateId(), z: allocateZ(path.layerId) },
                    transform,
                ),
            );
            if (commitNewPaths(context, copies)) selectPaths(context, copies);
        },
        styleSelection: (style) =>
            updateSelectedPaths(context, (path) =>
                updatePathRecord(
                    path,
                    mergeStyle(path, path.kind === 'image' ? { opacity: style.opacity } : style),
                ),
            ),
        moveSelectionToLayer: (layerId) => {
            const refusal = getLayerRefusal(document.getLayers(), layerId);
            if (refusal) return context.reportRefusal(refusal);
            const allocateZ = createZAllocator(document, random, 'front');
            updateSelectedPaths(
                context,
                (path) =>
                    path.layerId === layerId
                        ? path
                        : updatePathRecord(path, { layerId, z: allocateZ(layerId) }),
                getSortedPaths(),
            );
        },
        bringSelectionToFront: () => restackSelection('front'),
        sendSelectionToBack: () => restackSelection('back'),
    };
};
