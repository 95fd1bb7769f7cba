import { getDevelopmentApiUrl } from '@/dev/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiPort: '5055' } } }));

it.each([
    ['http://192.168.1.20:8081', 'http://192.168.1.20:5055'],
    ['http://localhost:8081/account', 'http://127.0.0.1:5055'],
])('finds the server from the Expo address %s', (expoUrl, expectedUrl) => {
    expect(getDevelopmentApiUrl(expoUrl)).toBe(expectedUrl);
});
