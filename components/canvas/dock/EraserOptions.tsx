import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_ERASER_SIZE, MIN_ERASER_SIZE } from '@/engine/constants';
import { colors, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import DockSection from '@/components/canvas/dock/DockSection';
import TipPreview from '@/components/canvas/dock/TipPreview';
import type { ToolOptionsProps } from '@/components/canvas/dock/types';
import CommandButton from '@/components/controls/CommandButton';
import LabeledSlider from '@/components/controls/LabeledSlider';

const MODES = [
    { mode: 'split', icon: Scissors },
    { mode: 'whole', icon: LineSquiggle },
] as const;

const EraserOptions = ({ editor }: ToolOptionsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const eraserMode = useStore(editor.state, (state) => state.eraserMode);
    const eraserSize = useStore(editor.state, (state) => state.eraserSize);

    return (
        <DockSection>
            {MODES.map(({ mode, icon }) => (
                <CommandButton
                    key={mode}
                    icon={icon}
                    label={formatMessage(`eraser.${mode}`)}
                    isChecked={mode === eraserMode}
                    onPress={() => editor.setToolOptions({ eraserMode: mode })}
                />
            ))}
            <LabeledSlider
                label={formatMessage('eraser.size')}
                value={eraserSize}
                minValue={MIN_ERASER_SIZE}
                maxValue={MAX_ERASER_SIZE}
                formatValue={(value) => formatMessage('style.pixels', { value })}
                onChange={(size) => editor.setToolOptions({ eraserSize: size })}
                renderPreview={(size) => <TipPreview size={size} color={colors.canvasHighlight} />}
                style={styles.slider}
            />
        </DockSection>
    );
};

export default EraserOptions;

const styles = StyleSheet.create({
    slider: { flex: 8, marginHorizontal: spacing.lg, marginVertical: -spacing.xs },
});
