import { createLayers } from '@/engine/document/layers';
import type { Role } from '@/sync/library/types';
import type { Clock } from '@/sync/ports';
import type {
    ClientOperation,
    DrawingApi,
    OperationResult,
    PresenceUpdate,
    RealtimeEvents,
    RealtimeRequests,
} from '@/sync/protocol/types';
import { ServerError, type ServerErrorBody } from '@/sync/serverError';
import type { AccessLoss } from '@/sync/session/types';
import { describeDrawing, replayLog, type ServerDrawing } from '@/sync/testing/serverDrawing';

export type ServerSocket = {
    userId: string;
    rooms: Set<string>;
    emit<Name extends keyof RealtimeEvents>(name: Name, payload: RealtimeEvents[Name]): void;
    close(): void;
};

type HeadRequest = RealtimeRequests['drawing:head']['payload'];

export const buildErrorBody = (status: number, code: string): ServerErrorBody => ({
    status,
    code,
    message: code,
});

/** An in-memory model of the server's side of the sync protocol. */
export const createFakeServer = (clock: Clock, generateId: () => string) => {
    const drawings = new Map<string, ServerDrawing>();
    const sockets = new Set<ServerSocket>();
    const options = {
        pageSize: 100,
        getRejection: (_operation: ClientOperation): ServerErrorBody | null => null,
    };
    let lastServerTime = 0;

    const getNextServerTime = () => {
        lastServerTime = Math.max(clock.getTime(), lastServerTime + 1);
        return new Date(lastServerTime).toISOString();
    };

    const checkAccess = (userId: string, drawingId: string) => {
        const drawing = drawings.get(drawingId);
        if (!drawing) throw new ServerError(buildErrorBody(404, 'drawing_not_found'));
        const role = drawing.roles.get(userId);
        if (!role) throw new ServerError(buildErrorBody(403, 'not_participant'));
        if (role === 'removed') throw new ServerError(buildErrorBody(403, 'participant_removed'));
        return { drawing, role };
    };

    const getRoom = (drawingId: string) => [...sockets].filter(({ rooms }) => rooms.has(drawingId));

    const kickSockets = (drawingId: string, reason: AccessLoss, userId?: string) =>
        getRoom(drawingId)
            .filter((socket) => userId === undefined || socket.userId === userId)
            .forEach((socket) => {
                socket.rooms.delete(drawingId);
                socket.emit('kicked', { drawingId, reason });
            });

    const setRole = (drawingId: string, userId: string, role: Role | 'removed') => {
        drawings.get(drawingId)?.roles.set(userId, role);
        if (role === 'removed') kickSockets(drawingId, 'removed', userId);
        getRoom(drawingId).forEach((socket) => socket.emit('drawing:updated', { drawingId }));
    };

    const deleteDrawing = (drawingId: string) => {
        drawings.delete(drawingId);
        kickSockets(drawingId, 'deleted');
    };

    const checkHead = (userId: string, { drawingId, sequenceNumber, serverTime }: HeadRequest) => {
        const { log } = checkAccess(userId, drawingId).drawing;
        if (sequenceNumber && log[sequenceNumber - 1]?.serverTime !== serverTime) {
            throw new ServerError(buildErrorBody(409, 'log_diverged'));
        }
        return { sequenceNumber: log.length };
    };

    const validateOperation = (drawing: ServerDrawing, operation: ClientOperation) => {
        const { payload } = operation;
        const imageUrl = payload && 'imageUrl' in payload ? payload.imageUrl : null;
        if (imageUrl && !drawing.images.has(imageUrl))
            return buildErrorBody(422, 'image_not_found');
        return options.getRejection(operation);
    };

    const commitOperations = (userId: string, operations: ClientOperation[]) => {
        const { drawing, role } = checkAccess(userId, operations[0].drawingId);
        if (role === 'viewer') throw new ServerError(buildErrorBody(403, 'view_only'));
        if (operations.length > 200 || JSON.stringify(operations).length > 512 * 1024) {
            throw new ServerError(buildErrorBody(413, 'payload_too_large'));
        }

        const { log } = drawing;
        const previousLength = log.length;
        const committedById = new Map(log.map((operation) => [operation.id, operation]));
        const rejectedChangeSetIds = new Set<string>();
        const results = operations.map((operation): OperationResult => {
            const { id, changeSetId } = operation;
            if (!committedById.has(id)) {
                const error = rejectedChangeSetIds.has(changeSetId)
                    ? buildErrorBody(409, 'change_set_rejected')
                    : validateOperation(drawing, operation);
                if (error) {
                    rejectedChangeSetIds.add(changeSetId);
                    return { id, error };
                }
                const position = {
                    sequenceNumber: log.length + 1,
                    serverTime: getNextServerTime(),
                };
                log.push({ ...operation, ...position, userId, username: userId });
            }
            const { sequenceNumber, serverTime } = committedById.get(id) ?? log[log.length - 1];
            return { id, sequenceNumber, serverTime };
        });

        const committed = log.slice(previousLength);
        if (committed.length > 0) {
            getRoom(drawing.id).forEach((socket) => socket.emit('op:applied', committed));
        }
        return results;
    };

    const getSocketHandlers = ({ userId, rooms }: ServerSocket) => ({
        'drawing:head': (request: HeadRequest) => checkHead(userId, request),
        'drawing:join': (request: HeadRequest) => {
            const head = checkHead(userId, request);
            rooms.add(request.drawingId);
            return head;
        },
        'drawing:leave': ({ drawingId }: HeadRequest) => rooms.delete(drawingId),
        op: (operations: ClientOperation[]) => commitOperations(userId, operations),
        presence: (update: PresenceUpdate) => {
            const user = { userId, username: userId, color: '#D6336C' };
            const entry = { stroke: null, ...update, ...user, lastSeen: getNextServerTime() };
            getRoom(update.drawingId).forEach((socket) => socket.emit('presence', [entry]));
        },
    });

    const getPage = <Item extends { id: string }>(allItems: Item[], cursor: string | null) => {
        const remaining = allItems
            .filter(({ id }) => cursor === null || id > cursor)
            .sort((first, second) => (first.id < second.id ? -1 : 1));
        const items = remaining.slice(0, options.pageSize);
        return { items, nextCursor: remaining.length > items.length ? items.at(-1)!.id : null };
    };

    const getApi = (userId: string): DrawingApi => {
        const getDrawing = (drawingId: string) => {
            const { drawing, role } = checkAccess(userId, drawingId);
            return describeDrawing(drawing, role);
        };

        return {
            getDrawing: async (drawingId) => getDrawing(drawingId),
            getDrawings: async (cursor) =>
                getPage(
                    [...drawings.values()]
                        .filter(({ roles }) => roles.has(userId) && roles.get(userId) !== 'removed')
                        .map(({ id }) => getDrawing(id)),
                    cursor,
                ),
            getPaths: async (drawingId, cursor) => {
                const { drawing } = checkAccess(userId, drawingId);
                const { paths, layers } = replayLog(drawing);
                const fields = { drawingId, authorId: null, updatedAt: drawing.createdAt };
                const items = [...paths].map(([id, payload]) => ({ ...payload, ...fields, id }));
                return {
                    ...getPage(items, cursor),
                    layers: cursor ? null : layers,
                    sequenceNumber: cursor ? null : drawing.log.length,
                    serverTime: cursor ? null : (drawing.log.at(-1)?.serverTime ?? null),
                    pathCount: cursor ? null : paths.size,
                };
            },
            getOperations: async (drawingId, since) => {
                const { log } = checkAccess(userId, drawingId).drawing;
                const end = since + options.pageSize;
                return {
                    items: log.slice(since, end),
                    nextCursor: end < log.length ? `${end}` : null,
                };
            },
            createDrawing: async ({ id, title, layers }) => {
                const newLayers = layers ?? createLayers(generateId, (number) => `Layer ${number}`);
                const drawing = drawings.get(id) ?? {
                    id,
                    ownerId: userId,
                    settings: { title, defaultPaletteId: null, defaultPalette: null },
                    createdAt: getNextServerTime(),
                    initialLayers: newLayers.map((layer, index) => ({ ...layer, index })),
                    log: [],
                    roles: new Map([[userId, 'owner']]),
                    images: new Map(),
                };
                drawings.set(id, drawing);
                return getDrawing(id);
            },
            updateDrawing: async (drawingId, update) => {
                const { drawing } = checkAccess(userId, drawingId);
                if (update.title === '') {
                    throw new ServerError(buildErrorBody(422, 'validation_failed'));
                }
                Object.assign(drawing.settings, update);
                getRoom(drawingId).forEach((socket) =>
                    socket.emit('drawing:updated', { drawingId }),
                );
                return getDrawing(drawingId);
            },
            deleteDrawing: async (drawingId) =>
                deleteDrawing(checkAccess(userId, drawingId).drawing.id),
            removeParticipant: async (drawingId, participantId) =>
                setRole(checkAccess(userId, drawingId).drawing.id, participantId, 'removed'),
        };
    };

    return {
        drawings,
        sockets,
        options,
        getApi,
        getSocketHandlers,
        commitOperations,
        setRole,
        deleteDrawing,
        getDrawing: (drawingId: string) => drawings.get(drawingId)!,
        storeImage: (userId: string, drawingId: string, content: string) => {
            const imageUrl = `/drawings/${drawingId}/images/${generateId()}.png`;
            checkAccess(userId, drawingId).drawing.images.set(imageUrl, content);
            return imageUrl;
        },
        readImage: (userId: string, imageUrl: string) => {
            const content = checkAccess(userId, imageUrl.split('/')[2]).drawing.images.get(
                imageUrl,
            );
            if (content === undefined)
                throw new ServerError(buildErrorBody(404, 'image_not_found'));
            return content;
        },
        /** Restarts the server from a backup that ends at `sequenceNumber`. */
        restoreBackup: (drawingId: string, sequenceNumber: number) => {
            sockets.forEach((socket) => socket.close());
            drawings.get(drawingId)!.log.splice(sequenceNumber);
        },
    };
};

export type FakeServer = ReturnType<typeof createFakeServer>;
