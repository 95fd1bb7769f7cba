import Eye from 'lucide-react-native/icons/eye';
import Undo from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useRemoveParticipant } from '@/hooks/mutations/useRemoveParticipant';
import { useRevertParticipant } from '@/hooks/mutations/useRevertParticipant';
import { useUpdateParticipant } from '@/hooks/mutations/useUpdateParticipant';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SwitchRow from '@/components/controls/SwitchRow';
import { useConfirm } from '@/sheets/useConfirm';

type OwnerActionRowsProps = { participant: Schemas['Participant'] };

/** What a drawing's owner can do to a participant. A removal closes the enclosing sheet. */
const OwnerActionRows = ({ participant }: OwnerActionRowsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const confirmAction = useConfirm();
    const update = useUpdateParticipant(participant);
    const removal = useRemoveParticipant(participant);
    const revert = useRevertParticipant(participant);
    // A sheet's props are fixed when it opens.
    const [savedRole, setSavedRole] = useState(participant.role);

    const { username } = participant;
    const isRemoved = participant.status === 'removed' || participant.isAccountDeleted;
    const displayedRole = update.isPending ? update.variables.role : savedRole;

    const handleViewOnlyChange = (isViewOnly: boolean): void =>
        update.mutate(
            { role: isViewOnly ? 'viewer' : 'editor' },
            { onSuccess: ({ role }) => setSavedRole(role) },
        );

    const handleRemove = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('participant.remove.title', { username }),
            message: formatMessage('participant.remove.message'),
            confirmLabel: formatMessage('participant.remove'),
            isDestructive: true,
        });
        if (isConfirmed) removal.mutate(undefined, { onSuccess: closeSheet });
    };

    const handleRevert = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('participant.revert.title'),
            message: formatMessage('participant.revert.message', { username }),
            confirmLabel: formatMessage('participant.revert.confirm', { isRemoved }),
            isDestructive: true,
        });
        if (isConfirmed) revert.mutate(undefined, { onSuccess: closeSheet });
    };

    return (
        <RowGroup>
            {!isRemoved && (
                <SwitchRow
                    icon={Eye}
                    label={formatMessage('participant.viewOnly')}
                    description={formatMessage('participant.viewOnlyDescription')}
                    isOn={displayedRole === 'viewer'}
                    isDisabled={update.isPending}
                    onChange={handleViewOnlyChange}
                />
            )}
            {!isRemoved && (
                <Row
                    isDestructive
                    icon={UserMinus}
                    label={formatMessage('participant.remove')}
                    isLoading={removal.isPending}
                    isDisabled={revert.isPending}
                    onPress={() => void handleRemove()}
                />
            )}
            <Row
                isDestructive
                icon={Undo}
                label={formatMessage('participant.revert', { isRemoved })}
                isLoading={revert.isPending}
                isDisabled={removal.isPending}
                onPress={() => void handleRevert()}
            />
        </RowGroup>
    );
};

export default OwnerActionRows;
