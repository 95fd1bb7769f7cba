import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import type { Palette } from '@/sync/palettes/types';

type DefaultPaletteChange = { drawingId: string; palette: Palette };

export const useSetDefaultPalette = (): UseMutationResult<void, Error, DefaultPaletteChange> => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { showToast } = useToast();

    return useMutation({
        mutationFn: ({ drawingId, palette: { id, name, swatches } }) =>
            library.setDefaultPalette(drawingId, { id, name, swatches }),
        onSuccess: (_, { palette: { name } }) =>
            showToast({ message: formatMessage('palettes.defaultDone', { name }) }),
    });
};
