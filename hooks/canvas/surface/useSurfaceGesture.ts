import { Platform } from 'react-native';
import {
    GestureStateManager,
    PointerType,
    State,
    useManualGesture,
    type GestureTouchEvent,
    type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HOLD_DELAY_MS } from '@/engine/gestures/toolPhase';
import { IDLE_TOUCH_STATE, reduceTouch } from '@/engine/gestures/touchMachine';
import type { Pointer, ToolInput, TouchEffect, TouchInput } from '@/engine/gestures/types';
import type { Size } from '@/engine/viewport/camera';
import type { Worklet } from '@/util/worklet';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';

/** A timer can fire slightly before `performance.now()` has advanced by its delay. */
const HOLD_TIMER_DELAY_MS = HOLD_DELAY_MS + 5;

/**
 * Only iOS leaves a manual gesture open after its touches are cancelled. Android is already
 * changing the gesture's state then, and can crash on a second change.
 */
const IS_OPEN_AFTER_CANCEL = Platform.OS === 'ios';

const getChangedPointers = (event: GestureTouchEvent): Pointer[] => {
    'worklet';
    return event.changedTouches.map(({ id, x, y }) => ({ id, x, y }));
};

/** Feeds the touch machine on the UI runtime and moves the camera. `onEffect` gets every effect. */
export const useSurfaceGesture = (
    { sharedCamera, applyTouchCamera }: CanvasCamera,
    size: Size,
    toolInput: ToolInput,
    onEffect?: Worklet<(effect: TouchEffect) => void>,
): ManualGesture => {
    const touchState = useSharedValue(IDLE_TOUCH_STATE);
    const holdTimerId = useSharedValue<ReturnType<typeof setTimeout> | undefined>(undefined);

    const dispatchInput = (input: TouchInput): void => {
        'worklet';
        const camera = sharedCamera.get();
        const context = { timeMs: performance.now(), viewport: { camera, size }, toolInput };
        const { state, effect } = reduceTouch(touchState.get(), input, context);
        touchState.set(state);
        if (effect?.type === 'camera') applyTouchCamera(effect.camera);
        if (effect) onEffect?.(effect);
    };

    const getHoldTime = (): number | null => {
        'worklet';
        const { phase } = touchState.get();
        return phase.name === 'tool' ? phase.holdTimeMs : null;
    };

    const dispatchMove = (pointers: Pointer[]): void => {
        'worklet';
        const previousHoldTimeMs = getHoldTime();
        dispatchInput({ type: 'move', pointers });
        if (getHoldTime() === previousHoldTimeMs) return;
        clearTimeout(holdTimerId.get());
        holdTimerId.set(setTimeout(() => dispatchInput({ type: 'tick' }), HOLD_TIMER_DELAY_MS));
    };

    return useManualGesture({
        testID: 'surface',
        // On Android, the first touch event still has the pointer type of the previous gesture.
        onBegin: (event) => {
            'worklet';
            applyTouchCamera(sharedCamera.get());
            dispatchInput({ type: 'begin', isStylus: event.pointerType === PointerType.STYLUS });
        },
        onTouchesDown: (event) => {
            'worklet';
            dispatchInput({ type: 'down', pointers: getChangedPointers(event) });
        },
        onTouchesMove: (event) => {
            'worklet';
            if (event.state === State.BEGAN) GestureStateManager.activate(event.handlerTag);
            dispatchMove(getChangedPointers(event));
        },
        onTouchesUp: (event) => {
            'worklet';
            dispatchInput({ type: 'up', pointers: getChangedPointers(event) });
            if (touchState.get().pointers.length === 0) {
                GestureStateManager.deactivate(event.handlerTag);
            }
        },
        onTouchesCancel: (event) => {
            'worklet';
            const hadPointers = touchState.get().pointers.length > 0;
            dispatchInput({ type: 'cancel' });
            if (hadPointers && IS_OPEN_AFTER_CANCEL) GestureStateManager.fail(event.handlerTag);
        },
        onFinalize: () => {
            'worklet';
            dispatchInput({ type: 'cancel' });
        },
    });
};
