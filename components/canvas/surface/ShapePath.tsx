import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Paint } from '@/engine/rendering/types';

type ShapePathProps = Omit<Paint, 'key'> & { data: string };

/** Avoids the `opacity` prop, which allocates a buffer as large as the whole surface. */
const ShapePath = ({ data, color, opacity, strokeWidth }: ShapePathProps): ReactElement =>
    strokeWidth === null ? (
        <Path d={data} fill={color} fillOpacity={opacity} />
    ) : (
        <Path
            d={data}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );

export default memo(ShapePath);
