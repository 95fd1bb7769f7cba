import type { components } from '@/api/schema.generated';
import type { ReadonlyStore } from '@/engine/store';

type Schemas = components['schemas'];

export type RemoteDrawing = Schemas['Drawing'];
export type DrawingPage = Schemas['DrawingPage'];
export type PathPayload = Schemas['PathPayload'];
export type ClientOperation = Schemas['ClientOperation'];
export type CommittedOperation = Schemas['CommittedOperation'];
export type OperationResult = Schemas['OperationResult'];
export type PresenceUpdate = Schemas['PresenceUpdate'];
export type PresenceEntry = Schemas['PresenceEntry'];
export type DrawingUpdate = Schemas['UpdateDrawingRequest'];

/** The HTTP calls that sync makes. A refusal by the server rejects with `ServerError`. */
export type DrawingApi = {
    getDrawings(cursor: string | null): Promise<DrawingPage>;
    getDrawing(drawingId: string): Promise<RemoteDrawing>;
    getPaths(drawingId: string, cursor: string | null): Promise<Schemas['PathPage']>;
    getOperations(drawingId: string, since: number): Promise<Schemas['OperationPage']>;
    createDrawing(drawing: Schemas['CreateDrawingRequest']): Promise<RemoteDrawing>;
    updateDrawing(drawingId: string, update: DrawingUpdate): Promise<RemoteDrawing>;
    deleteDrawing(drawingId: string): Promise<void>;
    removeParticipant(drawingId: string, userId: string): Promise<void>;
};

/** The events that the server acknowledges. */
export type RealtimeRequests = {
    'drawing:join': { payload: Schemas['DrawingHeadRequest']; response: Schemas['DrawingHead'] };
    'drawing:head': { payload: Schemas['DrawingHeadRequest']; response: Schemas['DrawingHead'] };
    'drawing:leave': { payload: Schemas['DrawingReference']; response: unknown };
    op: { payload: ClientOperation[]; response: OperationResult[] };
    'chat:send': { payload: Schemas['SendMessageRequest']; response: Schemas['ChatMessage'] };
};

/** The events that the server sends. */
export type RealtimeEvents = {
    'op:applied': CommittedOperation[];
    presence: PresenceEntry[];
    'chat:message': Schemas['ChatMessage'];
    'drawing:updated': Schemas['DrawingReference'];
    kicked: Schemas['KickedEvent'];
};

/** `failureCount` counts the connection attempts that have failed since the last success. */
export type ConnectionStatus = Readonly<{ isConnected: boolean; failureCount: number }>;

/** The app's one socket. It reconnects with backoff for as long as it has a token. */
export type RealtimeConnection = {
    status: ReadonlyStore<ConnectionStatus>;
    /** Closes the connection of a previous token before it returns. Null only disconnects. */
    setToken(token: string | null): void;
    /** Skips the backoff. */
    reconnectSocket(): void;
    /** Rejects with `ServerError` on a refusal, and with another error when there is no answer. */
    sendRequest<Name extends keyof RealtimeRequests>(
        name: Name,
        payload: RealtimeRequests[Name]['payload'],
    ): Promise<RealtimeRequests[Name]['response']>;
    /** Drops the update when the socket cannot send it at once. */
    sendPresence(update: PresenceUpdate): void;
    subscribe<Name extends keyof RealtimeEvents>(
        name: Name,
        listener: (payload: RealtimeEvents[Name]) => void,
    ): () => void;
};
