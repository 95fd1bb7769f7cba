import type { PaletteApi, PaletteRecord, RemotePalette } from '@/sync/palettes/types';

/** An in-memory model of the server's palette routes. */
export const createFakePaletteServer = () => {
    const rows = new Map<string, RemotePalette>();

    const listPalettes = (userId: string) =>
        [...rows.values()].filter(({ ownerId }) => ownerId === userId);

    const writePalette = (
        ownerId: string,
        { id, name, swatches, isDeleted, updatedAt }: PaletteRecord,
    ) => {
        const key = `${ownerId}/${id}`;
        const stored = rows.get(key);
        if (stored && Date.parse(stored.updatedAt) >= updatedAt) return stored;

        const timestamp = new Date(updatedAt).toISOString();
        const row = { id, ownerId, name, swatches: [...swatches], isDeleted, updatedAt: timestamp };
        rows.set(key, row);
        return row;
    };

    /** `sendRequest` runs before each call, and resolves with the id of the user who makes it. */
    const createApi = (sendRequest: (record?: PaletteRecord) => Promise<string>): PaletteApi => ({
        getPalettes: async (cursor = '0') => {
            const palettes = listPalettes(await sendRequest());
            const endIndex = Number(cursor) + 2;
            return {
                items: palettes.slice(Number(cursor), endIndex),
                nextCursor: endIndex < palettes.length ? String(endIndex) : null,
            };
        },
        savePalette: async (record) => writePalette(await sendRequest(record), record),
        deletePalette: async (record) => void writePalette(await sendRequest(record), record),
    });

    return { listPalettes, createApi };
};
