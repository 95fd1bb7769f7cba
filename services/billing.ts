import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { ApiClient } from '@/api/client';
import { getCurrentUser } from '@/api/queries/getCurrentUser';
import type { BillingService } from '@/services/types';

const SUBSCRIPTIONS_URL = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    default: 'https://play.google.com/store/account/subscriptions',
});

/** The app includes no billing library, so this service cannot take payment. */
export const createBilling = (api: ApiClient): BillingService => ({
    getStatus: async () => {
        const { isPro, proExpiresAt } = await getCurrentUser(api);
        return { isPro, proExpiresAt, monthlyPrice: null };
    },
    purchase: async () => ({ outcome: 'unavailable' }),
    restore: async () => ({ outcome: 'unavailable' }),
    manage: async () => {
        await openURL(SUBSCRIPTIONS_URL);
    },
});
