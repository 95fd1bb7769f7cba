import { getChangedPathProperties, type PathProperty } from '@/engine/document/comparison';
import type { LayerEdit, PathKind, PathRecord } from '@/engine/document/types';
import { getDeterminant } from '@/engine/geometry/transform';
import type { Transform } from '@/engine/geometry/types';

/** When the operations of a gesture differ, its row takes the action that is listed first. */
const TIMELINE_ACTIONS = [
    'restored',
    'erased',
    'removed_image',
    'added_image',
    'drew',
    'added_shape',
    'reshaped',
    'resized',
    'rotated',
    'moved',
    'moved_to_layer',
    'recolored',
    'restyled',
    'restacked',
    'reordered_layers',
    'renamed_layer',
    'hid_layer',
    'showed_layer',
    'locked_layer',
    'unlocked_layer',
    'edited',
] as const;

export type TimelineAction = (typeof TIMELINE_ACTIONS)[number];

const ACTIONS_BY_KIND: Record<PathKind, TimelineAction> = {
    stroke: 'drew',
    shape: 'added_shape',
    image: 'added_image',
};

const ACTIONS_BY_PROPERTY: Record<Exclude<PathProperty, 'transform'>, TimelineAction> = {
    layerId: 'moved_to_layer',
    anchors: 'reshaped',
    closed: 'reshaped',
    strokeColor: 'recolored',
    fillColor: 'recolored',
    strokeWidth: 'restyled',
    opacity: 'restyled',
    z: 'restacked',
};

/** A smaller relative change of a transform is a rounding error. */
const TRANSFORM_TOLERANCE = 1e-4;

export const mergeActions = (first: TimelineAction, second: TimelineAction): TimelineAction =>
    TIMELINE_ACTIONS.indexOf(first) <= TIMELINE_ACTIONS.indexOf(second) ? first : second;

const getTransformAction = (before: Transform, after: Transform): TimelineAction => {
    if (Math.abs(getDeterminant(after) / getDeterminant(before) - 1) > TRANSFORM_TOLERANCE)
        return 'resized';
    const axisChange =
        Math.hypot(after[0] - before[0], after[1] - before[1]) / Math.hypot(before[0], before[1]);
    return axisChange > TRANSFORM_TOLERANCE ? 'rotated' : 'moved';
};

/** `before` is null for a path that was deleted, and undefined for one that never existed. */
export const getPathAction = (
    before: PathRecord | null | undefined,
    after: PathRecord | null,
): TimelineAction => {
    if (!after) return before?.kind === 'image' ? 'removed_image' : 'erased';
    if (!before) return before === null ? 'restored' : ACTIONS_BY_KIND[after.kind];
    return getChangedPathProperties(before, after)
        .map((property) =>
            property === 'transform'
                ? getTransformAction(before.transform, after.transform)
                : ACTIONS_BY_PROPERTY[property],
        )
        .reduce(mergeActions, 'edited');
};

export const getLayerAction = (edit: LayerEdit): TimelineAction => {
    if (edit.type === 'reorderLayers') return 'reordered_layers';
    const { visible, locked } = edit.properties;
    if (visible !== undefined) return visible ? 'showed_layer' : 'hid_layer';
    if (locked !== undefined) return locked ? 'locked_layer' : 'unlocked_layer';
    return 'renamed_layer';
};
