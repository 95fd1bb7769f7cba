import { createStore } from '@/engine/store';
import type { Clock } from '@/sync/ports';
import type { Presence, PresentUser, StrokePreview } from '@/sync/presence/types';
import type { PresenceEntry } from '@/sync/protocol/types';
import { createTimer } from '@/sync/scheduling/timer';
import { reuseIfEqual, reuseListIfEqual } from '@/sync/values';

export const PRESENCE_EXPIRY_MS = 15_000;
/** How long a preview waits for its committed path after its author has stopped reporting it. */
export const ENDED_PREVIEW_EXPIRY_MS = 1_500;

export type PresenceReceiver = Pick<Presence, 'users' | 'strokePreviews'> & {
    receiveEntries(entries: readonly PresenceEntry[]): void;
    removeCommittedPreviews(): void;
    removeHiddenUsers(): void;
    clearPresence(): void;
};

export type PresenceReceiverOptions = {
    isPathCommitted(pathId: string): boolean;
    isUserHidden(userId: string): boolean;
    onUserArrival(): void;
};

type TrackedUser = { user: PresentUser; expiryTime: number };
type TrackedPreview = { preview: StrokePreview; expiryTime: number };

/** Expiry counts from the time of receipt, so a wrong device clock does not affect it. */
export const createPresenceReceiver = (
    clock: Clock,
    { isPathCommitted, isUserHidden, onUserArrival }: PresenceReceiverOptions,
): PresenceReceiver => {
    const users = createStore<readonly PresentUser[]>([]);
    const strokePreviews = createStore<readonly StrokePreview[]>([]);
    const usersById = new Map<string, TrackedUser>();
    const previewsByPathId = new Map<string, TrackedPreview>();

    const publishState = (): void => {
        const time = clock.getTime();
        usersById.forEach(({ expiryTime }, userId) => {
            if (expiryTime <= time || isUserHidden(userId)) usersById.delete(userId);
        });
        previewsByPathId.forEach(({ expiryTime, preview }, pathId) => {
            const hasExpired = expiryTime <= time || !usersById.has(preview.userId);
            if (hasExpired || isPathCommitted(pathId)) previewsByPathId.delete(pathId);
        });

        const tracked = [...usersById.values(), ...previewsByPathId.values()];
        const expiryTimes = tracked.map(({ expiryTime }) => expiryTime);
        expiryTimer.cancelTimeout();
        if (tracked.length > 0) expiryTimer.startTimeout(Math.min(...expiryTimes) - time);

        const nextUsers = Array.from(usersById.values(), ({ user }) => user);
        const nextPreviews = Array.from(previewsByPathId.values(), ({ preview }) => preview);
        users.setState(reuseListIfEqual(users.getState(), nextUsers));
        strokePreviews.setState(reuseListIfEqual(strokePreviews.getState(), nextPreviews));
    };

    const expiryTimer = createTimer(clock, publishState);

    const trackUser = ({ userId, username, color, x, y }: PresenceEntry, time: number): void => {
        const previous = usersById.get(userId)?.user;
        const user = { userId, username, color, x, y };
        usersById.set(userId, {
            user: previous ? reuseIfEqual(previous, user) : user,
            expiryTime: time + PRESENCE_EXPIRY_MS,
        });
        if (!previous) onUserArrival();
    };

    /** The points of a lost update are skipped, which leaves a straight segment in the preview. */
    const trackStroke = ({ userId, stroke }: PresenceEntry, time: number): void => {
        previewsByPathId.forEach((tracked) => {
            if (tracked.preview.userId !== userId) return;
            tracked.expiryTime = Math.min(tracked.expiryTime, time + ENDED_PREVIEW_EXPIRY_MS);
        });
        if (!stroke) return;

        const { pathId, strokeColor, strokeWidth, opacity } = stroke;
        let preview = previewsByPathId.get(pathId)?.preview;
        if (stroke.points.length > 0) {
            const points = (preview?.points ?? []).concat(stroke.points);
            preview = { userId, pathId, strokeColor, strokeWidth, opacity, points };
        }
        if (preview)
            previewsByPathId.set(pathId, { preview, expiryTime: time + PRESENCE_EXPIRY_MS });
    };

    return {
        users,
        strokePreviews,
        receiveEntries: (entries) => {
            const time = clock.getTime();
            entries.forEach((entry) => {
                if (isUserHidden(entry.userId)) return;
                trackUser(entry, time);
                trackStroke(entry, time);
            });
            publishState();
        },
        removeCommittedPreviews: () => {
            if (previewsByPathId.size > 0) publishState();
        },
        removeHiddenUsers: publishState,
        clearPresence: () => {
            usersById.clear();
            previewsByPathId.clear();
            publishState();
        },
    };
};
