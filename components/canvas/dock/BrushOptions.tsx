import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { colors } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePreference } from '@/hooks/usePreference';
import { useStore } from '@/hooks/useStore';

import PaletteStrip from '@/components/canvas/dock/PaletteStrip';
import StyleSliders from '@/components/canvas/dock/StyleSliders';
import type { ToolOptionsProps } from '@/components/canvas/dock/types';
import IconButton from '@/components/controls/IconButton';

/** In a shorter window the sliders start hidden, which leaves more room for the drawing. */
const MIN_WINDOW_HEIGHT_WITH_SLIDERS = 700;

/** The colour, width and opacity of new strokes and shapes. */
const BrushOptions = ({ editor, palette, actions }: ToolOptionsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { height } = useWindowDimensions();
    const [sliderPreference, setSliderPreference] = usePreference('hasStyleSliders');
    const pathStyle = useStore(editor.state, (state) => state.style);
    const hasSliders = sliderPreference ?? height >= MIN_WINDOW_HEIGHT_WITH_SLIDERS;

    return (
        <>
            <PaletteStrip
                palette={palette}
                color={pathStyle.strokeColor}
                onSelectColor={(strokeColor) => editor.setStyle({ strokeColor })}
                onOpenColor={actions.openStrokeColor}
                onOpenPalettes={actions.openPalettes}
                onStartEyedropper={() => editor.setTool('eyedropper')}
            >
                <IconButton
                    icon={SlidersHorizontal}
                    label={formatMessage('style.sliders')}
                    aria-expanded={hasSliders}
                    color={hasSliders ? colors.link : colors.secondaryText}
                    onPress={() => setSliderPreference(!hasSliders)}
                />
            </PaletteStrip>
            {hasSliders && <StyleSliders pathStyle={pathStyle} onChange={editor.setStyle} />}
        </>
    );
};

export default BrushOptions;
