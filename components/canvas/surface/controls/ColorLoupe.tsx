import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { transformPoint } from '@/engine/geometry/transform';
import type { Point } from '@/engine/geometry/types';
import type { Layout } from '@/engine/rendering/types';
import { colors, radii, sizes, spacing } from '@/util/theme';

import Knob from '@/components/canvas/surface/controls/Knob';
import { getBoxStyle } from '@/components/canvas/surface/placement';

const SIZE = { width: sizes.largeControl, height: sizes.largeControl };

/** `point` is in canvas coordinates. `color` is null over the bare canvas. */
type ColorLoupeProps = { point: Point; color: string | null; layout: Layout };

/** Shows the eyedropper's colour above the finger that would hide it. */
const ColorLoupe = ({ point, color, layout }: ColorLoupeProps): ReactElement => {
    const { x, y } = transformPoint(layout.projection, point);
    const boxStyle = getBoxStyle({ x, y: y - SIZE.height - spacing.sm }, SIZE);
    return (
        <>
            <Knob x={point.x} y={point.y} layout={layout} />
            <View style={[boxStyle, styles.loupe, { backgroundColor: color ?? colors.canvas }]} />
        </>
    );
};

export default ColorLoupe;

const styles = StyleSheet.create({
    loupe: { borderRadius: radii.round, borderWidth: spacing.xs, borderColor: colors.divider },
});
