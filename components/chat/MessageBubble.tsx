import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';

type MessageBubbleProps = {
    text: string;
    /** The time or the delivery status. */
    caption: string;
    variant: 'received' | 'sent' | 'failed';
};

const MessageBubble = ({ text, caption, variant }: MessageBubbleProps): ReactElement => (
    <View style={[styles.bubble, styles[variant]]}>
        <AppText style={styles.text}>{text}</AppText>
        <AppText
            variant="caption"
            color={variant === 'failed' ? colors.dangerText : colors.secondaryText}
            style={styles.caption}
        >
            {caption}
        </AppText>
    </View>
);

export default MessageBubble;

const styles = StyleSheet.create({
    // The caption shares the line of a short text, and wraps under a long one.
    bubble: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        alignContent: 'center',
        columnGap: spacing.sm,
        maxWidth: '100%',
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderWidth: sizes.border,
        borderRadius: radii.lg,
    },
    received: { borderTopLeftRadius: 0, borderColor: colors.border, backgroundColor: colors.input },
    sent: { borderTopRightRadius: 0, borderColor: colors.accent, backgroundColor: colors.band },
    failed: {
        borderTopRightRadius: 0,
        borderColor: colors.danger,
        backgroundColor: colors.dangerBand,
    },
    text: { maxWidth: '100%' },
    caption: { flexShrink: 1, marginLeft: 'auto' },
});
