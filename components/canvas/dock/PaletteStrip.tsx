import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { Palette } from '@/sync/palettes/types';

import ColorWheelButton from '@/components/canvas/dock/ColorWheelButton';
import DockSection from '@/components/canvas/dock/DockSection';
import IconButton from '@/components/controls/IconButton';
import SwatchGroup from '@/components/palettes/SwatchGroup';

type PaletteStripProps = {
    palette: Palette;
    color: string;
    onSelectColor: (color: string) => void;
    onOpenColor: () => void;
    onOpenPalettes: () => void;
    onStartEyedropper?: () => void;
    /** A control at the end of the strip. */
    children?: ReactNode;
};

const PaletteStrip = ({
    palette,
    color,
    onSelectColor,
    onOpenColor,
    onOpenPalettes,
    onStartEyedropper,
    children,
}: PaletteStripProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <DockSection>
            <ColorWheelButton color={color} onPress={onOpenColor} onLongPress={onStartEyedropper} />
            <ScrollView
                // Another palette starts at its first swatch.
                key={palette.id}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.swatches}
            >
                <SwatchGroup
                    label={palette.name}
                    swatches={palette.swatches}
                    selectedColor={color}
                    onSelect={onSelectColor}
                />
            </ScrollView>
            <IconButton
                icon={SwatchBook}
                label={formatMessage('palettes.title')}
                color={colors.secondaryText}
                onPress={onOpenPalettes}
            />
            {children}
        </DockSection>
    );
};

export default PaletteStrip;

const styles = StyleSheet.create({
    swatches: { flex: 1 },
});
