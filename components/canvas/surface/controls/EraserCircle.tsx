import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { transformPoint } from '@/engine/geometry/transform';
import type { Point } from '@/engine/geometry/types';
import type { Layout } from '@/engine/rendering/types';
import { canvasSizes, colors, radii } from '@/util/theme';

import { getBoxStyle } from '@/components/canvas/surface/placement';

/** `center` and `radius` are in canvas coordinates. */
type EraserCircleProps = { center: Point; radius: number; layout: Layout };

const EraserCircle = ({ center, radius, layout }: EraserCircleProps): ReactElement => {
    const diameter = 2 * radius * layout.viewport.camera.zoom;
    const size = { width: diameter, height: diameter };
    return (
        <View
            style={[getBoxStyle(transformPoint(layout.projection, center), size), styles.circle]}
        />
    );
};

export default EraserCircle;

const styles = StyleSheet.create({
    circle: {
        borderRadius: radii.round,
        borderWidth: canvasSizes.guideLine,
        borderColor: colors.accent,
        backgroundColor: colors.canvasHighlight,
    },
});
