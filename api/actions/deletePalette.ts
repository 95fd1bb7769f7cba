import type { ApiClient } from '@/api/client';
import type { PaletteRecord } from '@/sync/palettes/types';

export const deletePalette = async (
    api: ApiClient,
    { id, updatedAt }: PaletteRecord,
): Promise<void> => {
    await api.DELETE('/palettes/{paletteId}', {
        params: {
            path: { paletteId: id },
            query: { updatedAt: new Date(updatedAt).toISOString() },
        },
    });
};
