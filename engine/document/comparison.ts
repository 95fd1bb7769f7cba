import type { Layer, PathRecord } from '@/engine/document/types';

const PATH_PROPERTIES = [
    'layerId',
    'anchors',
    'closed',
    'transform',
    'strokeColor',
    'fillColor',
    'strokeWidth',
    'opacity',
    'z',
] as const;

const LAYER_PROPERTIES = ['name', 'visible', 'locked'] as const;

/** The properties that a tool can change on an existing path. */
export type PathProperty = (typeof PATH_PROPERTIES)[number];

export type LayerProperty = (typeof LAYER_PROPERTIES)[number];

export const getChangedPathProperties = (first: PathRecord, second: PathRecord): PathProperty[] =>
    PATH_PROPERTIES.filter((key) =>
        key === 'transform'
            ? first.transform.some((value, index) => value !== second.transform[index])
            : first[key] !== second[key],
    );

export const getChangedLayerProperties = (first: Layer, second: Layer): LayerProperty[] =>
    LAYER_PROPERTIES.filter((key) => first[key] !== second[key]);

export const hasSameLayerOrder = (first: readonly Layer[], second: readonly Layer[]): boolean =>
    first.every((layer, index) => layer.id === second[index].id);
