import { router } from 'expo-router';
import type { ReactElement } from 'react';

import SearchIllustration from '@/assets/art/search.svg';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import StackPage from '@/components/layout/StackPage';

const NotFoundPage = (): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <StackPage title={formatMessage('app.name')}>
            <EmptyState
                illustration={SearchIllustration}
                title={formatMessage('notFound.title')}
                message={formatMessage('notFound.message')}
            >
                <TextButton
                    isLarge
                    label={formatMessage('common.goHome')}
                    onPress={() => router.dismissTo('/')}
                />
            </EmptyState>
        </StackPage>
    );
};

export default NotFoundPage;
