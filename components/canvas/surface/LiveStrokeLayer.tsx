import type { ReactElement } from 'react';

import type { Editor } from '@/engine/editor/types';

import type { LiveStrokes } from '@/hooks/canvas/surface/useLiveStroke';
import { useStore } from '@/hooks/useStore';

import LiveStrokeCell from '@/components/canvas/surface/LiveStrokeCell';

type LiveStrokeLayerProps = { editor: Editor; liveStrokes: LiveStrokes };

/**
 * A cell is mounted anew when the tiles take over its stroke. That clears it in the same React
 * commit that updates the tiles, whereas an animated prop would change a frame early or late.
 */
const LiveStrokeLayer = ({ editor, liveStrokes }: LiveStrokeLayerProps): ReactElement[] => {
    const { cells, activeStroke, isSnapped, finishedStrokes } = liveStrokes;
    const releasedStrokeIds = useStore(liveStrokes.releasedStrokeIds);
    const unmountedIndexes = useStore(liveStrokes.unmountedIndexes);
    const isPen = useStore(editor.state, (state) => state.tool === 'pen');
    const color = useStore(editor.state, (state) => state.style.strokeColor);
    if (!isPen) return [];

    const mountedIndexes = [...cells.keys()].filter((index) => !unmountedIndexes.includes(index));
    return mountedIndexes.map((index) => (
        <LiveStrokeCell
            key={`${index} ${releasedStrokeIds[index]}`}
            activeStroke={activeStroke}
            isSnapped={isSnapped}
            finishedStrokes={finishedStrokes}
            index={index}
            bounds={cells[index]}
            releasedStrokeId={releasedStrokeIds[index] ?? 0}
            color={color}
        />
    ));
};

export default LiveStrokeLayer;
