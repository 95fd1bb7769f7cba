import type { DrawingSummary, LibraryState } from '@/sync/library/types';

export const findDrawing = (
    { drawings }: LibraryState,
    drawingId: string | undefined,
): DrawingSummary | undefined => drawings.find(({ id }) => id === drawingId);
