import * as fc from 'fast-check';

import { createBufferedIndex } from '@/engine/document/bufferedIndex';
import { createDocument } from '@/engine/document/document';
import type { Edit, ReadonlyDocument } from '@/engine/document/types';
import { PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { createTestPath, TEST_LAYERS } from '@/engine/testing/paths';

const BOUNDS = { minX: 0, minY: 0, maxX: 300, maxY: 300 };

/** Each record occurs in one edit only, so that a repeat of the edit acts as an undo does. */
const EDITS = ['a', 'b', 'c'].flatMap((id): Edit[] => [
    { type: 'delete', pathId: id },
    { type: 'update', path: createTestPath({ id }, [[100, 100]]) },
    { type: 'update', path: createTestPath({ id }, [[500, 500]]) },
    { type: 'update', path: createTestPath({ id, layerId: 'layer-2' }, [[200, 200]]) },
]);

test.each<[string, (document: ReadonlyDocument) => unknown]>([
    ['searchPaths', (document) => document.sortPaths(document.searchPaths(BOUNDS))],
    ['hasVisiblePath', (document) => document.hasVisiblePath(BOUNDS)],
    ['getLayerPaths', (document) => document.sortPaths(document.getLayerPaths('layer-1'))],
    ['getLayerBounds', (document) => document.getLayerBounds('layer-1')],
])('%s does not depend on how many changes are flushed', async (_name, runQuery) => {
    const step = fc.record({ edits: fc.array(fc.constantFrom(...EDITS)), flushCount: fc.nat(3) });
    await fc.assert(
        fc.property(fc.array(step), (steps) => {
            const index = createBufferedIndex();
            const document = createDocument(TEST_LAYERS, index);
            const referenceDocument = createDocument(TEST_LAYERS);

            steps.forEach(({ edits, flushCount }) => {
                document.applyEdits(edits);
                referenceDocument.applyEdits(edits);
                index.flushChanges(flushCount);
            });

            expect(runQuery(document)).toEqual(runQuery(referenceDocument));
        }),
        PROPERTY_OPTIONS,
    );
});

test('a flush leaves the changes past its limit in the buffer', () => {
    const index = createBufferedIndex();
    index.applyChanges(['a', 'b'].map((id) => ({ before: null, after: createTestPath({ id }) })));

    index.flushChanges(1);
    expect(index.hasBufferedChanges()).toBe(true);

    index.flushChanges(1);
    expect(index.hasBufferedChanges()).toBe(false);
});
