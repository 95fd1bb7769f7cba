import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePaywall } from '@/hooks/usePaywall';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSheets } from '@/hooks/useSheets';
import type { DrawingSummary } from '@/sync/library/types';

import Badge from '@/components/controls/Badge';
import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import MoveOnlineSheet from '@/sheets/drawings/moveOnline.sheet';
import RenameDrawingSheet from '@/sheets/drawings/renameDrawing.sheet';
import ShareCodeSheet from '@/sheets/drawings/shareCode.sheet';

type DrawingMenuRowsProps = {
    drawing: DrawingSummary;
    /** The drawing is online and the user still takes part in it. */
    isShared: boolean;
};

/** The Canvas menu's rows that lead to another screen or sheet about the drawing. */
const DrawingMenuRows = ({ drawing, isShared }: DrawingMenuRowsProps): ReactElement => {
    const { id: drawingId, title } = drawing;
    const formatMessage = useFormatMessage();
    const { user } = useAuth();
    const { openSheet, closeSheet } = useSheets();
    const requireSignIn = useRequireSignIn();
    const { requirePro } = usePaywall();

    const runAfterClosing = (runAction: () => unknown): void => void closeSheet().then(runAction);

    const openScreen = (name: 'export' | 'settings'): void =>
        runAfterClosing(() => router.navigate(`/drawings/${drawingId}/${name}`));

    const openTimeline = async (): Promise<void> => {
        const hasPro = user?.isPro || (await requirePro('pro_required'));
        if (hasPro) router.navigate(`/drawings/${drawingId}/timeline`);
    };

    const openMoveOnline = async (): Promise<void> => {
        if (await requireSignIn()) await openSheet(MoveOnlineSheet, { drawingId, title });
    };

    const isEditableOffline = drawing.mode === 'offline' && !drawing.move;

    return (
        <RowGroup>
            {isShared && (
                <Row
                    icon={UserRoundPlus}
                    label={formatMessage('shareCode.title')}
                    onPress={() => runAfterClosing(() => openSheet(ShareCodeSheet, { drawingId }))}
                />
            )}
            <Row
                icon={Share}
                label={formatMessage('export.title')}
                onPress={() => openScreen('export')}
            />
            {isShared && (
                <Row
                    icon={RotateCcwClock}
                    label={formatMessage('canvasMenu.timeline')}
                    trailing={!user?.isPro && <Badge label={formatMessage('account.plan.pro')} />}
                    onPress={() => runAfterClosing(openTimeline)}
                />
            )}
            {isShared && drawing.role === 'owner' && (
                <Row
                    icon={Settings}
                    label={formatMessage('drawingSettings.title')}
                    onPress={() => openScreen('settings')}
                />
            )}
            {isEditableOffline && (
                <Row
                    icon={Pencil}
                    label={formatMessage('drawing.rename')}
                    onPress={() =>
                        runAfterClosing(() => openSheet(RenameDrawingSheet, { drawingId, title }))
                    }
                />
            )}
            {isEditableOffline && (
                <Row
                    icon={CloudUpload}
                    label={formatMessage('moveOnline.title')}
                    onPress={() => runAfterClosing(openMoveOnline)}
                />
            )}
        </RowGroup>
    );
};

export default DrawingMenuRows;
