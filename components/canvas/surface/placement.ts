import type { ViewStyle } from 'react-native';

import type { Point } from '@/engine/geometry/types';
import type { Size } from '@/engine/viewport/camera';

type BoxStyle = Pick<
    ViewStyle,
    'position' | 'left' | 'top' | 'width' | 'height' | 'marginLeft' | 'marginTop'
>;

/** Returns the style of a box of `size` in the centre of its parent. */
export const getCenteredStyle = ({ width, height }: Size): BoxStyle => ({
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -width / 2,
    marginTop: -height / 2,
    width,
    height,
});

/** Returns the style of a box of `size` around `center`, a point in its parent. */
export const getBoxStyle = (center: Point, { width, height }: Size): BoxStyle => ({
    position: 'absolute',
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
});
