import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useAuth } from '@/hooks/useAuth';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';
import ReportAndBlockRows from '@/sheets/moderation/ReportAndBlockRows';

type MessageActionsSheetProps = { message: Schemas['ChatMessage'] };

const MessageActionsSheet = ({ message }: MessageActionsSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { user } = useAuth();
    const { closeSheet } = useSheets();
    const copyText = useCopyText();
    const { id, drawingId, userId, username, text } = message;

    const handleCopy = (): void => {
        copyText(text);
        void closeSheet();
    };

    return (
        <SheetFrame title={username} subtitle={text}>
            <RowGroup>
                <Row icon={Copy} label={formatMessage('chat.copy')} onPress={handleCopy} />
            </RowGroup>
            {userId !== user?.id && (
                <ReportAndBlockRows
                    subject={{ subjectType: 'message', subjectId: id, drawingId }}
                    subjectName={text}
                    user={{ userId, username }}
                />
            )}
        </SheetFrame>
    );
};

export default MessageActionsSheet;
