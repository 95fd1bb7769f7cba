import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import SheetFrame from '@/components/layout/SheetFrame';
import ReportAndBlockRows from '@/sheets/moderation/ReportAndBlockRows';

type ListingActionsSheetProps = { drawing: Schemas['CommunityDrawing'] };

const ListingActionsSheet = ({ drawing }: ListingActionsSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { id, title, ownerId, ownerUsername } = drawing;

    return (
        <SheetFrame title={title} subtitle={formatMessage('community.owner', { ownerUsername })}>
            <ReportAndBlockRows
                subject={{ subjectType: 'drawing', subjectId: id }}
                subjectName={title}
                user={{ userId: ownerId, username: ownerUsername }}
            />
        </SheetFrame>
    );
};

export default ListingActionsSheet;
