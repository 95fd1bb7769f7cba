import { io, type Socket } from 'socket.io-client';

import { NetworkError } from '@/api/errors';
import { createStore } from '@/engine/store';
import { createEmitter } from '@/sync/emitter';
import type { ConnectionStatus, RealtimeConnection, RealtimeEvents } from '@/sync/protocol/types';
import { getBackoffMs } from '@/sync/scheduling/retryLoop';
import { ServerError, type ServerErrorBody } from '@/sync/serverError';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

const SOCKET_OPTIONS = {
    transports: ['websocket'],
    forceNew: true,
    timeout: 10_000,
    reconnectionDelay: 500,
    reconnectionDelayMax: 10_000,
};

export type RealtimeOptions = {
    url: string;
    /** Called when the server refuses the token. Only `reconnect` or a new token connects again. */
    onUnauthorized: (code: 'unauthorized' | 'account_suspended') => void;
};

type HandshakeError = Error & { data?: { error?: ServerErrorBody } };

export const createRealtimeConnection = ({
    url,
    onUnauthorized,
}: RealtimeOptions): RealtimeConnection => {
    const status = createStore<ConnectionStatus>({ isConnected: false, failureCount: 0 });
    const events = createEmitter<{ name: string; payload: unknown }>();
    let socket: Socket | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let receivedMessageCount = 0;

    const restartSocket = (): void => {
        clearTimeout(retryTimer);
        socket?.disconnect().connect();
    };

    /** Socket.IO does not reconnect after the server has refused or closed the socket. */
    const scheduleRestart = (): void => {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(restartSocket, getBackoffMs(status.getState().failureCount + 1));
    };

    const handleConnectError = ({ data }: HandshakeError): void => {
        status.setState({ isConnected: false, failureCount: status.getState().failureCount + 1 });
        const code = data?.error?.code;
        if (code === 'unauthorized' || code === 'account_suspended') onUnauthorized(code);
        else if (!socket?.active) scheduleRestart();
    };

    const handleDisconnect = (reason: Socket.DisconnectReason): void => {
        status.setState({ isConnected: false, failureCount: 0 });
        if (reason === 'io server disconnect') scheduleRestart();
    };

    const openSocket = (token: string): Socket => {
        // Socket.IO would read the path of `url` as a namespace.
        const { origin, pathname } = new URL(`${url}/socket.io`);
        return io(origin, { ...SOCKET_OPTIONS, path: pathname, auth: { token } })
            .on('connect', () => status.setState({ isConnected: true, failureCount: 0 }))
            .on('connect_error', handleConnectError)
            .on('disconnect', handleDisconnect)
            .onAny((name, payload) => {
                receivedMessageCount += 1;
                events.emit({ name, payload });
            });
    };

    return {
        status,
        setToken: (token) => {
            clearTimeout(retryTimer);
            // A new socket cannot send a packet that was buffered under the previous token.
            socket?.off().offAny().disconnect();
            socket = token === null ? null : openSocket(token);
            status.setState({ isConnected: false, failureCount: 0 });
        },
        reconnectSocket: () => {
            if (!socket?.connected) restartSocket();
        },
        sendRequest: async (name, payload) => {
            const requestSocket = socket;
            if (!requestSocket?.connected) throw new NetworkError(`${name} needs a connection`);

            const messageCountAtStart = receivedMessageCount;
            const response = await requestSocket
                .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
                .emitWithAck(name, payload)
                .catch((cause) => {
                    // After a change of network, a dead socket looks connected until its next ping.
                    const isSilent = receivedMessageCount === messageCountAtStart;
                    if (isSilent && requestSocket.connected) restartSocket();
                    throw new NetworkError(`${name} was not acknowledged`, { cause });
                });
            receivedMessageCount += 1;
            if (response?.error) throw new ServerError(response.error);
            return response;
        },
        sendPresence: (update) => {
            if (socket?.connected) socket.volatile.emit('presence', update);
        },
        subscribe: (name, listener) =>
            events.subscribe((event) => {
                if (event.name === name) listener(event.payload as RealtimeEvents[typeof name]);
            }),
    };
};
