import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

// app.config.ts refuses to build a release without `apiUrl`.
const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

registerApp(createDeviceServices(apiUrl));
