import { act, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import type { Layer, PathRecord } from '@/engine/document/types';
import * as editorModule from '@/engine/editor/editor';
import type { Editor } from '@/engine/editor/types';
import { TEST_LAYERS, type Position } from '@/engine/testing/paths';
import { buildMember } from '@/testing/builders';
import { startApp } from '@/testing/renderApp';

type App = Awaited<ReturnType<typeof startApp>>;

/** Renders Canvas. Jest has no touch events, so `dragPointer` sends tool events to its editor. */
export const renderCanvas = async (app: App, drawingId: string) => {
    const createEditor = jest.spyOn(editorModule, 'createEditor');
    const { getPathname } = await app.renderUrl(`/drawings/${drawingId}`);
    await screen.findByRole('button', { name: 'Menu' });
    const editor: Editor = createEditor.mock.results.at(-1)!.value;
    const { document } = createEditor.mock.lastCall![0];

    const dragPointer = (...positions: Position[]) =>
        act(() => {
            const events = positions.map(([x, y]) => ({
                point: { x, y },
                zoom: 1,
                rotationDeg: 0,
            }));
            editor.handleToolEvent({ type: 'down', ...events[0] });
            events.slice(1).forEach((event) => editor.handleToolEvent({ type: 'move', ...event }));
            editor.handleToolEvent({ type: 'up', ...events[events.length - 1] });
        });

    return {
        ...app,
        drawingId,
        editor,
        document,
        getPathname,
        dragPointer,
        drawLine: () => dragPointer([300, 300], [400, 400]),
        /** Returns the paths in paint order. */
        getPaths: () => document.sortPaths([...document.getPaths()]),
    };
};

export const startWithOfflineDrawing = async (
    paths: PathRecord[] = [],
    layers: readonly Layer[] = TEST_LAYERS,
) => {
    const app = await startApp();
    const drawingId = await app.library.createOfflineDrawing({ title: 'Sketch', layers, paths });
    return { app, drawingId };
};

export const renderOfflineCanvas = async (paths: PathRecord[] = []) => {
    const { app, drawingId } = await startWithOfflineDrawing(paths);
    return renderCanvas(app, drawingId);
};

/** The socket starts disconnected. */
export const renderOnlineCanvas = async (fields: Partial<Schemas['Drawing']> = {}) => {
    const app = await startApp({ member: buildMember() });
    return renderCanvas(app, (await app.addOnlineDrawing(fields)).id);
};
