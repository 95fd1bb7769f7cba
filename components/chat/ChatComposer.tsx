import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { cleanText, MAX_CHAT_MESSAGE_LENGTH } from '@/util/textLimits';
import { colors, radii, sizes, spacing, typography } from '@/util/theme';

import { useLocalChatState } from '@/hooks/chat/useLocalChatState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import IconButton from '@/components/controls/IconButton';
import TextField from '@/components/controls/TextField';
import { countCodePoints } from '@/engine/text';

/** The counter appears when this many characters, or fewer, are left. */
const COUNTER_THRESHOLD = 100;
const MAX_VISIBLE_LINE_COUNT = 4;
/** Keeps an oversized paste out of the storage value that all persisted queries share. */
const MAX_SAVED_DRAFT_LENGTH = 10 * MAX_CHAT_MESSAGE_LENGTH;

const getInputHeight = (lineCount: number, fontScale: number): number =>
    lineCount * typography.body.lineHeight * fontScale + 2 * spacing.md;

type ChatComposerProps = {
    drawingId: string;
    isConnected: boolean;
    onSend: (text: string) => void;
    onLayout: () => void;
};

const ChatComposer = ({
    drawingId,
    isConnected,
    onSend,
    onLayout,
}: ChatComposerProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { fontScale } = useWindowDimensions();
    const [savedDraft, updateSavedDraft] = useLocalChatState(drawingId, 'draft');
    // The query cache notifies asynchronously, which would move the caret of a controlled input.
    const [draft, setDraft] = useState(savedDraft);

    const text = cleanText(draft);
    const remainingCount = MAX_CHAT_MESSAGE_LENGTH - countCodePoints(text);
    const isTooLong = remainingCount < 0;
    const counterText = formatMessage(isTooLong ? 'textLimit.exceeded' : 'textLimit.remaining', {
        count: Math.abs(remainingCount),
    });
    useAnnouncement(isTooLong ? counterText : null);

    const changeDraft = (nextDraft: string): void => {
        setDraft(nextDraft);
        updateSavedDraft(() => nextDraft.slice(0, MAX_SAVED_DRAFT_LENGTH));
    };

    const handleSend = (): void => {
        onSend(text);
        changeDraft('');
    };

    return (
        <View onLayout={onLayout} style={styles.composer}>
            {!isConnected && (
                <AppText variant="caption" role="alert" color={colors.badge}>
                    {formatMessage('chat.offline')}
                </AppText>
            )}
            {remainingCount <= COUNTER_THRESHOLD && (
                <AppText
                    variant="caption"
                    color={isTooLong ? colors.dangerText : colors.secondaryText}
                >
                    {counterText}
                </AppText>
            )}
            <View style={styles.controls}>
                <TextField
                    isLabelHidden
                    multiline
                    label={formatMessage('chat.field')}
                    placeholder={formatMessage('chat.placeholder')}
                    value={draft}
                    onChangeText={changeDraft}
                    containerStyle={styles.field}
                    style={
                        draft === ''
                            ? { height: getInputHeight(1, fontScale) }
                            : { maxHeight: getInputHeight(MAX_VISIBLE_LINE_COUNT, fontScale) }
                    }
                />
                <IconButton
                    icon={SendHorizontal}
                    label={formatMessage('chat.send')}
                    isDisabled={!isConnected || text === '' || isTooLong}
                    onPress={handleSend}
                    style={styles.sendButton}
                />
            </View>
        </View>
    );
};

export default ChatComposer;

const styles = StyleSheet.create({
    composer: { gap: spacing.sm },
    controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    field: { flex: 1 },
    sendButton: {
        width: sizes.largeControl,
        height: sizes.largeControl,
        borderRadius: radii.lg,
        backgroundColor: colors.accent,
    },
});
