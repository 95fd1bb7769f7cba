import { CANVAS_BOUNDS } from '@/engine/constants';
import type { DocumentChange, PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { intersectsBounds, uniteBoundsList } from '@/engine/geometry/bounds';
import type { Bounds } from '@/engine/geometry/types';
import type { Tile } from '@/engine/rendering/generation';
import type { PathOverrides } from '@/engine/rendering/tilePlanner';

/** A longer list of bounds is tested against the tiles as one union. */
const MAX_SEPARATE_BOUNDS = 64;

/** Returns the canvas areas whose picture `change` can alter. Layer names and locks alter none. */
export const getChangedBounds = ({ paths, layers }: DocumentChange): Bounds[] => {
    const hasNewPaintOrder = layers?.after.some(
        ({ id, visible }, index) =>
            id !== layers.before[index].id || visible !== layers.before[index].visible,
    );
    const boundsList = hasNewPaintOrder ? [CANVAS_BOUNDS] : [];
    paths.forEach(({ before, after }) => {
        if (before) boundsList.push(before.bounds);
        if (after) boundsList.push(after.bounds);
    });
    return boundsList;
};

const getSymmetricDifference = <Item>(
    first: ReadonlySet<Item>,
    second: ReadonlySet<Item>,
): Item[] => [...first, ...second].filter((item) => first.has(item) !== second.has(item));

/** Returns the canvas areas whose picture differs between two sets of overrides. */
export const getOverriddenBounds = (
    document: ReadonlyDocument,
    before: PathOverrides,
    after: PathOverrides,
): Bounds[] => {
    const pathIds = getSymmetricDifference(before.hiddenPathIds, after.hiddenPathIds);
    const replacements = getSymmetricDifference(
        new Set(before.replacementPaths),
        new Set(after.replacementPaths),
    );
    return pathIds
        .flatMap((pathId): PathRecord | [] => document.getPath(pathId) ?? [])
        .concat(replacements)
        .map((path) => path.bounds);
};

/** Records the edit with `version` in each of `tiles` that one of `boundsList` touches. */
export const invalidateTiles = (
    tiles: readonly Tile[],
    boundsList: readonly Bounds[],
    version: number,
): void => {
    const tiledArea = uniteBoundsList(tiles.map((tile) => tile.canvasBounds));
    const nearBounds = boundsList.filter((bounds) => intersectsBounds(bounds, tiledArea));
    const areas =
        nearBounds.length > MAX_SEPARATE_BOUNDS ? [uniteBoundsList(nearBounds)] : nearBounds;
    tiles.forEach((tile) => {
        if (!areas.some((area) => intersectsBounds(area, tile.canvasBounds))) return;
        tile.oldestEditVersion = Math.min(tile.oldestEditVersion, version);
        tile.latestEditVersion = version;
    });
};
