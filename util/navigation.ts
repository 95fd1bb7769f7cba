import { router } from 'expo-router';

/** Goes to the previous screen, or to Home when a link opened the current one. */
export const navigateBack = (): void => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
};

export const navigateToDrawing = (drawingId: string): void =>
    router.navigate(`/drawings/${drawingId}`);

/** The sentinel `paletteId` that opens the editor on an empty palette. */
export const NEW_PALETTE_ID = 'new';

/** With `drawingId`, the editor can make the palette that drawing's default. */
export const navigateToPalette = (paletteId: string, drawingId?: string): void =>
    router.navigate({ pathname: '/palettes/[id]', params: { id: paletteId, drawingId } });
