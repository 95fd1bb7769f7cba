import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import type { Overlay } from '@/engine/editor/types';
import type { SceneRenderer } from '@/engine/rendering/sceneRenderer';
import { createPathSprite, planSelectionSprite, type Sprite } from '@/engine/rendering/sprites';
import { NO_OVERRIDES } from '@/engine/rendering/tilePlanner';
import { runJob } from '@/engine/rendering/timeSlicing';
import type { FrameScheduler } from '@/engine/rendering/types';
import { createStore, type ReadonlyStore, type Store } from '@/engine/store';

/** `paths` identifies the drag of the overlay that `sprite` belongs to. */
export type DragSprite = Readonly<{ id: number; paths: readonly PathRecord[]; sprite: Sprite }>;

export type ToolRendererOptions = Readonly<{
    document: ReadonlyDocument;
    overlay: ReadonlyStore<Overlay>;
    sceneRenderer: SceneRenderer;
    scheduler: FrameScheduler;
}>;

/** Each sprite stays until the tiles show what its gesture committed. */
export type ToolRenderer = {
    /** A shape or a snapped stroke that is being drawn. */
    newPathSprite: ReadonlyStore<Sprite | null>;
    /** The dragged strokes and shapes. Dragged images keep their own views. */
    dragSprite: ReadonlyStore<DragSprite | null>;
    /** Follows the overlay until the returned function is called. */
    startRendering(): () => void;
};

/** Paths that replace hidden ones are drawn by the tiles, which keeps their paint order. */
export const createToolRenderer = (options: ToolRendererOptions): ToolRenderer => {
    const { document, overlay, sceneRenderer, scheduler } = options;
    const newPathSprite = createStore<Sprite | null>(null);
    const dragSprite = createStore<DragSprite | null>(null);
    let previous = overlay.getState();
    let dragCount = 0;
    let cancelDragJob: (() => void) | undefined;

    const releaseSprite = <Value>(store: Store<Value | null>): void => {
        const sprite = store.getState();
        if (!sprite) return;
        sceneRenderer.callWhenRendered(() => {
            if (store.getState() === sprite) store.setState(null);
        });
    };

    const startDrag = (paths: readonly PathRecord[]): void => {
        const vectorPaths = paths.filter((path) => path.kind !== 'image');
        const job = planSelectionSprite(document, vectorPaths, sceneRenderer.layout.getState());
        cancelDragJob = runJob(job, scheduler, (sprite) => {
            const hiddenPathIds = new Set(vectorPaths.map((path) => path.id));
            dragSprite.setState(sprite && { id: ++dragCount, paths, sprite });
            sceneRenderer.setOverrides({ ...NO_OVERRIDES, hiddenPathIds });
        });
    };

    const showPreviewPaths = ({ hiddenPathIds, previewPaths }: Overlay): void => {
        const isReplacement = hiddenPathIds.size > 0;
        sceneRenderer.setOverrides(
            isReplacement ? { hiddenPathIds, replacementPaths: previewPaths } : NO_OVERRIDES,
        );
        if (isReplacement || previewPaths.length === 0) releaseSprite(newPathSprite);
        else
            newPathSprite.setState(createPathSprite(previewPaths, sceneRenderer.layout.getState()));
    };

    const handleOverlayChange = (): void => {
        const current = overlay.getState();
        const hasNewDrag = current.drag?.paths !== previous.drag?.paths;
        const hasNewPreview =
            current.hiddenPathIds !== previous.hiddenPathIds ||
            current.previewPaths !== previous.previewPaths;
        previous = current;

        if (hasNewDrag) cancelDragJob?.();
        if (current.drag) {
            if (hasNewDrag) startDrag(current.drag.paths);
        } else if (hasNewDrag || hasNewPreview) {
            showPreviewPaths(current);
            releaseSprite(dragSprite);
        }
    };

    return {
        newPathSprite,
        dragSprite,
        startRendering: () => {
            const unsubscribe = overlay.subscribe(handleOverlayChange);
            return () => {
                unsubscribe();
                cancelDragJob?.();
            };
        },
    };
};
