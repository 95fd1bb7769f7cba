import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { navigateToDrawing } from '@/util/navigation';
import { isAccessLoss } from '@/util/syncState';

import { useRefreshDrawings } from '@/hooks/mutations/useRefreshDrawings';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useGridColumns } from '@/hooks/useGridColumns';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import type { DrawingSummary } from '@/sync/library/types';

import DrawingCard from '@/components/home/DrawingCard';
import HomeActions from '@/components/home/HomeActions';
import HomeBanners from '@/components/home/HomeBanners';
import HomeEmptyState from '@/components/home/HomeEmptyState';
import ErrorState from '@/components/layout/ErrorState';
import LoadingState from '@/components/layout/LoadingState';
import TabPage from '@/components/layout/TabPage';
import DrawingActionsSheet from '@/sheets/drawings/drawingActions.sheet';
import MoveOnlineSheet from '@/sheets/drawings/moveOnline.sheet';
import OfflineCopySheet from '@/sheets/drawings/offlineCopy.sheet';
import UnreadableDrawingSheet from '@/sheets/drawings/unreadableDrawing.sheet';
import { useCreateDrawing } from '@/sheets/drawings/useCreateDrawing';

const HomePage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet } = useSheets();
    const { phase, drawings } = useFocusedStore(useRuntime().library.state);
    const { columnCount, columnWidth } = useGridColumns();
    const refresh = useRefreshDrawings();
    const actions = { ...useCreateDrawing(), onOpenCommunity: () => router.navigate('/community') };

    const handleShowActions = useCallback(
        (drawing: DrawingSummary) => {
            if (drawing.isUnreadable) void openSheet(UnreadableDrawingSheet, { drawing });
            else if (isAccessLoss(drawing.copyOffer)) void openSheet(OfflineCopySheet, { drawing });
            else void openSheet(DrawingActionsSheet, { drawing });
        },
        [openSheet],
    );

    const handleOpen = useCallback(
        (drawing: DrawingSummary) => {
            const { id: drawingId, title } = drawing;
            if (drawing.isUnreadable) handleShowActions(drawing);
            else if (drawing.move) void openSheet(MoveOnlineSheet, { drawingId, title });
            else navigateToDrawing(drawingId);
        },
        [openSheet, handleShowActions],
    );

    const emptyContent = {
        loading: <LoadingState />,
        failed: <ErrorState error={refresh.error} onRetry={refresh.mutate} />,
        ready: <HomeEmptyState {...actions} />,
    }[phase];

    return (
        <TabPage
            title={formatMessage('home.title')}
            bandContent={drawings.length > 0 && <HomeActions {...actions} />}
            data={drawings}
            numColumns={columnCount}
            renderItem={({ item }) => (
                <DrawingCard
                    drawing={item}
                    width={columnWidth}
                    onOpen={handleOpen}
                    onShowActions={handleShowActions}
                />
            )}
            ListEmptyComponent={emptyContent}
            isRefreshing={refresh.isPending}
            onRefresh={refresh.mutate}
        >
            <HomeBanners
                drawings={drawings}
                onShowCopyOffer={(drawing) => void openSheet(OfflineCopySheet, { drawing })}
            />
        </TabPage>
    );
};

export default HomePage;
