import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { navigateBack } from '@/util/navigation';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import type { DrawingSummary } from '@/sync/library/types';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import { useDrawingRemoval } from '@/sheets/drawings/useDrawingRemoval';
import ReportSheet from '@/sheets/moderation/report.sheet';

type ParticipantMenuRowsProps = { drawing: DrawingSummary };

/** The Canvas menu's rows for a drawing that someone else owns. */
const ParticipantMenuRows = ({ drawing }: ParticipantMenuRowsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet, closeSheet } = useSheets();
    const { removeDrawing, isRemoving } = useDrawingRemoval();

    const handleReport = async (): Promise<void> => {
        await closeSheet();
        await openSheet(ReportSheet, {
            subject: { subjectType: 'drawing', subjectId: drawing.id },
            subjectName: drawing.title,
        });
    };

    const handleLeave = async (): Promise<void> => {
        if (!(await removeDrawing(drawing))) return;
        await closeSheet();
        navigateBack();
    };

    return (
        <RowGroup>
            <Row
                isDestructive
                icon={Flag}
                label={formatMessage('report.title.drawing')}
                onPress={() => void handleReport()}
            />
            <Row
                isDestructive
                icon={LogOut}
                label={formatMessage('drawing.leave')}
                isLoading={isRemoving}
                onPress={() => void handleLeave()}
            />
        </RowGroup>
    );
};

export default ParticipantMenuRows;
