import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, Preview } from 'reanimated-color-picker';

import { radii, sizes, spacing } from '@/util/theme';

import type { ColorInput } from '@/hooks/palettes/useColorInput';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextField from '@/components/controls/TextField';

const PANEL_WINDOW_HEIGHT_RATIO = 0.19;

type ColorMixerProps = {
    input: ColorInput;
    /** Called by the keyboard's Done key. */
    onSubmit: () => void;
    /** A control beside the hex field. */
    action?: ReactNode;
};

/** A colour picker and a hex field that follow each other. */
const ColorMixer = ({ input, onSubmit, action }: ColorMixerProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const panelHeight = useWindowDimensions().height * PANEL_WINDOW_HEIGHT_RATIO;

    return (
        <ColorPicker
            value={input.color}
            boundedThumb
            thumbSize={sizes.swatch}
            thumbAnimationDuration={0}
            sliderThickness={sizes.touchTarget}
            colorAnnouncementFormat="hex"
            onCompleteJS={({ hex }) => input.setHexText(hex.toUpperCase())}
            style={styles.mixer}
        >
            <Panel1
                accessibilityLabel={formatMessage('color.shade')}
                style={[styles.control, { height: panelHeight }]}
            />
            <HueSlider accessibilityLabel={formatMessage('color.hue')} style={styles.control} />
            <View style={styles.hexRow}>
                <TextField
                    isLabelHidden
                    label={formatMessage('color.hex')}
                    placeholder={formatMessage('color.hex')}
                    value={input.hexText}
                    error={input.errorId && formatMessage(input.errorId)}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="done"
                    selectTextOnFocus
                    onChangeText={input.setHexText}
                    onSubmitEditing={onSubmit}
                    trailing={<Preview hideText hideInitialColor style={styles.preview} />}
                    containerStyle={styles.hexField}
                />
                {action}
            </View>
        </ColorPicker>
    );
};

export default ColorMixer;

const styles = StyleSheet.create({
    mixer: { gap: spacing.md },
    control: { borderRadius: radii.lg },
    hexRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    hexField: { flex: 1 },
    preview: {
        width: spacing.xxl,
        height: spacing.xxl,
        marginRight: spacing.sm,
        borderRadius: radii.md,
    },
});
