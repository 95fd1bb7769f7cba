import { randomUUID } from 'node:crypto';

import { createBilling } from '@/services/billing';
import type { DeviceServices, FileService, TokenStore } from '@/services/types';
import { createFakeFiles } from '@/sync/testing/fakeFiles';
import { createFakeStorage } from '@/sync/testing/fakeStorage';
import { createFakeHttpServer } from '@/testing/fakeHttpServer';

const createFakeTokenStore = (): TokenStore => {
    let savedToken: string | null = null;

    return {
        readToken: async () => savedToken,
        saveToken: async (token) => {
            savedToken = token;
        },
        clearToken: async () => {
            savedToken = null;
        },
    };
};

const createFakeFileService = (): FileService => {
    const files = createFakeFiles();

    return {
        ...files,
        getUri: (path) => `file:///documents/${path}`,
        writeBytes: (path, bytes) => files.writeText(path, Buffer.from(bytes).toString()),
        importFile: (sourceUri, path) => files.writeText(path, sourceUri),
        uploadFile: jest.fn(() => Promise.reject(new Error('uploadFile has no mocked result'))),
    };
};

export const createFakeServices = (overrides: Partial<DeviceServices> = {}): DeviceServices => ({
    apiUrl: 'https://api.example.com',
    drawingStorage: createFakeStorage(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    files: createFakeFileService(),
    photos: { pickPhoto: jest.fn(async () => null), openSystemSettings: jest.fn(async () => {}) },
    sharing: { shareSvgFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    haptics: { playFeedback: jest.fn() },
    network: createFakeHttpServer().network,
    createBilling,
    generateId: () => randomUUID(),
    ...overrides,
});
