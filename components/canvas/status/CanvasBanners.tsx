import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';
import type { DrawingSummary } from '@/sync/library/types';
import type { DrawingSession } from '@/sync/session/types';

import Banner from '@/components/controls/Banner';

const COPY_OFFER_MESSAGE_IDS = {
    removed: 'canvas.readOnly.removed',
    deleted: 'canvas.readOnly.deleted',
    viewer: 'canvas.rejectedEdits',
    rejected: 'canvas.rejectedEdits',
} as const;

type CanvasBannersProps = {
    session: DrawingSession;
    onShowCopyOffer: () => void;
    onShowMove: (drawing: DrawingSummary) => void;
};

/** The lasting conditions that keep edits from being made, saved or synced. */
const CanvasBanners = ({
    session,
    onShowCopyOffer,
    onShowMove,
}: CanvasBannersProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const drawing = useDrawingSummary(session.drawingId);
    const hasWriteError = useStore(session.status, (status) => status.hasWriteError);
    const isViewer = useStore(session.status, (status) => status.readOnlyReason === 'viewer');

    return (
        <>
            {hasWriteError && (
                <Banner
                    tone="danger"
                    icon={TriangleAlert}
                    message={formatMessage('canvas.writeError')}
                    action={{
                        label: formatMessage('syncStatus.retry'),
                        onPress: session.retryFailedWork,
                    }}
                />
            )}
            {drawing?.copyOffer && (
                <Banner
                    tone="warning"
                    icon={CloudOff}
                    message={formatMessage(COPY_OFFER_MESSAGE_IDS[drawing.copyOffer])}
                    action={{
                        label: formatMessage('offlineCopy.review'),
                        onPress: onShowCopyOffer,
                    }}
                />
            )}
            {drawing?.move && (
                <Banner
                    icon={CloudUpload}
                    message={formatMessage(
                        drawing.move.isRunning ? 'moveOnline.progress' : 'moveOnline.paused',
                        { fraction: drawing.move.progress },
                    )}
                    action={{
                        label: formatMessage('canvas.readOnly.details'),
                        onPress: () => onShowMove(drawing),
                    }}
                />
            )}
            {isViewer && <Banner icon={Eye} message={formatMessage('canvas.readOnly.viewer')} />}
        </>
    );
};

export default CanvasBanners;
