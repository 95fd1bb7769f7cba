import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/types';

export const createNetwork = (apiUrl: string): NetworkService => {
    // NetInfo probes a Google URL unless it is configured before its first listener.
    configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityMethod: 'HEAD',
        useNativeReachability: false,
    });

    return {
        fetch: (request, init) => fetch(request, init),
        subscribe: (listener) =>
            addEventListener(({ isConnected, isInternetReachable }) =>
                // `null` means not known yet.
                listener(isConnected !== false && isInternetReachable !== false),
            ),
    };
};
