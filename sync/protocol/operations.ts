import { createPathRecord } from '@/engine/document/paths';
import type { Edit, LayerProperties, PathRecord } from '@/engine/document/types';
import { packAnchors, unpackAnchors } from '@/engine/geometry/packing';
import type { ClientOperation, PathPayload } from '@/sync/protocol/types';
import type { LocalOperation } from '@/sync/storage/logCodec';

const encodePath = (path: PathRecord): PathPayload => ({
    layerId: path.layerId,
    kind: path.kind,
    anchors: unpackAnchors(path.anchors),
    closed: path.closed,
    strokeColor: path.strokeColor,
    fillColor: path.fillColor,
    strokeWidth: path.strokeWidth,
    opacity: path.opacity,
    z: path.z,
    imageUrl: path.imageUrl,
    imageW: path.imageW,
    imageH: path.imageH,
    transform: [...path.transform],
});

export const decodePath = (id: string, payload: PathPayload): PathRecord =>
    createPathRecord({ ...payload, id, anchors: packAnchors(payload.anchors) });

export const encodeOperation = (
    drawingId: string,
    { id, changeSetId, clientTime, edit }: LocalOperation,
): ClientOperation => {
    const envelope = { id, drawingId, changeSetId, clientTime: new Date(clientTime).toISOString() };
    switch (edit.type) {
        case 'add':
        case 'update':
            return {
                ...envelope,
                type: edit.type,
                pathId: edit.path.id,
                payload: encodePath(edit.path),
            };
        case 'delete':
            return { ...envelope, type: edit.type, pathId: edit.pathId, payload: null };
        case 'updateLayer': {
            const payload = { layerId: edit.layerId, ...edit.properties };
            return { ...envelope, type: edit.type, pathId: null, payload };
        }
        case 'reorderLayers': {
            const payload = { layerIds: [...edit.layerIds] };
            return { ...envelope, type: edit.type, pathId: null, payload };
        }
    }
};

export const decodeEdit = (operation: ClientOperation): Edit => {
    switch (operation.type) {
        case 'add':
        case 'update':
            return { type: operation.type, path: decodePath(operation.pathId, operation.payload) };
        case 'delete':
            return { type: operation.type, pathId: operation.pathId };
        case 'updateLayer': {
            const { layerId, ...values } = operation.payload;
            const properties: LayerProperties = Object.fromEntries(
                Object.entries(values).filter(([, value]) => value !== null),
            );
            return { type: operation.type, layerId, properties };
        }
        case 'reorderLayers':
            return { type: operation.type, layerIds: operation.payload.layerIds };
    }
};
