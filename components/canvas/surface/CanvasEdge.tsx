import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Camera, Size } from '@/engine/viewport/camera';
import { getEdgeTransform, type CanvasSide } from '@/engine/viewport/viewTransforms';
import { colors } from '@/util/theme';

import { getCenteredStyle } from '@/components/canvas/surface/placement';

type CanvasEdgeProps = { side: CanvasSide; size: Size; sharedCamera: SharedValue<Camera> };

/** Covers the part of a screen of `size` that lies beyond one side of the canvas. */
const CanvasEdge = ({ side, size, sharedCamera }: CanvasEdgeProps): ReactElement => {
    const length = Math.ceil(Math.hypot(size.width, size.height));
    const edgeStyle = useAnimatedStyle(() => ({
        transform: getEdgeTransform(sharedCamera.get(), side, length),
    }));
    const boxStyle = getCenteredStyle({ width: length, height: length });
    return <Animated.View style={[boxStyle, styles.outside, edgeStyle]} />;
};

export default memo(CanvasEdge);

const styles = StyleSheet.create({
    outside: { backgroundColor: colors.divider },
});
