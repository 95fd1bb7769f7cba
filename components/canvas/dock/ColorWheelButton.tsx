import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sizes } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import Touchable from '@/components/controls/Touchable';
import ColorDot from '@/components/palettes/ColorDot';

const CENTER = sizes.touchTarget / 2;
const RING_RADIUS = 17;
const RING_WIDTH = 3;
const HUE_STEP = 30;
const HUES = Array.from({ length: 360 / HUE_STEP }, (_, index) => index * HUE_STEP);
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** Arcs overlap by half a point, which hides the seams between them. */
const ARC_LENGTH = CIRCUMFERENCE / HUES.length + 0.5;

const HUE_RING = (
    <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
        {HUES.map((hue) => (
            <Circle
                key={hue}
                cx={CENTER}
                cy={CENTER}
                r={RING_RADIUS}
                fill="none"
                stroke={`hsl(${hue}, 85%, 60%)`}
                strokeWidth={RING_WIDTH}
                strokeDasharray={[ARC_LENGTH, CIRCUMFERENCE]}
                transform={`rotate(${hue} ${CENTER} ${CENTER})`}
            />
        ))}
    </Svg>
);

type ColorWheelButtonProps = { color: string; onPress: () => void; onLongPress?: () => void };

/** The current colour inside a ring of hues. */
const ColorWheelButton = ({ color, ...pressProps }: ColorWheelButtonProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <Touchable label={formatMessage('color.title')} {...pressProps}>
            {HUE_RING}
            <View style={styles.center}>
                <ColorDot color={color} size={sizes.largeIcon} />
            </View>
        </Touchable>
    );
};

export default ColorWheelButton;

const styles = StyleSheet.create({
    center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
