import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { parseSignInCode } from '@/util/inputRules';
import { spacing, typography } from '@/util/theme';

import { useVerifySignInCode, type Verification } from '@/hooks/mutations/useVerifySignInCode';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useFieldForm } from '@/hooks/useFieldForm';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import ResendCodeButton from '@/components/account/ResendCodeButton';
import SignInStep from '@/components/account/SignInStep';
import TextField from '@/components/controls/TextField';

type CodeStepProps = {
    email: string;
    onVerified: (verification: Verification) => void;
    onBack: () => void;
};

const CodeStep = ({ email, onVerified, onBack }: CodeStepProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const verification = useVerifySignInCode(email);
    const form = useFieldForm({
        parseText: parseSignInCode,
        onSubmit: (code) => verification.mutateAsync(code, { onSuccess: onVerified }),
    });
    useAndroidBack(onBack);

    const handleChangeText = (text: string): void => {
        const { value, errorId } = parseSignInCode(text);
        // A seventh digit would otherwise spend another attempt on the same wrong code.
        if (value === form.fieldProps.value) return;
        form.fieldProps.onChangeText(value);
        if (!errorId) form.submitForm(value);
    };

    return (
        <SignInStep
            title={formatMessage('signIn.code.title')}
            message={formatMessage('signIn.code.message', { email })}
            submitLabel={formatMessage('signIn.code.submit')}
            form={form}
            onBack={onBack}
        >
            <TextField
                autoFocus
                label={formatMessage('signIn.code.label')}
                inputMode="numeric"
                autoComplete="one-time-code"
                style={styles.code}
                {...form.fieldProps}
                onChangeText={handleChangeText}
            />
            <ResendCodeButton email={email} onSent={() => form.fieldProps.onChangeText('')} />
        </SignInStep>
    );
};

export default CodeStep;

const styles = StyleSheet.create({
    code: {
        fontFamily: typography.sectionTitle.fontFamily,
        fontSize: typography.sectionTitle.fontSize,
        letterSpacing: spacing.sm,
        textAlign: 'center',
    },
});
