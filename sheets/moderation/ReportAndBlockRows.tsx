import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useBlockUser } from '@/hooks/mutations/useBlockUser';
import { useUnblockUser } from '@/hooks/mutations/useUnblockUser';
import { useBlockedUserIds } from '@/hooks/useBlockedUserIds';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import ReportSheet, { type ReportSubject } from '@/sheets/moderation/report.sheet';
import { useConfirm } from '@/sheets/useConfirm';

type ReportAndBlockRowsProps = {
    subject: ReportSubject;
    subjectName: string;
    /** The user who is responsible for `subject`. */
    user: Schemas['BlockedUser'];
};

/** The last rows of an actions sheet. A completed action closes that sheet. */
const ReportAndBlockRows = ({
    subject,
    subjectName,
    user,
}: ReportAndBlockRowsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet, closeSheet } = useSheets();
    const confirmAction = useConfirm();
    const block = useBlockUser(user);
    const unblock = useUnblockUser(user);
    const isBlocked = useBlockedUserIds().has(user.userId);
    const { username } = user;

    const handleBlock = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('block.title', { username }),
            message: formatMessage('block.message'),
            confirmLabel: formatMessage('block.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) block.mutate(undefined, { onSuccess: closeSheet });
    };

    const handleUnblock = (): void => unblock.mutate(undefined, { onSuccess: closeSheet });

    return (
        <RowGroup>
            <Row
                isDestructive
                icon={Flag}
                label={formatMessage(`report.title.${subject.subjectType}`)}
                onPress={() =>
                    void openSheet(ReportSheet, { subject, subjectName, onReported: closeSheet })
                }
            />
            <Row
                isDestructive={!isBlocked}
                icon={Ban}
                label={formatMessage(isBlocked ? 'unblock.action' : 'block.action', { username })}
                isLoading={block.isPending || unblock.isPending}
                onPress={isBlocked ? handleUnblock : () => void handleBlock()}
            />
        </RowGroup>
    );
};

export default ReportAndBlockRows;
