import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Bounds } from '@/engine/geometry/types';
import { normalizeRotation } from '@/engine/viewport/camera';
import { formatAngle } from '@/engine/viewport/viewTransforms';
import { canvasSizes, colors, opacities, radii } from '@/util/theme';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useCompassGesture } from '@/hooks/canvas/surface/useCompassGesture';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useServices } from '@/hooks/useServices';
import { useStore } from '@/hooks/useStore';

/** How far one screen reader adjustment turns the canvas. */
const STEP_DEG = 15;

type CompassProps = {
    camera: CanvasCamera;
    /** In screen coordinates. */
    bounds: Bounds;
};

/** Its needle points at the top of the canvas. A drag rotates the canvas, and a tap resets it. */
const Compass = ({ camera, bounds }: CompassProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { haptics } = useServices();
    const { sharedCamera } = camera;
    const degrees = useStore(camera.restingViewport, (viewport) =>
        normalizeRotation(Math.round(viewport?.camera.rotationDeg ?? 0)),
    );

    const handleReset = (): void => {
        haptics.playFeedback('compassReset');
        camera.rotateTo(0);
    };

    const handleAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
        const { rotationDeg } = camera.viewport.getState().camera;
        const stepIndex = Math.round(rotationDeg / STEP_DEG);
        if (actionName === 'increment') camera.rotateTo((stepIndex + 1) * STEP_DEG);
        else if (actionName === 'decrement') camera.rotateTo((stepIndex - 1) * STEP_DEG);
        else handleReset();
    };

    const { gesture, isPressed } = useCompassGesture(camera, canvasSizes.compass, handleReset);
    const dialStyle = useAnimatedStyle(() => ({
        opacity: isPressed.get() ? opacities.pressed : 1,
        transform: [{ rotate: formatAngle(sharedCamera.get().rotationDeg) }],
    }));

    return (
        <View style={[styles.compass, { left: bounds.minX, top: bounds.minY }]}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    // The `slider` role maps to no trait on iOS.
                    accessibilityRole="adjustable"
                    aria-label={formatMessage('surface.compass')}
                    aria-valuemin={0}
                    aria-valuemax={359}
                    aria-valuenow={degrees}
                    aria-valuetext={formatMessage('surface.rotation', { degrees })}
                    accessibilityHint={formatMessage('surface.compassHint')}
                    accessibilityActions={[
                        { name: 'increment', label: formatMessage('surface.rotateClockwise') },
                        {
                            name: 'decrement',
                            label: formatMessage('surface.rotateCounterclockwise'),
                        },
                        { name: 'activate', label: formatMessage('surface.resetRotation') },
                    ]}
                    onAccessibilityAction={handleAction}
                    onAccessibilityTap={handleReset}
                    collapsable={false}
                >
                    <Animated.View style={[styles.dial, dialStyle]}>
                        <Svg
                            width={canvasSizes.compass}
                            height={canvasSizes.compass}
                            viewBox="0 0 48 48"
                        >
                            <Path d="M24 8l6.5 16h-13z" fill={colors.badge} />
                            <Path d="M24 40l6.5-16h-13z" fill={colors.text} />
                        </Svg>
                    </Animated.View>
                </View>
            </GestureDetector>
        </View>
    );
};

export default memo(Compass);

const styles = StyleSheet.create({
    compass: { position: 'absolute' },
    dial: { borderRadius: radii.round, backgroundColor: colors.card, pointerEvents: 'none' },
});
