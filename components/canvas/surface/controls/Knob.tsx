import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsPoint } from '@/engine/geometry/bounds';
import { transformPoint } from '@/engine/geometry/transform';
import type { Layout } from '@/engine/rendering/types';
import { canvasSizes, colors, radii, sizes } from '@/util/theme';

import { getBoxStyle } from '@/components/canvas/surface/placement';

type KnobProps = {
    /** `x` and `y` are in canvas coordinates. */
    x: number;
    y: number;
    layout: Layout;
    diameter?: number;
    isRound?: boolean;
    isFilled?: boolean;
    children?: ReactNode;
};

/** Marks a point that can be dragged. The editor hit-tests it, with a 44-point target. */
const Knob = ({
    x,
    y,
    layout,
    diameter = canvasSizes.knob,
    isRound = true,
    isFilled = false,
    children,
}: KnobProps): ReactElement | null => {
    const center = transformPoint(layout.projection, { x, y });
    if (!containsPoint(layout.bounds, center)) return null;

    const boxStyle = getBoxStyle(center, { width: diameter, height: diameter });
    return (
        <View style={[boxStyle, styles.knob, isRound && styles.round, isFilled && styles.filled]}>
            {children}
        </View>
    );
};

export default memo(Knob);

const styles = StyleSheet.create({
    knob: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: sizes.border,
        borderColor: colors.accent,
        backgroundColor: colors.canvas,
    },
    round: { borderRadius: radii.round },
    filled: { borderColor: colors.canvas, backgroundColor: colors.accent },
});
