import { MAX_LAYER_NAME_LENGTH } from '@/engine/constants';
import { createTestEditor } from '@/engine/testing/testEditor';

const LONGEST_NAME = '🎨'.repeat(MAX_LAYER_NAME_LENGTH);

test.each([
    ['  Sky\n and\u0000sea ', 'Sky and sea'],
    [LONGEST_NAME, LONGEST_NAME],
])('renameLayer stores %j as one clean line', (input, expectedName) => {
    const { editor, document } = createTestEditor();

    editor.renameLayer('layer-2', input);

    expect(document.getLayers()[1].name).toBe(expectedName);
});

test.each([' ', `${LONGEST_NAME}!`])('renameLayer refuses %j', (input) => {
    const { editor, changeSets, refusals } = createTestEditor();

    editor.renameLayer('layer-2', input);

    expect([changeSets, refusals]).toEqual([[], ['layer_name_invalid']]);
});

test('moveLayer shifts the layers in between', () => {
    const { editor, document } = createTestEditor();

    editor.moveLayer('layer-1', 2);

    expect(document.getLayers().map(({ index, name }) => `${index}: ${name}`)).toEqual([
        '0: Layer 2',
        '1: Layer 3',
        '2: Layer 1',
        '3: Layer 4',
        '4: Layer 5',
    ]);
});

test('a command that changes nothing commits nothing', () => {
    const { editor, changeSets } = createTestEditor();

    editor.moveLayer('layer-5', 5);
    editor.setLayerVisible('layer-1', true);
    editor.renameLayer('layer-1', 'Layer 1 ');

    expect(changeSets).toEqual([]);
});
