import { createPathRecord, type PathGeometry, type PathProperties } from '@/engine/document/paths';
import { createZAllocator } from '@/engine/document/stacking';
import type { PathRecord } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';

type NewPathProperties = PathGeometry & Pick<PathRecord, 'id' | 'kind'> & Partial<PathProperties>;

/** Returns a path at the top of the active layer, in the current style unless overridden. */
export const createNewPath = (
    context: EditorContext,
    properties: NewPathProperties,
): PathRecord => {
    const { activeLayerId, style } = context.state.getState();
    return createPathRecord({
        ...style,
        layerId: activeLayerId,
        z: createZAllocator(context.document, context.random, 'front')(activeLayerId),
        imageUrl: null,
        imageW: null,
        imageH: null,
        ...properties,
    });
};

/** Returns whether the document now holds `paths`. A session that has closed ignores a commit. */
export const commitNewPaths = (context: EditorContext, paths: readonly PathRecord[]): boolean =>
    context.commitEdits(paths.map((path) => ({ type: 'add', path }))) &&
    context.document.getPath(paths[0].id) !== undefined;
