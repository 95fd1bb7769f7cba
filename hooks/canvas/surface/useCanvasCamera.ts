import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { ReadonlyDocument } from '@/engine/document/types';
import type { Point } from '@/engine/geometry/types';
import { REST_DELAY_MS } from '@/engine/rendering/sceneRenderer';
import { createStore, type ReadonlyStore } from '@/engine/store';
import {
    clampCamera,
    DEFAULT_CAMERA,
    type Camera,
    type Size,
    type Viewport,
} from '@/engine/viewport/camera';
import { fitCamera, isCameraDistant, NO_INSETS, type Insets } from '@/engine/viewport/framing';
import type { Worklet } from '@/util/worklet';

import { useCameraMotion } from '@/hooks/canvas/surface/useCameraMotion';

const UNMEASURED_SIZE: Size = { width: 0, height: 0 };

export type CanvasCamera = {
    /** Follows the UI runtime frame by frame. Its size is zero until the surface is laid out. */
    viewport: ReadonlyStore<Viewport>;
    /** The viewport when the camera last came to rest, or null before the first layout. */
    restingViewport: ReadonlyStore<Viewport | null>;
    /** Becomes null when this user moves the camera or uses a tool, or the other user leaves. */
    followedUserId: ReadonlyStore<string | null>;
    jumpTo(canvasPoint: Point): void;
    followUser(userId: string): void;
    stopFollowing(): void;
    /** Shows all visible content, or the centre of an empty canvas. Keeps the rotation. */
    zoomToFit(): void;
    rotateTo(rotationDeg: number): void;

    /* The remaining members serve the surface's own components. */
    sharedCamera: SharedValue<Camera>;
    /** Applies a camera that the user's touch determines. */
    applyTouchCamera: Worklet<(camera: Camera) => void>;
    /** Animates to a near `camera` and cuts to a distant one. Following continues. */
    moveTo(camera: Camera): void;
    setLayout(size: Size, insets: Insets): void;
};

/** Without `savedCamera`, the camera opens on the content of `document`. */
export const useCanvasCamera = (
    document: ReadonlyDocument,
    savedCamera: Camera | null,
): CanvasCamera => {
    const [{ initialCamera, viewport, restingViewport, followedUserId, insets }] = useState(() => ({
        initialCamera: savedCamera,
        viewport: createStore({ camera: savedCamera ?? DEFAULT_CAMERA, size: UNMEASURED_SIZE }),
        restingViewport: createStore<Viewport | null>(null),
        followedUserId: createStore<string | null>(null),
        insets: createStore(NO_INSETS),
    }));
    const motion = useCameraMotion(initialCamera ?? DEFAULT_CAMERA);
    const { sharedCamera, setCamera, animateCamera } = motion;

    const publishCamera = useCallback(
        (camera: Camera) => viewport.setState({ ...viewport.getState(), camera }),
        [viewport],
    );
    useAnimatedReaction(
        () => sharedCamera.get(),
        (camera, previousCamera) => {
            if (previousCamera && camera !== previousCamera) scheduleOnRN(publishCamera, camera);
        },
    );

    useEffect(() => {
        let timerId: ReturnType<typeof setTimeout> | undefined;
        const publishRest = (): void => restingViewport.setState(viewport.getState());
        const unsubscribe = viewport.subscribe(() => {
            clearTimeout(timerId);
            timerId = setTimeout(publishRest, REST_DELAY_MS);
        });
        return () => {
            unsubscribe();
            clearTimeout(timerId);
        };
    }, [viewport, restingViewport]);

    return useMemo((): CanvasCamera => {
        const stopFollowing = (): void => followedUserId.setState(null);

        const getFittedCamera = (current: Viewport): Camera => {
            const bounds = document.getContentBounds();
            const { rotationDeg } = current.camera;
            return bounds
                ? fitCamera(current, bounds, insets.getState())
                : { ...DEFAULT_CAMERA, rotationDeg };
        };

        const moveTo = (camera: Camera): void => {
            const target = clampCamera(camera, viewport.getState().size);
            if (isCameraDistant(viewport.getState(), target)) scheduleOnUI(setCamera, target);
            else animateCamera(target);
        };

        const changeCamera = (changes: Partial<Camera>): void => {
            stopFollowing();
            moveTo({ ...viewport.getState().camera, ...changes });
        };

        return {
            viewport,
            restingViewport,
            followedUserId,
            jumpTo: ({ x, y }) => changeCamera({ x, y }),
            followUser: followedUserId.setState,
            stopFollowing,
            zoomToFit: () => changeCamera(getFittedCamera(viewport.getState())),
            rotateTo: (rotationDeg) => changeCamera({ rotationDeg }),
            sharedCamera,
            applyTouchCamera: (camera) => {
                'worklet';
                setCamera(camera);
                scheduleOnRN(stopFollowing);
            },
            moveTo,
            setLayout: (size, nextInsets) => {
                insets.setState(nextInsets);
                const previous = viewport.getState();
                if (size === previous.size) return;

                const opensOnContent = previous.size === UNMEASURED_SIZE && !initialCamera;
                const camera = opensOnContent
                    ? getFittedCamera({ camera: previous.camera, size })
                    : clampCamera(previous.camera, size);
                scheduleOnUI(setCamera, camera);
                viewport.setState({ camera, size });
                restingViewport.setState(viewport.getState());
            },
        };
    }, [
        document,
        initialCamera,
        viewport,
        restingViewport,
        followedUserId,
        insets,
        sharedCamera,
        setCamera,
        animateCamera,
    ]);
};
