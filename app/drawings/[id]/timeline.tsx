import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/util/navigation';

import { hasErrorCode } from '@/api/errors';
import { useTimelineQuery } from '@/hooks/queries/useTimelineQuery';
import { useDrawingSession } from '@/hooks/useDrawingSession';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePaywall } from '@/hooks/usePaywall';
import type { DrawingSession } from '@/sync/session/types';

import TimelineIllustration from '@/assets/art/timeline.svg';
import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import LoadingState from '@/components/layout/LoadingState';
import QueryFallback from '@/components/layout/QueryFallback';
import StackPage from '@/components/layout/StackPage';
import TimelineView from '@/components/timeline/TimelineView';

const TimelineContent = ({ session }: { session: DrawingSession }): ReactElement => {
    const formatMessage = useFormatMessage();
    const { requirePro } = usePaywall();
    const { query, progress } = useTimelineQuery(session.drawingId);
    const player = query.data;

    const handleGetPro = async (): Promise<void> => {
        if (await requirePro('pro_required')) await query.refetch();
    };

    const renderNotice = (name: 'empty' | 'locked', onPress: () => void): ReactElement => (
        <EmptyState
            illustration={TimelineIllustration}
            title={formatMessage(`timeline.${name}.title`)}
            message={formatMessage(`timeline.${name}.message`)}
        >
            <TextButton
                isLarge
                label={formatMessage(`timeline.${name}.action`)}
                onPress={onPress}
            />
        </EmptyState>
    );

    if (player?.getRowCount() === 0) return renderNotice('empty', navigateBack);
    if (player) return <TimelineView session={session} player={player} />;
    if (query.isFetching) {
        return <LoadingState message={formatMessage('timeline.loading')} fraction={progress} />;
    }
    if (hasErrorCode(query.error, 'pro_required')) {
        return renderNotice('locked', () => void handleGetPro());
    }
    return <QueryFallback query={query} />;
};

const TimelinePage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const session = useDrawingSession(useLocalSearchParams<{ id: string }>().id);

    return (
        <StackPage title={formatMessage('canvasMenu.timeline')} isScrollable={false}>
            {session && <TimelineContent key={session.drawingId} session={session} />}
        </StackPage>
    );
};

export default TimelinePage;
