import Hand from 'lucide-react-native/icons/hand';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';

import { hasLostAccess } from '@/util/syncState';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePreference } from '@/hooks/usePreference';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SwitchRow from '@/components/controls/SwitchRow';
import SheetFrame from '@/components/layout/SheetFrame';
import DrawingMenuRows from '@/sheets/canvas/DrawingMenuRows';
import GesturesSheet from '@/sheets/canvas/gestures.sheet';
import ParticipantMenuRows from '@/sheets/canvas/ParticipantMenuRows';

type CanvasMenuSheetProps = Pick<OpenCanvas, 'session' | 'camera'>;

const CanvasMenuSheet = ({ session, camera }: CanvasMenuSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet, closeSheet } = useSheets();
    const [isStylusOnly, setIsStylusOnly] = usePreference('isStylusOnly');
    const drawing = useDrawingSummary(session.drawingId);
    const zoom = useStore(camera.restingViewport, (viewport) => viewport?.camera.zoom ?? 1);
    const isAccessLost = useStore(session.status, hasLostAccess);
    const isShared = drawing?.mode === 'online' && !isAccessLost;

    const handleZoomToFit = (): void => {
        camera.zoomToFit();
        void closeSheet();
    };

    return (
        <SheetFrame title={drawing?.title ?? formatMessage('canvasMenu.open')}>
            {drawing && <DrawingMenuRows drawing={drawing} isShared={isShared} />}
            <RowGroup>
                <Row
                    icon={Scan}
                    label={formatMessage('canvasMenu.zoomToFit')}
                    value={formatMessage('canvasMenu.zoom', { zoom })}
                    onPress={handleZoomToFit}
                />
                <SwitchRow
                    icon={PenTool}
                    label={formatMessage('canvasMenu.stylusOnly')}
                    description={formatMessage('canvasMenu.stylusOnlyDescription')}
                    isOn={isStylusOnly}
                    onChange={setIsStylusOnly}
                />
                <Row
                    icon={Hand}
                    label={formatMessage('canvasMenu.gestures')}
                    onPress={() => void closeSheet().then(() => openSheet(GesturesSheet, {}))}
                />
            </RowGroup>
            {isShared && drawing.role !== 'owner' && <ParticipantMenuRows drawing={drawing} />}
        </SheetFrame>
    );
};

export default CanvasMenuSheet;
