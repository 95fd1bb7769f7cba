import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/util/theme';

import { useRequestSignInCode } from '@/hooks/mutations/useRequestSignInCode';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useToast } from '@/hooks/useToast';

import AppText from '@/components/controls/AppText';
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

    if (remainingSeconds > 0) {
        return (
            <AppText color={colors.secondaryText} style={styles.countdown}>
                {formatMessage('signIn.code.resendCountdown', { seconds: remainingSeconds })}
            </AppText>
        );
    }

    return (
        <TextButton
            variant="link"
            label={formatMessage('signIn.code.resend')}
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email, { onSuccess: handleSent, onError: showError })}
        />
    );
};

export default ResendCodeButton;

const styles = StyleSheet.create({
    countdown: { paddingVertical: spacing.md, textAlign: 'center' },
});
