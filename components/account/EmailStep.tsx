import type { ReactElement } from 'react';

import { getErrorMessageId } from '@/util/errorMessages';
import { parseEmail } from '@/util/inputRules';
import type { MessageId } from '@/util/messages';

import { hasErrorCode } from '@/api/errors';
import { useRequestSignInCode } from '@/hooks/mutations/useRequestSignInCode';
import { useAuth } from '@/hooks/useAuth';
import { useFieldForm } from '@/hooks/useFieldForm';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import SignInStep from '@/components/account/SignInStep';
import TextField from '@/components/controls/TextField';

const getSubmitErrorId = (error: unknown): MessageId => {
    if (hasErrorCode(error, 'validation_failed')) return 'signIn.email.invalid';
    if (hasErrorCode(error, 'rate_limited')) return 'signIn.email.rateLimited';
    return getErrorMessageId(error);
};

type EmailStepProps = {
    initialEmail: string;
    onCodeSent: (email: string) => void;
};

const EmailStep = ({ initialEmail, onCodeSent }: EmailStepProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { status, user } = useAuth();
    const codeRequest = useRequestSignInCode();
    const form = useFieldForm({
        initialText: initialEmail,
        parseText: parseEmail,
        getSubmitErrorId,
        onSubmit: async (email) => {
            await codeRequest.mutateAsync(email);
            onCodeSent(email);
        },
    });

    return (
        <SignInStep
            title={formatMessage('signIn.email.title')}
            message={
                user && status === 'expired'
                    ? formatMessage('signIn.email.expiredMessage', { username: user.username })
                    : formatMessage('signIn.email.message')
            }
            submitLabel={formatMessage('signIn.email.submit')}
            form={form}
        >
            <TextField
                autoFocus
                label={formatMessage('signIn.email.label')}
                placeholder={formatMessage('signIn.email.placeholder')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                {...form.fieldProps}
            />
        </SignInStep>
    );
};

export default EmailStep;
