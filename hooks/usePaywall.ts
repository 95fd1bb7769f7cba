import { useMemo } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { ServerError } from '@/sync/serverError';

const PAYMENT_REQUIRED_STATUS = 402;

export type Paywall = {
    /** Opens the Paywall for the `code` of a 402 error. Resolves with whether the user has Pro. */
    requirePro: (code: string) => Promise<boolean>;
    /** Repeats `runAction` after a 402 error once the user has Pro. Null means they declined. */
    runWithPaywall: <Result>(runAction: () => Promise<Result>) => Promise<Result | null>;
};

export const usePaywall = (): Paywall => {
    const { auth, paywallPrompt } = useRuntime();
    const { closeAllSheets } = useSheets();

    return useMemo(() => {
        const requirePro: Paywall['requirePro'] = async (code) => {
            const { user } = auth.getState();
            // The server's refusal is newer than the saved plan, which may have lapsed.
            if (user?.isPro) await auth.updateUser({ ...user, isPro: false });
            await closeAllSheets();
            await paywallPrompt.openScreen({ pathname: '/subscription', params: { code } });
            return auth.getState().user?.isPro ?? false;
        };

        const runWithPaywall: Paywall['runWithPaywall'] = async (runAction) => {
            try {
                return await runAction();
            } catch (error) {
                const isPlanLimit =
                    error instanceof ServerError && error.status === PAYMENT_REQUIRED_STATUS;
                if (!isPlanLimit) throw error;
                return (await requirePro(error.code)) ? runAction() : null;
            }
        };

        return { requirePro, runWithPaywall };
    }, [auth, paywallPrompt, closeAllSheets]);
};
