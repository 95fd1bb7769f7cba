import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { transformPoint } from '@/engine/geometry/transform';
import type { Point } from '@/engine/geometry/types';
import { getDistance, interpolatePoints, subtractVectors } from '@/engine/geometry/vectors';
import { clipLine } from '@/engine/rendering/clipping';
import type { Layout } from '@/engine/rendering/types';
import { getAngleDeg } from '@/engine/viewport/camera';
import { formatAngle } from '@/engine/viewport/viewTransforms';
import { canvasSizes, colors } from '@/util/theme';

import { getBoxStyle } from '@/components/canvas/surface/placement';

/** `start` and `end` are in canvas coordinates. */
type GuideLineProps = { start: Point; end: Point; layout: Layout };

const GuideLine = ({ start, end, layout }: GuideLineProps): ReactElement | null => {
    const { projection, bounds } = layout;
    const line = clipLine(
        transformPoint(projection, start),
        transformPoint(projection, end),
        bounds,
    );
    if (!line) return null;

    const size = { width: getDistance(...line), height: canvasSizes.guideLine };
    const boxStyle = getBoxStyle(interpolatePoints(...line, 1 / 2), size);
    const rotate = formatAngle(getAngleDeg(subtractVectors(...line)));
    return <View style={[boxStyle, styles.line, { transform: [{ rotate }] }]} />;
};

export default GuideLine;

const styles = StyleSheet.create({
    line: { backgroundColor: colors.accent },
});
