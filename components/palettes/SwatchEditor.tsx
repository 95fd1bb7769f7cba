import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import { useColorInput } from '@/hooks/palettes/useColorInput';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { MAX_SWATCH_COUNT } from '@/sync/palettes/types';

import AppText from '@/components/controls/AppText';
import CommandBar from '@/components/controls/CommandBar';
import CommandButton from '@/components/controls/CommandButton';
import TextButton from '@/components/controls/TextButton';
import ColorMixer from '@/components/palettes/ColorMixer';
import SwatchGroup from '@/components/palettes/SwatchGroup';

const MIN_PANEL_HEIGHT = 72;

type SwatchEditorProps = {
    swatches: readonly string[];
    onChange: (swatches: readonly string[]) => void;
    error: string | null;
};

/** A palette's colours, the commands for the selected one, and the mixer that makes new ones. */
const SwatchEditor = ({ swatches, onChange, error }: SwatchEditorProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const input = useColorInput(swatches[0] ?? colors.accent);
    const [selectedColor, setSelectedColor] = useState<string | null>(swatches[0] ?? null);
    const selectedIndex = selectedColor === null ? -1 : swatches.indexOf(selectedColor);
    const hasSelection = selectedIndex >= 0;

    /** Returns the mixed colour, or shows why it cannot join the palette and returns null. */
    const validateNewColor = (): string | null => {
        const color = input.validateColor();
        if (color === null || !swatches.includes(color)) return color;
        input.setErrorId('paletteEditor.duplicateColor');
        return null;
    };

    const handleAdd = (): void => {
        if (swatches.length >= MAX_SWATCH_COUNT) return input.setErrorId('paletteEditor.full');
        const color = validateNewColor();
        if (color === null) return;
        onChange([...swatches, color]);
        setSelectedColor(color);
    };

    const handleReplace = (): void => {
        const color = validateNewColor();
        if (color === null) return;
        onChange(swatches.map((swatch) => (swatch === selectedColor ? color : swatch)));
        setSelectedColor(color);
    };

    const handleMove = (offset: number): void => {
        const reordered = [...swatches];
        reordered.splice(selectedIndex + offset, 0, ...reordered.splice(selectedIndex, 1));
        onChange(reordered);
    };

    const handleSelect = (color: string): void => {
        setSelectedColor(color);
        input.setHexText(color);
    };

    return (
        <View style={styles.editor}>
            <View style={styles.heading}>
                <AppText variant="label">{formatMessage('paletteEditor.colors')}</AppText>
                <AppText variant="caption" color={colors.secondaryText}>
                    {formatMessage('paletteEditor.count', {
                        count: swatches.length,
                        maxCount: MAX_SWATCH_COUNT,
                    })}
                </AppText>
            </View>
            <View style={styles.card}>
                <View style={styles.swatches}>
                    {swatches.length === 0 && (
                        <AppText
                            variant="caption"
                            role={error ? 'alert' : undefined}
                            color={error ? colors.dangerText : colors.secondaryText}
                            style={styles.note}
                        >
                            {error ?? formatMessage('paletteEditor.empty')}
                        </AppText>
                    )}
                    <SwatchGroup
                        canWrap
                        label={formatMessage('paletteEditor.colors')}
                        swatches={swatches}
                        selectedColor={selectedColor}
                        onSelect={handleSelect}
                    />
                </View>
                <CommandBar>
                    <CommandButton
                        icon={ArrowLeft}
                        label={formatMessage('paletteEditor.moveEarlier')}
                        isDisabled={selectedIndex <= 0}
                        onPress={() => handleMove(-1)}
                    />
                    <CommandButton
                        icon={ArrowRight}
                        label={formatMessage('paletteEditor.moveLater')}
                        isDisabled={!hasSelection || selectedIndex === swatches.length - 1}
                        onPress={() => handleMove(1)}
                    />
                    <CommandButton
                        icon={Replace}
                        label={formatMessage('paletteEditor.replace')}
                        isDisabled={!hasSelection || input.color === selectedColor}
                        onPress={handleReplace}
                    />
                    <CommandButton
                        isDestructive
                        icon={Trash}
                        label={formatMessage('paletteEditor.remove')}
                        isDisabled={!hasSelection}
                        onPress={() =>
                            onChange(swatches.filter((color) => color !== selectedColor))
                        }
                    />
                </CommandBar>
            </View>
            <ColorMixer
                input={input}
                minPanelHeight={MIN_PANEL_HEIGHT}
                onSubmit={handleAdd}
                action={
                    <TextButton
                        isLarge
                        variant="secondary"
                        icon={Plus}
                        label={formatMessage('paletteEditor.add')}
                        onPress={handleAdd}
                    />
                }
            />
        </View>
    );
};

export default SwatchEditor;

const styles = StyleSheet.create({
    editor: { flexGrow: 1, gap: spacing.sm },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.sm,
    },
    card: { marginBottom: spacing.sm, borderRadius: radii.lg, backgroundColor: colors.raised },
    swatches: { justifyContent: 'center', minHeight: sizes.tabBar, padding: spacing.sm },
    note: { textAlign: 'center' },
});
