import { Fragment, type ReactElement } from 'react';

import type { AnchorMarker, HandleMarker } from '@/engine/editor/types';
import { selectAnchorIndexes } from '@/engine/rendering/anchorCulling';
import type { Layout } from '@/engine/rendering/types';
import { canvasSizes } from '@/util/theme';

import GuideLine from '@/components/canvas/surface/controls/GuideLine';
import Knob from '@/components/canvas/surface/controls/Knob';

type AnchorKnobsProps = {
    anchors: readonly AnchorMarker[];
    handles: readonly HandleMarker[];
    layout: Layout;
};

/** A smooth anchor is round and a corner is square. */
const AnchorKnobs = ({ anchors, handles, layout }: AnchorKnobsProps): ReactElement => (
    <>
        {handles.map(({ side, anchorPoint, point }) => (
            <Fragment key={side}>
                <GuideLine start={anchorPoint} end={point} layout={layout} />
                <Knob
                    x={point.x}
                    y={point.y}
                    layout={layout}
                    diameter={canvasSizes.largeKnob}
                    isFilled
                />
            </Fragment>
        ))}
        {selectAnchorIndexes(anchors, layout).map((index) => {
            const { point, isSelected, isSmooth } = anchors[index];
            return (
                <Knob
                    key={index}
                    x={point.x}
                    y={point.y}
                    layout={layout}
                    diameter={isSelected ? canvasSizes.selectedKnob : canvasSizes.knob}
                    isRound={isSmooth}
                    isFilled={isSelected}
                />
            );
        })}
    </>
);

export default AnchorKnobs;
