import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { renderOfflineCanvas } from '@/testing/renderCanvas';

const SEA = { id: 'sea', name: 'Sea', swatches: ['#003049', '#0077B6', '#90E0EF'] };

const renderPalettesTab = async () => {
    const app = await renderApp('/palettes');
    return { ...app, getPalettes: () => app.palettes.state.getState().palettes };
};

const renderSeaEditor = async (swatches = SEA.swatches) => {
    const app = await renderPalettesTab();
    await act(() => app.palettes.savePalette({ ...SEA, swatches }));
    await pressButton('Sea');
    return app;
};

const addColor = async (text: string) => {
    await fillField('Hex code', text);
    await pressButton('Add color');
};

describe('editor', () => {
    it('saves a new palette of typed colors and lists it', async () => {
        const app = await renderPalettesTab();

        await pressButton('New palette');
        await fillField('Name', ' Sea ');
        await addColor('1a2B3c');
        await addColor('#abc');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Sea' })).toBeOnTheScreen();
        expect(app.getPalettes()).toMatchObject([{ swatches: ['#1A2B3C', '#AABBCC'] }]);
    });

    it('asks for a name and a color', async () => {
        await renderPalettesTab();

        await pressButton('New palette');
        await pressButton('Save');

        expect(screen.getByText('Give your palette a name.')).toBeOnTheScreen();
        expect(screen.getByText('Add at least one color.')).toBeOnTheScreen();
    });

    it.each([
        ['#12345', 'Enter a hex code like #1A2B3C or #ABC.'],
        ['0077b6', 'That color is already in this palette.'],
    ])('says why it does not add %s', async (text, expectedMessage) => {
        await renderSeaEditor();

        await addColor(text);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('refuses a 33rd color', async () => {
        await renderSeaEditor(Array.from({ length: 32 }, (_, index) => `#0000${10 + index}`));

        await addColor('#FFFFFF');

        expect(screen.getByText(/A palette holds 32 colors/)).toBeOnTheScreen();
        expect(screen.getByText('32 of 32')).toBeOnTheScreen();
    });

    it.each([
        ['Earlier', ['#0077B6', '#003049', '#90E0EF']],
        ['Later', ['#003049', '#90E0EF', '#0077B6']],
        ['Replace', ['#003049', '#FFFFFF', '#90E0EF']],
        ['Remove', ['#003049', '#90E0EF']],
    ])('applies “%s” to the selected color', async (command, expectedSwatches) => {
        const app = await renderSeaEditor();
        await chooseOption(/#0077B6/);
        await fillField('Hex code', '#FFF');

        await pressButton(command);
        await pressButton('Save');

        await waitFor(() =>
            expect(app.getPalettes()).toMatchObject([{ swatches: expectedSwatches }]),
        );
    });

    it('saves an edited starter as a new palette', async () => {
        await renderPalettesTab();

        await pressButton('Dusk');
        await fillField('Name', 'My dusk');
        await pressButton('Save a copy');

        expect(await screen.findByRole('button', { name: 'My dusk' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Dusk' })).toBeOnTheScreen();
    });

    it('keeps the draft when the save fails', async () => {
        const app = await renderSeaEditor();
        jest.spyOn(app.services.storage, 'setMany').mockRejectedValue(new Error('disk is full'));

        await fillField('Name', 'Ocean');
        await pressButton('Save');

        expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ocean');
    });

    it.each([
        ['Keep editing', '/palettes/sea'],
        ['Discard', '/palettes'],
    ])(
        'asks before unsaved changes are left, and follows “%s”',
        async (answer, expectedPathname) => {
            const app = await renderSeaEditor();
            await fillField('Name', 'Ocean');

            await pressButton('Back');
            await pressButton(answer);

            await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
            expect(app.getPalettes()).toMatchObject([SEA]);
        },
    );

    it('deletes a palette after a confirmation', async () => {
        await renderSeaEditor();

        await pressButton('Delete palette');
        await pressButton('Delete');

        expect(await screen.findByText(/No palettes of your own yet/)).toBeOnTheScreen();
    });

    it('offers no default when it was not opened from Canvas', async () => {
        await renderSeaEditor();

        expect(screen.getByText('Edit palette')).toBeOnTheScreen();
        expect(screen.queryByText('Set as default for this drawing')).toBeNull();
    });
});

describe('on Canvas', () => {
    const renderPaletteSheet = async () => {
        const canvas = await renderOfflineCanvas();
        await act(() => canvas.palettes.savePalette(SEA));
        await pressButton('Palettes');
        return {
            ...canvas,
            getDefault: () => canvas.library.state.getState().drawings[0].defaultPalette,
        };
    };

    it('puts the chosen palette in the strip without changing the default', async () => {
        const canvas = await renderPaletteSheet();

        await chooseOption('Sea');

        expect(screen.getByRole('radio', { name: /#0077B6/ })).toBeOnTheScreen();
        expect(canvas.getDefault()).toBeNull();
    });

    it('sets the default from the editor', async () => {
        const canvas = await renderPaletteSheet();

        await pressButton('Edit Sea');
        await pressButton('Set as default for this drawing');

        await waitFor(() => expect(canvas.getDefault()).toEqual(SEA));
    });

    it('updates the drawing’s copy when its default palette is edited', async () => {
        const canvas = await renderPaletteSheet();
        await act(() => canvas.library.setDefaultPalette(canvas.drawingId, SEA));

        await pressButton('Edit Sea');
        await addColor('#FFF');
        await pressButton('Save');

        await waitFor(() => expect(canvas.getDefault()?.swatches).toContain('#FFFFFF'));
    });

    it('keeps the default’s swatches in the strip after the palette is deleted', async () => {
        const canvas = await renderPaletteSheet();
        await chooseOption('Sea');
        await pressButton('Set as default for this drawing');

        await act(() => canvas.palettes.deletePalette(SEA.id));

        expect(screen.getByRole('radio', { name: /#0077B6/ })).toBeOnTheScreen();
    });
});
