import type { EditorContext } from '@/engine/editor/context';
import type { Point } from '@/engine/geometry/types';

/**
 * One state of a tool while the pointer is down. A handler returns the next state, or nothing to
 * stay. Only `handleUp` commits or selects, so a cancelled gesture just drops its state and overlay.
 */
export type ToolState = {
    handleMove?(point: Point): ToolState | void;
    handleHold?(point: Point): ToolState | void;
    handleUp?(point: Point): void;
};

/** Handles the pointer going down at `point`, and returns the tool's first state. */
export type Tool = (context: EditorContext, point: Point) => ToolState;
