import type { Polyline } from '@/engine/geometry/types';
import type { StrokeStyle } from '@/engine/rendering/paints';
import type { SceneRenderer } from '@/engine/rendering/sceneRenderer';
import {
    createPolylineSprite,
    MAX_PIXELS_PER_FRAME,
    type Sprite,
} from '@/engine/rendering/sprites';
import { createFrameTask, SLICE_DURATION_MS } from '@/engine/rendering/timeSlicing';
import type { FrameScheduler, Layout } from '@/engine/rendering/types';
import { createStore, type ReadonlyStore } from '@/engine/store';

/** Each preview is a surface. Further users show only their cursors until they commit. */
export const MAX_PREVIEW_COUNT = 8;

/** A frame redraws previews until it has passed this count, so it stays below twice as many. */
const MAX_PIXELS_PER_PREVIEW = MAX_PIXELS_PER_FRAME / 2;

/** A smaller preview, in points, is hidden beneath its user's cursor. */
const MIN_PREVIEW_EXTENT = 12;

/** A preview is planned within one frame, so it shows at most this many of the latest points. */
const MAX_PREVIEW_POINT_COUNT = 1500;

/** The stroke that another user is drawing, with `points` in canvas coordinates. */
export type RemoteStroke = StrokeStyle & Readonly<{ pathId: string; points: Polyline }>;

export type PreviewSprite = Readonly<{ pathId: string; sprite: Sprite }>;

export type PreviewRendererOptions = Readonly<{
    strokes: ReadonlyStore<readonly RemoteStroke[]>;
    sceneRenderer: SceneRenderer;
    scheduler: FrameScheduler;
}>;

export type PreviewRenderer = {
    /** The sprite of a finished stroke stays until the tiles show its committed path. */
    previews: ReadonlyStore<readonly PreviewSprite[]>;
    /** Follows the strokes until the returned function is called. */
    startRendering(): () => void;
};

export const createPreviewRenderer = (options: PreviewRendererOptions): PreviewRenderer => {
    const { strokes, sceneRenderer, scheduler } = options;
    const previews = createStore<readonly PreviewSprite[]>([]);
    const sprites = new Map<string, Sprite>();
    const finishedPathIds = new Set<string>();
    /** The layout for which each version of a stroke was last planned. */
    const plannedLayouts = new WeakMap<RemoteStroke, Layout>();
    /** The ids of the strokes to plan, in the order in which they changed. */
    const queue = new Set<string>();

    const publishPreviews = (): void =>
        previews.setState(Array.from(sprites, ([pathId, sprite]) => ({ pathId, sprite })));

    const planSprite = (stroke: RemoteStroke, layout: Layout): Sprite | null => {
        if (!sprites.has(stroke.pathId) && sprites.size >= MAX_PREVIEW_COUNT) return null;
        const points = stroke.points.slice(-2 * MAX_PREVIEW_POINT_COUNT);
        const sprite = createPolylineSprite(points, stroke, layout, MAX_PIXELS_PER_PREVIEW);
        const extent = sprite ? Math.max(sprite.size.width, sprite.size.height) : 0;
        return extent >= MIN_PREVIEW_EXTENT ? sprite : null;
    };

    const frameTask = createFrameTask(scheduler, () => {
        const layout = sceneRenderer.layout.getState();
        const deadlineMs = scheduler.getTime() + SLICE_DURATION_MS / 2;
        let pixelCount = 0;
        let hasRemoval = false;
        for (const pathId of queue) {
            if (pixelCount > MAX_PIXELS_PER_PREVIEW || scheduler.getTime() > deadlineMs) break;
            queue.delete(pathId);
            const stroke = strokes.getState().find((candidate) => candidate.pathId === pathId);
            if (!stroke) continue;

            plannedLayouts.set(stroke, layout);
            const sprite = planSprite(stroke, layout);
            if (sprite) {
                sprites.set(pathId, sprite);
                pixelCount += sprite.size.width * sprite.size.height * layout.pixelRatio ** 2;
            } else if (sprites.delete(pathId)) {
                hasRemoval = true;
            }
        }
        if (pixelCount > 0 || hasRemoval) publishPreviews();
        if (queue.size > 0) frameTask.requestRun();
    });

    const releaseSprite = (pathId: string): void => {
        finishedPathIds.add(pathId);
        sceneRenderer.callWhenRendered(() => {
            finishedPathIds.delete(pathId);
            sprites.delete(pathId);
            publishPreviews();
        });
    };

    const handleChange = (): void => {
        const layout = sceneRenderer.layout.getState();
        const activePathIds = new Set(strokes.getState().map((stroke) => stroke.pathId));
        sprites.forEach((_, pathId) => {
            if (!activePathIds.has(pathId) && !finishedPathIds.has(pathId)) releaseSprite(pathId);
        });
        strokes.getState().forEach((stroke) => {
            if (plannedLayouts.get(stroke) !== layout) queue.add(stroke.pathId);
        });
        if (queue.size > 0) frameTask.requestRun();
    };

    return {
        previews,
        startRendering: () => {
            const unsubscribeStrokes = strokes.subscribe(handleChange);
            const unsubscribeLayout = sceneRenderer.layout.subscribe(handleChange);
            handleChange();
            return () => {
                unsubscribeStrokes();
                unsubscribeLayout();
                frameTask.cancelRun();
            };
        },
    };
};
