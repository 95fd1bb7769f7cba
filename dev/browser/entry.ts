import { createAuthStore, type Member } from '@/context/authStore';
import { getDevelopmentApiUrl } from '@/dev/apiUrl';
import { loadBrowserFiles } from '@/dev/browser/files';
import { browserNetwork } from '@/dev/browser/network';
import { createBrowserSharing } from '@/dev/browser/sharing';
import { API_URL_KEY, INITIAL_SESSION_KEY } from '@/dev/browser/storageKeys';
import { browserTokenStore } from '@/dev/browser/tokenStore';
import { registerApp } from '@/registerApp';
import { clipboard } from '@/services/clipboard';
import { haptics } from '@/services/haptics';
import { generateId } from '@/services/ids';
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
        sharing: createBrowserSharing(files),
        clipboard,
        haptics,
        network: browserNetwork,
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
