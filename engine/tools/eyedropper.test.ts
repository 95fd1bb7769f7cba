import { createTestImage, createTestSquare } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const paths = [createTestSquare({ strokeColor: '#0000FF', fillColor: '#FF0000' })];

test.each([
    ['outline', 100, '#0000FF'],
    ['fill', 150, '#FF0000'],
])('a tap on the %s of a shape takes its colour', (_, y, expectedColor) => {
    const { editor, tapAt } = createTestEditor({ paths, tool: 'eyedropper' });

    tapAt(150, y);

    expect(editor.state.getState().style.strokeColor).toBe(expectedColor);
});

test('a locked layer can be sampled', () => {
    const { editor, sendEvent } = createTestEditor({ paths, tool: 'eyedropper' });
    editor.setLayerLocked('layer-1', true);

    sendEvent('down', [150, 150]);

    expect(editor.overlay.getState().colorSample?.color).toBe('#FF0000');
});

test('the last drawing tool returns after a colour is taken', () => {
    const { editor, tapAt } = createTestEditor({ paths, tool: 'shape' });
    editor.setTool('eyedropper');

    tapAt(150, 150);

    expect(editor.state.getState().tool).toBe('shape');
});

test.each([
    ['empty canvas', []],
    ['an image', [createTestImage()]],
])('%s has no colour', (_, otherPaths) => {
    const { tapAt, refusals } = createTestEditor({ paths: otherPaths, tool: 'eyedropper' });

    tapAt(150, 150);

    expect(refusals).toEqual(['no_color']);
});
