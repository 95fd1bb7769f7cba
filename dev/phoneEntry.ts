import Constants from 'expo-constants';

import { getDevelopmentApiUrl } from '@/dev/apiUrl';
import { createFakeBillingFactory } from '@/dev/billing.fake';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

const apiUrl = getDevelopmentApiUrl(`http://${Constants.expoConfig?.hostUri}`);
const services = createDeviceServices(apiUrl);

registerApp({
    ...services,
    createBilling: createFakeBillingFactory({
        ...services,
        readOutcome: () => process.env.EXPO_PUBLIC_FAKE_BILLING_OUTCOME,
    }),
});
