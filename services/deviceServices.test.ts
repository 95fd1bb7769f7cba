import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { version as getUuidVersion } from 'uuid';

import { createDeviceServices } from '@/services/deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-clipboard');
jest.mock('expo-crypto', () => ({
    getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-haptics');
jest.mock('expo-sharing');
jest.mock('react-native-keychain', () => ({}));

const services = createDeviceServices('https://api.example.com');

it('keeps drawings in a database of their own', async () => {
    await services.drawingStorage.setMany({ key: 'value' });

    expect(await services.storage.getAllKeys()).toEqual([]);
});

it('generates version 4 UUIDs without a global crypto', () => {
    expect(globalThis.crypto).toBeUndefined();
    expect(getUuidVersion(services.generateId())).toBe(4);
});

it('shares a file with the SVG type of both platforms', async () => {
    await services.sharing.shareSvgFile('exports/Harbor.svg');

    expect(shareAsync).toHaveBeenCalledWith(services.files.getUri('exports/Harbor.svg'), {
        mimeType: 'image/svg+xml',
        UTI: 'public.svg-image',
    });
});

it('shares text through the share sheet', async () => {
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

    await services.sharing.shareText('lineflock://join/K7M2QX');

    expect(share).toHaveBeenCalledWith({ message: 'lineflock://join/K7M2QX' });
});

it('copies text to the clipboard', async () => {
    await services.clipboard.copyText('K7M2QX');

    expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

it('plays a light impact for the compass reset', () => {
    services.haptics.playFeedback('compassReset');

    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});
