import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactElement } from 'react';

import { useRequestSignInCode } from '@/hooks/mutations/useRequestSignInCode';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useToast } from '@/hooks/useToast';

import TextButton from '@/components/controls/TextButton';

/** The server sends five codes an hour, and each one replaces the last. */
const RESEND_DELAY_SECONDS = 30;

type ResendCodeButtonProps = {
    email: string;
    onSent: () => void;
};

const ResendCodeButton = ({ email, onSent }: ResendCodeButtonProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { showToast, showError } = useToast();
    const codeRequest = useRequestSignInCode();
    const currentTime = useCurrentTime(millisecondsInSecond);
    const [sentAt, setSentAt] = useState(currentTime);
    const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(currentTime, sentAt);

    const handleSent = (): void => {
        setSentAt(Date.now());
        showToast({ message: formatMessage('signIn.code.resent') });
        onSent();
    };

    return (
        <TextButton
            variant="link"
            label={
                remainingSeconds > 0
                    ? formatMessage('signIn.code.resendCountdown', { seconds: remainingSeconds })
                    : formatMessage('signIn.code.resend')
            }
            isDisabled={remainingSeconds > 0}
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email, { onSuccess: handleSent, onError: showError })}
        />
    );
};

export default ResendCodeButton;
