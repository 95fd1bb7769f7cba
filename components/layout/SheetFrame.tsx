import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import {
    useImperativeHandle,
    useRef,
    type ComponentRef,
    type ReactElement,
    type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, radii, sizes, spacing } from '@/util/theme';

import { SheetEntryContext } from '@/context/SheetContext';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import AppText from '@/components/controls/AppText';
import IconButton from '@/components/controls/IconButton';

const GRABBER_OPTIONS = { color: colors.border, adaptive: false };

type SheetFrameProps = {
    title: string;
    /** One grey line under the title, such as the name of what the sheet acts on. */
    subtitle?: string;
    /** The share of the screen's height, from 0 to 1. By default the sheet fits its content. */
    heightFraction?: number;
    /** The ref of a list in `children`. Without it, `children` are padded and scroll. */
    scrollableRef?: TrueSheetProps['scrollableRef'];
    /** Stays at the bottom and rises with the keyboard. */
    footer?: ReactNode;
    /** Turn it off when the content has vertical drags of its own. */
    isDraggable?: boolean;
    /** When set, a swipe, the back button and the close button call it instead of dismissing. */
    onDismissAttempt?: () => void;
    /** Called when the sheet has finished opening, which is the time to focus a field. */
    onPresent?: () => void;
    children: ReactNode;
};

/** The root element of every `*.sheet.tsx` component. */
const SheetFrame = ({
    title,
    subtitle,
    heightFraction,
    scrollableRef,
    footer,
    isDraggable = true,
    onDismissAttempt,
    onPresent,
    children,
}: SheetFrameProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { handleRef, closeSheet, removeSheet } = useRequiredContext(SheetEntryContext);
    const sheetRef = useRef<TrueSheet>(null);
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
    const bodyStyle = heightFraction === undefined ? styles.fittedBody : styles.filledBody;

    useImperativeHandle(
        handleRef,
        () => ({ dismiss: async () => sheetRef.current?.dismiss() }),
        [],
    );

    const header = (
        <View style={styles.header}>
            <View style={styles.titles}>
                <AppText variant="cardTitle" numberOfLines={2}>
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText
                        variant="caption"
                        color={colors.secondaryText}
                        numberOfLines={1}
                        style={styles.subtitle}
                    >
                        {subtitle}
                    </AppText>
                )}
            </View>
            <IconButton
                icon={X}
                color={colors.secondaryText}
                label={formatMessage('common.close')}
                onPress={onDismissAttempt ?? (() => void closeSheet())}
            />
        </View>
    );

    return (
        <TrueSheet
            ref={sheetRef}
            detents={[heightFraction ?? 'auto']}
            initialDetentIndex={0}
            backgroundColor={colors.card}
            backgroundStyle={styles.background}
            cornerRadius={radii.sheet}
            maxContentWidth={sizes.maxContentWidth}
            grabberOptions={GRABBER_OPTIONS}
            accessibilityOptions={{ paneTitle: title }}
            draggable={isDraggable}
            dismissible={!onDismissAttempt}
            scrollableRef={scrollableRef ?? scrollViewRef}
            header={header}
            footer={footer ? <View style={styles.footer}>{footer}</View> : undefined}
            footerStyle={styles.background}
            // The keyboard covers a relative footer.
            footerOptions={{ position: 'absolute' }}
            onDismissAttempt={onDismissAttempt}
            onDidPresent={onPresent}
            onDidDismiss={removeSheet}
            style={bodyStyle}
        >
            {/* On Android a sheet is outside the app's gesture root. */}
            <GestureHandlerRootView style={bodyStyle}>
                {scrollableRef ? (
                    children
                ) : (
                    <ScrollView
                        ref={scrollViewRef}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                )}
            </GestureHandlerRootView>
        </TrueSheet>
    );
};

export default SheetFrame;

const styles = StyleSheet.create({
    background: { backgroundColor: colors.card },
    header: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingTop: spacing.lg,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    titles: {
        flex: 1,
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingVertical: spacing.xs,
    },
    // Right-to-left text stays under the title.
    subtitle: { textAlign: 'left' },
    fittedBody: { flexGrow: 1, flexShrink: 1 },
    filledBody: { flex: 1 },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
