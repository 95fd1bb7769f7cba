import type { ApiConnection } from '@/api/connection';
import type { FileStorage, KeyValueStorage } from '@/sync/ports';

export type TokenStore = {
    readToken(): Promise<string | null>;
    saveToken(token: string): Promise<void>;
    clearToken(): Promise<void>;
};

export type UploadRequest = {
    url: string;
    fieldName: string;
    headers: Record<string, string>;
    signal: AbortSignal;
    /** Gets the share of bytes sent, from 0 to 1. */
    onProgress: (fraction: number) => void;
};

export type UploadResponse = { status: number; body: string };

/** Every `path` is relative to the app's document directory. */
export type FileService = FileStorage & {
    writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
    /** Copies a file from outside the document directory, such as a picked photo, to `path`. */
    importFile(sourceUri: string, path: string): Promise<void>;
    /** Returns a URI that expo-image can show. It changes between launches: never store it. */
    getUri(path: string): string;
    /** Posts the file as multipart form data. Resolves for every HTTP status. */
    uploadFile(path: string, request: UploadRequest): Promise<UploadResponse>;
};

export type SharingService = {
    /** Opens the share sheet for the SVG file at `path`. Also resolves when the user cancels. */
    shareSvgFile(path: string): Promise<void>;
    shareText(text: string): Promise<void>;
};

export type ClipboardService = {
    copyText(text: string): Promise<void>;
};

export type HapticFeedback = 'longPress' | 'confirmation' | 'compassReset';

export type HapticsService = {
    playFeedback(feedback: HapticFeedback): void;
};

export type NetworkService = {
    fetch: ApiConnection['fetch'];
    /** Reports whether the server seems reachable, now and on each change. It is only a hint. */
    subscribe(listener: (isOnline: boolean) => void): () => void;
};

/** Everything that the app needs from the device. The entry point hands it to `registerApp`. */
export type DeviceServices = {
    /** The server's address, without a trailing slash. */
    apiUrl: string;
    /** The drawing library's own database. */
    drawingStorage: KeyValueStorage;
    /** Everything else: the account, settings and cached server data. */
    storage: KeyValueStorage;
    tokenStore: TokenStore;
    files: FileService;
    sharing: SharingService;
    clipboard: ClipboardService;
    haptics: HapticsService;
    network: NetworkService;
    generateId: () => string;
};
