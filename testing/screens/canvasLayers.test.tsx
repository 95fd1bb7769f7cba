import { screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from '@/testing/queries';
import { renderOfflineCanvas, renderOnlineCanvas } from '@/testing/renderCanvas';

const renderLayersSheet = async () => {
    const canvas = await renderOfflineCanvas();
    await pressButton('Layers');
    return canvas;
};

const getListedNames = () =>
    screen
        .getAllByRole('radio', { name: /^Layer/ })
        .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

it('lists five layers from the top down', async () => {
    await renderLayersSheet();

    expect(getListedNames()).toEqual(['Layer 5', 'Layer 4', 'Layer 3', 'Layer 2', 'Layer 1']);
});

it('marks the active layer', async () => {
    await renderLayersSheet();

    expect(screen.getByRole('radio', { name: 'Layer 1' })).toBeChecked();
});

it('draws on the chosen layer', async () => {
    const canvas = await renderLayersSheet();

    await chooseOption('Layer 3');
    await canvas.drawLine();

    expect(canvas.getPaths()[0].layerId).toBe(canvas.document.getLayers()[2].id);
});

it.each([
    ['Move up', ['Layer 5', 'Layer 3', 'Layer 4', 'Layer 2', 'Layer 1']],
    ['Move down', ['Layer 5', 'Layer 4', 'Layer 2', 'Layer 3', 'Layer 1']],
])('reorders the active layer with “%s”', async (command, expectedNames) => {
    await renderLayersSheet();
    await chooseOption('Layer 3');

    await pressButton(command);

    expect(getListedNames()).toEqual(expectedNames);
});

it('renames the active layer', async () => {
    await renderLayersSheet();

    await pressButton('Rename');
    await fillField('Layer name', '  下描き ');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: '下描き' })).toBeChecked();
});

it.each([
    ['Lock Layer 1', 'Layer 1 is locked, Unlock'],
    ['Hide Layer 1', 'Layer 1 is hidden, Show'],
])('after “%s”, offers to make the active layer editable again', async (command, offer) => {
    const canvas = await renderLayersSheet();
    await pressButton(command);
    await pressButton('Close');

    await pressButton(offer);

    expect(canvas.document.getLayers()[0]).toMatchObject({ locked: false, visible: true });
});

it('says why a stroke on a locked layer is refused', async () => {
    const canvas = await renderLayersSheet();
    await pressButton('Lock Layer 1');

    await canvas.drawLine();

    expect(screen.getByText('That layer is locked. Unlock it in Layers first.')).toBeOnTheScreen();
});

it('lets a viewer change nothing', async () => {
    await renderOnlineCanvas({ role: 'viewer' });

    await pressButton('Layers');

    expect(screen.getByRole('button', { name: 'Hide Layer 1' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Lock Layer 1' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});
