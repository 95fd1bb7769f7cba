import { createStore } from '@/engine/store';
import { createEmitter } from '@/sync/emitter';
import type { Clock, SyncPorts } from '@/sync/ports';
import type { ConnectionStatus, DrawingApi, RealtimeConnection } from '@/sync/protocol/types';
import { waitForDelay } from '@/sync/testing/fakeClock';
import type { FakeFiles } from '@/sync/testing/fakeFiles';
import type { FakeServer, ServerSocket } from '@/sync/testing/fakeServer';

export const REQUEST_TIMEOUT_MS = 15_000;
export const RECONNECT_DELAY_MS = 1_000;

/** `name` is a socket event, or a method of `DrawingApi` or `ImageTransfer`. */
export type Message = { kind: 'request' | 'response' | 'event'; name: string };

export type NetworkConditions = {
    isOnline: boolean;
    /** Returns the delay of each delivery: none for a lost message, and two for a repeated one. */
    getDelays(message: Message): number[];
};

const copyJson = <Value>(value: Value): Value =>
    value === undefined ? value : JSON.parse(JSON.stringify(value));

/** Connects one app process to a fake server. */
export const createFakeNetwork = (
    server: FakeServer,
    clock: Clock,
    files: FakeFiles,
    conditions: NetworkConditions,
) => {
    const status = createStore<ConnectionStatus>({ isConnected: false, failureCount: 0 });
    const events = createEmitter<{ name: string; payload: unknown }>();
    const disconnections = createEmitter();
    const requests: { name: string; payload: unknown }[] = [];
    let userId: string | null = null;
    let socket: ServerSocket | null = null;
    let isKilled = false;
    let cancelReconnect = () => {};

    const deliverMessage = (message: Message, onDelivery: () => void) =>
        conditions.getDelays(message).forEach((delayMs) => {
            void waitForDelay(clock, delayMs).then(() => {
                if (conditions.isOnline && !isKilled) onDelivery();
            });
        });

    const sendRequest = <Payload, Result>(
        name: string,
        payload: Payload,
        handleRequest: (payload: Payload) => Result | Promise<Result>,
    ) =>
        new Promise<Result>((resolve, reject) => {
            if (!conditions.isOnline) throw new Error(`${name} needs a network`);
            requests.push({ name, payload });
            const settleWith = (settle: () => void) => () => {
                cancelTimeout();
                unsubscribe();
                settle();
            };
            const failRequest = settleWith(() => reject(new Error(`${name} got no response`)));
            const cancelTimeout = clock.startTimer(failRequest, REQUEST_TIMEOUT_MS);
            const unsubscribe = disconnections.subscribe(failRequest);
            const sendResponse = (settle: () => void) =>
                deliverMessage({ kind: 'response', name }, settleWith(settle));

            deliverMessage({ kind: 'request', name }, async () => {
                try {
                    const result = copyJson(await handleRequest(copyJson(payload)));
                    sendResponse(() => resolve(result));
                } catch (error) {
                    sendResponse(() => reject(error));
                }
            });
        });

    const closeSocket = (failureCount: number) => {
        if (socket) server.sockets.delete(socket);
        socket = null;
        cancelReconnect();
        if (userId) cancelReconnect = clock.startTimer(connectSocket, RECONNECT_DELAY_MS);
        status.setState({ isConnected: false, failureCount });
        disconnections.emit();
    };

    const connectSocket = () => {
        if (socket || !userId) return;
        if (!conditions.isOnline) return closeSocket(status.getState().failureCount + 1);
        const newSocket: ServerSocket = {
            userId,
            rooms: new Set(),
            emit: (name, payload) =>
                deliverMessage({ kind: 'event', name }, () => {
                    if (socket === newSocket) events.emit({ name, payload: copyJson(payload) });
                }),
            close: () => closeSocket(0),
        };
        socket = newSocket;
        server.sockets.add(socket);
        status.setState({ isConnected: true, failureCount: 0 });
    };

    const sendSocketRequest = async (name: string, payload: unknown) => {
        if (!socket) throw new Error(`${name} needs a connection`);
        const handlers = server.getSocketHandlers(socket);
        const handleRequest: (payload: never) => unknown = handlers[name as keyof typeof handlers];
        return (await sendRequest(name, payload as never, handleRequest)) as never;
    };

    const realtime: RealtimeConnection = {
        status,
        // A token is a user id, optionally followed by a colon and a version.
        setToken: (token) => {
            userId = token && token.split(':')[0];
            closeSocket(0);
            queueMicrotask(connectSocket);
        },
        reconnectSocket: () => queueMicrotask(connectSocket),
        sendRequest: sendSocketRequest,
        sendPresence: (update) => void sendSocketRequest('presence', update).catch(() => {}),
        subscribe: (name, listener) =>
            events.subscribe((event) => event.name === name && listener(event.payload as never)),
    };

    const createApiCall =
        (name: string) =>
        (...values: unknown[]) => {
            const call = server.getApi(userId!)[name as keyof DrawingApi];
            return sendRequest(name, values, (copies) => Reflect.apply(call, null, copies));
        };

    const ports: Pick<SyncPorts, 'realtime' | 'api' | 'imageTransfer'> = {
        realtime,
        api: Object.fromEntries(
            Object.keys(server.getApi('')).map((name) => [name, createApiCall(name)]),
        ) as DrawingApi,
        imageTransfer: {
            uploadImage: async (drawingId, path, onProgress) => {
                const imageUrl = await sendRequest('uploadImage', files.readText(path), (content) =>
                    server.storeImage(userId!, drawingId, content),
                );
                onProgress?.(1);
                return imageUrl;
            },
            downloadImage: async (imageUrl, path) => {
                const content = await sendRequest('downloadImage', imageUrl, () =>
                    server.readImage(userId!, imageUrl),
                );
                await files.writeText(path, content);
            },
        },
    };

    return {
        ports,
        /** Returns the payload of each request named `name`; for HTTP, the list of arguments. */
        getRequests: <Payload = unknown>(name: string) =>
            requests
                .filter((request) => request.name === name)
                .map(({ payload }) => payload as Payload),
        setOnline: (isOnline: boolean) => {
            conditions.isOnline = isOnline;
            if (isOnline) realtime.reconnectSocket();
            else closeSocket(1);
        },
        /** Stops all traffic without telling the client, whose process no longer runs. */
        kill: () => {
            isKilled = true;
            if (socket) server.sockets.delete(socket);
        },
    };
};
