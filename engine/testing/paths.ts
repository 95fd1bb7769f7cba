import { createLayers } from '@/engine/document/layers';
import { createPathRecord, type PathProperties } from '@/engine/document/paths';
import type { Layer, PathRecord } from '@/engine/document/types';
import { DEFAULT_STYLE } from '@/engine/editor/state';
import { packAnchors } from '@/engine/geometry/packing';
import { createCornerAnchor } from '@/engine/geometry/shapes';
import { IDENTITY_TRANSFORM } from '@/engine/geometry/transform';

export type Position = readonly [x: number, y: number];

/** The ids run from `layer-1` at the bottom to `layer-5`. */
export const TEST_LAYERS: readonly Layer[] = createLayers(
    () => '',
    (layerNumber) => `Layer ${layerNumber}`,
).map((layer) => ({ ...layer, id: `layer-${layer.index + 1}` }));

/** Returns a stroke on the bottom layer, with straight segments through `positions`. */
export const createTestPath = (
    properties: Partial<PathProperties> = {},
    positions: readonly Position[] = [
        [100, 100],
        [200, 100],
    ],
): PathRecord =>
    createPathRecord({
        ...DEFAULT_STYLE,
        id: 'path',
        layerId: 'layer-1',
        kind: 'stroke',
        anchors: packAnchors(positions.map(([x, y]) => createCornerAnchor({ x, y }))),
        closed: false,
        z: 0,
        imageUrl: null,
        imageW: null,
        imageH: null,
        transform: IDENTITY_TRANSFORM,
        ...properties,
    });

/** Returns a square shape that spans from (100, 100) to (200, 200). */
export const createTestSquare = (properties: Partial<PathProperties> = {}): PathRecord =>
    createTestPath(
        {
            id: 'square',
            kind: 'shape',
            closed: true,
            transform: [1, 0, 0, 1, 100, 100],
            ...properties,
        },
        [
            [0, 0],
            [100, 0],
            [100, 100],
            [0, 100],
        ],
    );

export const createTestImage = (properties: Partial<PathProperties> = {}): PathRecord =>
    createTestSquare({
        id: 'image',
        kind: 'image',
        imageUrl: 'photo.png',
        imageW: 100,
        imageH: 100,
        ...properties,
    });
