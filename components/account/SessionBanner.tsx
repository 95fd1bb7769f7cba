import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

import Banner from '@/components/controls/Banner';

/** Explains an expired session or a suspended account. */
const SessionBanner = (): ReactElement | null => {
    const formatMessage = useFormatMessage();
    const { status } = useAuth();
    const requireSignIn = useRequireSignIn();

    if (status === 'suspended') {
        return (
            <Banner tone="danger" icon={Ban} message={formatMessage('error.account_suspended')} />
        );
    }
    if (status !== 'expired') return null;

    return (
        <Banner
            tone="warning"
            icon={KeyRound}
            message={formatMessage('account.expired')}
            action={{ label: formatMessage('common.signIn'), onPress: () => void requireSignIn() }}
        />
    );
};

export default SessionBanner;
