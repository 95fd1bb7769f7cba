import type { DrawingApi, RealtimeConnection } from '@/sync/protocol/types';

/** The subset of async-storage that the app uses. `setMany` is one transaction. */
export type KeyValueStorage = {
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    setMany(entries: Record<string, string>): Promise<void>;
    removeMany(keys: string[]): Promise<void>;
    getAllKeys(): Promise<string[]>;
};

/**
 * Files in the app's document directory. Every path is relative to that directory, and a write
 * creates missing parent directories.
 */
export type FileStorage = {
    hasFile(path: string): Promise<boolean>;
    writeText(path: string, text: string): Promise<void>;
    readBase64(path: string): Promise<string>;
    /** Resolves with the `data:` URI of a copy of the image that is at most 320 pixels wide or high. */
    readImagePreview(path: string): Promise<string>;
    copyFile(sourcePath: string, targetPath: string): Promise<void>;
    /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
    removePath(path: string): Promise<void>;
};

export type Clock = {
    /** Returns milliseconds since the Unix epoch. */
    getTime(): number;
    /** Returns a function that cancels the timer. */
    startTimer(callback: () => void, delayMs: number): () => void;
};

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/**
 * Transfers image bytes with the current user's token. Paths are those of `FileStorage`. A response
 * with the server's error body rejects with `ServerError`.
 */
export type ImageTransfer = {
    /** Resolves with the image's `url`. */
    uploadImage(drawingId: string, path: string, onProgress?: ProgressListener): Promise<string>;
    /** Creates `path` only when the download is complete. */
    downloadImage(imageUrl: string, path: string): Promise<void>;
};

export type StoragePorts = {
    storage: KeyValueStorage;
    files: FileStorage;
    clock: Clock;
    /** Returns a random UUID. */
    generateId: () => string;
};

export type SyncPorts = StoragePorts & {
    api: DrawingApi;
    imageTransfer: ImageTransfer;
    realtime: RealtimeConnection;
};
