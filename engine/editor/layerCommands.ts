import { LAYER_COUNT, MAX_LAYER_NAME_LENGTH } from '@/engine/constants';
import { getChangedLayerProperties } from '@/engine/document/comparison';
import { getLayerIds } from '@/engine/document/layers';
import type { Layer, LayerProperties } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';
import type { LayerCommands } from '@/engine/editor/types';
import { clampNumber } from '@/engine/geometry/numbers';
import { countCodePoints, normalizeText } from '@/engine/text';

/** Takes `name` as it was typed. */
export const isLayerNameValid = (name: string): boolean => {
    const length = countCodePoints(normalizeText(name));
    return length > 0 && length <= MAX_LAYER_NAME_LENGTH;
};

export const createLayerCommands = (context: EditorContext): LayerCommands => {
    const findLayer = (layerId: string): Layer | undefined =>
        context.document.getLayers().find((layer) => layer.id === layerId);

    const updateLayer = (layerId: string, properties: LayerProperties): void => {
        const layer = findLayer(layerId);
        if (layer && getChangedLayerProperties(layer, { ...layer, ...properties }).length > 0) {
            context.commitEdits([{ type: 'updateLayer', layerId, properties }]);
        }
    };

    return {
        setActiveLayer: (layerId) => {
            if (findLayer(layerId)) context.updateState({ activeLayerId: layerId });
        },
        renameLayer: (layerId, name) => {
            if (isLayerNameValid(name)) updateLayer(layerId, { name: normalizeText(name) });
            else context.reportRefusal('layer_name_invalid');
        },
        setLayerVisible: (layerId, visible) => updateLayer(layerId, { visible }),
        setLayerLocked: (layerId, locked) => updateLayer(layerId, { locked }),
        moveLayer: (layerId, targetIndex) => {
            const layer = findLayer(layerId);
            const index = clampNumber(targetIndex, 0, LAYER_COUNT - 1);
            if (!layer || layer.index === index) return;
            const layerIds = getLayerIds(context.document.getLayers()).filter(
                (id) => id !== layerId,
            );
            layerIds.splice(index, 0, layerId);
            context.commitEdits([{ type: 'reorderLayers', layerIds }]);
        },
    };
};
