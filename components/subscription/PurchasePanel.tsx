import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { getErrorMessageId } from '@/util/errorMessages';

import { useStoreTransaction } from '@/hooks/mutations/useStoreTransaction';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { SubscriptionStatus } from '@/services/types';

import Banner from '@/components/controls/Banner';
import TextButton from '@/components/controls/TextButton';

const OUTCOME_STYLES = {
    cancelled: { icon: Info, tone: 'info' },
    notFound: { icon: Info, tone: 'info' },
    expired: { icon: Info, tone: 'info' },
    pending: { icon: Hourglass, tone: 'warning' },
    unavailable: { icon: Store, tone: 'warning' },
    unconfirmed: { icon: CircleAlert, tone: 'warning' },
    failed: { icon: CircleAlert, tone: 'danger' },
} as const;

type PurchasePanelProps = { statusQuery: UseQueryResult<SubscriptionStatus> };

/** The purchase and restore buttons, under the result of the last attempt. */
const PurchasePanel = ({ statusQuery }: PurchasePanelProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const transaction = useStoreTransaction();
    const price = statusQuery.data?.monthlyPrice;
    const runningAction = transaction.isPending ? transaction.variables : null;

    const renderOutcome = (outcome: keyof typeof OUTCOME_STYLES): ReactElement => (
        <Banner {...OUTCOME_STYLES[outcome]} message={formatMessage(`pro.outcome.${outcome}`)} />
    );
    const renderError = (error: Error, onRetry?: () => void): ReactElement => (
        <Banner
            {...OUTCOME_STYLES.failed}
            message={formatMessage(getErrorMessageId(error))}
            action={onRetry && { label: formatMessage('common.tryAgain'), onPress: onRetry }}
        />
    );

    if (price === null) return renderOutcome('unavailable');
    if (price === undefined && statusQuery.failureReason) {
        return renderError(statusQuery.failureReason, () => void statusQuery.refetch());
    }

    return (
        <>
            {transaction.error && renderError(transaction.error)}
            {transaction.data && transaction.data !== 'success' && renderOutcome(transaction.data)}
            <TextButton
                isLarge
                label={formatMessage(price ? 'pro.purchase' : 'common.loading', {
                    price: price ?? '',
                })}
                isLoading={!price || runningAction === 'purchase'}
                isDisabled={transaction.isPending}
                onPress={() => transaction.mutate('purchase')}
            />
            <TextButton
                variant="link"
                label={formatMessage('pro.restore')}
                isLoading={runningAction === 'restore'}
                isDisabled={!price || transaction.isPending}
                onPress={() => transaction.mutate('restore')}
            />
        </>
    );
};

export default PurchasePanel;
