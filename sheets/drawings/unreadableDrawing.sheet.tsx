import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { navigateToDrawing } from '@/util/navigation';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import type { DrawingSummary } from '@/sync/library/types';

import Banner from '@/components/controls/Banner';
import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';
import { useDrawingRemoval } from '@/sheets/drawings/useDrawingRemoval';
import { useConfirm } from '@/sheets/useConfirm';

type UnreadableDrawingSheetProps = { drawing: DrawingSummary };

const UnreadableDrawingSheet = ({ drawing }: UnreadableDrawingSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { closeSheet } = useSheets();
    const { showError } = useToast();
    const { removeDrawing } = useDrawingRemoval();
    const confirmAction = useConfirm();

    const handleRetry = async (): Promise<void> => {
        await closeSheet();
        navigateToDrawing(drawing.id);
    };

    const handleDelete = async (): Promise<void> => {
        if (await removeDrawing(drawing)) await closeSheet();
    };

    const handleDownload = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('drawing.downloadAgain.title'),
            message: formatMessage('drawing.downloadAgain.message'),
            confirmLabel: formatMessage('drawing.downloadAgain'),
            isDestructive: true,
        });
        if (!isConfirmed) return;

        await library.forgetDrawing(drawing.id);
        await closeSheet();
    };

    return (
        <SheetFrame title={drawing.title || formatMessage('drawing.untitled')}>
            <Banner
                tone="danger"
                icon={TriangleAlert}
                message={formatMessage('drawing.unreadable')}
            />
            <RowGroup>
                <Row
                    icon={RotateCw}
                    label={formatMessage('common.tryAgain')}
                    onPress={() => void handleRetry()}
                />
                {drawing.mode === 'online' ? (
                    <Row
                        isDestructive
                        icon={CloudDownload}
                        label={formatMessage('drawing.downloadAgain')}
                        onPress={() => void handleDownload().catch(showError)}
                    />
                ) : (
                    <Row
                        isDestructive
                        icon={Trash}
                        label={formatMessage('common.delete')}
                        onPress={() => void handleDelete()}
                    />
                )}
            </RowGroup>
        </SheetFrame>
    );
};

export default UnreadableDrawingSheet;
