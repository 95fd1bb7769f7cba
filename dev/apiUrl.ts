import Constants from 'expo-constants';

/** Returns the address of the development server, which runs on the same computer as Expo. */
export const getDevelopmentApiUrl = (expoUrl: string): string => {
    const { hostname } = new URL(expoUrl);
    // `localhost` can resolve to IPv6, and the development server listens on IPv4.
    const apiHostname = hostname === 'localhost' ? '127.0.0.1' : hostname;
    return `http://${apiHostname}:${Constants.expoConfig?.extra?.apiPort}`;
};
