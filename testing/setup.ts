import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library installs Reanimated's mock, which resets shared values on render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@lodev09/react-native-true-sheet', () =>
    jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);

jest.mock('@/api/realtime/connection', () => ({
    createRealtimeConnection: jest.requireActual('@/testing/fakeRealtime').createFakeRealtime,
}));

setUpTests();
