import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSetDefaultPalette } from '@/hooks/mutations/useSetDefaultPalette';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import type { Palette } from '@/sync/palettes/types';

type PaletteSave = {
    palette: Palette;
    /** The drawing that gets the palette as its default. */
    drawingId?: string;
};

export const useSavePalette = (): UseMutationResult<void, Error, PaletteSave> => {
    const formatMessage = useFormatMessage();
    const { palettes } = useRuntime();
    const { showToast } = useToast();
    const defaultChange = useSetDefaultPalette();

    return useMutation({
        mutationFn: async ({ palette, drawingId }) => {
            await palettes.savePalette(palette);
            if (drawingId) await defaultChange.mutateAsync({ drawingId, palette });
        },
        onError: () =>
            showToast({ message: formatMessage('paletteEditor.saveFailed'), tone: 'danger' }),
    });
};
