import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { getErrorMessageId } from '@/util/errorMessages';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

import Banner from '@/components/controls/Banner';

type StaleDataBannerProps = {
    query: Pick<UseQueryResult, 'isRefetchError' | 'error' | 'refetch'>;
    offlineMessage: string;
};

/** Says that the device is offline, or that the data on screen could not be refreshed. */
const StaleDataBanner = ({ query, offlineMessage }: StaleDataBannerProps): ReactElement | null => {
    const formatMessage = useFormatMessage();
    const isOnline = useIsOnline();

    if (!isOnline) return <Banner tone="warning" icon={WifiOff} message={offlineMessage} />;
    if (!query.isRefetchError) return null;

    return (
        <Banner
            tone="danger"
            icon={CircleAlert}
            message={formatMessage(getErrorMessageId(query.error))}
            action={{
                label: formatMessage('common.tryAgain'),
                onPress: () => void query.refetch(),
            }}
        />
    );
};

export default StaleDataBanner;
