import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Camera, Size } from '@/engine/viewport/camera';
import { CANVAS_SIDES } from '@/engine/viewport/viewTransforms';

import CanvasEdge from '@/components/canvas/surface/CanvasEdge';

type TouchAreaProps = {
    label: string;
    gesture: ManualGesture;
    size: Size;
    sharedCamera: SharedValue<Camera>;
    /** The canvas's content. It takes no touches, and is cut off at the canvas's edge. */
    children: ReactNode;
};

/** The gesture's view is never transformed, so touches arrive in screen coordinates. */
const TouchArea = ({
    label,
    gesture,
    size,
    sharedCamera,
    children,
}: TouchAreaProps): ReactElement => (
    <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={size}>
            <View style={[StyleSheet.absoluteFill, styles.content]}>
                {children}
                {CANVAS_SIDES.map((side) => (
                    <CanvasEdge key={side} side={side} size={size} sharedCamera={sharedCamera} />
                ))}
            </View>
        </View>
    </GestureDetector>
);

export default TouchArea;

const styles = StyleSheet.create({
    content: { pointerEvents: 'none' },
});
