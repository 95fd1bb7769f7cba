import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDuplicateDrawing } from '@/hooks/mutations/useDuplicateDrawing';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSheets } from '@/hooks/useSheets';
import type { DrawingSummary } from '@/sync/library/types';

import ProgressBar from '@/components/controls/ProgressBar';
import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';
import MoveOnlineSheet from '@/sheets/drawings/moveOnline.sheet';
import RenameDrawingSheet from '@/sheets/drawings/renameDrawing.sheet';
import { useDrawingRemoval } from '@/sheets/drawings/useDrawingRemoval';

type DrawingActionsSheetProps = { drawing: DrawingSummary };

const DrawingActionsSheet = ({ drawing }: DrawingActionsSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet, closeSheet } = useSheets();
    const requireSignIn = useRequireSignIn();
    const { removeDrawing, isRemoving } = useDrawingRemoval();
    const [duplicatedFraction, setDuplicatedFraction] = useState(0);
    const duplication = useDuplicateDrawing(setDuplicatedFraction);

    const { id: drawingId, title } = drawing;
    const isOwner = drawing.role === 'owner';

    const handleRename = async (): Promise<void> => {
        await closeSheet();
        await openSheet(RenameDrawingSheet, { drawingId, title });
    };

    const handleExport = async (): Promise<void> => {
        await closeSheet();
        router.navigate(`/drawings/${drawingId}/export`);
    };

    const handleMoveOnline = async (): Promise<void> => {
        await closeSheet();
        // A move in progress can be cancelled without signing in.
        if (drawing.move || (await requireSignIn())) {
            await openSheet(MoveOnlineSheet, { drawingId, title });
        }
    };

    const handleRemove = async (): Promise<void> => {
        if (await removeDrawing(drawing)) await closeSheet();
    };

    return (
        <SheetFrame title={title}>
            <RowGroup>
                {isOwner && !drawing.move && (
                    <Row
                        icon={Pencil}
                        label={formatMessage('drawing.rename')}
                        onPress={() => void handleRename()}
                    />
                )}
                <Row
                    icon={Copy}
                    label={formatMessage('drawing.duplicate')}
                    isLoading={duplication.isPending || duplication.isSuccess}
                    onPress={() => duplication.mutate(drawing, { onSuccess: closeSheet })}
                />
                <Row
                    icon={Share}
                    label={formatMessage('drawing.export')}
                    onPress={() => void handleExport()}
                />
                {drawing.mode === 'offline' && (
                    <Row
                        icon={CloudUpload}
                        label={formatMessage('moveOnline.title')}
                        onPress={() => void handleMoveOnline()}
                    />
                )}
            </RowGroup>
            {duplication.isPending && (
                <ProgressBar
                    label={formatMessage('drawing.duplicate.progress')}
                    fraction={duplicatedFraction}
                />
            )}
            <RowGroup>
                <Row
                    isDestructive
                    icon={isOwner ? Trash : LogOut}
                    label={formatMessage(isOwner ? 'common.delete' : 'drawing.leave')}
                    isDisabled={duplication.isPending}
                    isLoading={isRemoving}
                    onPress={() => void handleRemove()}
                />
            </RowGroup>
        </SheetFrame>
    );
};

export default DrawingActionsSheet;
