import { TAP_SLOP, TOUCH_RADIUS } from '@/engine/constants';
import { getDistance } from '@/engine/geometry/vectors';
import { createCameraPhase, UNDO_TAP_SLOP } from '@/engine/gestures/cameraPhase';
import type {
    PhaseTransition,
    Pointer,
    ToolPhase,
    TouchContext,
    TouchEffect,
    TouchInput,
} from '@/engine/gestures/types';
import { unprojectPoint } from '@/engine/viewport/camera';

export const HOLD_DELAY_MS = 500;

/** A second finger that lands within this time always starts a camera gesture. */
const SECOND_POINTER_TIMEOUT_MS = 300;

const CANCEL_EFFECT: TouchEffect = { type: 'tool', event: { type: 'cancel' } };

const createToolEffect = (
    type: 'down' | 'move' | 'hold' | 'up',
    pointer: Pointer,
    context: TouchContext,
): TouchEffect => {
    'worklet';
    const { zoom, rotationDeg } = context.viewport.camera;
    const point = unprojectPoint(context.viewport, pointer);
    return { type: 'tool', event: { type, point, zoom, rotationDeg } };
};

export const startToolPhase = (
    pointer: Pointer,
    isStylus: boolean,
    context: TouchContext,
): PhaseTransition => {
    'worklet';
    return {
        phase: {
            name: 'tool',
            pointerId: pointer.id,
            isStylus,
            startTimeMs: context.timeMs,
            startPoint: pointer,
            maxDistance: 0,
            restPoint: pointer,
            holdTimeMs: null,
        },
        effect: createToolEffect('down', pointer, context),
    };
};

/** A stylus stroke, or one that is well under way, survives a stray contact. */
const handleExtraPointer = (
    phase: ToolPhase,
    pointers: readonly Pointer[],
    context: TouchContext,
): PhaseTransition => {
    'worklet';
    const isLate = context.timeMs - phase.startTimeMs > SECOND_POINTER_TIMEOUT_MS;
    if (phase.isStylus || (isLate && phase.maxDistance > TOUCH_RADIUS)) return { phase };

    const tapStartTimeMs = phase.maxDistance <= UNDO_TAP_SLOP ? phase.startTimeMs : null;
    return { phase: createCameraPhase(pointers, context, tapStartTimeMs), effect: CANCEL_EFFECT };
};

const moveTool = (phase: ToolPhase, pointer: Pointer, context: TouchContext): PhaseTransition => {
    'worklet';
    const maxDistance = Math.max(phase.maxDistance, getDistance(pointer, phase.startPoint));
    const isResting = getDistance(pointer, phase.restPoint) <= TAP_SLOP;
    const restPoint = isResting ? phase.restPoint : pointer;
    const holdTimeMs = isResting ? phase.holdTimeMs : context.timeMs + HOLD_DELAY_MS;
    return {
        phase: { ...phase, maxDistance, restPoint, holdTimeMs },
        effect: createToolEffect('move', pointer, context),
    };
};

/** `pointers` are the contacts that are down after `input`. */
export const reduceToolPhase = (
    phase: ToolPhase,
    input: TouchInput,
    pointers: readonly Pointer[],
    context: TouchContext,
): PhaseTransition => {
    'worklet';
    if (input.type === 'cancel') return { phase: { name: 'idle' }, effect: CANCEL_EFFECT };
    if (input.type === 'down') return handleExtraPointer(phase, pointers, context);

    const candidates = 'pointers' in input ? input.pointers : pointers;
    const pointer = candidates.find((candidate) => candidate.id === phase.pointerId);
    if (!pointer) return { phase };

    if (input.type === 'move') return moveTool(phase, pointer, context);
    if (input.type === 'up') {
        const lastStylusPoint = phase.isStylus ? pointer : null;
        return {
            phase: pointers.length > 0 ? { name: 'suspended', lastStylusPoint } : { name: 'idle' },
            effect: createToolEffect('up', pointer, context),
        };
    }
    if (phase.holdTimeMs === null || context.timeMs < phase.holdTimeMs) return { phase };
    return {
        phase: { ...phase, holdTimeMs: null },
        effect: createToolEffect('hold', pointer, context),
    };
};
