import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { colors, sizes } from '@/util/theme';

import { clampNumber } from '@/engine/geometry/numbers';
import { useFormatMessage } from '@/hooks/useFormatMessage';

type IntegerSliderProps = {
    /** `label` and `valueText` are what a screen reader announces. */
    label: string;
    valueText: string;
    value: number;
    minValue: number;
    maxValue: number;
    onSlidingStart: () => void;
    /** Called during a drag, and for each step that a screen reader makes. */
    onValueChange: (value: number) => void;
    onSlidingComplete: (value: number) => void;
};

/** Screen readers use the wrapper, because VoiceOver cannot adjust the library's native view. */
const IntegerSlider = ({
    label,
    valueText,
    value,
    minValue,
    maxValue,
    onSlidingStart,
    onValueChange,
    onSlidingComplete,
}: IntegerSliderProps): ReactElement => {
    const formatMessage = useFormatMessage();

    const handleAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
        const step = actionName === 'increment' ? 1 : -1;
        onValueChange(clampNumber(value + step, minValue, maxValue));
    };

    return (
        <View
            accessible
            // On iOS, `role="slider"` does not set the adjustable trait.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={valueText}
            accessibilityActions={[
                { name: 'increment', label: formatMessage('slider.increase') },
                { name: 'decrement', label: formatMessage('slider.decrease') },
            ]}
            onAccessibilityAction={handleAction}
        >
            <View aria-hidden>
                <Slider
                    value={value}
                    minimumValue={minValue}
                    maximumValue={maxValue}
                    step={1}
                    tapToSeek
                    minimumTrackTintColor={colors.link}
                    maximumTrackTintColor={colors.border}
                    thumbTintColor={colors.text}
                    onSlidingStart={onSlidingStart}
                    onValueChange={onValueChange}
                    onSlidingComplete={onSlidingComplete}
                    style={styles.slider}
                />
            </View>
        </View>
    );
};

export default IntegerSlider;

const styles = StyleSheet.create({
    slider: { height: sizes.touchTarget },
});
