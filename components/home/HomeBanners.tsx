import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { DrawingSummary } from '@/sync/library/types';

import SessionBanner from '@/components/account/SessionBanner';
import Banner from '@/components/controls/Banner';

type HomeBannersProps = {
    drawings: readonly DrawingSummary[];
    onShowCopyOffer: (drawing: DrawingSummary) => void;
};

const HomeBanners = ({ drawings, onShowCopyOffer }: HomeBannersProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const isOnline = useIsOnline();

    return (
        <>
            {drawings.some(({ hasWriteError }) => hasWriteError) && (
                <Banner tone="danger" icon={HardDrive} message={formatMessage('home.writeError')} />
            )}
            <SessionBanner />
            {!isOnline && drawings.some(({ mode }) => mode === 'online') && (
                <Banner icon={WifiOff} message={formatMessage('home.offline')} />
            )}
            {drawings
                .filter(({ copyOffer }) => copyOffer !== null)
                .map((drawing) => (
                    <Banner
                        key={drawing.id}
                        tone="warning"
                        icon={CloudAlert}
                        message={formatMessage('offlineCopy.banner', {
                            reason: drawing.copyOffer,
                            title: drawing.title,
                        })}
                        action={{
                            label: formatMessage('offlineCopy.review'),
                            onPress: () => onShowCopyOffer(drawing),
                        }}
                    />
                ))}
        </>
    );
};

export default HomeBanners;
