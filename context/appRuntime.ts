import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApiClient, type ApiClient } from '@/api/client';
import type { ApiConnection } from '@/api/connection';
import { createImageTransfer } from '@/api/imageTransfer';
import { createPaletteApi } from '@/api/paletteApi';
import { createRealtimeConnection } from '@/api/realtime/connection';
import { createDrawingApi } from '@/api/realtime/drawingApi';
import { systemClock } from '@/api/realtime/systemClock';
import { createAuthStore, type AuthStore } from '@/context/authStore';
import { createPreferenceStore, type PreferenceStore } from '@/context/preferenceStore';
import { createQueryClient, persistUserQueries } from '@/context/queryCache';
import { subscribeToRoomEvents } from '@/context/roomQueries';
import { createScreenPrompt, type ScreenPrompt } from '@/context/screenPrompt';
import type { BillingService, DeviceServices } from '@/services/types';
import { createDrawingLibrary } from '@/sync/library/drawingLibrary';
import type { DrawingLibrary } from '@/sync/library/types';
import { createPaletteLibrary } from '@/sync/palettes/paletteLibrary';
import type { PaletteLibrary } from '@/sync/palettes/types';
import type { RealtimeConnection } from '@/sync/protocol/types';
import { ignoreError } from '@/sync/scheduling/tasks';
import { serializeWrites } from '@/sync/storage/rows';

const LONG_TIMEOUT_MS = 120_000;

/** The app's long-lived objects. They live outside React, so a render error loses no work. */
export type AppRuntime = {
    services: DeviceServices;
    auth: AuthStore;
    /** Sends the current user's token. */
    api: ApiClient;
    /** Like `api`, for a call whose work on the server grows with the size of a drawing. */
    longTimeoutApi: ApiClient;
    /** Creates a client for a token that is not the current one, as during sign-in and sign-out. */
    createTokenClient: (token: string | null) => ApiClient;
    realtime: RealtimeConnection;
    library: DrawingLibrary;
    palettes: PaletteLibrary;
    preferences: PreferenceStore;
    queryClient: QueryClient;
    billing: BillingService;
    signInPrompt: ScreenPrompt;
    paywallPrompt: ScreenPrompt;
};

/** Switches the drawings and the query cache in the same tick as the token that requests use. */
const subscribeToAccountChanges = ({
    services,
    auth,
    library,
    palettes,
    queryClient,
}: AppRuntime): void => {
    let previousState = auth.getState();
    let eraseUserQueries: (() => void) | null = null;

    auth.subscribe(() => {
        const { status, token, user } = previousState;
        const state = auth.getState();
        previousState = state;
        if (status !== 'loading' && token === state.token) return;

        void library.setCurrentUser(
            state.user && state.token ? { id: state.user.id, token: state.token } : null,
        );
        palettes.setCurrentUser(state.user?.id ?? null);
        if (user?.id === state.user?.id) {
            void queryClient.invalidateQueries();
            return;
        }
        eraseUserQueries?.();
        void queryClient.resetQueries();
        eraseUserQueries =
            state.user && persistUserQueries(queryClient, services.storage, state.user.id);
    });
};

const subscribeToDeviceChanges = ({ services, realtime, palettes }: AppRuntime): void => {
    const resumeSync = (): void => {
        realtime.reconnectSocket();
        palettes.refreshPalettes().catch(ignoreError);
    };

    services.network.subscribe((isOnline) => {
        onlineManager.setOnline(isOnline);
        if (isOnline) resumeSync();
    });

    AppState.addEventListener('change', (appState) => {
        const isActive = appState === 'active';
        focusManager.setFocused(isActive);
        // The socket's backoff timer does not run in the background.
        if (isActive) resumeSync();
    });
};

export const startAppRuntime = (deviceServices: DeviceServices): AppRuntime => {
    const services = { ...deviceServices, storage: serializeWrites(deviceServices.storage) };
    const auth = createAuthStore(services);
    const connection: ApiConnection = {
        baseUrl: services.apiUrl,
        fetch: services.network.fetch,
        getToken: () => auth.getState().token,
        onTokenRejected: (token, { code }) => auth.rejectToken(token, code),
    };
    const api = createApiClient(connection);
    const realtime = createRealtimeConnection({
        url: services.apiUrl,
        onUnauthorized: (code) => auth.rejectToken(connection.getToken(), code),
    });
    const library = createDrawingLibrary({
        storage: services.drawingStorage,
        files: services.files,
        generateId: services.generateId,
        imageTransfer: createImageTransfer(connection, services.files),
        api: createDrawingApi(api),
        clock: systemClock,
        realtime,
    });

    const runtime: AppRuntime = {
        services,
        auth,
        api,
        longTimeoutApi: createApiClient({ ...connection, responseTimeoutMs: LONG_TIMEOUT_MS }),
        createTokenClient: (token) => createApiClient({ ...connection, getToken: () => token }),
        realtime,
        library,
        palettes: createPaletteLibrary({
            storage: services.storage,
            api: createPaletteApi(api),
            clock: systemClock,
        }),
        preferences: createPreferenceStore(services.storage),
        queryClient: createQueryClient(),
        billing: services.createBilling(api),
        signInPrompt: createScreenPrompt(),
        paywallPrompt: createScreenPrompt(),
    };
    subscribeToAccountChanges(runtime);
    subscribeToDeviceChanges(runtime);
    subscribeToRoomEvents(realtime, runtime.queryClient);
    void auth.restoreSession();
    return runtime;
};
