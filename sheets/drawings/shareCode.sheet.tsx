import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { buildInviteLink } from '@/util/joinCodes';
import { colors } from '@/util/theme';

import type { Schemas } from '@/api/types';
import { useDrawingQuery } from '@/hooks/queries/useDrawingQuery';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';
import QueryFallback from '@/components/layout/QueryFallback';
import SheetFrame from '@/components/layout/SheetFrame';
import StaleDataBanner from '@/components/layout/StaleDataBanner';
import JoinCodeDisplay from '@/components/participants/JoinCodeDisplay';

type ShareCodeSheetProps = { drawingId: string };

const ShareCodeSheet = ({ drawingId }: ShareCodeSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { sharing } = useServices();
    const { showError } = useToast();
    const copyText = useCopyText();
    const query = useDrawingQuery(drawingId);
    const drawing = query.data;

    const handleShare = ({ title, joinCode }: Schemas['Drawing']): void => {
        const link = buildInviteLink(joinCode);
        sharing
            .shareText(formatMessage('shareCode.invitation', { title, link, joinCode }))
            .catch(showError);
    };

    return (
        <SheetFrame title={formatMessage('shareCode.title')} subtitle={drawing?.title}>
            {drawing ? (
                <>
                    <StaleDataBanner
                        query={query}
                        offlineMessage={formatMessage('shareCode.offline')}
                    />
                    <JoinCodeDisplay joinCode={drawing.joinCode} />
                    <AppText color={colors.secondaryText}>
                        {formatMessage('shareCode.message', { role: drawing.newcomerRole })}
                    </AppText>
                    <TextButton
                        isLarge
                        icon={Share}
                        label={formatMessage('shareCode.shareLink')}
                        onPress={() => handleShare(drawing)}
                    />
                    <TextButton
                        isLarge
                        variant="secondary"
                        icon={Copy}
                        label={formatMessage('shareCode.copy')}
                        onPress={() => copyText(drawing.joinCode)}
                    />
                </>
            ) : (
                <QueryFallback query={query} />
            )}
        </SheetFrame>
    );
};

export default ShareCodeSheet;
