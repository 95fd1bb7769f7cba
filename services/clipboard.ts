import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/services/types';

export const clipboard: ClipboardService = {
    copyText: async (text) => {
        await setStringAsync(text);
    },
};
