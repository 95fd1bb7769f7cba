import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Bounds } from '@/engine/geometry/types';

import type { LiveStrokes } from '@/hooks/canvas/surface/useLiveStroke';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type LiveStrokeCellProps = Pick<LiveStrokes, 'activeStroke' | 'isSnapped' | 'finishedStrokes'> & {
    index: number;
    /** In screen coordinates. */
    bounds: Bounds;
    /** The tiles show every stroke up to this one. */
    releasedStrokeId: number;
    color: string;
};

/** Draws the part of the live strokes that lies in one cell. Untouched cells are not redrawn. */
const LiveStrokeCell = ({
    activeStroke,
    isSnapped,
    finishedStrokes,
    index,
    bounds,
    releasedStrokeId,
    color,
}: LiveStrokeCellProps): ReactElement => {
    const hairlineWidth = 1 / PixelRatio.get();
    const strokeProps = useAnimatedProps(() => {
        const strokes = finishedStrokes
            .get()
            .concat((isSnapped.get() ? null : activeStroke.get()) ?? [])
            .filter((stroke) => stroke.id > releasedStrokeId && stroke.cellData[index]);
        return {
            d: strokes.map((stroke) => stroke.cellData[index]).join(''),
            strokeWidth: Math.max(hairlineWidth, strokes[0]?.width ?? 0),
            strokeOpacity: strokes[0]?.opacity ?? 1,
        };
    });

    return (
        <Svg
            width={bounds.maxX - bounds.minX}
            height={bounds.maxY - bounds.minY}
            style={{ position: 'absolute', left: bounds.minX, top: bounds.minY }}
        >
            <AnimatedPath
                animatedProps={strokeProps}
                fill="none"
                stroke={color}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
};

export default memo(LiveStrokeCell);
