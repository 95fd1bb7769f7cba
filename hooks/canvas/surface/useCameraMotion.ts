import { useMemo } from 'react';
import {
    Easing,
    useAnimatedReaction,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { interpolateCamera, type Camera } from '@/engine/viewport/camera';
import { durations } from '@/util/theme';
import type { Worklet } from '@/util/worklet';

export type CameraMotion = {
    /** The camera of the current frame, on the UI runtime. */
    sharedCamera: SharedValue<Camera>;
    /** Ends a running animation and shows `camera` at once. */
    setCamera: Worklet<(camera: Camera) => void>;
    animateCamera(camera: Camera): void;
};

export const useCameraMotion = (initialCamera: Camera): CameraMotion => {
    const sharedCamera = useSharedValue(initialCamera);
    const transition = useSharedValue<{ start: Camera; end: Camera } | null>(null);
    const progress = useSharedValue(0);

    useAnimatedReaction(
        () => progress.get(),
        (currentProgress) => {
            const cameras = transition.get();
            if (!cameras) return;
            sharedCamera.set(interpolateCamera(cameras.start, cameras.end, currentProgress));
        },
    );

    return useMemo(
        () => ({
            sharedCamera,
            setCamera: (camera) => {
                'worklet';
                transition.set(null);
                sharedCamera.set(camera);
            },
            animateCamera: (end) =>
                scheduleOnUI(() => {
                    'worklet';
                    const easing = Easing.out(Easing.cubic);
                    transition.set({ start: sharedCamera.get(), end });
                    progress.set(0);
                    progress.set(withTiming(1, { duration: durations.transition, easing }));
                }),
        }),
        [sharedCamera, transition, progress],
    );
};
