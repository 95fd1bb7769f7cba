import type { Layer } from '@/engine/document/types';
import type { Role } from '@/sync/library/types';
import type { CommittedOperation, PathPayload, RemoteDrawing } from '@/sync/protocol/types';

export type ServerDrawing = {
    id: string;
    ownerId: string;
    settings: Pick<RemoteDrawing, 'title' | 'defaultPaletteId' | 'defaultPalette'>;
    createdAt: string;
    initialLayers: Layer[];
    log: CommittedOperation[];
    roles: Map<string, Role | 'removed'>;
    /** The content of each upload, by URL. */
    images: Map<string, string>;
};

/** Replays the log. It shares no code with the client, so that tests can compare the two. */
export const replayLog = ({ initialLayers, log }: ServerDrawing) => {
    const paths = new Map<string, PathPayload>();
    const layers = initialLayers.map((layer) => ({ ...layer }));
    for (const { type, pathId, payload } of log) {
        if (type === 'delete') {
            paths.delete(pathId);
        } else if (type === 'updateLayer') {
            const { layerId, ...properties } = payload;
            Object.assign(
                layers.find(({ id }) => id === layerId)!,
                properties,
            );
        } else if (type === 'reorderLayers') {
            layers.forEach((layer) => (layer.index = payload.layerIds.indexOf(layer.id)));
        } else {
            paths.set(pathId, payload);
        }
    }
    return { paths, layers: layers.sort((first, second) => first.index - second.index) };
};

export const describeDrawing = (drawing: ServerDrawing, role: Role): RemoteDrawing => {
    const { paths, layers } = replayLog(drawing);
    return {
        ...drawing.settings,
        id: drawing.id,
        ownerId: drawing.ownerId,
        mode: 'online',
        visibility: 'private',
        joinCode: 'K7M2QX',
        newcomerRole: 'editor',
        width: 100_000,
        height: 100_000,
        layers,
        sequenceNumber: drawing.log.length,
        pathCount: paths.size,
        imageCount: [...paths.values()].filter(({ kind }) => kind === 'image').length,
        participantCount: drawing.roles.size,
        thumbnailUrl: drawing.log.length > 0 ? `/drawings/${drawing.id}/thumbnail` : null,
        createdAt: drawing.createdAt,
        updatedAt: drawing.log.at(-1)?.serverTime ?? drawing.createdAt,
        role,
    };
};
