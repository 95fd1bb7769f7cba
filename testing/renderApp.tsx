import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import * as rootLayout from '@/app/_layout';
import AppProviders from '@/context/AppProviders';
import { startAppRuntime } from '@/context/appRuntime';
import { createAuthStore, type Member } from '@/context/authStore';
import type { ReadonlyStore } from '@/engine/store';
import type { DeviceServices } from '@/services/types';
import { buildLayers, buildRemoteDrawing } from '@/testing/builders';
import { createFakeHttpServer, type RouteHandler } from '@/testing/fakeHttpServer';
import type { FakeRealtime } from '@/testing/fakeRealtime';
import { createFakeServices } from '@/testing/fakeServices';
import { advanceTime } from '@/testing/timers';

export const TEST_TOKEN = 'test-token';

type AppOptions = {
    /** The signed-in user. By default the app starts as a guest. */
    member?: Member;
    handlers?: Record<string, RouteHandler>;
    services?: Partial<DeviceServices>;
};

const waitForState = async <State,>(
    store: ReadonlyStore<State>,
    isExpected: (state: State) => boolean,
) => {
    while (!isExpected(store.getState())) await jest.advanceTimersByTimeAsync(1);
};

/** Starts the app's runtime on fake services and fake timers, without rendering anything yet. */
export const startApp = async ({ member, handlers, services: overrides }: AppOptions = {}) => {
    jest.useFakeTimers();
    const server = createFakeHttpServer(handlers);
    const services = createFakeServices({ network: server.network, ...overrides });
    if (member) await createAuthStore(services).startSession(TEST_TOKEN, member);

    const runtime = startAppRuntime(services);
    const { library } = runtime;
    await waitForState(library.state, ({ phase }) => phase !== 'loading');

    const renderRoutes = async (routes: Parameters<typeof renderRouter>[0], initialUrl: string) => {
        const Providers = ({ children }: PropsWithChildren) => (
            <AppProviders runtime={runtime}>{children}</AppProviders>
        );
        const { getPathname } = await renderRouter(routes, { initialUrl, wrapper: Providers });
        await advanceTime(0);
        return { getPathname };
    };

    return {
        ...runtime,
        realtime: runtime.realtime as FakeRealtime,
        server,
        user: userEvent.setup(),
        /** Renders the real screens, starting at `url`. */
        renderUrl: (url: string) => renderRoutes('./app', url),
        /** Renders `element` as the only screen, with every provider and the sheet host. */
        renderElement: (element: ReactElement) =>
            renderRoutes(
                { _layout: { ...rootLayout, unstable_settings: {} }, index: () => element },
                '/',
            ),
        /** Resolves with the drawing's id. */
        addOfflineDrawing: async (title = 'Sketch') =>
            act(() => library.createOfflineDrawing({ title, layers: buildLayers() })),
        addOnlineDrawing: async (fields: Partial<Schemas['Drawing']> = {}) => {
            const drawing = buildRemoteDrawing(fields);
            await act(() => library.recordOnlineDrawing(drawing));
            return drawing;
        },
    };
};

/** Starts the app and renders the screen at `url`. */
export const renderApp = async (url = '/', options: AppOptions = {}) => {
    const app = await startApp(options);
    return { ...app, ...(await app.renderUrl(url)) };
};
