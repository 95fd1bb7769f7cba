import type { Layer } from '@/engine/document/types';
import type { DrawingUpdate, RemoteDrawing } from '@/sync/protocol/types';
import type { DrawingMetadata, DrawingSettings } from '@/sync/storage/head';

export type RemoteMetadata = Pick<
    DrawingMetadata,
    | 'title'
    | 'defaultPalette'
    | 'role'
    | 'updatedAt'
    | 'accessLoss'
    | 'serverSequenceNumber'
    | 'serverThumbnailUrl'
>;

export const decodeLayers = (layers: RemoteDrawing['layers']): Layer[] =>
    layers
        .map(({ id, index, name, visible, locked }) => ({ id, index, name, visible, locked }))
        .sort((first, second) => first.index - second.index);

export const decodeMetadata = (drawing: RemoteDrawing): RemoteMetadata => {
    const { defaultPaletteId: id, defaultPalette: palette } = drawing;
    return {
        title: drawing.title,
        defaultPalette:
            id && palette ? { id, name: palette.name, swatches: palette.swatches } : null,
        role: drawing.role,
        updatedAt: Date.parse(drawing.updatedAt),
        accessLoss: null,
        serverSequenceNumber: drawing.sequenceNumber,
        serverThumbnailUrl: drawing.thumbnailUrl,
    };
};

export const encodeSettings = (settings: Partial<DrawingSettings>): DrawingUpdate => {
    const { title, defaultPalette: palette } = settings;
    if (palette === undefined) return { title };
    return {
        title,
        defaultPaletteId: palette && palette.id,
        defaultPalette: palette && { name: palette.name, swatches: [...palette.swatches] },
    };
};
