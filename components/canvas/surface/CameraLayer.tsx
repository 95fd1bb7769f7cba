import type { ReactElement, ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Camera, Viewport } from '@/engine/viewport/camera';
import { getLayerTransform } from '@/engine/viewport/viewTransforms';

import { getCenteredStyle } from '@/components/canvas/surface/placement';

type CameraLayerProps = {
    /** Must not change, since layout and transform cannot change in one frame. Use a new key. */
    layoutViewport: Viewport;
    sharedCamera: SharedValue<Camera>;
    children: ReactNode;
};

/** Moves children that are laid out in the screen coordinates of `layoutViewport` with the camera. */
const CameraLayer = ({
    layoutViewport,
    sharedCamera,
    children,
}: CameraLayerProps): ReactElement => {
    const { camera: layoutCamera, size } = layoutViewport;
    const pixelRatio = PixelRatio.get();
    const cameraStyle = useAnimatedStyle(() => ({
        transform: getLayerTransform(layoutCamera, sharedCamera.get(), pixelRatio),
    }));
    return <Animated.View style={[getCenteredStyle(size), cameraStyle]}>{children}</Animated.View>;
};

export default CameraLayer;
