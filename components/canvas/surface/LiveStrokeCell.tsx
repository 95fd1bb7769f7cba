import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import Animated, {
    useAnimatedProps,
    useAnimatedStyle,
    useDerivedValue,
} from 'react-native-reanimated';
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
    const { minX: left, minY: top } = bounds;
    const width = bounds.maxX - left;
    const height = bounds.maxY - top;

    const strokes = useDerivedValue(() =>
        finishedStrokes
            .get()
            .concat((isSnapped.get() ? null : activeStroke.get()) ?? [])
            .filter((stroke) => stroke.id > releasedStrokeId && stroke.cellData[index]),
    );
    const strokeProps = useAnimatedProps(() => ({
        d: strokes
            .get()
            .map((stroke) => stroke.cellData[index])
            .join(''),
        strokeWidth: Math.max(hairlineWidth, strokes.get()[0]?.width ?? 0),
        strokeOpacity: strokes.get()[0]?.opacity ?? 1,
    }));
    // A surface without a height has no bitmap, so an empty cell costs nothing.
    const heightStyle = useAnimatedStyle(() => ({ height: strokes.get().length > 0 ? height : 0 }));

    return (
        <Animated.View style={[{ position: 'absolute', left, top, width }, heightStyle]}>
            <Svg width={width} height="100%">
                <AnimatedPath
                    animatedProps={strokeProps}
                    fill="none"
                    stroke={color}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </Animated.View>
    );
};

export default memo(LiveStrokeCell);
