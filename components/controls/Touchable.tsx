import type { ReactElement } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '@/util/theme';

import { useServices } from '@/hooks/useServices';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled' | 'onLongPress'> & {
    /** What a screen reader announces. */
    label: string;
    /** Called after the haptic feedback. */
    onLongPress?: () => void;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

/** The base of every control: a label, a role, press feedback and a 44-point target. */
const Touchable = ({
    label,
    onLongPress,
    isDisabled = false,
    role = 'button',
    style,
    ...pressableProps
}: TouchableProps): ReactElement => {
    const { haptics } = useServices();

    const handleLongPress = (): void => {
        haptics.playFeedback('longPress');
        onLongPress?.();
    };

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={isDisabled}
            onLongPress={onLongPress && handleLongPress}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
};

export default Touchable;

const styles = StyleSheet.create({
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
