import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';

import { clampNumber } from '@/engine/geometry/numbers';
import { getScreenOffset, type Camera } from '@/engine/viewport/camera';
import type { Presence } from '@/sync/presence/types';
import { getContrastingTextColor } from '@/util/contrast';
import { canvasSizes, colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import { useUserPosition } from '@/hooks/canvas/surface/useUserPosition';

import AppText from '@/components/controls/AppText';

type UserCursorProps = {
    userId: string;
    username: string;
    color: string;
    users: Presence['users'];
    sharedCamera: SharedValue<Camera>;
    screenWidth: number;
};

/** A labelled dot. It moves on the UI runtime, so a presence update renders nothing. */
const UserCursor = ({
    userId,
    username,
    color,
    users,
    sharedCamera,
    screenWidth,
}: UserCursorProps): ReactElement => {
    const position = useUserPosition(users, userId);
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = getScreenOffset(sharedCamera.get(), position.get());
        return { transform: [{ translateX: x }, { translateY: y }] };
    });

    // Near the right side, the label moves left until it ends at the dot.
    const labelWidth = useSharedValue(0);
    const labelStyle = useAnimatedStyle(() => {
        const { x } = getScreenOffset(sharedCamera.get(), position.get());
        const overflow = x + labelWidth.get() - screenWidth / 2;
        return { transform: [{ translateX: -clampNumber(overflow, 0, labelWidth.get()) }] };
    });

    return (
        <Animated.View style={[styles.cursor, positionStyle]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Animated.View
                style={labelStyle}
                onLayout={(event) => labelWidth.set(event.nativeEvent.layout.width)}
            >
                <AppText
                    variant="captionStrong"
                    color={getContrastingTextColor(color)}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={[styles.label, { backgroundColor: color }]}
                >
                    {username}
                </AppText>
            </Animated.View>
        </Animated.View>
    );
};

export default memo(UserCursor);

const styles = StyleSheet.create({
    cursor: {
        position: 'absolute',
        left: '50%',
        top: '50%',
        marginLeft: -canvasSizes.cursor / 2,
        marginTop: -canvasSizes.cursor / 2,
        pointerEvents: 'none',
    },
    dot: {
        width: canvasSizes.cursor,
        height: canvasSizes.cursor,
        borderRadius: radii.round,
        borderWidth: sizes.border,
        borderColor: colors.canvas,
    },
    label: {
        marginLeft: spacing.md,
        marginTop: -sizes.border,
        paddingHorizontal: spacing.sm,
        paddingVertical: sizes.border,
        borderRadius: radii.md,
        overflow: 'hidden',
    },
});
