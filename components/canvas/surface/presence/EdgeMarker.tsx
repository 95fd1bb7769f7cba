import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Size } from '@/engine/viewport/camera';
import { placeEdgeMarker, type MarkerArea } from '@/engine/viewport/edgeMarkers';
import { formatAngle } from '@/engine/viewport/viewTransforms';
import type { Presence } from '@/sync/presence/types';
import { getContrastingTextColor } from '@/util/contrast';
import { canvasSizes, opacities, sizes } from '@/util/theme';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { findUser, useUserPosition } from '@/hooks/canvas/surface/useUserPosition';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';

/** The pointer is a disc with one square corner, which faces down and right until it is turned. */
const CORNER_ANGLE_DEG = 45;

type EdgeMarkerProps = {
    userId: string;
    username: string;
    color: string;
    users: Presence['users'];
    camera: CanvasCamera;
    size: Size;
    area: MarkerArea;
};

/** Points at an offscreen user, and jumps there when pressed. */
const EdgeMarker = ({
    userId,
    username,
    color,
    users,
    camera,
    size,
    area,
}: EdgeMarkerProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { sharedCamera } = camera;
    const position = useUserPosition(users, userId);
    const placement = useDerivedValue(() =>
        placeEdgeMarker({ camera: sharedCamera.get(), size }, area, position.get()),
    );
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: placement.get().x }, { translateY: placement.get().y }],
    }));
    const directionStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: formatAngle(placement.get().angleDeg - CORNER_ANGLE_DEG) }],
    }));

    const handlePress = (): void => {
        const user = findUser(users, userId);
        if (user) camera.jumpTo(user);
    };

    // React Native's own Pressable misses presses on a view that Reanimated moves synchronously.
    return (
        <Animated.View style={[styles.marker, positionStyle]}>
            <Pressable
                role="button"
                accessibilityLabel={formatMessage('surface.jumpToUser', { username })}
                onPress={handlePress}
                style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
                <Animated.View
                    style={[styles.pointer, { backgroundColor: color }, directionStyle]}
                />
                <AppText
                    variant="captionStrong"
                    color={getContrastingTextColor(color)}
                    allowFontScaling={false}
                >
                    {username.charAt(0).toUpperCase()}
                </AppText>
            </Pressable>
        </Animated.View>
    );
};

export default memo(EdgeMarker);

const styles = StyleSheet.create({
    marker: { position: 'absolute', left: -sizes.touchTarget / 2, top: -sizes.touchTarget / 2 },
    target: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pressed: { opacity: opacities.pressed },
    pointer: {
        position: 'absolute',
        width: canvasSizes.iconKnob,
        height: canvasSizes.iconKnob,
        borderRadius: canvasSizes.iconKnob / 2,
        borderBottomRightRadius: 0,
    },
});
