import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Member } from '@/context/authStore';
import { useRuntime } from '@/hooks/useRuntime';
import type { SubscriptionStatus } from '@/services/types';

export const SUBSCRIPTION_KEY = ['subscription'];

/** Also brings the plan of `useAuth`'s user up to date. */
export const useSubscriptionQuery = (user: Member): UseQueryResult<SubscriptionStatus> => {
    const { auth, billing } = useRuntime();

    return useQuery({
        queryKey: [...SUBSCRIPTION_KEY, user.id],
        queryFn: async ({ signal }) => {
            const status = await billing.getStatus();
            const { isPro, proExpiresAt } = status;
            if (!signal.aborted) await auth.updateUser({ ...user, isPro, proExpiresAt });
            return status;
        },
    });
};
