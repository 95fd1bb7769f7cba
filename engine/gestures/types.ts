import type { ToolEvent } from '@/engine/editor/types';
import type { Point } from '@/engine/geometry/types';
import type { Camera, Viewport } from '@/engine/viewport/camera';

/** A contact, in screen coordinates. */
export type Pointer = Point & Readonly<{ id: number }>;

/** Which contacts operate the tool. The others move the camera. */
export type ToolInput = 'any' | 'stylus' | 'none';

export type TouchInput =
    /** `pointers` holds only the contacts that changed. */
    | Readonly<{ type: 'down' | 'move' | 'up'; pointers: readonly Pointer[] }>
    /** Follows the first `down`, when the platform knows the gesture's pointer type. */
    | Readonly<{ type: 'begin'; isStylus: boolean }>
    /** `tick` reports elapsed time while no contact changes. */
    | Readonly<{ type: 'tick' | 'cancel' }>;

export type TouchContext = Readonly<{ timeMs: number; viewport: Viewport; toolInput: ToolInput }>;

export type ToolPhase = Readonly<{
    name: 'tool';
    pointerId: number;
    isStylus: boolean;
    startTimeMs: number;
    startPoint: Point;
    /** The largest distance from `startPoint` so far. */
    maxDistance: number;
    /** Where the pointer last came to rest. */
    restPoint: Point;
    /** When `hold` is due, or null once it has been sent for `restPoint`. */
    holdTimeMs: number | null;
}>;

export type CameraPhase = Readonly<{
    name: 'camera';
    /** The viewport and the pointers when the pointer count last changed. */
    baselineViewport: Viewport;
    baselinePointers: readonly Pointer[];
    maxPointerCount: number;
    /** When the gesture began, or null once it has moved too far to be a tap. */
    tapStartTimeMs: number | null;
}>;

export type TouchPhase =
    | Readonly<{ name: 'idle' }>
    | ToolPhase
    | CameraPhase
    /** The tool's pointer is up and ignored contacts remain. */
    | Readonly<{ name: 'suspended'; lastStylusPoint: Point | null }>;

export type TouchState = Readonly<{ phase: TouchPhase; pointers: readonly Pointer[] }>;

export type TouchEffect =
    | Readonly<{ type: 'tool'; event: ToolEvent }>
    | Readonly<{ type: 'camera'; camera: Camera }>
    | Readonly<{ type: 'undo' }>;

export type PhaseTransition = Readonly<{ phase: TouchPhase; effect?: TouchEffect }>;
