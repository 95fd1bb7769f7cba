import { router } from 'expo-router';
import type { ReactElement } from 'react';

import ErrorIllustration from '@/assets/art/error.svg';
import OfflineIllustration from '@/assets/art/offline.svg';
import SearchIllustration from '@/assets/art/search.svg';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import LoadingState from '@/components/layout/LoadingState';

type SessionPlaceholderProps = { session: DrawingSession };

/** The loading or error state of a `session` that has no document. */
const SessionPlaceholder = ({ session }: SessionPlaceholderProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const isOnline = useIsOnline();
    const { phase, progress, hasRepeatedFailures, movedToDrawingId } = useStore(session.status);
    const retryButton = (
        <TextButton
            isLarge
            label={formatMessage('common.tryAgain')}
            onPress={session.retryFailedWork}
        />
    );

    if (phase === 'missing' && movedToDrawingId === null) {
        return (
            <EmptyState
                illustration={SearchIllustration}
                title={formatMessage('canvas.missing.title')}
                message={formatMessage('canvas.missing.message')}
            >
                <TextButton
                    isLarge
                    label={formatMessage('common.goHome')}
                    onPress={() => router.dismissTo('/')}
                />
            </EmptyState>
        );
    }
    if (phase === 'unreadable') {
        return (
            <EmptyState
                illustration={ErrorIllustration}
                title={formatMessage('canvas.unreadable.title')}
                message={formatMessage('drawing.unreadable')}
            >
                {retryButton}
            </EmptyState>
        );
    }
    if (phase === 'downloading' && (hasRepeatedFailures || !isOnline)) {
        return (
            <EmptyState
                illustration={OfflineIllustration}
                title={formatMessage('canvas.notDownloaded.title')}
                message={formatMessage('canvas.notDownloaded.message')}
            >
                {retryButton}
            </EmptyState>
        );
    }
    return (
        <LoadingState
            message={formatMessage(
                phase === 'downloading' ? 'canvas.downloading' : 'canvas.loading',
            )}
            fraction={progress ?? undefined}
        />
    );
};

export default SessionPlaceholder;
