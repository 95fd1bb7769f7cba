import { useCallback } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';

/**
 * Returns a function that leads a guest through sign-in. It resolves with whether the user is
 * signed in, once they are back on the calling screen, so that the action can continue.
 */
export const useRequireSignIn = (): (() => Promise<boolean>) => {
    const formatMessage = useFormatMessage();
    const { auth, signInPrompt } = useRuntime();
    const { closeAllSheets } = useSheets();
    const { showToast } = useToast();

    return useCallback(async () => {
        const { status } = auth.getState();
        if (status === 'suspended') {
            showToast({ message: formatMessage('error.account_suspended'), tone: 'danger' });
        } else if (status !== 'signedIn') {
            await closeAllSheets();
            await signInPrompt.openScreen('/account/sign-in');
        }
        return auth.getState().status === 'signedIn';
    }, [auth, signInPrompt, closeAllSheets, showToast, formatMessage]);
};
