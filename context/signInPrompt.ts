import { router } from 'expo-router';

export type SignInPrompt = {
    /** Opens the Sign-in screen, unless it is open already. Resolves when it has closed. */
    openScreen: () => Promise<void>;
    handleScreenClosed: () => void;
};

export const createSignInPrompt = (): SignInPrompt => {
    let resolvers: (() => void)[] = [];

    return {
        openScreen: () =>
            new Promise((resolve) => {
                if (resolvers.length === 0) router.navigate('/account/sign-in');
                resolvers.push(resolve);
            }),

        handleScreenClosed: () => {
            resolvers.forEach((resolve) => resolve());
            resolvers = [];
        },
    };
};
