import type { ReadonlyDocument } from '@/engine/document/types';
import type { Bounds } from '@/engine/geometry/types';
import {
    canPlanMargin,
    findTileToRebalance,
    getNodeLimit,
    NODES_PER_TILE,
    trimMargin,
} from '@/engine/rendering/budgets';
import {
    createGeneration,
    isLayoutSharp,
    isLayoutUsable,
    moveGeneration,
    type Tile,
} from '@/engine/rendering/generation';
import {
    getChangedBounds,
    getOverriddenBounds,
    invalidateTiles,
} from '@/engine/rendering/invalidation';
import { buildScene, EMPTY_SCENE, type Scene } from '@/engine/rendering/scene';
import { pruneStaleTiles, retireTiles, type StaleTile } from '@/engine/rendering/staleTiles';
import { NO_OVERRIDES, planTile, type PathOverrides } from '@/engine/rendering/tilePlanner';
import { advanceJob, createFrameTask, SLICE_DURATION_MS } from '@/engine/rendering/timeSlicing';
import type { FrameScheduler, Job, Layout, RegionPlan } from '@/engine/rendering/types';
import { createStore, type ReadonlyStore } from '@/engine/store';
import type { Viewport } from '@/engine/viewport/camera';

/** A camera that has not changed for this long is at rest. */
export const REST_DELAY_MS = 120;

/** Four tiles are just under one megapixel at a pixel ratio of 3. */
const MAX_SURFACES_PER_FRAME = 4;

/** A tile that others keep editing is idle this many times as long as its plan took. */
const COOLDOWN_FACTOR = 3;

export type SceneRendererOptions = Readonly<{
    document: ReadonlyDocument;
    viewport: ReadonlyStore<Viewport>;
    pixelRatio: number;
    scheduler: FrameScheduler;
}>;

export type SceneRenderer = {
    scene: ReadonlyStore<Scene>;
    layout: ReadonlyStore<Layout>;
    setOverrides(overrides: PathOverrides): void;
    /**
     * Calls `callback` in the task that first publishes a scene whose visible tiles hold every
     * change made before the next frame. Those tiles are published together.
     */
    callWhenRendered(callback: () => void): void;
    /** Follows the document and the viewport until the returned function is called. */
    startRendering(): () => void;
};

type TileJob = Readonly<{
    tile: Tile;
    steps: Job<RegionPlan>;
    nodeLimit: number;
    editVersion: number;
    startTimeMs: number;
}>;

/** `editVersion` is Infinity until the waiter's first frame. */
type Waiter = { editVersion: number; readonly callback: () => void };

