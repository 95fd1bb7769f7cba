import { createContext } from 'react';

import type { DeviceServices } from '@/services/types';

export const ServicesContext = createContext<DeviceServices | null>(null);
ServicesContext.displayName = 'ServicesContext';
