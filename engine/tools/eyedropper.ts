import { findPathAt } from '@/engine/document/hitTest';
import { isLayerVisible } from '@/engine/document/layers';
import type { EditorContext } from '@/engine/editor/context';
import { mergeStyle } from '@/engine/editor/state';
import type { Point } from '@/engine/geometry/types';
import type { Tool } from '@/engine/tools/types';

const sampleColor = (context: EditorContext, point: Point): string | null => {
    const hit = findPathAt(context.document, point, context.getView().zoom, isLayerVisible);
    if (!hit || hit.path.kind === 'image') return null;
    return hit.part === 'fill' ? hit.path.fillColor : hit.path.strokeColor;
};

/** Previews the colour under the pointer. On release it returns to the last drawing tool. */
export const startEyedropper: Tool = (context, origin) => {
    const showSample = (point: Point): void =>
        context.updateOverlay({ colorSample: { point, color: sampleColor(context, point) } });

    showSample(origin);
    return {
        handleMove: showSample,
        handleUp: (point) => {
            const strokeColor = sampleColor(context, point);
            if (!strokeColor) return context.reportRefusal('no_color');
            const { style, drawingTool } = context.state.getState();
            context.updateState({ style: mergeStyle(style, { strokeColor }), tool: drawingTool });
        },
    };
};
