import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { TILE_SIZE } from '@/engine/rendering/tileGrid';
import type { Shape } from '@/engine/rendering/types';

import ShapeSurface from '@/components/canvas/surface/ShapeSurface';

const SIZE = { width: TILE_SIZE, height: TILE_SIZE };

type TileViewProps = {
    x: number;
    y: number;
    shapes?: readonly Shape[];
    backgroundColor?: string;
};

/** A tile without shapes is a plain view, which has no bitmap. */
const TileView = ({ x, y, shapes = [], backgroundColor }: TileViewProps): ReactElement => {
    const style: ViewStyle = { position: 'absolute', left: x, top: y, backgroundColor };
    return shapes.length > 0 ? (
        <ShapeSurface size={SIZE} shapes={shapes} style={style} />
    ) : (
        <View style={[style, SIZE]} />
    );
};

export default memo(TileView);
