import type { Layer, PathKind, PathRecord } from '@/engine/document/types';
import { IDENTITY_TRANSFORM, isIdentityTransform } from '@/engine/geometry/transform';
import type { PackedAnchors, Transform } from '@/engine/geometry/types';

export type StoredPath = [
    id: string,
    layerIdIndex: number,
    kind: PathKind,
    anchors: PackedAnchors,
    closed: 0 | 1,
    strokeColor: string,
    fillColor: string | null,
    strokeWidth: number,
    opacity: number,
    z: number,
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
    transform: Transform | null,
    image: [url: string, width: number | null, height: number | null] | null,
];

export type PathCodec = {
    encodePath(path: PathRecord): StoredPath;
    decodePath(stored: StoredPath): PathRecord;
};

/** Returns an upper estimate of the length of the path's JSON. */
export const estimateStoredLength = (path: PathRecord): number =>
    170 +
    path.anchors.length +
    (isIdentityTransform(path.transform) ? 0 : 150) +
    (path.imageUrl === null ? 0 : 20 + path.imageUrl.length);

/** A stored path names its layer by an index into the sorted layer ids, which never change. */
export const createPathCodec = (layers: readonly Layer[]): PathCodec => {
    const layerIds = layers.map((layer) => layer.id).sort();

    return {
        encodePath: (path) => [
            path.id,
            layerIds.indexOf(path.layerId),
            path.kind,
            path.anchors,
            path.closed ? 1 : 0,
            path.strokeColor,
            path.fillColor,
            path.strokeWidth,
            path.opacity,
            path.z,
            path.bounds.minX,
            path.bounds.minY,
            path.bounds.maxX,
            path.bounds.maxY,
            isIdentityTransform(path.transform) ? null : path.transform,
            path.imageUrl === null ? null : [path.imageUrl, path.imageW, path.imageH],
        ],
        // Without a JIT, indexing is several times faster than destructuring, which iterates.
        decodePath: (stored) => {
            const layerId = layerIds[stored[1]];
            const image = stored[15];
            if (layerId === undefined || image === undefined) {
                throw new Error(`Stored path ${stored[0]} is malformed`);
            }
            return {
                id: stored[0],
                layerId,
                kind: stored[2],
                anchors: stored[3],
                closed: stored[4] === 1,
                strokeColor: stored[5],
                fillColor: stored[6],
                strokeWidth: stored[7],
                opacity: stored[8],
                z: stored[9],
                imageUrl: image && image[0],
                imageW: image && image[1],
                imageH: image && image[2],
                transform: stored[14] ?? IDENTITY_TRANSFORM,
                bounds: { minX: stored[10], minY: stored[11], maxX: stored[12], maxY: stored[13] },
            };
        },
    };
};
