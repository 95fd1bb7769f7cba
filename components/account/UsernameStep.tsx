import Brush from 'lucide-react-native/icons/brush';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseUsername } from '@/util/inputRules';
import { colors, radii, sizes, spacing } from '@/util/theme';

import { useCompleteSignUp } from '@/hooks/mutations/useCompleteSignUp';
import { useFieldForm } from '@/hooks/useFieldForm';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import SignInStep from '@/components/account/SignInStep';
import { useUsernameFieldProps } from '@/components/account/useUsernameFieldProps';
import AppText from '@/components/controls/AppText';
import TextField from '@/components/controls/TextField';

const COMMUNITY_RULES = [
    { messageId: 'signIn.rules.kindness', Icon: Heart },
    { messageId: 'signIn.rules.content', Icon: ShieldCheck },
    { messageId: 'signIn.rules.respect', Icon: Brush },
] as const;

type UsernameStepProps = {
    token: string;
    onSignedUp: () => void;
};

const UsernameStep = ({ token, onSignedUp }: UsernameStepProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const usernameFieldProps = useUsernameFieldProps();
    const signUp = useCompleteSignUp(token);
    const form = useFieldForm({
        parseText: parseUsername,
        onSubmit: (username) => signUp.mutateAsync(username, { onSuccess: onSignedUp }),
    });

    return (
        <SignInStep
            title={formatMessage('signIn.username.title')}
            message={formatMessage('signIn.username.message')}
            submitLabel={formatMessage('signIn.username.submit')}
            form={form}
        >
            <TextField {...usernameFieldProps} {...form.fieldProps} />
            <View style={styles.rules}>
                <AppText variant="label" role="heading">
                    {formatMessage('signIn.rules.title')}
                </AppText>
                {COMMUNITY_RULES.map(({ messageId, Icon }) => (
                    <View key={messageId} style={styles.rule}>
                        <Icon size={sizes.icon} color={colors.link} />
                        <AppText style={styles.ruleText}>{formatMessage(messageId)}</AppText>
                    </View>
                ))}
            </View>
        </SignInStep>
    );
};

export default UsernameStep;

const styles = StyleSheet.create({
    rules: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.lg,
        backgroundColor: colors.card,
    },
    rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    ruleText: { flex: 1 },
});
