import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from '@/services/network';

jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const API_URL = 'https://api.example.com';

it('probes our own server', () => {
    createNetwork(API_URL);

    expect(configure).toHaveBeenLastCalledWith(
        expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
    );
});

it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as online: %p', (state, isOnline) => {
    const listener = jest.fn();
    createNetwork(API_URL).subscribe(listener);

    jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(isOnline);
});
