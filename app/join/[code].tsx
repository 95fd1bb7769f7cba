import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import CommunityIllustration from '@/assets/art/community.svg';
import SearchIllustration from '@/assets/art/search.svg';
import { getErrorMessageId } from '@/util/errorMessages';
import { parseJoinCode } from '@/util/joinCodes';
import type { MessageId } from '@/util/messages';
import { navigateToDrawing } from '@/util/navigation';

import { hasErrorCode, isTransientError } from '@/api/errors';
import { useJoinDrawing } from '@/hooks/mutations/useJoinDrawing';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSheets } from '@/hooks/useSheets';

import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import ErrorState from '@/components/layout/ErrorState';
import LoadingState from '@/components/layout/LoadingState';
import StackPage from '@/components/layout/StackPage';

/** The target of an invite link. */
const JoinPage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { status } = useAuth();
    const { closeAllSheets } = useSheets();
    const requireSignIn = useRequireSignIn();
    const isFocused = useIsFocused();
    const { mutate: joinDrawing, data: drawingId, error } = useJoinDrawing();
    const { value: code, errorId } = parseJoinCode(useLocalSearchParams<{ code: string }>().code);
    const canJoin = errorId === null && status === 'signedIn';

    // A link can arrive while a sheet is open.
    useEffect(() => void closeAllSheets(), [closeAllSheets]);

    useEffect(() => {
        if (canJoin) joinDrawing({ code });
    }, [canJoin, code, joinDrawing]);

    useEffect(() => {
        // Sign-in may still be on top of this screen.
        if (!drawingId || !isFocused) return;
        // This also closes any canvas that was open when the link arrived.
        router.dismissTo('/');
        navigateToDrawing(drawingId);
    }, [drawingId, isFocused]);

    const renderRefusal = (messageId: MessageId): ReactElement => (
        <EmptyState
            illustration={SearchIllustration}
            title={formatMessage('invite.refused')}
            message={formatMessage(messageId)}
        >
            <TextButton
                isLarge
                label={formatMessage('invite.browse')}
                onPress={() => router.dismissTo('/community')}
            />
        </EmptyState>
    );

    const renderContent = (): ReactElement => {
        if (errorId) return renderRefusal('invite.malformed');
        if (status === 'suspended') return renderRefusal('error.account_suspended');
        if (status !== 'signedIn') {
            return (
                <EmptyState
                    illustration={CommunityIllustration}
                    title={formatMessage('invite.guest.title')}
                    message={formatMessage('invite.guest.message')}
                >
                    <TextButton
                        isLarge
                        label={formatMessage('invite.signIn')}
                        onPress={() => void requireSignIn()}
                    />
                </EmptyState>
            );
        }
        if (!error) return <LoadingState message={formatMessage('invite.joining')} />;
        if (isTransientError(error) || hasErrorCode(error, 'rate_limited', 'drawing_full')) {
            return <ErrorState error={error} onRetry={() => joinDrawing({ code })} />;
        }
        return renderRefusal(
            hasErrorCode(error, 'invalid_join_code') ? 'invite.expired' : getErrorMessageId(error),
        );
    };

    return <StackPage title={formatMessage('invite.title')}>{renderContent()}</StackPage>;
};

export default JoinPage;
