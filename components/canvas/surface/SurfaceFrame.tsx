import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/engine/viewport/camera';
import type { Insets } from '@/engine/viewport/framing';
import { colors } from '@/util/theme';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useStore } from '@/hooks/useStore';

type SurfaceFrameProps = { camera: CanvasCamera; insets: Insets; children: ReactNode };

/** Fills its parent, reports its size to `camera`, and mounts `children` once that has one. */
const SurfaceFrame = ({ camera, insets, children }: SurfaceFrameProps): ReactElement => {
    const [size, setSize] = useState<Size | null>(null);
    const isMeasured = useStore(camera.viewport, (viewport) => viewport.size.width > 0);

    useLayoutEffect(() => {
        if (size) camera.setLayout(size, insets);
    }, [camera, size, insets]);

    const handleLayout = (event: LayoutChangeEvent): void => {
        const { width, height } = event.nativeEvent.layout;
        // A screen that another one covers can report an empty layout.
        const isEmpty = width === 0 || height === 0;
        if (!isEmpty && (width !== size?.width || height !== size.height)) {
            setSize({ width, height });
        }
    };

    return (
        <View
            testID="surface-frame"
            style={[StyleSheet.absoluteFill, styles.frame]}
            onLayout={handleLayout}
        >
            {isMeasured && children}
        </View>
    );
};

export default SurfaceFrame;

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: colors.canvas },
});
