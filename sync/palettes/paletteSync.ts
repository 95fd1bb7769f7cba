import type { PaletteCollection } from '@/sync/palettes/collection';
import type { PaletteApi, PaletteRecord, RemotePalette } from '@/sync/palettes/types';
import { ServerError } from '@/sync/serverError';

/** The statuses with which the server refuses one palette, and would refuse it again. */
const REJECTION_STATUSES = [409, 422];

export type PaletteSyncOptions = Readonly<{
    userId: string;
    api: PaletteApi;
    collection: PaletteCollection;
    /** False once `api` acts as someone else. Checked around every request. */
    isCurrentUser: () => boolean;
}>;

/** Last writer wins: only a pending, strictly later `local` survives the server's version. */
export const mergeRecord = (
    local: PaletteRecord | undefined,
    remote: RemotePalette,
): PaletteRecord | undefined => {
    const { id, name, swatches, isDeleted } = remote;
    const updatedAt = Date.parse(remote.updatedAt);
    if (local?.isPending && local.updatedAt > updatedAt) return local;
    if (isDeleted) return undefined;
    if (local && !local.isPending && local.updatedAt === updatedAt) return local;
    return { id, name, swatches, updatedAt, isDeleted, isPending: false };
};

/** Sends the pending records, then merges the server's. Resolves with the last rejection. */
export const syncPalettes = async ({
    userId,
    api,
    collection,
    isCurrentUser,
}: PaletteSyncOptions): Promise<ServerError | null> => {
    const mergeRemote = async (remote: RemotePalette): Promise<void> => {
        if (!isCurrentUser()) return;
        await collection.updateRecord(userId, remote.id, (local) => mergeRecord(local, remote));
    };

    const sendRecord = async (record: PaletteRecord): Promise<void> => {
        if (!record.isDeleted) return mergeRemote(await api.savePalette(record));

        await api.deletePalette(record);
        if (!isCurrentUser()) return;
        await collection.updateRecord(userId, record.id, (local) =>
            local?.updatedAt === record.updatedAt ? undefined : local,
        );
    };

    // Deletions go first, because they make room under the account's palette limit.
    const pendingRecords = (await collection.loadRecords(userId))
        .filter(({ isPending }) => isPending)
        .sort((first, second) => Number(second.isDeleted) - Number(first.isDeleted));
    let rejection: ServerError | null = null;
    for (const record of pendingRecords) {
        try {
            if (isCurrentUser()) await sendRecord(record);
        } catch (error) {
            if (!(error instanceof ServerError && REJECTION_STATUSES.includes(error.status))) {
                throw error;
            }
            rejection = error;
        }
    }

    let cursor: string | undefined;
    while (isCurrentUser()) {
        const page = await api.getPalettes(cursor);
        for (const remote of page.items) await mergeRemote(remote);
        if (!page.nextCursor) break;
        cursor = page.nextCursor;
    }
    return rejection;
};
