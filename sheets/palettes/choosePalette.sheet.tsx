import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Store } from '@/engine/store';
import { navigateToPalette, NEW_PALETTE_ID } from '@/util/navigation';
import { colors, spacing } from '@/util/theme';

import { useSetDefaultPalette } from '@/hooks/mutations/useSetDefaultPalette';
import { useAvailablePalettes } from '@/hooks/palettes/useAvailablePalettes';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { Palette } from '@/sync/palettes/types';

import Badge from '@/components/controls/Badge';
import IconButton from '@/components/controls/IconButton';
import TextButton from '@/components/controls/TextButton';
import SheetFrame from '@/components/layout/SheetFrame';
import PaletteCard from '@/components/palettes/PaletteCard';

type ChoosePaletteSheetProps = {
    drawingId: string;
    /** The palette in the strip. Null stands for the drawing's default. */
    selectedPaletteId: Store<string | null>;
};

const ChoosePaletteSheet = ({
    drawingId,
    selectedPaletteId,
}: ChoosePaletteSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const { showError } = useToast();
    const listRef = useRef<FlatList<Palette>>(null);
    const defaultChange = useSetDefaultPalette();
    const { palettes, defaultPalette, getPalette } = useAvailablePalettes(drawingId);
    const activePalette = getPalette(useStore(selectedPaletteId));

    const openEditor = (paletteId: string): void =>
        void closeSheet().then(() => navigateToPalette(paletteId, drawingId));

    const handleSetDefault = (): void =>
        defaultChange.mutate(
            { drawingId, palette: activePalette },
            { onSuccess: closeSheet, onError: showError },
        );

    const renderPalette = (palette: Palette): ReactElement => (
        <PaletteCard
            palette={palette}
            isChecked={palette.id === activePalette.id}
            onPress={() => selectedPaletteId.setState(palette.id)}
            badge={
                palette.id === defaultPalette?.id && (
                    <Badge tone="accent" label={formatMessage('palettes.default')} />
                )
            }
            action={
                <IconButton
                    icon={Pencil}
                    color={colors.secondaryText}
                    label={formatMessage('palettes.edit', { name: palette.name })}
                    onPress={() => openEditor(palette.id)}
                />
            }
        />
    );

    return (
        <SheetFrame
            title={formatMessage('palettes.title')}
            heightFraction={0.8}
            scrollableRef={listRef}
            footer={
                <TextButton
                    isLarge
                    label={formatMessage('palettes.setDefault')}
                    isLoading={defaultChange.isPending}
                    onPress={handleSetDefault}
                />
            }
        >
            <FlatList
                ref={listRef}
                data={palettes}
                renderItem={({ item }) => renderPalette(item)}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <TextButton
                        variant="secondary"
                        icon={Plus}
                        label={formatMessage('palettes.new')}
                        onPress={() => openEditor(NEW_PALETTE_ID)}
                    />
                }
            />
        </SheetFrame>
    );
};

export default ChoosePaletteSheet;

const styles = StyleSheet.create({
    list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
