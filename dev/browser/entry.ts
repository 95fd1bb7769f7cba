import '@/dev/browser/preview.css';

import { createAuthStore, type Member } from '@/context/authStore';
import { getDevelopmentApiUrl } from '@/dev/apiUrl';
import { createFakeBillingFactory } from '@/dev/billing.fake';
import { loadBrowserFiles } from '@/dev/browser/files';
import { browserNetwork } from '@/dev/browser/network';
import { createBrowserSharing } from '@/dev/browser/sharing';
import { API_URL_KEY, BILLING_OUTCOME_KEY, INITIAL_SESSION_KEY } from '@/dev/browser/storageKeys';
import { browserTokenStore } from '@/dev/browser/tokenStore';
import { registerApp } from '@/registerApp';
import { clipboard } from '@/services/clipboard';
import { haptics } from '@/services/haptics';
import { generateId } from '@/services/ids';
import { createPhotos } from '@/services/photos';
import { drawingStorage, storage } from '@/services/storage';
import type { DeviceServices } from '@/services/types';

const loadBrowserServices = async (): Promise<DeviceServices> => {
    const files = await loadBrowserFiles();

    return {
        apiUrl: localStorage.getItem(API_URL_KEY) ?? getDevelopmentApiUrl(location.href),
        drawingStorage,
        storage,
        tokenStore: browserTokenStore,
        files,
        photos: createPhotos(async (uri) => (await fetch(uri)).bytes()),
        sharing: createBrowserSharing(files),
        clipboard,
        haptics,
        network: browserNetwork,
        createBilling: createFakeBillingFactory({
            storage,
            generateId,
            readOutcome: () => localStorage.getItem(BILLING_OUTCOME_KEY),
        }),
        generateId,
    };
};

const saveInitialSession = async (services: DeviceServices): Promise<void> => {
    const sessionJson = localStorage.getItem(INITIAL_SESSION_KEY);
    if (sessionJson === null) return;

    const { token, user } = JSON.parse(sessionJson) as { token: string; user: Member };
    await createAuthStore(services).startSession(token, user);
    localStorage.removeItem(INITIAL_SESSION_KEY);
};

const startPreview = async (): Promise<void> => {
    const services = await loadBrowserServices();
    await saveInitialSession(services);
    registerApp(services);
};

void startPreview();
