import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Editor, ToolEvent } from '@/engine/editor/types';
import type { Bounds } from '@/engine/geometry/types';
import {
    createCells,
    extendLiveStroke,
    startLiveStroke,
    type LiveStroke,
} from '@/engine/rendering/liveStroke';
import type { SceneRenderer } from '@/engine/rendering/sceneRenderer';
import { createFrameTask } from '@/engine/rendering/timeSlicing';
import { createStore, type ReadonlyStore } from '@/engine/store';
import { projectPoint, type Size } from '@/engine/viewport/camera';
import type { Worklet } from '@/util/worklet';

import { frameScheduler } from '@/hooks/canvas/surface/frameScheduler';
import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useStore } from '@/hooks/useStore';

/** More finished strokes than a hand can draw while the tiles catch up. */
const MAX_FINISHED_STROKE_COUNT = 8;

/** Mounting all cells of a long stroke in the commit of its tiles would be a long task. */
const MAX_MOUNTS_PER_FRAME = 4;

export type LiveStrokes = Readonly<{
    cells: readonly Bounds[];
    activeStroke: SharedValue<LiveStroke | null>;
    /** While true, a snapped shape replaces `activeStroke`. */
    isSnapped: SharedValue<boolean>;
    finishedStrokes: SharedValue<readonly LiveStroke[]>;
    /** For each cell index, the id of the last stroke there that the tiles have taken over. */
    releasedStrokeIds: ReadonlyStore<Readonly<Record<number, number>>>;
    /** The indexes of released cells that a later frame mounts again. */
    unmountedIndexes: ReadonlyStore<readonly number[]>;
    /** Call it after `event` has been scheduled for the editor. */
    drawToolEvent: Worklet<(event: ToolEvent) => void>;
}>;

/** Draws the pen on the UI runtime, so that the ink never waits for the JavaScript thread. */
export const useLiveStroke = (
    editor: Editor,
    sceneRenderer: SceneRenderer,
    { sharedCamera }: CanvasCamera,
    size: Size,
): LiveStrokes => {
    const cells = useMemo(() => createCells(size), [size]);
    const activeStroke = useSharedValue<LiveStroke | null>(null);
    const isSnapped = useSharedValue(false);
    const finishedStrokes = useSharedValue<readonly LiveStroke[]>([]);
    const strokeCount = useSharedValue(0);
    const [releasedStrokeIds] = useState(() => createStore<Record<number, number>>({}));
    const [unmountedIndexes] = useState(() => createStore<readonly number[]>([]));
    const penStyle = useStore(editor.state, ({ tool, drawRefusal, style }) =>
        tool === 'pen' && !drawRefusal ? style : null,
    );

    const hasSnappedShape = useStore(editor.overlay, (state) => !!state.activeStroke?.isSnapped);
    useEffect(() => isSnapped.set(hasSnappedShape), [isSnapped, hasSnappedShape]);

    // Live strokes are in screen coordinates, so they cannot outlast a camera move.
    useAnimatedReaction(
        () => sharedCamera.get(),
        (camera, previousCamera) => {
            const hasMoved = previousCamera !== null && camera !== previousCamera;
            if (hasMoved && finishedStrokes.get().length > 0) finishedStrokes.set([]);
        },
    );

    useEffect(() => {
        const frameTask = createFrameTask(frameScheduler, () => {
            const indexes = unmountedIndexes.getState();
            if (indexes.length > 0) unmountedIndexes.setState(indexes.slice(MAX_MOUNTS_PER_FRAME));
        });
        const unsubscribe = unmountedIndexes.subscribe(frameTask.requestRun);
        return () => {
            unsubscribe();
            frameTask.cancelRun();
        };
    }, [unmountedIndexes]);

    const releaseStroke = useCallback(
        (strokeIdsByCell: Record<number, number>) =>
            sceneRenderer.callWhenRendered(() => {
                const deferredIndexes = Object.keys(strokeIdsByCell)
                    .map(Number)
                    .slice(MAX_MOUNTS_PER_FRAME);
                releasedStrokeIds.setState({ ...releasedStrokeIds.getState(), ...strokeIdsByCell });
                unmountedIndexes.setState(unmountedIndexes.getState().concat(deferredIndexes));
            }),
        [sceneRenderer, releasedStrokeIds, unmountedIndexes],
    );

    const finishStroke = (stroke: LiveStroke): void => {
        'worklet';
        finishedStrokes.set(finishedStrokes.get().concat(stroke).slice(-MAX_FINISHED_STROKE_COUNT));
        const strokeIdsByCell: Record<number, number> = {};
        stroke.cellData.forEach((data, cellIndex) => {
            if (data) strokeIdsByCell[cellIndex] = stroke.id;
        });
        scheduleOnRN(releaseStroke, strokeIdsByCell);
    };

    const drawToolEvent = (event: ToolEvent): void => {
        'worklet';
        const stroke = activeStroke.get();
        if (event.type === 'up' || event.type === 'cancel') {
            if (stroke && event.type === 'up' && !isSnapped.get()) finishStroke(stroke);
            activeStroke.set(null);
            return;
        }

        const sample = projectPoint({ camera: sharedCamera.get(), size }, event.point);
        if (stroke) {
            activeStroke.set(extendLiveStroke(stroke, cells, sample));
        } else if (event.type === 'down' && penStyle) {
            strokeCount.set(strokeCount.get() + 1);
            const width = penStyle.strokeWidth * event.zoom;
            const header = { id: strokeCount.get(), width, opacity: penStyle.opacity };
            activeStroke.set(startLiveStroke(header, cells, sample));
        }
    };

    return {
        cells,
        activeStroke,
        isSnapped,
        finishedStrokes,
        releasedStrokeIds,
        unmountedIndexes,
        drawToolEvent,
    };
};
