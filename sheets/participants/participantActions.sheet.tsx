import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';

import SheetFrame from '@/components/layout/SheetFrame';
import ReportAndBlockRows from '@/sheets/moderation/ReportAndBlockRows';
import OwnerActionRows from '@/sheets/participants/OwnerActionRows';

type ParticipantActionsSheetProps = {
    /** A current or former participant other than the current user. */
    participant: Schemas['Participant'];
};

const ParticipantActionsSheet = ({ participant }: ParticipantActionsSheetProps): ReactElement => {
    const { drawingId, userId, username, isAccountDeleted } = participant;
    const isOwner = useDrawingSummary(drawingId)?.role === 'owner';

    return (
        <SheetFrame title={username}>
            {isOwner && <OwnerActionRows participant={participant} />}
            {!isAccountDeleted && (
                <ReportAndBlockRows
                    subject={{ subjectType: 'user', subjectId: userId, drawingId }}
                    subjectName={username}
                    user={{ userId, username }}
                />
            )}
        </SheetFrame>
    );
};

export default ParticipantActionsSheet;
