import { createTestPath } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

test('a copy whose commit is ignored does not become the selection', () => {
    const path = createTestPath({}, [[100, 100]]);
    const { editor, document, tapAt, getSelectedIds } = createTestEditor({
        paths: [path],
        tool: 'select',
    });
    tapAt(100, 100);
    jest.spyOn(document, 'applyEdits').mockReturnValue({ paths: [], layers: null });

    editor.copySelection();

    expect(getSelectedIds()).toEqual([path.id]);
});
