import { deletePalette } from '@/api/actions/deletePalette';
import { savePalette } from '@/api/actions/savePalette';
import type { ApiClient } from '@/api/client';
import { getPalettes } from '@/api/queries/getPalettes';
import type { PaletteApi } from '@/sync/palettes/types';

export const createPaletteApi = (api: ApiClient): PaletteApi => ({
    getPalettes: (cursor) => getPalettes(api, cursor),
    savePalette: (record) => savePalette(api, record),
    deletePalette: (record) => deletePalette(api, record),
});
