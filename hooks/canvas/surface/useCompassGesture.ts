import {
    useCompetingGestures,
    usePanGesture,
    useTapGesture,
    type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TAP_SLOP } from '@/engine/constants';
import { turnCamera } from '@/engine/gestures/dial';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';

type CompassGesture = { gesture: ComposedGesture; isPressed: SharedValue<boolean> };

/** A drag around the centre of a view of `diameter` turns the canvas by the same angle. */
export const useCompassGesture = (
    { sharedCamera, applyTouchCamera }: CanvasCamera,
    diameter: number,
    onTap: () => void,
): CompassGesture => {
    const isPressed = useSharedValue(false);
    const center = { x: diameter / 2, y: diameter / 2 };
    const lastPoint = useSharedValue(center);

    const drag = usePanGesture({
        testID: 'compass-drag',
        minDistance: TAP_SLOP,
        maxPointers: 1,
        onBegin: ({ x, y }) => {
            'worklet';
            isPressed.set(true);
            lastPoint.set({ x, y });
        },
        onUpdate: ({ x, y }) => {
            'worklet';
            applyTouchCamera(turnCamera(sharedCamera.get(), center, lastPoint.get(), { x, y }));
            lastPoint.set({ x, y });
        },
        onFinalize: () => {
            'worklet';
            isPressed.set(false);
        },
    });

    const tap = useTapGesture({
        testID: 'compass-tap',
        onActivate: () => {
            'worklet';
            scheduleOnRN(onTap);
        },
    });

    return { gesture: useCompetingGestures(drag, tap), isPressed };
};
