import type { Point } from '@/engine/geometry/types';
import type { ReadonlyStore } from '@/engine/store';

export type StrokeHeader = Readonly<{
    /** The id that the committed path will have. */
    pathId: string;
    strokeColor: string;
    strokeWidth: number;
    opacity: number;
}>;

/** `points` is a flat x,y list of every canvas point so far. */
export type StrokePreview = StrokeHeader & Readonly<{ userId: string; points: readonly number[] }>;

export type PresentUser = Readonly<{
    userId: string;
    username: string;
    color: string;
    x: number;
    y: number;
}>;

/** In both stores an unchanged entry keeps its identity. An offline drawing's stay empty. */
export type Presence = {
    /** The other users who have the drawing on screen. */
    users: ReadonlyStore<readonly PresentUser[]>;
    /** Their strokes, until the committed path is in the document or the stroke is cancelled. */
    strokePreviews: ReadonlyStore<readonly StrokePreview[]>;
    /** The first call lists this user for the others, until `stopSending`. */
    moveCursor(point: Point): void;
    startStroke(header: StrokeHeader): void;
    /** Also moves the cursor. */
    extendStroke(point: Point): void;
    /** Call it for a committed and for a cancelled stroke. */
    endStroke(): void;
    stopSending(): void;
};
