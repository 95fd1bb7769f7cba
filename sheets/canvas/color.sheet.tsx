import Ban from 'lucide-react-native/icons/ban';
import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useColorInput } from '@/hooks/palettes/useColorInput';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import type { Palette } from '@/sync/palettes/types';

import TextButton from '@/components/controls/TextButton';
import SheetFrame from '@/components/layout/SheetFrame';
import ColorMixer from '@/components/palettes/ColorMixer';
import SwatchGroup from '@/components/palettes/SwatchGroup';

const PANEL_WINDOW_HEIGHT_RATIO = 0.19;

type ColorSheetProps = {
    title: string;
    palette: Palette;
    currentColor: string | null;
    /** Where the picker starts. */
    initialColor: string;
    onSelect: (color: string) => void;
    /** Each of these adds its button. */
    onRemoveFill?: () => void;
    onStartEyedropper?: () => void;
};

const ColorSheet = ({
    title,
    palette,
    currentColor,
    initialColor,
    onSelect,
    onRemoveFill,
    onStartEyedropper,
}: ColorSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const input = useColorInput(initialColor);
    const panelHeight = useWindowDimensions().height * PANEL_WINDOW_HEIGHT_RATIO;
    const onSecondaryAction = onRemoveFill ?? onStartEyedropper;

    const handleSelect = (color: string): void => {
        onSelect(color);
        void closeSheet();
    };

    const handleSubmit = (): void => {
        const color = input.validateColor();
        if (color) handleSelect(color);
    };

    const secondaryButton = onSecondaryAction && (
        <TextButton
            isLarge
            variant="secondary"
            icon={onRemoveFill ? Ban : Pipette}
            label={formatMessage(onRemoveFill ? 'style.noFill' : 'tool.eyedropper')}
            onPress={() => {
                onSecondaryAction();
                void closeSheet();
            }}
        />
    );

    return (
        <SheetFrame title={title} isDraggable={false}>
            <SwatchGroup
                canWrap
                label={palette.name}
                swatches={palette.swatches}
                selectedColor={currentColor}
                onSelect={handleSelect}
            />
            <ColorMixer
                input={input}
                minPanelHeight={panelHeight}
                onSubmit={handleSubmit}
                action={secondaryButton}
            />
            <TextButton isLarge label={formatMessage('color.apply')} onPress={handleSubmit} />
        </SheetFrame>
    );
};

export default ColorSheet;
