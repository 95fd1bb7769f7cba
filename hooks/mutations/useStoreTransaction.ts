import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { redeemReceipt } from '@/api/actions/redeemReceipt';
import { isTransientError } from '@/api/errors';
import { CURRENT_USER_KEY } from '@/hooks/queries/useCurrentUserQuery';
import { SUBSCRIPTION_KEY } from '@/hooks/queries/useSubscriptionQuery';
import { useRuntime } from '@/hooks/useRuntime';
import type { BillingResult } from '@/services/types';

export type StoreAction = 'purchase' | 'restore';

/** `unconfirmed`: the store has a purchase, and its receipt did not reach the server. */
export type TransactionOutcome = BillingResult['outcome'] | 'expired' | 'unconfirmed';

/** Buys or restores Pro in the store, and passes the receipt to the server. */
export const useStoreTransaction = (): UseMutationResult<
    TransactionOutcome,
    Error,
    StoreAction
> => {
    const { api, auth, billing, queryClient } = useRuntime();

    const activatePro = async (receipt: string): Promise<TransactionOutcome> => {
        const user = await redeemReceipt(api, receipt);
        // Returning from the store's dialog refetches the plan, and that response is now outdated.
        await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_KEY });
        await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
        await auth.updateUser(user);
        return user.isPro ? 'success' : 'expired';
    };

    return useMutation({
        mutationFn: async (action) => {
            const result = await billing[action]();
            if (result.outcome !== 'success') return result.outcome;
            try {
                return await activatePro(result.receipt);
            } catch (error) {
                if (isTransientError(error)) return 'unconfirmed';
                throw error;
            }
        },
    });
};
