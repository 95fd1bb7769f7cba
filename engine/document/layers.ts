import { LAYER_COUNT } from '@/engine/constants';
import type { Layer, LayerEdit } from '@/engine/document/types';

/** `formatName` receives the layer's number, from 1 at the bottom. */
export const createLayers = (
    generateId: () => string,
    formatName: (layerNumber: number) => string,
): Layer[] =>
    Array.from({ length: LAYER_COUNT }, (_, index) => ({
        id: generateId(),
        index,
        name: formatName(index + 1),
        visible: true,
        locked: false,
    }));

export const getLayerIds = (layers: readonly Layer[]): string[] => layers.map((layer) => layer.id);

export const isLayerVisible = (layer: Layer): boolean => layer.visible;

export const isLayerVisibleAndLocked = (layer: Layer): boolean => layer.visible && layer.locked;

export const isLayerEditable = (layer: Layer): boolean => layer.visible && !layer.locked;

export const applyLayerEdit = (layers: readonly Layer[], edit: LayerEdit): readonly Layer[] => {
    if (edit.type === 'updateLayer') {
        return layers.map((layer) =>
            layer.id === edit.layerId ? { ...layer, ...edit.properties } : layer,
        );
    }
    return [...layers]
        .sort((first, second) => edit.layerIds.indexOf(first.id) - edit.layerIds.indexOf(second.id))
        .map((layer, index) => ({ ...layer, index }));
};
