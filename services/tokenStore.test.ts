import * as Keychain from 'react-native-keychain';

import { createTokenStore } from '@/services/tokenStore';
import { createFakeStorage } from '@/sync/testing/fakeStorage';

jest.mock('react-native-keychain', () => {
    let credentials: { password: string } | false = false;

    return {
        ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
        getGenericPassword: async () => credentials,
        setGenericPassword: jest.fn(async (_, password) => (credentials = { password })),
        resetGenericPassword: async () => (credentials = false),
    };
});

const saveToken = async () => {
    const storage = createFakeStorage();
    await createTokenStore(storage).saveToken('token');
    return storage;
};

it('reads the token at the next launch', async () => {
    const storage = await saveToken();

    expect(await createTokenStore(storage).readToken()).toBe('token');
});

it('has no token after clearing it', async () => {
    const tokenStore = createTokenStore(await saveToken());

    await tokenStore.clearToken();

    expect(await tokenStore.readToken()).toBeNull();
});

it('erases the token of an earlier installation', async () => {
    await saveToken();

    expect(await createTokenStore(createFakeStorage()).readToken()).toBeNull();
    expect(await Keychain.getGenericPassword()).toBe(false);
});

it('keeps the token on this device only', async () => {
    await saveToken();

    expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2]).toMatchObject({
        accessible: 'ThisDeviceOnly',
    });
});
