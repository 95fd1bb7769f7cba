import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Logo from '@/assets/art/logo.svg';
import { colors, radii, spacing } from '@/util/theme';

import type { FieldForm } from '@/hooks/useFieldForm';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';
import StackPage from '@/components/layout/StackPage';

const LOGO_SIZE = 52;
/** In a shorter window, the logo would push the field behind the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 800;

type SignInStepProps = {
    title: string;
    message: string;
    submitLabel: string;
    form: FieldForm;
    onBack?: () => void;
    children: ReactNode;
};

const SignInStep = ({
    title,
    message,
    submitLabel,
    form,
    onBack,
    children,
}: SignInStepProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const hasLogo = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_LOGO;

    return (
        <StackPage
            title={formatMessage('common.signIn')}
            onBack={onBack}
            footer={
                <TextButton
                    isLarge
                    label={submitLabel}
                    isLoading={form.isSubmitting}
                    onPress={form.submitForm}
                />
            }
        >
            <View style={styles.introduction}>
                {hasLogo && (
                    <View aria-hidden style={styles.logo}>
                        <Logo width={LOGO_SIZE} height={LOGO_SIZE} />
                    </View>
                )}
                <AppText variant="sectionTitle" style={styles.text}>
                    {title}
                </AppText>
                <AppText color={colors.secondaryText} style={styles.text}>
                    {message}
                </AppText>
            </View>
            {children}
        </StackPage>
    );
};

export default SignInStep;

const styles = StyleSheet.create({
    introduction: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    logo: {
        alignSelf: 'center',
        marginTop: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.sheet,
        backgroundColor: colors.band,
    },
    text: { textAlign: 'center' },
});
