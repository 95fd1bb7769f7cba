import Constants from 'expo-constants';

import { getDevelopmentApiUrl } from '@/dev/apiUrl';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

const apiUrl = getDevelopmentApiUrl(`http://${Constants.expoConfig?.hostUri}`);

registerApp(createDeviceServices(apiUrl));
