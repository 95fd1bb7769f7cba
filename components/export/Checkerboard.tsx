import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { colors, spacing } from '@/util/theme';

const SQUARE_SIZE = spacing.md;
const SQUARE_PROPS = { width: SQUARE_SIZE, height: SQUARE_SIZE, fill: colors.checker };

/** Fills its parent with the pattern that stands for transparency. */
const Checkerboard = (): ReactElement => (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
            <Pattern
                id="checkerboard"
                width={2 * SQUARE_SIZE}
                height={2 * SQUARE_SIZE}
                patternUnits="userSpaceOnUse"
            >
                <Rect {...SQUARE_PROPS} />
                <Rect x={SQUARE_SIZE} y={SQUARE_SIZE} {...SQUARE_PROPS} />
            </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
);

export default Checkerboard;
