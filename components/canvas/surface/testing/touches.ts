import { PointerType, State, type ManualGestureConfig } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Position } from '@/engine/testing/paths';

type CallbackName = Extract<keyof ManualGestureConfig, `on${string}`>;

/** gesture-handler's test utilities emit no touch events, so this calls the gesture's callbacks. */
const emitEvent = (name: CallbackName, fields: object) => {
    const { config } = getByGestureTestId('surface');
    (config as Record<CallbackName, (event: object) => void>)[name]({
        state: State.ACTIVE,
        ...fields,
    });
};

const emitTouches = (name: CallbackName, positions: readonly Position[]) =>
    emitEvent(name, { changedTouches: positions.map(([x, y], id) => ({ id, x, y })) });

const pressPointers = (pointerType: PointerType, positions: readonly Position[]) => {
    emitTouches('onTouchesDown', positions);
    emitEvent('onBegin', { pointerType });
};

export const pressFingers = (...positions: Position[]) =>
    pressPointers(PointerType.TOUCH, positions);

export const pressStylus = (position: Position) => pressPointers(PointerType.STYLUS, [position]);

export const movePointers = (...positions: Position[]) => emitTouches('onTouchesMove', positions);

export const releasePointers = (...positions: Position[]) => {
    emitTouches('onTouchesUp', positions);
    emitEvent('onFinalize', {});
};

export const cancelPointers = () => emitEvent('onTouchesCancel', {});
