import type { ReactElement } from 'react';

import OfflineIllustration from '@/assets/art/offline.svg';
import ErrorIllustration from '@/assets/art/error.svg';
import { getErrorMessageId } from '@/util/errorMessages';

import { NetworkError } from '@/api/errors';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';

type ErrorStateProps = {
    error: unknown;
    onRetry?: () => void;
};

const ErrorState = ({ error, onRetry }: ErrorStateProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const isOffline = error instanceof NetworkError;

    return (
        <EmptyState
            illustration={isOffline ? OfflineIllustration : ErrorIllustration}
            title={formatMessage(isOffline ? 'errorState.offlineTitle' : 'errorState.title')}
            message={formatMessage(getErrorMessageId(error))}
        >
            {onRetry && (
                <TextButton isLarge label={formatMessage('common.tryAgain')} onPress={onRetry} />
            )}
        </EmptyState>
    );
};

export default ErrorState;
