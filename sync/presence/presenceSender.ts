import { CANVAS_SIZE } from '@/engine/constants';
import { clampNumber, roundNumber } from '@/engine/geometry/numbers';
import type { Point } from '@/engine/geometry/types';
import type { SyncPorts } from '@/sync/ports';
import type { Presence, StrokeHeader } from '@/sync/presence/types';
import type { PresenceUpdate } from '@/sync/protocol/types';
import { createTimer } from '@/sync/scheduling/timer';

export const PRESENCE_THROTTLE_MS = 100;
const PRESENCE_REPEAT_MS = 5_000;
const MAX_POINTS_PER_UPDATE = 128;

export type PresenceSender = Omit<Presence, 'users' | 'strokePreviews'> & {
    /** Sends the cursor again, if there is one. */
    requestUpdate(): void;
};

export type PresenceSenderOptions = {
    drawingId: string;
    isInRoom(): boolean;
    /** Whether an operation on the path is still waiting for the server. */
    isPathPending(pathId: string): boolean;
};

type OutgoingStroke = {
    header: StrokeHeader;
    /** A flat x,y list. */
    unsentPoints: number[];
    sentCount: number;
    hasEnded: boolean;
};

const encodeCoordinate = (value: number): number =>
    roundNumber(clampNumber(value, 0, CANVAS_SIZE), 2);

const encodePoint = ({ x, y }: Point): Point => ({
    x: encodeCoordinate(x),
    y: encodeCoordinate(y),
});

export const createPresenceSender = (
    { clock, realtime }: Pick<SyncPorts, 'clock' | 'realtime'>,
    { drawingId, isInRoom, isPathPending }: PresenceSenderOptions,
): PresenceSender => {
    let cursor: Point | null = null;
    let stroke: OutgoingStroke | null = null;
    let isUpdateRequested = false;

    const takeStrokeUpdate = (): PresenceUpdate['stroke'] => {
        // A finished stroke is reported until it is committed, which keeps its preview visible.
        if (stroke?.hasEnded && !isPathPending(stroke.header.pathId)) stroke = null;
        if (!stroke) return null;
        const startIndex = stroke.sentCount;
        const points = stroke.unsentPoints.splice(0, 2 * MAX_POINTS_PER_UPDATE);
        stroke.sentCount += points.length / 2;
        return { ...stroke.header, startIndex, points };
    };

    const sendRequestedUpdate = (): void => {
        if (!isUpdateRequested || !cursor || throttleTimer.isRunning() || !isInRoom()) return;
        realtime.sendPresence({ drawingId, ...cursor, stroke: takeStrokeUpdate() });
        isUpdateRequested = stroke !== null && stroke.unsentPoints.length > 0;
        throttleTimer.startTimeout(PRESENCE_THROTTLE_MS);
        repeatTimer.restartTimeout(PRESENCE_REPEAT_MS);
    };

    const requestUpdate = (): void => {
        isUpdateRequested = true;
        sendRequestedUpdate();
    };

    const throttleTimer = createTimer(clock, sendRequestedUpdate);
    const repeatTimer = createTimer(clock, requestUpdate);

    const moveCursor = (point: Point): void => {
        cursor = encodePoint(point);
        requestUpdate();
    };

    return {
        requestUpdate,
        moveCursor,
        startStroke: ({ pathId, strokeColor, strokeWidth, opacity }) => {
            const header = { pathId, strokeColor, strokeWidth, opacity };
            stroke = { header, unsentPoints: [], sentCount: 0, hasEnded: false };
        },
        extendStroke: (point) => {
            const { x, y } = encodePoint(point);
            stroke?.unsentPoints.push(x, y);
            moveCursor(point);
        },
        endStroke: () => {
            if (!stroke) return;
            stroke.hasEnded = true;
            // The caller may commit the stroke later in this task.
            throttleTimer.startTimeout(0);
            requestUpdate();
        },
        stopSending: () => {
            cursor = null;
            stroke = null;
            repeatTimer.cancelTimeout();
        },
    };
};
