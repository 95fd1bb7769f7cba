import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import type { SelectionBox } from '@/engine/editor/types';
import type { Layout } from '@/engine/rendering/types';
import { canvasSizes, colors, sizes } from '@/util/theme';

import GuideLine from '@/components/canvas/surface/controls/GuideLine';
import Knob from '@/components/canvas/surface/controls/Knob';

const HANDLE_DIAMETERS = {
    scale: canvasSizes.largeKnob,
    stretch: canvasSizes.knob,
    rotate: canvasSizes.iconKnob,
} as const;

type SelectionFrameProps = { box: SelectionBox; layout: Layout };

const SelectionFrame = ({
    box: { corners, handles },
    layout,
}: SelectionFrameProps): ReactElement => (
    <>
        {corners.map((corner, index) => (
            <GuideLine
                key={index}
                start={corner}
                end={corners[(index + 1) % corners.length]}
                layout={layout}
            />
        ))}
        {handles.map(({ kind, point }, index) => (
            <Knob
                key={index}
                x={point.x}
                y={point.y}
                layout={layout}
                diameter={HANDLE_DIAMETERS[kind]}
                isFilled={kind === 'rotate'}
            >
                {kind === 'rotate' && <RotateCw size={sizes.smallIcon} color={colors.text} />}
            </Knob>
        ))}
    </>
);

export default SelectionFrame;
