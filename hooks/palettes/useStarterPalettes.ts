import { useMemo } from 'react';

import { STARTER_PALETTES } from '@/util/starterPalettes';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { Palette } from '@/sync/palettes/types';

export const useStarterPalettes = (): readonly Palette[] => {
    const formatMessage = useFormatMessage();

    return useMemo(
        () =>
            STARTER_PALETTES.map(({ id, nameId, swatches }) => ({
                id,
                name: formatMessage(nameId),
                swatches,
            })),
        [formatMessage],
    );
};
