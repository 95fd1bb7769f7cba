import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { spacing } from '@/util/theme';

import { useSavePalette } from '@/hooks/mutations/useSavePalette';
import { useSetDefaultPalette } from '@/hooks/mutations/useSetDefaultPalette';
import { useAvailablePalettes } from '@/hooks/palettes/useAvailablePalettes';
import { usePaletteDraft } from '@/hooks/palettes/usePaletteDraft';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import type { Palette } from '@/sync/palettes/types';

import IconButton from '@/components/controls/IconButton';
import TextButton from '@/components/controls/TextButton';
import TextField from '@/components/controls/TextField';
import StackPage from '@/components/layout/StackPage';
import SwatchEditor from '@/components/palettes/SwatchEditor';
import { useConfirm } from '@/sheets/useConfirm';
import { useDiscardGuard } from '@/sheets/useDiscardGuard';

const PaletteForm = (): ReactElement => {
    const { id, drawingId } = useLocalSearchParams<{ id: string; drawingId?: string }>();
    const formatMessage = useFormatMessage();
    const { deletePalette } = useRuntime().palettes;
    const { showError } = useToast();
    const confirmAction = useConfirm();
    const { palettes, defaultPalette } = useAvailablePalettes(drawingId);
    const draft = usePaletteDraft(palettes.find((palette) => palette.id === id));
    const { original, isOwn, nameError } = draft;
    const leaveScreen = useDiscardGuard(draft.isEdited);
    const paletteSave = useSavePalette();
    const defaultChange = useSetDefaultPalette();
    const isSaving = [paletteSave, defaultChange].some(
        ({ isPending, isSuccess }) => isPending || isSuccess,
    );

    // Focus scrolls the field and its error into view.
    const nameInputRef = useRef<ComponentRef<typeof TextInput>>(null);
    useEffect(() => {
        if (nameError) nameInputRef.current?.focus();
    }, [nameError]);

    const saveDraft = (isDefault: boolean): void => {
        const palette = draft.validatePalette();
        if (!palette) return;
        paletteSave.mutate(
            { palette, drawingId: isDefault ? drawingId : undefined },
            { onSuccess: leaveScreen },
        );
    };

    const handleSetDefault = (): void => {
        if (!drawingId || !original || draft.isEdited) return saveDraft(true);
        defaultChange.mutate(
            { drawingId, palette: original },
            { onSuccess: leaveScreen, onError: showError },
        );
    };

    const handleDelete = async (palette: Palette): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('paletteEditor.deleteTitle'),
            message: formatMessage('paletteEditor.deleteMessage', { name: palette.name }),
            confirmLabel: formatMessage('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await deletePalette(palette.id).then(leaveScreen, showError);
    };

    const deleteButton = original && isOwn && (
        <IconButton
            icon={Trash}
            label={formatMessage('paletteEditor.delete')}
            onPress={() => void handleDelete(original)}
        />
    );
    const footer = (
        <View style={styles.footer}>
            {drawingId !== undefined && (
                <TextButton
                    isLarge
                    variant="secondary"
                    label={formatMessage('palettes.setDefault')}
                    isDisabled={isSaving}
                    onPress={handleSetDefault}
                    style={styles.wideButton}
                />
            )}
            <TextButton
                isLarge
                label={formatMessage(original && !isOwn ? 'paletteEditor.saveCopy' : 'common.save')}
                isDisabled={isSaving}
                onPress={() => saveDraft(isOwn && id === defaultPalette?.id)}
                style={drawingId === undefined && styles.wideButton}
            />
        </View>
    );

    return (
        <StackPage
            title={formatMessage(isOwn ? 'paletteEditor.title' : 'palettes.new')}
            headerAction={deleteButton}
            footer={footer}
        >
            <TextField
                ref={nameInputRef}
                label={formatMessage('paletteEditor.name')}
                value={draft.name}
                error={nameError}
                enterKeyHint="done"
                onChangeText={draft.setName}
            />
            <SwatchEditor
                swatches={draft.swatches}
                error={draft.swatchError}
                onChange={draft.setSwatches}
            />
        </StackPage>
    );
};

/** The form takes its draft on mount, so it waits for the stored palettes. */
const PaletteEditorPage = (): ReactElement | null => {
    const isLoading = useStore(useRuntime().palettes.state, ({ phase }) => phase === 'loading');
    return isLoading ? null : <PaletteForm />;
};

export default PaletteEditorPage;

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: spacing.sm },
    wideButton: { flex: 1 },
});
