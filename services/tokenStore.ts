import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '@/services/types';
import type { KeyValueStorage } from '@/sync/ports';

const KEYCHAIN_OPTIONS = { service: 'lineflock.session' };
const INSTALL_MARKER_KEY = 'install-marker';

/**
 * Keeps the session token in the keychain. Keychain items survive an iOS uninstall and `storage`
 * does not, so a token without the install marker belongs to an earlier installation.
 */
export const createTokenStore = (storage: KeyValueStorage): TokenStore => {
    const clearToken = async (): Promise<void> => {
        await resetGenericPassword(KEYCHAIN_OPTIONS);
    };

    return {
        clearToken,

        readToken: async () => {
            const entries = await storage.getMany([INSTALL_MARKER_KEY]);
            if (!entries[INSTALL_MARKER_KEY]) {
                await clearToken();
                return null;
            }
            const credentials = await getGenericPassword(KEYCHAIN_OPTIONS);
            return credentials ? credentials.password : null;
        },

        saveToken: async (token) => {
            await setGenericPassword('token', token, {
                ...KEYCHAIN_OPTIONS,
                accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            });
            await storage.setMany({ [INSTALL_MARKER_KEY]: 'true' });
        },
    };
};
