import type { components } from '@/api/schema.generated';
import type { ReadonlyStore } from '@/engine/store';

export const MAX_SWATCH_COUNT = 32;

export type Palette = Readonly<{ id: string; name: string; swatches: readonly string[] }>;

export type PaletteRecord = Palette &
    Readonly<{
        /** In milliseconds since the Unix epoch. The later of two versions wins. */
        updatedAt: number;
        /** A deleted record is kept only until the server has the deletion. */
        isDeleted: boolean;
        /** The server does not have this version yet. Always false for a guest. */
        isPending: boolean;
    }>;

export type RemotePalette = components['schemas']['Palette'];

/** Acts as the current user. */
export type PaletteApi = {
    /** Includes deleted palettes. */
    getPalettes(cursor?: string): Promise<components['schemas']['PalettePage']>;
    /** Resolves with the version that won. */
    savePalette(record: PaletteRecord): Promise<RemotePalette>;
    deletePalette(record: PaletteRecord): Promise<void>;
};

export type PaletteState = Readonly<{
    /** `failed`: storage could not be read, and `refreshPalettes` tries again. */
    phase: 'loading' | 'ready' | 'failed';
    /** Most recently edited first, without deleted ones. */
    palettes: readonly PaletteRecord[];
    /** The server's refusal of a palette in the latest sync. That palette stays pending. */
    rejection: Error | null;
}>;

/** A method's promise resolves when its change is in storage and in `state`. */
export type PaletteLibrary = {
    state: ReadonlyStore<PaletteState>;
    /** Loads and syncs that user's palettes, which take over the guest's. Null is the guest. */
    setCurrentUser(userId: string | null): void;
    /** Sends pending changes and fetches the server's. Rejects when either fails. */
    refreshPalettes(): Promise<void>;
    savePalette(palette: Palette): Promise<void>;
    deletePalette(paletteId: string): Promise<void>;
    removeUserData(userId: string): Promise<void>;
};
