import { router, type Href } from 'expo-router';

/** A screen that interrupts an action, which continues once the screen has closed. */
export type ScreenPrompt = {
    /** Opens the screen, unless it is open already. Resolves when it has closed. */
    openScreen: (href: Href) => Promise<void>;
    handleScreenClosed: () => void;
};

export const createScreenPrompt = (): ScreenPrompt => {
    let resolvers: (() => void)[] = [];

    return {
        openScreen: (href) =>
            new Promise((resolve) => {
                if (resolvers.length === 0) router.navigate(href);
                resolvers.push(resolve);
            }),

        handleScreenClosed: () => {
            resolvers.forEach((resolve) => resolve());
            resolvers = [];
        },
    };
};
