import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useRegenerateJoinCode } from '@/hooks/mutations/useRegenerateJoinCode';
import { useUpdateDrawingAccess } from '@/hooks/mutations/useUpdateDrawingAccess';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SwitchRow from '@/components/controls/SwitchRow';
import ShareCodeSheet from '@/sheets/drawings/shareCode.sheet';
import { useConfirm } from '@/sheets/useConfirm';

type JoiningRowsProps = { drawing: Schemas['Drawing'] };

const JoiningRows = ({ drawing }: JoiningRowsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet } = useSheets();
    const confirmAction = useConfirm();
    const regeneration = useRegenerateJoinCode(drawing.id);
    const update = useUpdateDrawingAccess(drawing.id);
    const { newcomerRole } = update.isPending ? update.variables : drawing;

    const handleRegenerate = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('joining.regenerate.title'),
            message: formatMessage('joining.regenerate.message'),
            confirmLabel: formatMessage('joining.regenerate.confirm'),
        });
        if (isConfirmed) regeneration.mutate();
    };

    return (
        <RowGroup title={formatMessage('joining.title')}>
            <Row
                hasChevron
                icon={KeyRound}
                label={formatMessage('joining.code')}
                value={drawing.joinCode}
                onPress={() => void openSheet(ShareCodeSheet, { drawingId: drawing.id })}
            />
            <Row
                icon={RefreshCw}
                label={formatMessage('joining.regenerate')}
                isLoading={regeneration.isPending}
                onPress={() => void handleRegenerate()}
            />
            <SwitchRow
                icon={Eye}
                label={formatMessage('joining.viewers')}
                description={formatMessage('joining.viewersDescription')}
                isOn={newcomerRole === 'viewer'}
                isDisabled={update.isPending}
                onChange={(isOn) => update.mutate({ newcomerRole: isOn ? 'viewer' : 'editor' })}
            />
        </RowGroup>
    );
};

export default JoiningRows;
