import type { PathRecord } from '@/engine/document/types';
import { exportSvg, MissingImageError, type ExportOptions } from '@/engine/export/exportSvg';
import { createTestImage, createTestPath, createTestSquare } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const OPTIONS: ExportOptions = {
    title: 'Harbour',
    hasHiddenLayers: false,
    hasBackground: false,
    readImageBase64: async () => 'QUJD',
    yieldIfDue: async () => {},
};

const LAYERED_PATHS = [1, 2, 3].map((number) =>
    createTestPath({
        id: `path-${number}`,
        layerId: `layer-${number}`,
        transform: [1, 0, 0, 1, 0, number * 100],
    }),
);

/** The colour of each path is its rank in paint order. */
const SHUFFLED_PATHS = Array.from({ length: 1000 }, (_, index) => (index * 377) % 1000).map((z) =>
    createTestPath({ id: `path-${z}`, z, strokeColor: `#${String(z).padStart(6, '0')}` }),
);

/** Layer 3 is hidden. */
const exportPaths = (paths: PathRecord[], options: Partial<ExportOptions> = {}) => {
    const { editor, document } = createTestEditor({ paths });
    editor.setLayerVisible('layer-3', false);
    return exportSvg(document, { ...OPTIONS, ...options });
};

test.each([
    [false, 2],
    [true, 3],
])(
    'with hasHiddenLayers %s, %i layers with paths become groups',
    async (hasHiddenLayers, groupCount) => {
        const svg = await exportPaths(LAYERED_PATHS, { hasHiddenLayers });

        expect(svg?.match(/<g /g)).toHaveLength(groupCount);
    },
);

test('the viewBox covers the exported paths with their stroke widths', async () => {
    const svg = await exportPaths(LAYERED_PATHS);

    expect(svg).toMatch(/viewBox="0 0 104 104".*d="M2 2L102 2".*d="M2 102L102 102"/s);
});

test.each([
    ['an empty drawing', []],
    ['a drawing with only hidden paths', [LAYERED_PATHS[2]]],
])('%s has nothing to export', async (_, paths) => {
    expect(await exportPaths(paths)).toBeNull();
});

test.each([true, false])(
    'hasBackground %s decides on the white rectangle',
    async (hasBackground) => {
        const svg = await exportPaths([createTestPath()], { hasBackground });

        expect(svg?.includes('<rect width="104" height="4" fill="#FFFFFF"/>')).toBe(hasBackground);
    },
);

test('opacity applies to the stroke and the fill separately', async () => {
    const svg = await exportPaths([createTestSquare({ fillColor: '#FF0000', opacity: 0.5 })]);

    expect(svg).toContain(
        'stroke="#000000" stroke-width="4" stroke-opacity="0.5" fill="#FF0000" fill-opacity="0.5"/>',
    );
});

test('paths are in paint order', async () => {
    const colors = (await exportPaths(SHUFFLED_PATHS))?.match(/#\d{6}/g);

    expect(colors).toEqual(SHUFFLED_PATHS.map((path) => path.strokeColor).sort());
});

test('a turned and scaled image keeps its position between strokes', async () => {
    const image = createTestImage({ z: 1, transform: [0, 2, -2, 0, 400, 150] });

    const svg = await exportPaths([createTestPath(), image, createTestPath({ id: 'top', z: 2 })]);

    expect(svg).toMatch(
        /<path .*\n<image width="100" height="100" transform="matrix\(0 2 -2 0 302 52\)".*\n<path /,
    );
});

test.each([
    ['photo.png', 'png'],
    ['/drawings/1/images/photo.jpg', 'jpeg'],
])('%s is embedded as image/%s', async (imageUrl, type) => {
    expect(await exportPaths([createTestImage({ imageUrl })])).toContain(
        `href="data:image/${type};base64,QUJD"`,
    );
});

test.each([
    ['an unreadable', () => Promise.reject(new Error('offline'))],
    ['an empty', async () => ''],
])('%s image file fails the export', async (_, readImageBase64) => {
    await expect(exportPaths([createTestImage()], { readImageBase64 })).rejects.toThrow(
        MissingImageError,
    );
});

test('an image on an excluded layer is not read', async () => {
    const readImageBase64 = jest.fn();

    await exportPaths([createTestPath(), createTestImage({ layerId: 'layer-3' })], {
        readImageBase64,
    });

    expect(readImageBase64).not.toHaveBeenCalled();
});

test.each([
    ['</title><script>&amp;', '&lt;/title&gt;&lt;script&gt;&amp;amp;'],
    ['海\u0000🌊\uD800\uFFFF', '海 🌊'],
])('the title %j stays legal XML text', async (title, expectedText) => {
    expect(await exportPaths([createTestPath()], { title })).toContain(
        `<title>${expectedText}</title>`,
    );
});

test.each([
    ['"><g a="&', '&quot;&gt;&lt;g a=&quot;&amp;'],
    ['true', 'true'],
])('the layer name %j stays text', async (name, expectedText) => {
    const { editor, document } = createTestEditor({ paths: [createTestPath()] });
    editor.renameLayer('layer-1', name);

    expect(await exportSvg(document, OPTIONS)).toContain(
        `<g id="layer-1" data-name="${expectedText}">`,
    );
});

test('a large export reports its progress in small steps up to 1', async () => {
    const fractions = [0];

    await exportPaths(SHUFFLED_PATHS, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.at(-1)).toBe(1);
    expect(
        Math.max(...fractions.slice(1).map((fraction, index) => fraction - fractions[index])),
    ).toBeLessThan(0.1);
});

test('an edit during the export does not change the file', async () => {
    const { document } = createTestEditor({ paths: LAYERED_PATHS });
    const expectedSvg = await exportSvg(document, OPTIONS);

    const pendingSvg = exportSvg(document, OPTIONS);
    document.applyEdits([{ type: 'delete', pathId: 'path-3' }]);

    expect(await pendingSvg).toBe(expectedSvg);
});
