import { AppState } from 'react-native';

import { PERSISTED_QUERY_OPTIONS } from '@/context/queryCache';
import { getRoomQueryKey } from '@/context/roomQueries';
import { buildMember } from '@/testing/builders';
import { createErrorHandler } from '@/testing/fakeHttpServer';
import { createFakeServices } from '@/testing/fakeServices';
import { startApp } from '@/testing/renderApp';

const PERSIST_THROTTLE_MS = 1000;
const member = buildMember();
const queryKey = ['example'];

const startWithCachedQuery = async () => {
    const app = await startApp({ member });
    await app.queryClient.fetchQuery({
        queryKey,
        queryFn: () => 'data',
        ...PERSISTED_QUERY_OPTIONS,
    });
    await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);
    return app;
};

describe('query cache', () => {
    it('is restored at the next launch', async () => {
        const { services } = await startWithCachedQuery();

        const { queryClient } = await startApp({ services });

        expect(queryClient.getQueryData(queryKey)).toBe('data');
    });

    it('is hidden from the next account', async () => {
        const { auth, queryClient } = await startWithCachedQuery();

        await auth.startSession('other-token', buildMember());

        expect(queryClient.getQueryData(queryKey)).toBeUndefined();
    });

    it('is erased from storage at sign-out', async () => {
        const { auth, services } = await startWithCachedQuery();
        const cacheKey = `query-cache:${member.id}`;
        expect(await services.storage.getAllKeys()).toContain(cacheKey);

        await auth.endSession();
        await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);

        expect(await services.storage.getAllKeys()).not.toContain(cacheKey);
    });
});

describe('room cache', () => {
    const getMessagesKey = (index: number) => getRoomQueryKey(`drawing-${index}`, 'messages');

    /** Caches one history after another, each of its own drawing, and starts the app again. */
    const restartWithHistories = async (...histories: string[]) => {
        const { queryClient, services } = await startApp({ member });
        for (const [index, history] of histories.entries()) {
            queryClient.setQueryData(getMessagesKey(index), history);
            await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);
        }
        return startApp({ services });
    };

    it('is restored at the next launch as data to fetch again', async () => {
        const { queryClient } = await restartWithHistories('history');

        expect(queryClient.getQueryState(getMessagesKey(0))).toMatchObject({
            data: 'history',
            isInvalidated: true,
        });
    });

    it('drops the oldest data when it is full', async () => {
        const { queryClient } = await restartWithHistories(
            '絵'.repeat(60_000),
            '画'.repeat(60_000),
        );

        expect(queryClient.getQueryData(getMessagesKey(0))).toBeUndefined();
        expect(queryClient.getQueryData(getMessagesKey(1))).toHaveLength(60_000);
    });

    it('is erased from storage at sign-out', async () => {
        const { auth, services } = await restartWithHistories('history');

        await auth.endSession();
        await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS);

        expect(await services.storage.getAllKeys()).not.toContain(`room-cache:${member.id}`);
    });
});

describe('session', () => {
    it('ignores a 401 for a token that has been replaced', async () => {
        const handlers = { 'GET /me': createErrorHandler(401, 'unauthorized') };
        const { auth, createTokenClient } = await startApp({ member, handlers });

        await expect(createTokenClient('old-token').GET('/me')).rejects.toThrow();

        expect(auth.getState().status).toBe('signedIn');
    });

    it('starts as a guest when the keychain cannot be read', async () => {
        const { tokenStore } = createFakeServices();
        jest.spyOn(tokenStore, 'readToken').mockRejectedValue(new Error('Decryption failed'));

        const { auth } = await startApp({ member, services: { tokenStore } });

        expect(auth.getState().status).toBe('guest');
    });
});

describe('socket', () => {
    it('reconnects when the network returns', async () => {
        const { server, realtime } = await startApp({ member });
        server.setOnline(false);
        jest.mocked(realtime.reconnectSocket).mockClear();

        server.setOnline(true);

        expect(realtime.reconnectSocket).toHaveBeenCalledTimes(1);
    });

    it('reconnects when the app returns to the foreground', async () => {
        const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
        const { realtime } = await startApp({ member });
        jest.mocked(realtime.reconnectSocket).mockClear();

        addEventListener.mock.calls.forEach(([, listener]) => listener('active' as never));

        expect(realtime.reconnectSocket).toHaveBeenCalledTimes(1);
    });
});
