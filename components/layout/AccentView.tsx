import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { accents, durations, type AccentName } from '@/util/theme';

type AccentViewProps = Pick<ViewProps, 'style' | 'children'> & { accent: AccentName };

/** A view filled with the accent colour, which fades when `accent` changes. */
const AccentView = ({ accent, style, children }: AccentViewProps): ReactElement => {
    const { fill } = accents[accent];
    const fillStyle = useAnimatedStyle(() => ({
        backgroundColor: withTiming(fill, { duration: durations.transition }),
    }));

    return <Animated.View style={[style, fillStyle]}>{children}</Animated.View>;
};

export default AccentView;
