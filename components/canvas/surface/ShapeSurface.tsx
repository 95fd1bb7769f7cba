import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Shape } from '@/engine/rendering/types';
import type { Size } from '@/engine/viewport/camera';

import ShapePath from '@/components/canvas/surface/ShapePath';

type ShapeSurfaceProps = {
    /** In whole points, because `Svg` truncates its size. */
    size: Size;
    shapes: readonly Shape[];
    style?: ViewStyle;
};

/** One native bitmap. A change to any of its shapes redraws all of it. */
const ShapeSurface = ({ size, shapes, style }: ShapeSurfaceProps): ReactElement => (
    <Svg width={size.width} height={size.height} style={style}>
        {shapes.map(({ data, paint }, index) => (
            <ShapePath
                key={index}
                data={data}
                color={paint.color}
                opacity={paint.opacity}
                strokeWidth={paint.strokeWidth}
            />
        ))}
    </Svg>
);

export default ShapeSurface;
