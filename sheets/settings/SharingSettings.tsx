import type { ReactElement } from 'react';

import { useDrawingQuery } from '@/hooks/queries/useDrawingQuery';
import { useParticipantsQuery } from '@/hooks/queries/useParticipantsQuery';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRefetchOnRoomJoin } from '@/hooks/useRefetchOnRoomJoin';
import { useSheets } from '@/hooks/useSheets';
import type { DrawingSession } from '@/sync/session/types';

import QueryFallback from '@/components/layout/QueryFallback';
import StaleDataBanner from '@/components/layout/StaleDataBanner';
import ParticipantGroups from '@/components/participants/ParticipantGroups';
import ParticipantActionsSheet from '@/sheets/participants/participantActions.sheet';
import JoiningRows from '@/sheets/settings/JoiningRows';
import VisibilityRows from '@/sheets/settings/VisibilityRows';

type SharingSettingsProps = { session: DrawingSession };

/** The settings that only an online drawing has. */
const SharingSettings = ({ session }: SharingSettingsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { openSheet } = useSheets();
    const drawingQuery = useDrawingQuery(session.drawingId);
    const participantsQuery = useParticipantsQuery(session.drawingId, { includeFormer: true });
    useRefetchOnRoomJoin(session, 'drawing');
    useRefetchOnRoomJoin(session, 'participants');

    if (!drawingQuery.data) return <QueryFallback query={drawingQuery} />;

    return (
        <>
            <StaleDataBanner
                query={drawingQuery}
                offlineMessage={formatMessage('drawingSettings.offline')}
            />
            <VisibilityRows drawing={drawingQuery.data} />
            <JoiningRows drawing={drawingQuery.data} />
            {participantsQuery.data ? (
                <ParticipantGroups
                    participants={participantsQuery.data}
                    onShowActions={(participant) =>
                        void openSheet(ParticipantActionsSheet, { participant })
                    }
                />
            ) : (
                <QueryFallback query={participantsQuery} />
            )}
        </>
    );
};

export default SharingSettings;
