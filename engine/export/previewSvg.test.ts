import { IMAGE_PLACEHOLDER_COLOR } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import {
    createPreviewSvg,
    MAX_PREVIEW_LENGTH,
    type PreviewOptions,
} from '@/engine/export/previewSvg';
import { createTestImage, createTestPath, type Position } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const previewPaths = (paths: PathRecord[], options: Partial<PreviewOptions> = {}) =>
    createPreviewSvg(createTestEditor({ paths }).document, {
        width: 72,
        height: 54,
        padding: 10,
        hasHiddenLayers: false,
        hasBackground: true,
        yieldIfDue: async () => {},
        ...options,
    });

test('an empty drawing has no preview', async () => {
    expect(await previewPaths([])).toBeNull();
});

test('the content is scaled and centred inside the padding', async () => {
    expect(await previewPaths([createTestPath()])).toContain(
        'd="M11 27L61 27" stroke="#000000" stroke-width="2"',
    );
});

test('a stroke across the whole canvas stays visible', async () => {
    expect(await previewPaths([createTestPath({ transform: [500, 0, 0, 1, 0, 0] })])).toContain(
        'stroke-width="0.6"',
    );
});

test('the size is bounded for intricate paths', async () => {
    const zigzag = createTestPath(
        {},
        Array.from({ length: 400 }, (_, index): Position => [index, (index % 2) * 300]),
    );
    const paths = Array.from({ length: 60 }, (_, index) => ({ ...zigzag, id: `path-${index}` }));

    const svg = await previewPaths(paths, { width: 800, height: 600 });

    expect(svg?.length).toBeGreaterThan(0.9 * MAX_PREVIEW_LENGTH);
    expect(svg?.length).toBeLessThan(1.01 * MAX_PREVIEW_LENGTH);
});

test('the largest path is kept when others are left out', async () => {
    const dots = Array.from({ length: 30 }, (_, index) =>
        createTestPath({ id: `dot-${index}` }, [[index, index]]),
    );
    const paths = [...dots, createTestPath({ strokeColor: '#FF0000' })];

    const svg = await previewPaths(paths, { maxPathCount: 5 });

    expect(svg?.match(/<path /g)).toHaveLength(5);
    expect(svg).toContain('#FF0000');
});

test('an image uses the address that loadImageHref returns', async () => {
    expect(
        await previewPaths([createTestImage()], { loadImageHref: async () => 'small.png' }),
    ).toContain('href="small.png"');
});

test('an image without an address is a grey rectangle', async () => {
    expect(await previewPaths([createTestImage()])).toContain(`fill="${IMAGE_PLACEHOLDER_COLOR}"`);
});

test('a preview of one layer keeps the frame of the whole drawing', async () => {
    const dot = createTestPath({ id: 'dot', layerId: 'layer-2' }, [[100, 100]]);

    const svg = await previewPaths([createTestPath(), dot], { layerId: 'layer-2' });

    expect(svg?.match(/ d="[^"]*"/g)).toEqual([' d="M11 27h.01"']);
});
