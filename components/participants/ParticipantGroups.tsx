import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import RowGroup from '@/components/controls/RowGroup';
import TextButton from '@/components/controls/TextButton';
import ParticipantRow from '@/components/participants/ParticipantRow';

/** Former participants have no limit, so they are revealed this many at a time. */
const FORMER_PAGE_SIZE = 20;

type Participant = Schemas['Participant'];

type ParticipantGroupsProps = {
    /** Current and former participants, in the order in which they joined. */
    participants: Participant[];
    onShowActions: (participant: Participant) => void;
};

const ParticipantGroups = ({
    participants,
    onShowActions,
}: ParticipantGroupsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const [visibleFormerCount, setVisibleFormerCount] = useState(FORMER_PAGE_SIZE);
    const activeParticipants = participants.filter(({ status }) => status === 'active');
    const formerParticipants = participants.filter(({ status }) => status !== 'active').reverse();

    const renderRow = (participant: Participant): ReactElement => (
        <ParticipantRow
            key={participant.userId}
            participant={participant}
            onShowActions={() => onShowActions(participant)}
        />
    );

    return (
        <>
            <RowGroup
                title={formatMessage('participants.active', { count: activeParticipants.length })}
            >
                {activeParticipants.map(renderRow)}
            </RowGroup>
            {formerParticipants.length > 0 && (
                <RowGroup
                    title={formatMessage('participants.former')}
                    footnote={formatMessage('participants.formerFootnote')}
                >
                    {formerParticipants.slice(0, visibleFormerCount).map(renderRow)}
                    {formerParticipants.length > visibleFormerCount && (
                        <TextButton
                            variant="link"
                            label={formatMessage('nextPage.showMore')}
                            onPress={() =>
                                setVisibleFormerCount(visibleFormerCount + FORMER_PAGE_SIZE)
                            }
                        />
                    )}
                </RowGroup>
            )}
        </>
    );
};

export default ParticipantGroups;