export const createSceneRenderer = (options: SceneRendererOptions): SceneRenderer => {
    const { document, viewport, pixelRatio, scheduler } = options;
    let generation = createGeneration(0, viewport.getState(), pixelRatio);
    let staleTiles: StaleTile[] = [];
    let overrides = NO_OVERRIDES;
    let editVersion = 0;
    let waiters: Waiter[] = [];
    let job: TileJob | null = null;
    let hasUnpublishedChange = false;
    let cancelRestTimer: (() => void) | undefined;
    const scene = createStore(EMPTY_SCENE);
    const layout = createStore(generation.layout);

    const isUnplanned = (tile: Tile): boolean => !tile.plan;

    const getEditedTiles = (): Tile[] =>
        generation.visibleTiles
            .filter((tile) => tile.oldestEditVersion <= editVersion)
            .sort((first, second) => first.oldestEditVersion - second.oldestEditVersion);

    /** An edited margin tile keeps its old plan until it becomes visible. */
    const findNextTile = (): Tile | undefined =>
        generation.visibleTiles.find(isUnplanned) ??
        getEditedTiles().find(
            (tile) => waiters.length > 0 || tile.cooldownEndMs <= scheduler.getTime(),
        ) ??
        (canPlanMargin(generation) ? generation.marginTiles.find(isUnplanned) : undefined) ??
        findTileToRebalance(generation);

    const startJob = (): TileJob | null => {
        const tile = findNextTile();
        if (!tile) return null;
        const nodeLimit = getNodeLimit(generation, tile);
        const request = { document, overrides, layout: generation.layout, tile };
        const steps = planTile({ ...request, maxNodeCount: nodeLimit });
        return { tile, steps, nodeLimit, editVersion, startTimeMs: scheduler.getTime() };
    };

    const finishJob = ({ tile, ...finished }: TileJob, plan: RegionPlan): void => {
        const timeMs = scheduler.getTime();
        const hasMissedEdit = tile.latestEditVersion > finished.editVersion;
        hasUnpublishedChange ||= plan !== tile.plan;
        tile.plan = plan;
        tile.nodeLimit = finished.nodeLimit;
        tile.oldestEditVersion = hasMissedEdit ? finished.editVersion + 1 : Infinity;
        tile.cooldownEndMs = timeMs + (timeMs - finished.startTimeMs) * COOLDOWN_FACTOR;
    };

    /** Returns false when no tile is left to plan. */
    const planTiles = (): boolean => {
        const deadlineMs = scheduler.getTime() + SLICE_DURATION_MS;
        let surfaceCount = 0;
        while (scheduler.getTime() < deadlineMs && surfaceCount < MAX_SURFACES_PER_FRAME) {
            job ??= startJob();
            if (!job) return false;
            const step = advanceJob(job.steps, scheduler, deadlineMs);
            if (!step.done) break;
            if (step.value !== job.tile.plan) {
                const { surfaces, nodeCount } = step.value;
                surfaceCount += Math.max(surfaces.length, Math.floor(nodeCount / NODES_PER_TILE));
            }
            finishJob(job, step.value);
            job = null;
        }
        return true;
    };

    const publishScene = (): void => {
        const staleCount = staleTiles.length;
        staleTiles = pruneStaleTiles(staleTiles, generation);
        const hasPendingTiles = scene.getState().pending !== null;
        if (!hasUnpublishedChange && !hasPendingTiles && staleTiles.length === staleCount) return;
        hasUnpublishedChange = false;
        trimMargin(generation);
        scene.setState(buildScene(document, generation, staleTiles));
    };

    const frameTask = createFrameTask(scheduler, () => {
        waiters.forEach((waiter) => {
            waiter.editVersion = Math.min(waiter.editVersion, editVersion);
        });
        const hasWork = planTiles();
        const isCovered = !generation.visibleTiles.some(isUnplanned);
        const oldestEditVersion = getEditedTiles()[0]?.oldestEditVersion ?? Infinity;
        const readyWaiters = waiters.filter(
            (waiter) => isCovered && waiter.editVersion < oldestEditVersion,
        );
        waiters = waiters.slice(readyWaiters.length);
        if (hasWork || oldestEditVersion <= editVersion) frameTask.requestRun();

        hasUnpublishedChange ||= !isCovered;
        if (!isCovered || waiters.length === 0 || readyWaiters.length > 0) publishScene();
        layout.setState(generation.layout);
        readyWaiters.forEach((waiter) => waiter.callback());
    });

    const invalidateBounds = (boundsList: readonly Bounds[]): void => {
        invalidateTiles(generation.tiles, boundsList, ++editVersion);
        frameTask.requestRun();
    };

    const startGeneration = (): void => {
        staleTiles = staleTiles.concat(retireTiles(generation));
        const generationId = generation.layout.generationId + 1;
        generation = createGeneration(generationId, viewport.getState(), pixelRatio);
        job = null;
        hasUnpublishedChange = true;
        frameTask.requestRun();
    };

    const handleViewportChange = (): void => {
        cancelRestTimer?.();
        if (!isLayoutUsable(generation.layout, viewport.getState())) {
            startGeneration();
            return;
        }
        moveGeneration(generation, viewport.getState());
        if (job && !generation.tiles.includes(job.tile)) job = null;
        if (!isLayoutSharp(generation.layout, viewport.getState())) {
            cancelRestTimer = scheduler.startTimer(startGeneration, REST_DELAY_MS);
        }
        frameTask.requestRun();
    };

    return {
        scene,
        layout,
        setOverrides: (nextOverrides) => {
            const boundsList = getOverriddenBounds(document, overrides, nextOverrides);
            overrides = nextOverrides;
            if (boundsList.length > 0) invalidateBounds(boundsList);
        },
        callWhenRendered: (callback) => {
            waiters.push({ editVersion: Infinity, callback });
            frameTask.requestRun();
        },
        startRendering: () => {
            const unsubscribeDocument = document.subscribe((change) =>
                invalidateBounds(getChangedBounds(change)),
            );
            const unsubscribeViewport = viewport.subscribe(handleViewportChange);
            startGeneration();
            return () => {
                unsubscribeDocument();
                unsubscribeViewport();
                cancelRestTimer?.();
                frameTask.cancelRun();
            };
        },
    };
};
