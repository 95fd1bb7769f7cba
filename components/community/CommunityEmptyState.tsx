import type { ReactElement } from 'react';

import CommunityIllustration from '@/assets/art/community.svg';
import OfflineIllustration from '@/assets/art/offline.svg';
import SearchIllustration from '@/assets/art/search.svg';

import type { CommunityQuery } from '@/hooks/queries/useCommunityQuery';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import QueryFallback from '@/components/layout/QueryFallback';

type CommunityEmptyStateProps = {
    query: CommunityQuery;
    searchText: string;
};

/** Says why Community lists nothing. */
const CommunityEmptyState = ({
    query,
    searchText,
}: CommunityEmptyStateProps): ReactElement | null => {
    const formatMessage = useFormatMessage();
    const { status } = useAuth();
    const requireSignIn = useRequireSignIn();

    if (status === 'guest') {
        return (
            <EmptyState
                illustration={CommunityIllustration}
                title={formatMessage('community.guest.title')}
                message={formatMessage('community.guest.message')}
            >
                <TextButton
                    isLarge
                    variant="community"
                    label={formatMessage('common.signIn')}
                    onPress={() => void requireSignIn()}
                />
            </EmptyState>
        );
    }
    // `SessionBanner` explains an expired session or a suspended account.
    if (status !== 'signedIn') return null;

    if (query.isPaused) {
        return (
            <EmptyState
                illustration={OfflineIllustration}
                title={formatMessage('errorState.offlineTitle')}
                message={formatMessage('community.offline.message')}
            />
        );
    }
    if (!query.data || query.isPlaceholderData) return <QueryFallback query={query} />;

    const reason = searchText === '' ? 'empty' : 'noResults';
    return (
        <EmptyState
            illustration={reason === 'empty' ? CommunityIllustration : SearchIllustration}
            title={formatMessage(`community.${reason}.title`)}
            message={formatMessage(`community.${reason}.message`, { searchText })}
        />
    );
};

export default CommunityEmptyState;
