import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import SearchIllustration from '@/assets/art/search.svg';

import { useDrawingSession } from '@/hooks/useDrawingSession';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import type { DrawingSummary } from '@/sync/library/types';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import EmptyState from '@/components/layout/EmptyState';
import LoadingState from '@/components/layout/LoadingState';
import StackPage from '@/components/layout/StackPage';
import RenameDrawingSheet from '@/sheets/drawings/renameDrawing.sheet';
import { useDrawingRemoval } from '@/sheets/drawings/useDrawingRemoval';
import SharingSettings from '@/sheets/settings/SharingSettings';

const DrawingSettingsPage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { id: drawingId } = useLocalSearchParams<{ id: string }>();
    const { openSheet } = useSheets();
    const { removeDrawing, isRemoving } = useDrawingRemoval();
    const isLoading = useStore(useRuntime().library.state, ({ phase }) => phase === 'loading');
    const drawing = useDrawingSummary(drawingId);
    const session = useDrawingSession(drawingId);

    const handleDelete = async (summary: DrawingSummary): Promise<void> => {
        if (await removeDrawing(summary)) router.dismissTo('/');
    };

    const renderContent = (): ReactElement => {
        if (isLoading || isRemoving || !session) return <LoadingState />;
        if (drawing?.role !== 'owner') {
            return (
                <EmptyState
                    illustration={SearchIllustration}
                    title={formatMessage('drawingSettings.unavailable')}
                    message={formatMessage(
                        drawing ? 'drawingSettings.ownerOnly' : 'error.drawing_not_found',
                    )}
                />
            );
        }

        const { title, mode } = drawing;
        return (
            <>
                <RowGroup
                    title={formatMessage('drawing.titleLabel')}
                    footnote={
                        mode === 'offline'
                            ? formatMessage('drawingSettings.offlineDrawing')
                            : undefined
                    }
                >
                    <Row
                        hasChevron
                        icon={Pencil}
                        label={title}
                        onPress={() => void openSheet(RenameDrawingSheet, { drawingId, title })}
                    />
                </RowGroup>
                {mode === 'online' && <SharingSettings session={session} />}
                <RowGroup>
                    <Row
                        isDestructive
                        icon={Trash}
                        label={formatMessage('drawingSettings.delete')}
                        onPress={() => void handleDelete(drawing)}
                    />
                </RowGroup>
            </>
        );
    };

    return <StackPage title={formatMessage('drawingSettings.title')}>{renderContent()}</StackPage>;
};

export default DrawingSettingsPage;
