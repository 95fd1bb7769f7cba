import { MAX_ANCHOR_MARKER_COUNT, selectAnchorIndexes } from '@/engine/rendering/anchorCulling';
import { createGeneration } from '@/engine/rendering/generation';
import { createViewport } from '@/engine/viewport/testing/viewports';

const { layout } = createGeneration(0, createViewport(), 3);

const createAnchors = (spacing: number, selectedIndex = -1) =>
    Array.from({ length: 2000 }, (_, index) => ({
        point: { x: index * spacing, y: 100 },
        isSelected: index === selectedIndex,
        isSmooth: true,
    }));

test('anchors beyond the tiles get no marker', () => {
    expect(selectAnchorIndexes(createAnchors(300), layout)).toEqual([0, 1, 2]);
});

test('crowded anchors are sampled', () => {
    const indexes = selectAnchorIndexes(createAnchors(0.1), layout);

    expect(indexes.length).toBeLessThanOrEqual(MAX_ANCHOR_MARKER_COUNT);
});

test('the selected anchor is always in the sample', () => {
    expect(selectAnchorIndexes(createAnchors(0.1, 1001), layout)).toContain(1001);
});
