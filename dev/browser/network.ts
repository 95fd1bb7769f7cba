import type { NetworkService } from '@/services/types';

export const browserNetwork: NetworkService = {
    fetch: (request, init) => fetch(request, init),

    subscribe: (listener) => {
        const reportStatus = (): void => listener(navigator.onLine);
        reportStatus();
        window.addEventListener('online', reportStatus);
        window.addEventListener('offline', reportStatus);

        return () => {
            window.removeEventListener('online', reportStatus);
            window.removeEventListener('offline', reportStatus);
        };
    },
};
