import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/sync/ports';

// The package's default export is its legacy store, which Android caps at 6 MB.
export const drawingStorage: KeyValueStorage = createAsyncStorage('drawings');
export const storage: KeyValueStorage = createAsyncStorage('app');
