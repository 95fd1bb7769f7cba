import type { BatchSender } from '@/sync/client/batchSender';
import type { SyncPorts } from '@/sync/ports';
import type { RemoteDrawing } from '@/sync/protocol/types';
import type { Replica } from '@/sync/replica/replica';
import type { AccessLoss } from '@/sync/session/types';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

/** What a sync client learns about its drawing as a whole. */
export type SyncEvents = {
    onRoomJoin(drawingId: string): void;
    onDrawingResponse(drawing: RemoteDrawing): void;
    onAccessLoss(drawingId: string, accessLoss: AccessLoss): void;
    /** The server's log does not hold the device's last confirmed operation. */
    onDivergence(drawingId: string): Promise<void>;
};

export type SyncContext = { ports: SyncPorts; batchSender: BatchSender; events: SyncEvents };

/** What the parts of one sync client share. */
export type ClientScope = SyncContext & {
    stored: StoredDrawing;
    replica: Replica;
    /** Rejects when the client has stopped meanwhile, so that a late response changes nothing. */
    awaitWhileActive<Result>(promise: Promise<Result>): Promise<Result>;
};
