import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { files } from '@/services/files';
import type { SharingService } from '@/services/types';

export const sharing: SharingService = {
    shareSvgFile: async (path) => {
        await shareAsync(files.getUri(path), {
            mimeType: 'image/svg+xml',
            UTI: 'public.svg-image',
        });
    },

    shareText: async (text) => {
        await Share.share({ message: text });
    },
};
