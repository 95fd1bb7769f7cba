import type { TokenStore } from '@/services/types';

const TOKEN_KEY = 'lineflock.token';

export const browserTokenStore: TokenStore = {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
