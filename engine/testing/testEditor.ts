import { createDocument } from '@/engine/document/document';
import type { ChangeSet, MutableDocument, PathRecord } from '@/engine/document/types';
import { createEditor } from '@/engine/editor/editor';
import type { RefusalReason, ToolName, View } from '@/engine/editor/types';
import { TEST_LAYERS, type Position } from '@/engine/testing/paths';
import { createIdGenerator, createRandom } from '@/engine/testing/random';

type TestEditorOptions = Partial<View> & {
    paths?: readonly PathRecord[];
    tool?: ToolName;
    /** Editors that share a document stand for different participants, and need different seeds. */
    document?: MutableDocument;
    seed?: number;
};

/** Returns an editor with helpers that send it gestures in canvas coordinates. */
export const createTestEditor = ({
    paths = [],
    tool = 'pen',
    zoom = 1,
    rotationDeg = 0,
    document = createDocument(TEST_LAYERS),
    seed = 1,
}: TestEditorOptions = {}) => {
    const changeSets: ChangeSet[] = [];
    const refusals: RefusalReason[] = [];
    document.loadPaths(paths);
    const editor = createEditor({
        document,
        commitChangeSet: (changeSet) => {
            changeSets.push(changeSet);
            document.applyEdits(changeSet.edits);
        },
        generateId: createIdGenerator(seed),
        random: createRandom(seed),
    });
    editor.subscribeToRefusals((reason) => refusals.push(reason));
    editor.setView({ zoom, rotationDeg });
    editor.setTool(tool);

    const sendEvent = (type: 'down' | 'move' | 'hold' | 'up', [x, y]: Position) =>
        editor.handleToolEvent({ type, point: { x, y }, zoom, rotationDeg });

    /** Leaves the pointer down at the last of `positions`. */
    const pressPointer = (positions: readonly Position[]) =>
        positions.forEach((position, index) => sendEvent(index === 0 ? 'down' : 'move', position));

    const dragPointer = (positions: readonly Position[]) => {
        pressPointer(positions);
        sendEvent('up', positions[positions.length - 1]);
    };

    return {
        editor,
        document,
        changeSets,
        refusals,
        sendEvent,
        pressPointer,
        dragPointer,
        dragBetween: (start: Position, end: Position) => dragPointer([start, end]),
        tapAt: (x: number, y: number) => dragPointer([[x, y]]),
        getPaths: () => document.sortPaths([...document.getPaths()]),
        getSelectedIds: () => [...(editor.state.getState().selection?.pathIds ?? [])].sort(),
    };
};

export type TestEditor = ReturnType<typeof createTestEditor>;
