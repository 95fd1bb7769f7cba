import { isGeometryValid } from '@/engine/document/canvasLimits';
import {
    getChangedLayerProperties,
    getChangedPathProperties,
    hasSameLayerOrder,
} from '@/engine/document/comparison';
import { getLayerIds } from '@/engine/document/layers';
import { updatePathRecord } from '@/engine/document/paths';
import type {
    DocumentChange,
    Edit,
    Layer,
    PathRecord,
    ReadonlyDocument,
} from '@/engine/document/types';

/** Returns the values of `before` for the properties that changed in `after` and not since. */
const pickRevertibleValues = <Item, Key extends keyof Item>(
    getChangedProperties: (first: Item, second: Item) => Key[],
    before: Item,
    after: Item,
    current: Item,
): Partial<Pick<Item, Key>> | null => {
    const laterChanges = getChangedProperties(after, current);
    const keys = getChangedProperties(before, after).filter((key) => !laterChanges.includes(key));
    const values: Partial<Pick<Item, Key>> = {};
    keys.forEach((key) => (values[key] = before[key]));
    return keys.length > 0 ? values : null;
};

const revertPathUpdate = (
    before: PathRecord,
    after: PathRecord,
    current: PathRecord,
): PathRecord | null => {
    if (current === after) return before;
    const values = pickRevertibleValues(getChangedPathProperties, before, after, current);
    const path = values && updatePathRecord(current, values);
    // One user's old anchors under another's new transform can lie outside the canvas.
    return path && isGeometryValid(path) ? path : null;
};

const revertLayers = (
    before: readonly Layer[],
    after: readonly Layer[],
    current: readonly Layer[],
): Edit[] => {
    const edits = current.flatMap((layer): Edit[] => {
        const findVersion = (layers: readonly Layer[]): Layer =>
            layers.find(({ id }) => id === layer.id) ?? layer;
        const properties = pickRevertibleValues(
            getChangedLayerProperties,
            findVersion(before),
            findVersion(after),
            layer,
        );
        return properties ? [{ type: 'updateLayer', layerId: layer.id, properties }] : [];
    });
    if (!hasSameLayerOrder(before, after) && hasSameLayerOrder(after, current)) {
        edits.push({ type: 'reorderLayers', layerIds: getLayerIds(before) });
    }
    return edits;
};

/**
 * Returns the edits that revert `change` in the current `document`. They restore only the
 * properties that `change` set, and skip those that have changed since.
 */
export const createRevertEdits = (document: ReadonlyDocument, change: DocumentChange): Edit[] => {
    const writes: Edit[] = [];
    const deletes: Edit[] = [];
    change.paths.forEach(({ before, after }) => {
        if (!after) {
            if (before && !document.getPath(before.id)) writes.push({ type: 'add', path: before });
            return;
        }
        const current = document.getPath(after.id);
        if (!current) return;
        if (!before) {
            deletes.push({ type: 'delete', pathId: current.id });
            return;
        }
        const path = revertPathUpdate(before, after, current);
        if (path) writes.push({ type: 'update', path });
    });
    const layerEdits = change.layers
        ? revertLayers(change.layers.before, change.layers.after, document.getLayers())
        : [];
    return writes.concat(deletes, layerEdits);
};
