import { hasInterior } from '@/engine/document/hitTest';
import { createOpenGeometries } from '@/engine/document/pathGeometry';
import { getPathSpline, updatePathRecord } from '@/engine/document/paths';
import type { Edit, PathRecord } from '@/engine/document/types';
import { getLayerRefusal } from '@/engine/editor/state';
import type { EraserMode, RefusalReason } from '@/engine/editor/types';
import { getBoundsCenter, getBoundsExtent, intersectsBounds } from '@/engine/geometry/bounds';
import { createCapsule, cutSpline, type Capsule } from '@/engine/geometry/cutting';
import { ANCHOR_DECIMALS } from '@/engine/geometry/packing';
import { isPointInFill } from '@/engine/geometry/proximity';
import type { Bounds, Point, Spline } from '@/engine/geometry/types';
import { getSegmentDistance } from '@/engine/geometry/vectors';
import type { Tool } from '@/engine/tools/types';

/** A surviving part of a path. Later cuts use the unrounded `spline`, so errors do not add up. */
type Fragment = Readonly<{ spline: Spline; paths: readonly PathRecord[] }>;

type ErasedPath = Readonly<{ original: PathRecord; fragments: readonly Fragment[] }>;

const isPathTouched = (path: PathRecord, capsule: Capsule): boolean => {
    const spline = getPathSpline(path);
    return (
        cutSpline(spline, path.closed, capsule) !== null ||
        (hasInterior(path) && isPointInFill(spline, capsule.start, capsule.radius / 2))
    );
};

/** Decodes nothing, which matters when a zoomed-out eraser covers thousands of paths. */
const isPathCovered = ({ bounds }: PathRecord, { start, end, radius }: Capsule): boolean =>
    getSegmentDistance(getBoundsCenter(bounds), start, end) +
        getBoundsExtent(bounds) * Math.SQRT1_2 <
    radius;

const getPathRefusal = (path: PathRecord, mode: EraserMode): RefusalReason | null => {
    if (path.kind === 'image') return 'image_not_erasable';
    return mode === 'split' && path.fillColor ? 'filled_shape_not_splittable' : null;
};

/** Sweeps the area between samples, previews the result, and commits it as one step on release. */
export const startEraser: Tool = (context, origin) => {
    const { document } = context;
    const { eraserMode, eraserSize } = context.state.getState();
    const radius = eraserSize / 2 / context.getView().zoom;
    const trail = [origin];
    const erasedPaths = new Map<string, ErasedPath>();
    let refusal: RefusalReason | null = null;

    const createFragment = (original: PathRecord, spline: Spline): Fragment => ({
        spline,
        paths: createOpenGeometries(spline, ANCHOR_DECIMALS).map((geometry) =>
            updatePathRecord(original, { ...geometry, id: context.generateId() }),
        ),
    });

    /** Returns what remains of `path`, or null when `capsule` removes nothing more from it. */
    const erasePath = (path: PathRecord, capsule: Capsule): readonly Fragment[] | null => {
        const previousFragments = erasedPaths.get(path.id)?.fragments;
        if (previousFragments?.length === 0) return null;
        if (isPathCovered(path, capsule)) return [];
        if (eraserMode === 'whole') return isPathTouched(path, capsule) ? [] : null;

        const isClosed = path.closed && !previousFragments;
        let isCut = false;
        const fragments = (
            previousFragments ?? [{ spline: getPathSpline(path), paths: [] }]
        ).flatMap((fragment) => {
            const splines = cutSpline(fragment.spline, isClosed, capsule);
            isCut ||= splines !== null;
            return splines?.map((spline) => createFragment(path, spline)) ?? fragment;
        });
        return isCut ? fragments : null;
    };

    /** Applies the sweep that ends at `trail[trailIndex]`, and returns whether `path` changed. */
    const sweepPath = (path: PathRecord, trailIndex: number): boolean => {
        const reason =
            getLayerRefusal(document.getLayers(), path.layerId) ?? getPathRefusal(path, eraserMode);
        // The centre line is cut half a stroke width further out, so no round cap reaches the sweep.
        const capsule = createCapsule(
            trail[trailIndex - 1],
            trail[trailIndex],
            radius + path.strokeWidth / 2,
        );
        if (reason) {
            if (!refusal && reason !== 'layer_hidden' && isPathTouched(path, capsule))
                refusal = reason;
            return false;
        }
        const fragments = erasePath(path, capsule);
        const original = erasedPaths.get(path.id)?.original ?? path;
        if (fragments) erasedPaths.set(path.id, { original, fragments });
        return fragments !== null;
    };

    const getSweepBounds = (trailIndex: number): Bounds =>
        createCapsule(trail[trailIndex - 1], trail[trailIndex], radius).bounds;

    const getFragmentPaths = (): PathRecord[] =>
        [...erasedPaths.values()].flatMap(({ fragments }) =>
            fragments.flatMap(({ paths }) => paths),
        );

    const extendTrail = (point: Point): void => {
        const trailIndex = trail.push(point) - 1;
        const previousCount = erasedPaths.size;
        const changedPaths = document
            .searchPaths(getSweepBounds(trailIndex))
            .filter((path) => sweepPath(path, trailIndex));
        context.updateOverlay({
            eraser: { center: point, radius },
            ...(erasedPaths.size > previousCount && { hiddenPathIds: new Set(erasedPaths.keys()) }),
            ...(changedPaths.length > 0 && { previewPaths: getFragmentPaths() }),
        });
    };

    /** Sweeps again over the paths that another participant changed during the gesture. */
    const refreshErasedPaths = (): void =>
        [...erasedPaths.values()].forEach(({ original }) => {
            const path = document.getPath(original.id);
            if (path === original && !getLayerRefusal(document.getLayers(), path.layerId)) return;
            erasedPaths.delete(original.id);
            for (let trailIndex = 1; path && trailIndex < trail.length; trailIndex++) {
                if (intersectsBounds(path.bounds, getSweepBounds(trailIndex)))
                    sweepPath(path, trailIndex);
            }
        });

    extendTrail(origin);
    return {
        handleMove: extendTrail,
        handleUp: () => {
            refreshErasedPaths();
            if (refusal && erasedPaths.size === 0) return context.reportRefusal(refusal);
            context.commitEdits([
                ...getFragmentPaths().map((path): Edit => ({ type: 'add', path })),
                ...[...erasedPaths.keys()].map((pathId): Edit => ({ type: 'delete', pathId })),
            ]);
        },
    };
};
