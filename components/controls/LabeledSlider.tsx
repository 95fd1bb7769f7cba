import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import IntegerSlider from '@/components/controls/IntegerSlider';

const BUBBLE_SIZE = 112;

type LabeledSliderProps = {
    label: string;
    value: number;
    minValue: number;
    maxValue: number;
    formatValue: (value: number) => string;
    /** Called once for a drag, when it ends, and for each step that a screen reader makes. */
    onChange: (value: number) => void;
    /** Draws the dragged value in a bubble above the slider, on the canvas's colour. */
    renderPreview: (value: number) => ReactNode;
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
    renderPreview,
    style,
}: LabeledSliderProps): ReactElement => {
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const isSlidingRef = useRef(false);
    const valueText = formatValue(draggedValue ?? value);

    const handleSlidingStart = (): void => {
        isSlidingRef.current = true;
        setDraggedValue(value);
    };

    const handleValueChange = (nextValue: number): void =>
        isSlidingRef.current ? setDraggedValue(nextValue) : onChange(nextValue);

    const handleSlidingComplete = (finalValue: number): void => {
        isSlidingRef.current = false;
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
            <IntegerSlider
                label={label}
                valueText={valueText}
                value={value}
                minValue={minValue}
                maxValue={maxValue}
                onSlidingStart={handleSlidingStart}
                onValueChange={handleValueChange}
                onSlidingComplete={handleSlidingComplete}
            />
            {draggedValue !== null && (
                <View style={styles.bubble}>{renderPreview(draggedValue)}</View>
            )}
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
    bubble: {
        position: 'absolute',
        top: -BUBBLE_SIZE - spacing.sm,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        width: BUBBLE_SIZE,
        height: BUBBLE_SIZE,
        borderWidth: spacing.xs,
        borderColor: colors.card,
        borderRadius: radii.lg,
        backgroundColor: colors.canvas,
        pointerEvents: 'none',
    },
});
