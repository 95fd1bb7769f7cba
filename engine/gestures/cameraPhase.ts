import { getDistance } from '@/engine/geometry/vectors';
import { getGestureCamera } from '@/engine/gestures/cameraGesture';
import type {
    CameraPhase,
    PhaseTransition,
    Pointer,
    TouchContext,
    TouchInput,
} from '@/engine/gestures/types';

/** Two fingers roll further during a tap than one does. In screen points. */
export const UNDO_TAP_SLOP = 10;

export const UNDO_TAP_TIMEOUT_MS = 350;

export const createCameraPhase = (
    pointers: readonly Pointer[],
    context: TouchContext,
    tapStartTimeMs: number | null,
): CameraPhase => {
    'worklet';
    return {
        name: 'camera',
        baselineViewport: context.viewport,
        baselinePointers: pointers,
        maxPointerCount: pointers.length,
        tapStartTimeMs,
    };
};

const isUndoTap = (phase: CameraPhase, timeMs: number): boolean => {
    'worklet';
    return (
        phase.maxPointerCount === 2 &&
        phase.tapStartTimeMs !== null &&
        timeMs - phase.tapStartTimeMs <= UNDO_TAP_TIMEOUT_MS
    );
};

const moveCamera = (phase: CameraPhase, pointers: readonly Pointer[]): PhaseTransition => {
    'worklet';
    const isWithinSlop = pointers.every(
        (pointer, index) => getDistance(pointer, phase.baselinePointers[index]) <= UNDO_TAP_SLOP,
    );
    if (phase.tapStartTimeMs !== null && isWithinSlop) return { phase };

    const camera = getGestureCamera(phase.baselineViewport, phase.baselinePointers, pointers);
    return { phase: { ...phase, tapStartTimeMs: null }, effect: { type: 'camera', camera } };
};

/** `pointers` are the contacts that are down after `input`. */
export const reduceCameraPhase = (
    phase: CameraPhase,
    input: TouchInput,
    pointers: readonly Pointer[],
    context: TouchContext,
): PhaseTransition => {
    'worklet';
    if (pointers.length === 0) {
        const isUndo = input.type === 'up' && isUndoTap(phase, context.timeMs);
        return { phase: { name: 'idle' }, effect: isUndo ? { type: 'undo' } : undefined };
    }
    if (input.type === 'down' || input.type === 'up') {
        const maxPointerCount = Math.max(phase.maxPointerCount, pointers.length);
        const nextPhase = createCameraPhase(pointers, context, phase.tapStartTimeMs);
        return { phase: { ...nextPhase, maxPointerCount } };
    }
    return input.type === 'move' ? moveCamera(phase, pointers) : { phase };
};
