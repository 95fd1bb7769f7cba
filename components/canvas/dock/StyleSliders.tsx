import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_STROKE_WIDTH, MIN_OPACITY, MIN_STROKE_WIDTH } from '@/engine/constants';
import type { PathStyle } from '@/engine/editor/types';
import { spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import DockSection from '@/components/canvas/dock/DockSection';
import TipPreview from '@/components/canvas/dock/TipPreview';
import LabeledSlider from '@/components/controls/LabeledSlider';

type StyleSlidersProps = {
    pathStyle: PathStyle;
    onChange: (changes: Partial<PathStyle>) => void;
    hasWidth?: boolean;
};

const StyleSliders = ({
    pathStyle,
    onChange,
    hasWidth = true,
}: StyleSlidersProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <DockSection style={styles.section}>
            {hasWidth && (
                <LabeledSlider
                    label={formatMessage('style.width')}
                    value={Math.round(pathStyle.strokeWidth)}
                    minValue={MIN_STROKE_WIDTH}
                    maxValue={MAX_STROKE_WIDTH}
                    formatValue={(value) => formatMessage('style.pixels', { value })}
                    onChange={(strokeWidth) => onChange({ strokeWidth })}
                    renderPreview={(size) => (
                        <TipPreview
                            size={size}
                            color={pathStyle.strokeColor}
                            opacity={pathStyle.opacity}
                        />
                    )}
                    style={styles.width}
                />
            )}
            <LabeledSlider
                label={formatMessage('style.opacity')}
                value={Math.round(pathStyle.opacity * 100)}
                minValue={MIN_OPACITY * 100}
                maxValue={100}
                formatValue={(value) => formatMessage('style.percentage', { value })}
                onChange={(percentage) => onChange({ opacity: percentage / 100 })}
                renderPreview={(percentage) => (
                    <TipPreview
                        size={MAX_STROKE_WIDTH}
                        color={pathStyle.strokeColor}
                        opacity={percentage / 100}
                    />
                )}
                style={styles.opacity}
            />
        </DockSection>
    );
};

export default StyleSliders;

const styles = StyleSheet.create({
    // The padding keeps the thumbs out of Android's back gesture at the sides.
    section: { gap: spacing.xl, paddingHorizontal: spacing.lg + spacing.xs, paddingVertical: 0 },
    width: { flex: 3 },
    opacity: { flex: 2 },
});
