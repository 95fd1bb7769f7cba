import { EventEmitter } from 'node:events';

import { NetworkError } from '@/api/errors';
import { createStore } from '@/engine/store';
import type { RealtimeConnection, RealtimeEvents, RealtimeRequests } from '@/sync/protocol/types';

/** A socket that stays disconnected until a test calls `setConnected(true)`. */
export const createFakeRealtime = () => {
    const status = createStore({ isConnected: false, failureCount: 0 });
    const events = new EventEmitter();
    const handlers = new Map<string, (payload: never) => unknown>([
        ['drawing:join', () => ({ sequenceNumber: 0 })],
        ['drawing:head', () => ({ sequenceNumber: 0 })],
        ['drawing:leave', () => null],
    ]);

    const connection: RealtimeConnection = {
        status,
        setToken: jest.fn(),
        reconnectSocket: jest.fn(),
        sendPresence: jest.fn(),
        subscribe: (name, listener) => {
            events.on(name, listener);
            return () => void events.off(name, listener);
        },
        sendRequest: async (name, payload) => {
            const handler = handlers.get(name);
            if (!handler || !status.getState().isConnected) {
                throw new NetworkError(`No acknowledgement for ${name}`);
            }
            return handler(payload as never) as never;
        },
    };

    return {
        ...connection,
        setConnected: (isConnected: boolean, failureCount = 0) =>
            status.setState({ isConnected, failureCount }),
        emitEvent: <Name extends keyof RealtimeEvents>(name: Name, payload: RealtimeEvents[Name]) =>
            void events.emit(name, payload),
        setHandler: <Name extends keyof RealtimeRequests>(
            name: Name,
            handler: (payload: RealtimeRequests[Name]['payload']) => unknown,
        ) => void handlers.set(name, handler),
    };
};

export type FakeRealtime = ReturnType<typeof createFakeRealtime>;
