import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import AccountIllustration from '@/assets/art/account.svg';

import { useBlockedUsersQuery } from '@/hooks/queries/useBlockedUsersQuery';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import BlockedUserRow from '@/components/account/BlockedUserRow';
import SessionBanner from '@/components/account/SessionBanner';
import RowGroup from '@/components/controls/RowGroup';
import EmptyState from '@/components/layout/EmptyState';
import QueryFallback from '@/components/layout/QueryFallback';
import StackPage from '@/components/layout/StackPage';
import StaleDataBanner from '@/components/layout/StaleDataBanner';

const BlockedUsersPage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { status } = useAuth();
    const query = useBlockedUsersQuery();

    if (status === 'guest') return <Redirect href="/account" />;

    const renderContent = (): ReactElement => {
        if (status !== 'signedIn') return <SessionBanner />;
        if (!query.data) return <QueryFallback query={query} />;
        if (query.data.length === 0) {
            return (
                <EmptyState
                    illustration={AccountIllustration}
                    title={formatMessage('blockedUsers.empty.title')}
                    message={formatMessage('blockedUsers.empty.message')}
                />
            );
        }

        const users = [...query.data].sort((first, second) =>
            first.username.localeCompare(second.username),
        );
        return (
            <>
                <StaleDataBanner
                    query={query}
                    offlineMessage={formatMessage('blockedUsers.offline')}
                />
                <RowGroup footnote={formatMessage('blockedUsers.footnote')}>
                    {users.map((user) => (
                        <BlockedUserRow key={user.userId} user={user} />
                    ))}
                </RowGroup>
            </>
        );
    };

    return <StackPage title={formatMessage('account.blocked')}>{renderContent()}</StackPage>;
};

export default BlockedUsersPage;
