import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import DrawingsIllustration from '@/assets/art/drawings.svg';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextButton from '@/components/controls/TextButton';
import type { HomeActionsProps } from '@/components/home/HomeActions';
import EmptyState from '@/components/layout/EmptyState';

const HomeEmptyState = (actions: HomeActionsProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <EmptyState
            illustration={DrawingsIllustration}
            title={formatMessage('home.empty.title')}
            message={formatMessage('home.empty.message')}
        >
            <TextButton
                isLarge
                icon={Smartphone}
                label={formatMessage('create.offline')}
                isLoading={actions.isCreatingOffline}
                onPress={actions.onCreateOffline}
            />
            <TextButton
                isLarge
                variant="secondary"
                icon={Cloud}
                label={formatMessage('create.online')}
                isLoading={actions.isCreatingOnline}
                onPress={actions.onCreateOnline}
            />
            <TextButton
                variant="link"
                label={formatMessage('home.community')}
                onPress={actions.onOpenCommunity}
            />
        </EmptyState>
    );
};

export default HomeEmptyState;
