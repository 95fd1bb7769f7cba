import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MessageId } from '@/util/messages';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import DockSection from '@/components/canvas/dock/DockSection';
import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';

type ToolHintProps = { messageId: MessageId; onCancel?: () => void };

const ToolHint = ({ messageId, onCancel }: ToolHintProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <DockSection>
            <AppText
                variant="caption"
                color={colors.secondaryText}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.hint}
            >
                {formatMessage(messageId)}
            </AppText>
            {onCancel && (
                <TextButton
                    variant="link"
                    label={formatMessage('common.cancel')}
                    onPress={onCancel}
                />
            )}
        </DockSection>
    );
};

export default ToolHint;

const styles = StyleSheet.create({
    hint: { flex: 1, paddingHorizontal: spacing.xs, textAlign: 'center' },
});
