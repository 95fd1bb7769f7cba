import type { ReadonlyDocument } from '@/engine/document/types';
import type { Editor, ToolName } from '@/engine/editor/types';
import type { Point } from '@/engine/geometry/types';

/** A small area makes edits of different users meet. */
const AREA = { min: 50_000, size: 200 };
const COLORS = ['#E03131', '#1971C2', '#2F9E44'];

export const pickItem = <Item>(random: () => number, items: readonly Item[]) =>
    items[Math.floor(random() * items.length)];

/** Picks among `[weight, item]` pairs. */
export const pickWeighted = <Item>(random: () => number, options: [number, Item][]) =>
    pickItem(
        random,
        options.flatMap(([weight, item]) => Array<Item>(weight).fill(item)),
    );

/** Makes one random gesture or command on the real editor. */
export const makeRandomEdit = (
    editor: Editor,
    document: ReadonlyDocument,
    random: () => number,
) => {
    const pickPoint = () => ({
        x: AREA.min + random() * AREA.size,
        y: AREA.min + random() * AREA.size,
    });
    const pickPoints = (pointCount: number) => Array.from({ length: pointCount }, pickPoint);
    const pickLayerId = () => pickItem(random, document.getLayers()).id;

    const dragTool = (tool: ToolName, points: Point[]) => {
        const view = { zoom: 1, rotationDeg: 0 };
        if (editor.state.getState().tool !== tool) editor.setTool(tool);
        points.forEach((point, index) =>
            editor.handleToolEvent({ ...view, point, type: index === 0 ? 'down' : 'move' }),
        );
        editor.handleToolEvent({ ...view, point: points[points.length - 1], type: 'up' });
    };

    const erasePaths = () => {
        editor.setToolOptions({ eraserMode: pickItem(random, ['whole', 'split'] as const) });
        const start = pickPoint();
        dragTool('eraser', [start, { x: start.x + 40, y: start.y + 40 }]);
    };

    const editSelection = () => {
        const { x, y } = pickPoint();
        const offsets = [
            [-90, -90],
            [90, -90],
            [90, 90],
            [-90, 90],
        ];
        editor.clearSelection();
        dragTool(
            'select',
            offsets.map(([deltaX, deltaY]) => ({ x: x + deltaX, y: y + deltaY })),
        );
        pickItem(random, [
            () =>
                dragTool('select', [
                    { x, y },
                    { x: x + 15, y: y - 10 },
                ]),
            () => editor.styleSelection({ strokeColor: pickItem(random, COLORS) }),
            () => editor.moveSelectionToLayer(pickLayerId()),
            editor.deleteSelection,
            editor.copySelection,
            editor.sendSelectionToBack,
        ])();
    };

    const editLayers = () =>
        pickItem(random, [
            () => editor.setActiveLayer(pickLayerId()),
            () => editor.renameLayer(pickLayerId(), pickItem(random, ['Sky', 'Ink', '影'])),
            () => editor.setLayerLocked(pickLayerId(), random() < 0.4),
            () => editor.setLayerVisible(pickLayerId(), random() < 0.6),
            () => editor.moveLayer(pickLayerId(), Math.floor(random() * 5)),
        ])();

    pickWeighted(random, [
        [3, () => dragTool('pen', pickPoints(3))],
        [1, () => dragTool('shape', pickPoints(2))],
        [2, erasePaths],
        [2, editSelection],
        [2, editLayers],
        [2, editor.undoEdit],
        [1, editor.redoEdit],
    ])();
};
