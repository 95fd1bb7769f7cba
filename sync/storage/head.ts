import { LAYER_COUNT } from '@/engine/constants';
import type { Layer } from '@/engine/document/types';
import type { DefaultPalette, Role } from '@/sync/library/types';
import type { AccessLoss, SavedView } from '@/sync/session/types';

export const FORMAT_VERSION = 1;

/** The last confirmed operation. `serverTime` is null at `sequenceNumber` 0. */
export type LogPosition = Readonly<{ sequenceNumber: number; serverTime: string | null }>;

export const INITIAL_POSITION: LogPosition = { sequenceNumber: 0, serverTime: null };

export type DrawingSettings = Readonly<{ title: string; defaultPalette: DefaultPalette | null }>;

/** `cursor` is null before the first page. */
export type DownloadState = Readonly<{ cursor: string | null; pathCount: number }>;

export const INITIAL_DOWNLOAD: DownloadState = { cursor: null, pathCount: 0 };

export type MoveState = Readonly<{
    userId: string;
    targetDrawingId: string;
    /** The uploaded URL of each image, by its offline `imageUrl`. */
    imageUrls: Readonly<Record<string, string>>;
    pathCount: number;
    committedCount: number;
    /** The position of the last committed path in the target's log. */
    position: LogPosition;
}>;

export type DrawingMetadata = DrawingSettings &
    Readonly<{
        role: Role;
        updatedAt: number;
        /** The confirmed layers. */
        layers: readonly Layer[];
        /** The snapshot rows that list the chunks. */
        manifestIds: readonly string[];
        /** By user id, or `guest`. */
        views: Readonly<Record<string, SavedView>>;
        thumbnailPath: string | null;
        isThumbnailStale: boolean;

        // Offline drawings only.
        move: MoveState | null;
        /** The targets of cancelled moves, which are deleted whenever the server lists them. */
        cancelledTargetIds: readonly string[];

        // Online drawings only.
        position: LogPosition;
        /** Null once every page of paths is stored. */
        download: DownloadState | null;
        pendingCount: number;
        failedCount: number;
        pendingSettings: Partial<DrawingSettings> | null;
        /** The choice of a participant other than the owner. */
        localPalette: DefaultPalette | null;
        accessLoss: AccessLoss | null;
        serverSequenceNumber: number;
        serverThumbnailUrl: string | null;
    }>;

/** The log consists of the rows from `start` up to, but not including, `end`. */
export type LogRange = Readonly<{ start: number; end: number }>;

export type DrawingHead = Readonly<{ log: LogRange; metadata: DrawingMetadata }>;

export const createHead = (
    metadata: Pick<DrawingMetadata, 'title' | 'layers' | 'updatedAt'> & Partial<DrawingMetadata>,
): DrawingHead => ({
    log: { start: 0, end: 0 },
    metadata: {
        defaultPalette: null,
        role: 'owner',
        manifestIds: [],
        views: {},
        thumbnailPath: null,
        isThumbnailStale: false,
        move: null,
        cancelledTargetIds: [],
        position: INITIAL_POSITION,
        download: null,
        pendingCount: 0,
        failedCount: 0,
        pendingSettings: null,
        localPalette: null,
        accessLoss: null,
        serverSequenceNumber: 0,
        serverThumbnailUrl: null,
        ...metadata,
    },
});

export const encodeHead = (head: DrawingHead): string =>
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...head });

/** Returns null when `value` is damaged or has another format version. */
export const decodeHead = (value: string): DrawingHead | null => {
    try {
        const { formatVersion, log, metadata } = JSON.parse(value);
        const isValid =
            formatVersion === FORMAT_VERSION &&
            log.start <= log.end &&
            Array.isArray(metadata.manifestIds) &&
            metadata.layers.length === LAYER_COUNT;
        return isValid ? { log, metadata } : null;
    } catch {
        return null;
    }
};
