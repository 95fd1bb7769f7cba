import { getData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Includes deleted palettes, so that a device learns of deletions made on another. */
export const getPalettes = (api: ApiClient, cursor?: string): Promise<Schemas['PalettePage']> =>
    getData(api.GET('/palettes', { params: { query: { cursor, includeDeleted: true } } }));
