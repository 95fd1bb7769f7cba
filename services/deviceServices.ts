import { createBilling } from '@/services/billing';
import { clipboard } from '@/services/clipboard';
import { files, readFileBytes } from '@/services/files';
import { haptics } from '@/services/haptics';
import { generateId } from '@/services/ids';
import { createNetwork } from '@/services/network';
import { createPhotos } from '@/services/photos';
import { sharing } from '@/services/sharing';
import { drawingStorage, storage } from '@/services/storage';
import { createTokenStore } from '@/services/tokenStore';
import type { DeviceServices } from '@/services/types';

export const createDeviceServices = (apiUrl: string): DeviceServices => ({
    apiUrl,
    drawingStorage,
    storage,
    tokenStore: createTokenStore(storage),
    files,
    photos: createPhotos(readFileBytes),
    sharing,
    clipboard,
    haptics,
    network: createNetwork(apiUrl),
    createBilling,
    generateId,
});
