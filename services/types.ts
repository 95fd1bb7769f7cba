import type { ApiClient } from '@/api/client';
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

/** An upright JPEG or PNG file in the cache directory, at most 4096 px long, without metadata. */
export type Photo = { uri: string; width: number; height: number; extension: 'jpg' | 'png' };

export type PhotoService = {
    /** Asks for photo access first. Null means the user cancelled. Rejects with `PhotoError`. */
    pickPhoto(): Promise<Photo | null>;
    openSystemSettings(): Promise<void>;
};

export type SubscriptionStatus = {
    isPro: boolean;
    proExpiresAt: string | null;
    /** As the store formats it. Null when the store is unavailable. */
    monthlyPrice: string | null;
};

export type BillingResult =
    | { outcome: 'success'; receipt: string }
    | { outcome: 'cancelled' | 'failed' | 'pending' | 'notFound' | 'unavailable' };

/** A purchase grants nothing until the server has verified its `receipt`. */
export type BillingService = {
    getStatus(): Promise<SubscriptionStatus>;
    purchase(): Promise<BillingResult>;
    restore(): Promise<BillingResult>;
    /** Opens the store's subscription page. */
    manage(): Promise<void>;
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
    photos: PhotoService;
    sharing: SharingService;
    clipboard: ClipboardService;
    haptics: HapticsService;
    network: NetworkService;
    createBilling: (api: ApiClient) => BillingService;
    generateId: () => string;
};
