import type { ConfigContext, ExpoConfig } from 'expo/config';

const DEFAULT_API_PORT = '5050';

/** The development variant installs beside the release and also runs in a browser. */
const createDevelopmentConfig = (config: ExpoConfig): ExpoConfig => ({
    ...config,
    name: `${config.name} Dev`,
    platforms: ['ios', 'android', 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
    web: { output: 'single', favicon: config.icon },
    extra: { ...config.extra, apiPort: process.env.API_PORT || DEFAULT_API_PORT },
});

const createReleaseConfig = (config: ExpoConfig): ExpoConfig => {
    const apiUrl = URL.parse(process.env.API_URL ?? '');
    if (apiUrl?.protocol !== 'https:' || apiUrl.href !== `${apiUrl.origin}/`) {
        throw new Error(
            'A release needs API_URL, an HTTPS address with no path such as ' +
                `https://api.example.com, but got "${process.env.API_URL ?? ''}". ` +
                'For a development build, set APP_VARIANT=development.',
        );
    }
    return {
        ...config,
        // Otherwise the release also claims the link in the development server's QR code.
        plugins: [...(config.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
        extra: { ...config.extra, apiUrl: apiUrl.origin },
    };
};

const createConfig = ({ config }: ConfigContext): ExpoConfig =>
    process.env.APP_VARIANT === 'development'
        ? createDevelopmentConfig(config as ExpoConfig)
        : createReleaseConfig(config as ExpoConfig);

export default createConfig;
