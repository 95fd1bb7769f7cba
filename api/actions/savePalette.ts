import { getData, type ApiClient } from '@/api/client';
import type { PaletteRecord, RemotePalette } from '@/sync/palettes/types';

export const savePalette = (
    api: ApiClient,
    { id, name, swatches, updatedAt }: PaletteRecord,
): Promise<RemotePalette> =>
    getData(
        api.PUT('/palettes/{paletteId}', {
            params: { path: { paletteId: id } },
            body: { name, swatches: [...swatches], updatedAt: new Date(updatedAt).toISOString() },
        }),
    );
