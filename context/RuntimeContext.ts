import { createContext } from 'react';

import type { AppRuntime } from '@/context/appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
RuntimeContext.displayName = 'RuntimeContext';
