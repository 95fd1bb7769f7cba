import { TAP_SLOP } from '@/engine/constants';
import type { EditorContext } from '@/engine/editor/context';
import type { RefusalReason } from '@/engine/editor/types';
import type { Point } from '@/engine/geometry/types';
import { getDistance } from '@/engine/geometry/vectors';
import type { ToolState } from '@/engine/tools/types';

/** Reports `reason` only on release, because the touch can still become a pinch. */
export const createRefusedState = (context: EditorContext, reason: RefusalReason): ToolState => ({
    handleUp: () => context.reportRefusal(reason),
});

/** Waits until the touch at `origin` is known to be a tap or a drag. */
export const createPressedState = (
    context: EditorContext,
    origin: Point,
    { onTap, startDrag }: { onTap?: () => void; startDrag: () => ToolState },
): ToolState => ({
    handleMove: (point) => {
        if (getDistance(origin, point) * context.getView().zoom <= TAP_SLOP) return;
        const dragState = startDrag();
        return dragState.handleMove?.(point) ?? dragState;
    },
    handleUp: onTap,
});
