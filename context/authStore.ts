import type { Schemas } from '@/api/types';
import { createStore, type ReadonlyStore } from '@/engine/store';
import type { DeviceServices } from '@/services/types';

const USER_KEY = 'current-user';

/** A user who has finished sign-in, which includes choosing a username. */
export type Member = Schemas['User'] & { username: string };

export const hasUsername = (user: Schemas['User']): user is Member => user.username !== null;

export type AuthState = Readonly<{
    /**
     * An `expired` or `suspended` member stays the current user, so that their drawings and queued
     * edits remain available until they sign in again or sign out.
     */
    status: 'loading' | 'guest' | 'signedIn' | 'expired' | 'suspended';
    user: Member | null;
    token: string | null;
}>;

export type AuthStore = ReadonlyStore<AuthState> & {
    restoreSession: () => Promise<void>;
    startSession: (token: string, user: Member) => Promise<void>;
    endSession: () => Promise<void>;
    /** Stores a newer version of the current user. Any other user is ignored. */
    updateUser: (user: Schemas['User']) => Promise<void>;
    /** Records the server's refusal of `token`, unless a newer token has replaced it. */
    rejectToken: (token: string | null, errorCode: string) => void;
};

const GUEST_STATE: AuthState = { status: 'guest', user: null, token: null };

const createMemberState = (token: string | null, user: Member): AuthState => ({
    status: user.isSuspended ? 'suspended' : 'signedIn',
    token,
    user,
});

export const createAuthStore = ({
    storage,
    tokenStore,
}: Pick<DeviceServices, 'storage' | 'tokenStore'>): AuthStore => {
    const { getState, setState, subscribe } = createStore<AuthState>({
        ...GUEST_STATE,
        status: 'loading',
    });

    const saveUser = (user: Member): Promise<void> =>
        storage.setMany({ [USER_KEY]: JSON.stringify(user) });

    const readSavedState = async (): Promise<AuthState> => {
        const token = await tokenStore.readToken();
        const { [USER_KEY]: userJson } = await storage.getMany([USER_KEY]);
        if (!token || !userJson) return GUEST_STATE;
        return createMemberState(token, JSON.parse(userJson) as Member);
    };

    return {
        getState,
        subscribe,

        restoreSession: async () => {
            // An unreadable keychain item costs a new sign-in, not access to offline drawings.
            setState(await readSavedState().catch(() => GUEST_STATE));
        },

        startSession: async (token, user) => {
            // In this order, an interruption never pairs one account's user with another's token.
            await tokenStore.clearToken();
            await saveUser(user);
            await tokenStore.saveToken(token);
            setState(createMemberState(token, user));
        },

        endSession: async () => {
            await tokenStore.clearToken();
            setState(GUEST_STATE);
            await storage.removeMany([USER_KEY]);
        },

        updateUser: async (user) => {
            const state = getState();
            const isCurrentUser = state.status !== 'expired' && user.id === state.user?.id;
            if (!isCurrentUser || !hasUsername(user)) return;
            setState(createMemberState(state.token, user));
            await saveUser(user);
        },

        rejectToken: (token, errorCode) => {
            const state = getState();
            if (token === null || token !== state.token) return;
            setState({
                ...state,
                status: errorCode === 'account_suspended' ? 'suspended' : 'expired',
            });
        },
    };
};
