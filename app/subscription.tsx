import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/util/navigation';

import type { Member } from '@/context/authStore';
import { useSubscriptionQuery } from '@/hooks/queries/useSubscriptionQuery';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

import ProIllustration from '@/assets/art/pro.svg';
import EmptyState from '@/components/layout/EmptyState';
import StackPage from '@/components/layout/StackPage';
import PlanRows from '@/components/subscription/PlanRows';
import ProBenefits from '@/components/subscription/ProBenefits';
import PurchasePanel from '@/components/subscription/PurchasePanel';

const LIMIT_CODES = ['drawing_limit_exceeded', 'image_limit_exceeded', 'pro_required'] as const;

type PlanPageProps = {
    user: Member;
    /** Makes the screen the Paywall, which returns to the interrupted action once Pro is active. */
    limitCode?: (typeof LIMIT_CODES)[number];
};

const PlanPage = ({ user, limitCode }: PlanPageProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { showToast } = useToast();
    const statusQuery = useSubscriptionQuery(user);

    const handleUpgradeComplete = useEffectEvent(() => {
        showToast({ message: formatMessage('pro.welcome') });
        navigateBack();
    });
    const isUpgradeComplete = limitCode !== undefined && user.isPro;
    useEffect(() => {
        if (isUpgradeComplete) handleUpgradeComplete();
    }, [isUpgradeComplete]);

    return (
        <StackPage
            title={formatMessage(limitCode ? 'pro.name' : 'account.subscription')}
            footer={!user.isPro && <PurchasePanel statusQuery={statusQuery} />}
        >
            <View>
                <EmptyState
                    illustration={ProIllustration}
                    title={formatMessage(user.isPro ? 'pro.activeTitle' : 'pro.offerTitle')}
                    message={formatMessage(
                        user.isPro ? 'pro.activeMessage' : `pro.offer.${limitCode ?? 'general'}`,
                    )}
                />
            </View>
            {user.isPro && <PlanRows user={user} />}
            <ProBenefits />
            {!user.isPro && <PlanRows user={user} />}
        </StackPage>
    );
};

const SubscriptionPage = (): ReactElement => {
    const { code } = useLocalSearchParams<{ code?: string }>();
    const { paywallPrompt } = useRuntime();
    const { user } = useAuth();

    useEffect(() => paywallPrompt.handleScreenClosed, [paywallPrompt]);

    if (!user) return <Redirect href="/account" />;
    return <PlanPage user={user} limitCode={LIMIT_CODES.find((limitCode) => limitCode === code)} />;
};

export default SubscriptionPage;
