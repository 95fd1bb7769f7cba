import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { navigateBack } from '@/util/navigation';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import { useBarInsets } from '@/hooks/useBarInsets';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';

import AppText from '@/components/controls/AppText';
import IconButton from '@/components/controls/IconButton';

type StackPageProps = {
    title: string;
    /** A control at the right of the header. */
    headerAction?: ReactNode;
    onBack?: () => void;
    /** Turn it off when `children` bring their own list. They then fill the page. */
    isScrollable?: boolean;
    /** Stays at the bottom and rises with the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
};

/** A pushed screen or form: a header with a back button, and content that avoids the keyboard. */
const StackPage = ({
    title,
    headerAction,
    onBack = navigateBack,
    isScrollable = true,
    footer,
    children,
}: StackPageProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { top, bottom, left, right } = useBarInsets();
    const keyboardInset = useKeyboardInset();
    const contentInset = { paddingBottom: footer ? spacing.sm : bottom };

    return (
        <View
            style={[
                styles.page,
                { paddingTop: top, paddingLeft: left, paddingRight: right },
                { paddingBottom: keyboardInset },
            ]}
        >
            <View style={styles.header}>
                <IconButton
                    icon={ArrowLeft}
                    label={formatMessage('common.back')}
                    onPress={onBack}
                />
                <AppText
                    variant="cardTitle"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.title}
                >
                    {title}
                </AppText>
                <View style={styles.headerAction}>{headerAction}</View>
            </View>
            {isScrollable ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={styles.scrollView}
                    contentContainerStyle={styles.scrollContent}
                >
                    <View style={[styles.column, styles.content, contentInset]}>{children}</View>
                </ScrollView>
            ) : (
                <View style={[styles.fixedContent, contentInset]}>{children}</View>
            )}
            {!!footer && (
                <View style={[styles.column, styles.footer, { paddingBottom: bottom }]}>
                    {footer}
                </View>
            )}
        </View>
    );
};

export default StackPage;

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.screen },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        height: sizes.header,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.lg,
        backgroundColor: colors.accent,
    },
    // The heading font sits below the middle of its line.
    title: { flex: 1, marginBottom: spacing.xs / 2, textAlign: 'center' },
    headerAction: { minWidth: sizes.touchTarget },
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
    // The scroll view reaches the screen's edge, so it does not clip a field's focus halo.
    scrollView: { marginHorizontal: -sizes.edge },
    scrollContent: { flexGrow: 1, paddingHorizontal: sizes.edge },
    content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
    fixedContent: { flex: 1, paddingTop: spacing.sm },
    footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
