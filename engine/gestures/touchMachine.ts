import { getDistance } from '@/engine/geometry/vectors';
import { createCameraPhase, reduceCameraPhase } from '@/engine/gestures/cameraPhase';
import { reduceToolPhase, startToolPhase } from '@/engine/gestures/toolPhase';
import type {
    PhaseTransition,
    Pointer,
    TouchContext,
    TouchEffect,
    TouchInput,
    TouchPhase,
    TouchState,
} from '@/engine/gestures/types';

export const IDLE_TOUCH_STATE: TouchState = { phase: { name: 'idle' }, pointers: [] };

/**
 * The pointer type is per gesture, and a resting palm keeps the gesture open. A contact within
 * this many screen points of where the stylus lifted is taken to be the stylus.
 */
const STYLUS_RETURN_RADIUS = 80;

/** A `move` keeps the order of `pointers`, so an index names one contact until the count changes. */
const updatePointers = (pointers: readonly Pointer[], input: TouchInput): readonly Pointer[] => {
    'worklet';
    if (!('pointers' in input)) return input.type === 'cancel' ? [] : pointers;

    const findChange = (pointer: Pointer): Pointer | undefined =>
        input.pointers.find((changed) => changed.id === pointer.id);
    if (input.type === 'move') return pointers.map((pointer) => findChange(pointer) ?? pointer);

    const unchangedPointers = pointers.filter((pointer) => !findChange(pointer));
    return input.type === 'down' ? unchangedPointers.concat(input.pointers) : unchangedPointers;
};

const beginGesture = (
    isStylus: boolean,
    pointers: readonly Pointer[],
    context: TouchContext,
): PhaseTransition => {
    'worklet';
    const usesTool = isStylus
        ? context.toolInput !== 'none'
        : context.toolInput === 'any' && pointers.length === 1;
    return usesTool
        ? startToolPhase(pointers[0], isStylus, context)
        : { phase: createCameraPhase(pointers, context, context.timeMs) };
};

const reducePhase = (
    phase: TouchPhase,
    input: TouchInput,
    pointers: readonly Pointer[],
    context: TouchContext,
): PhaseTransition => {
    'worklet';
    if (phase.name === 'tool') return reduceToolPhase(phase, input, pointers, context);
    if (phase.name === 'camera') return reduceCameraPhase(phase, input, pointers, context);
    if (pointers.length === 0) return { phase: IDLE_TOUCH_STATE.phase };
    if (phase.name === 'idle') {
        return input.type === 'begin' ? beginGesture(input.isStylus, pointers, context) : { phase };
    }

    const { lastStylusPoint } = phase;
    if (input.type !== 'down' || !lastStylusPoint) return { phase };
    const stylus = input.pointers.find(
        (pointer) => getDistance(pointer, lastStylusPoint) <= STYLUS_RETURN_RADIUS,
    );
    return stylus ? startToolPhase(stylus, true, context) : { phase };
};

/** One finger uses the tool, two pan and zoom, three also rotate, and a two-finger tap undoes. */
export const reduceTouch = (
    state: TouchState,
    input: TouchInput,
    context: TouchContext,
): Readonly<{ state: TouchState; effect?: TouchEffect }> => {
    'worklet';
    const pointers = updatePointers(state.pointers, input);
    const { phase, effect } = reducePhase(state.phase, input, pointers, context);
    return { state: { phase, pointers }, effect };
};
