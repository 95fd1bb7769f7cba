import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, Preview } from 'reanimated-color-picker';

import { radii, sizes, spacing } from '@/util/theme';

import type { ColorInput } from '@/hooks/palettes/useColorInput';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextField from '@/components/controls/TextField';

const MAX_PANEL_HEIGHT = 260;
/** At the default text size. With larger text, `action` wraps to a line of its own. */
const MIN_HEX_FIELD_WIDTH = 150;

type ColorMixerProps = {
    input: ColorInput;
    /** The saturation panel grows from this height into the parent's free space. */
    minPanelHeight: number;
    /** Called by the keyboard's Done key. */
    onSubmit: () => void;
    /** A control beside the hex field. */
    action?: ReactNode;
};

/** A colour picker and a hex field that follow each other. */
const ColorMixer = ({ input, minPanelHeight, onSubmit, action }: ColorMixerProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const hexFieldWidth = useWindowDimensions().fontScale * MIN_HEX_FIELD_WIDTH;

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
                    containerStyle={[styles.hexField, { flexBasis: hexFieldWidth }]}
                />
                {action}
            </View>
            <Panel1
                accessibilityLabel={formatMessage('color.shade')}
                style={[styles.control, styles.panel, { height: minPanelHeight }]}
            />
            <HueSlider accessibilityLabel={formatMessage('color.hue')} style={styles.control} />
        </ColorPicker>
    );
};

export default ColorMixer;

const styles = StyleSheet.create({
    mixer: { flexGrow: 1, gap: spacing.md },
    panel: { flexGrow: 1, maxHeight: MAX_PANEL_HEIGHT },
    control: { borderRadius: radii.lg },
    hexRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
    hexField: { flexGrow: 1, flexShrink: 1 },
    preview: {
        width: spacing.xxl,
        height: spacing.xxl,
        marginRight: spacing.sm,
        borderRadius: radii.md,
    },
});
