import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';

type LabeledSliderProps = {
    label: string;
    value: number;
    minValue: number;
    maxValue: number;
    formatValue: (value: number) => string;
    /** Called once for a drag, when it ends, and for each step that a screen reader makes. */
    onChange: (value: number) => void;
    style?: StyleProp<ViewStyle>;
};

/** A slider of whole numbers under its name and current value. */
const LabeledSlider = ({
    label,
    value,
    minValue,
    maxValue,
    formatValue,
    onChange,
    style,
}: LabeledSliderProps): ReactElement => {
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const valueText = formatValue(draggedValue ?? value);

    const handleSlidingComplete = (finalValue: number): void => {
        setDraggedValue(null);
        onChange(finalValue);
    };

    return (
        <View style={style}>
            <View aria-hidden style={styles.captions}>
                <AppText
                    variant="barCaption"
                    color={colors.secondaryText}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {label}
                </AppText>
                <AppText variant="barCaption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {valueText}
                </AppText>
            </View>
            <Slider
                aria-label={label}
                aria-valuetext={valueText}
                value={value}
                minimumValue={minValue}
                maximumValue={maxValue}
                step={1}
                tapToSeek
                minimumTrackTintColor={colors.link}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.text}
                onValueChange={setDraggedValue}
                onSlidingComplete={handleSlidingComplete}
                style={styles.slider}
            />
        </View>
    );
};

export default LabeledSlider;

const styles = StyleSheet.create({
    // The captions overlap the empty top of the slider's touch target.
    captions: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginTop: spacing.sm,
        marginBottom: -spacing.sm,
    },
    slider: { height: sizes.touchTarget },
});
