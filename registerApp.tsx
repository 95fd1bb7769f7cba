import { registerRootComponent } from 'expo';

import AppProviders from '@/context/AppProviders';
import { startAppRuntime } from '@/context/appRuntime';
import type { DeviceServices } from '@/services/types';

import RouterRoot from '@/components/layout/RouterRoot';

export const registerApp = (services: DeviceServices): void => {
    const runtime = startAppRuntime(services);

    registerRootComponent(() => (
        <AppProviders runtime={runtime}>
            <RouterRoot />
        </AppProviders>
    ));
};
