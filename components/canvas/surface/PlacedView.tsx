import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useDerivedValue,
    type SharedValue,
} from 'react-native-reanimated';

import type { Transform } from '@/engine/geometry/types';
import type { Camera, Size } from '@/engine/viewport/camera';
import { decomposeTransform, projectPlacement } from '@/engine/viewport/viewTransforms';

import { getCenteredStyle } from '@/components/canvas/surface/placement';

type PlacedViewProps = {
    size: Size;
    /** Maps offsets from the view's centre to canvas coordinates. */
    placement: SharedValue<Transform>;
    sharedCamera: SharedValue<Camera>;
    children: ReactNode;
};

/** Puts a view on the canvas with any affine transform. Moving it redraws nothing. */
const PlacedView = ({ size, placement, sharedCamera, children }: PlacedViewProps): ReactElement => {
    const transforms = useDerivedValue(() =>
        decomposeTransform(projectPlacement(sharedCamera.get(), placement.get())),
    );
    const outerStyle = useAnimatedStyle(() => ({ transform: transforms.get().outer }));
    const innerStyle = useAnimatedStyle(() => ({ transform: transforms.get().inner }));
    return (
        <Animated.View style={[getCenteredStyle(size), styles.view, outerStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, innerStyle]}>{children}</Animated.View>
        </Animated.View>
    );
};

export default PlacedView;

const styles = StyleSheet.create({
    view: { pointerEvents: 'none' },
});
