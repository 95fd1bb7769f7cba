import type { ConfigContext } from 'expo/config';

import createConfig from '@/app.config';
import appJson from '@/app.json';

const createConfigWith = (environment: Record<string, string>) => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
    return createConfig({ config: appJson.expo } as unknown as ConfigContext);
};

afterEach(() => jest.restoreAllMocks());

describe('release', () => {
    it('takes its API address from API_URL', () => {
        const { extra } = createConfigWith({ API_URL: 'https://api.example.com/' });

        expect(extra).toEqual({ apiUrl: 'https://api.example.com' });
    });

    it('leaves the development link scheme to the development variant', () => {
        const { plugins } = createConfigWith({ API_URL: 'https://api.example.com' });

        expect(plugins).toContainEqual(['expo-dev-client', { addGeneratedScheme: false }]);
    });

    it.each(['', 'api.example.com', 'http://api.example.com', 'https://example.com/api'])(
        'refuses the API_URL %p',
        (apiUrl) => {
            expect(() => createConfigWith({ API_URL: apiUrl })).toThrow('A release needs API_URL');
        },
    );
});

describe('development variant', () => {
    it('installs beside the release', () => {
        expect(createConfigWith({ APP_VARIANT: 'development' })).toMatchObject({
            ios: { bundleIdentifier: 'app.lineflock.dev' },
            android: { package: 'app.lineflock.dev' },
        });
    });

    it('takes the server port from API_PORT', () => {
        const { extra } = createConfigWith({ APP_VARIANT: 'development', API_PORT: '5055' });

        expect(extra).toEqual({ apiPort: '5055' });
    });
});
