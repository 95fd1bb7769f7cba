import { useMemo } from 'react';

import { useStarterPalettes } from '@/hooks/palettes/useStarterPalettes';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import type { Palette } from '@/sync/palettes/types';
import { findDrawing } from '@/util/drawings';

export type AvailablePalettes = {
    /** The user's own and the starters, after the drawing's default if it is neither. */
    palettes: readonly Palette[];
    /** The copy that is stored with the drawing. */
    defaultPalette: Palette | null;
    /** Falls back to the drawing's default, and then to the first starter. */
    getPalette: (paletteId: string | null) => Palette;
};

export const useAvailablePalettes = (drawingId: string | undefined): AvailablePalettes => {
    const { library, palettes: paletteLibrary } = useRuntime();
    const ownPalettes = useStore(paletteLibrary.state, (state) => state.palettes);
    const starterPalettes = useStarterPalettes();
    const defaultPalette = useStore(
        library.state,
        (state) => findDrawing(state, drawingId)?.defaultPalette ?? null,
    );

    return useMemo(() => {
        const palettes = [...ownPalettes, ...starterPalettes];
        const findPalette = (paletteId?: string | null): Palette | undefined =>
            palettes.find(({ id }) => id === paletteId);
        if (defaultPalette && !findPalette(defaultPalette.id)) palettes.unshift(defaultPalette);

        return {
            palettes,
            defaultPalette,
            getPalette: (paletteId) =>
                findPalette(paletteId) ?? findPalette(defaultPalette?.id) ?? starterPalettes[0],
        };
    }, [ownPalettes, starterPalettes, defaultPalette]);
};
