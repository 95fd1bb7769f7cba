import { randomUUID } from 'node:crypto';

import { act, waitFor } from '@testing-library/react-native';

import { createTestPath } from '@/engine/testing/paths';
import { SUMMARY_PUBLISH_DELAY_MS } from '@/sync/library/summaries';
import type { DrawingLibrary } from '@/sync/library/types';

/** Adds a stroke without rendering Canvas. In an online drawing it is a pending edit. */
export const commitStroke = async (library: DrawingLibrary, drawingId: string) => {
    const session = library.openDrawing(drawingId);
    await waitFor(() => expect(session.status.getState().phase).toBe('ready'));
    const [layer] = (await session.waitUntilLoaded()).getLayers();

    await act(async () => {
        const path = createTestPath({ id: randomUUID(), layerId: layer.id });
        session.commitChangeSet({ id: randomUUID(), edits: [{ type: 'add', path }] });
        session.close();
        await jest.advanceTimersByTimeAsync(SUMMARY_PUBLISH_DELAY_MS);
    });
};
