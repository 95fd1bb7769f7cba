import { act, fireEvent, screen } from '@testing-library/react-native';

import { unpackAnchors } from '@/engine/geometry/packing';
import { createTestPath, createTestSquare } from '@/engine/testing/paths';
import { chooseOption, dragSlider, fillField, pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import { renderCanvas, renderOfflineCanvas } from '@/testing/renderCanvas';

describe('pen', () => {
    it('draws with the chosen swatch, width and opacity', async () => {
        const canvas = await renderOfflineCanvas();

        await chooseOption(/#E5383B/);
        await dragSlider('Width', 64);
        await dragSlider('Opacity', 50);
        await canvas.drawLine();

        expect(canvas.getPaths()).toMatchObject([
            { strokeColor: '#E5383B', strokeWidth: 64, opacity: 0.5 },
        ]);
    });

    it('applies a slider step that a screen reader makes without a drag', async () => {
        const canvas = await renderOfflineCanvas();

        await fireEvent(screen.getByRole('adjustable', { name: 'Width' }), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });

        expect(canvas.editor.state.getState().style.strokeWidth).toBe(5);
    });

    it('hides the sliders on request', async () => {
        await renderOfflineCanvas();

        await pressButton('Width and opacity');

        expect(screen.queryByLabelText('Width')).toBeNull();
    });

    it('keeps its color after a restart', async () => {
        const { services, drawingId } = await renderOfflineCanvas();
        await chooseOption(/#E5383B/);
        await screen.unmount();

        await renderCanvas(await startApp({ services }), drawingId);

        expect(screen.getByRole('radio', { name: /#E5383B/ })).toBeChecked();
    });
});

describe('history', () => {
    it('starts with Undo and Redo disabled', async () => {
        await renderOfflineCanvas([createTestPath()]);

        expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
    });

    it('undoes a stroke', async () => {
        const canvas = await renderOfflineCanvas();
        await canvas.drawLine();

        await pressButton('Undo');

        expect(canvas.getPaths()).toHaveLength(0);
    });

    it('redoes a stroke', async () => {
        const canvas = await renderOfflineCanvas();
        await canvas.drawLine();
        await pressButton('Undo');

        await pressButton('Redo');

        expect(canvas.getPaths()).toHaveLength(1);
    });
});

describe('color sheet', () => {
    it('gives the pen a typed color', async () => {
        const canvas = await renderOfflineCanvas();

        await pressButton('Color');
        await fillField('Hex code', ' #abc ');
        await pressButton('Use this color');

        expect(canvas.editor.state.getState().style.strokeColor).toBe('#AABBCC');
    });

    it('stays open and explains text that is not a color', async () => {
        await renderOfflineCanvas();

        await pressButton('Color');
        await fillField('Hex code', 'teal');
        await pressButton('Use this color');

        expect(screen.getByText('Enter a hex code like #1A2B3C or #ABC.')).toBeOnTheScreen();
    });

    it('starts the eyedropper, which Cancel leaves for the previous tool', async () => {
        await renderOfflineCanvas();
        await pressButton('Shape');

        await pressButton('Color');
        await pressButton('Eyedropper');
        await pressButton('Cancel');

        expect(screen.getByRole('button', { name: 'Shape' })).toBeSelected();
    });
});

describe('eraser', () => {
    it('takes the chosen mode and size', async () => {
        const canvas = await renderOfflineCanvas([createTestPath()]);

        await pressButton('Eraser');
        await chooseOption('Whole path');
        await dragSlider('Size', 96);
        await canvas.dragPointer([150, 140]);

        expect(canvas.getPaths()).toEqual([]);
    });

    it('says why it does not split a filled shape', async () => {
        const canvas = await renderOfflineCanvas([createTestSquare({ fillColor: '#FFD23F' })]);

        await pressButton('Eraser');
        await canvas.dragPointer([150, 100]);

        expect(screen.getByText(/Filled shapes can’t be split/)).toBeOnTheScreen();
    });
});

describe('shape', () => {
    const renderWithFill = async () => {
        const canvas = await renderOfflineCanvas();
        await pressButton('Shape');
        await pressButton('Fill');
        await chooseOption(/#FFD23F/);
        return canvas;
    };

    it('draws with the chosen fill', async () => {
        const canvas = await renderWithFill();

        await canvas.drawLine();

        expect(canvas.getPaths()).toMatchObject([{ strokeColor: '#000000', fillColor: '#FFD23F' }]);
    });

    it('draws an outline after “No fill”', async () => {
        const canvas = await renderWithFill();

        await pressButton('Fill');
        await pressButton('No fill');
        await canvas.drawLine();

        expect(canvas.getPaths()).toMatchObject([{ closed: true, fillColor: null }]);
    });

    it('offers no fill for an arrow', async () => {
        await renderWithFill();

        await chooseOption('Arrow');

        expect(screen.getByRole('button', { name: 'Fill' })).toBeDisabled();
    });
});

describe('selection', () => {
    /** Selects a square that is stacked between two strokes. */
    const renderWithSelection = async () => {
        const canvas = await renderOfflineCanvas([
            createTestPath({ id: 'lower', z: 1 }),
            createTestSquare({ z: 2 }),
            createTestPath({ id: 'upper', z: 3 }),
        ]);
        await pressButton('Select');
        await canvas.dragPointer([150, 200]);
        return { ...canvas, getSquare: () => canvas.getPaths().find(({ closed }) => closed) };
    };

    it.each([
        ['Delete', ['stroke', 'stroke']],
        ['Copy', ['stroke', 'shape', 'stroke', 'shape']],
        ['Bring to front', ['stroke', 'stroke', 'shape']],
        ['Send to back', ['shape', 'stroke', 'stroke']],
    ])('runs “%s”', async (command, expectedKinds) => {
        const canvas = await renderWithSelection();

        await pressButton(command);

        expect(canvas.getPaths().map(({ kind }) => kind)).toEqual(expectedKinds);
    });

    it('restyles only the selection', async () => {
        const canvas = await renderWithSelection();
        const penStyle = canvas.editor.state.getState().style;

        await pressButton('Style');
        await chooseOption(/#E5383B/);
        await dragSlider('Width', 20);
        await dragSlider('Opacity', 40);
        await pressButton('Fill');
        await chooseOption(/#FFD23F/);

        expect(canvas.getSquare()).toMatchObject({
            strokeColor: '#E5383B',
            fillColor: '#FFD23F',
            strokeWidth: 20,
            opacity: 0.4,
        });
        expect(canvas.editor.state.getState().style).toEqual(penStyle);
    });

    it('makes one undo step of a slider drag', async () => {
        const canvas = await renderWithSelection();
        await pressButton('Style');
        await dragSlider('Width', 10, 15, 20);

        await pressButton('Undo');

        expect(canvas.getSquare()?.strokeWidth).toBe(4);
    });

    it('moves to another layer', async () => {
        const canvas = await renderWithSelection();

        await pressButton('Move to layer');
        await chooseOption('Layer 3');

        expect(canvas.getSquare()?.layerId).toBe(canvas.document.getLayers()[2].id);
    });

    it('cannot move to a locked layer', async () => {
        const { editor, document } = await renderWithSelection();
        await act(() => editor.setLayerLocked(document.getLayers()[2].id, true));

        await pressButton('Move to layer');

        expect(screen.getByRole('radio', { name: 'Layer 3, Locked' })).toBeDisabled();
    });
});

describe('anchor edit', () => {
    const renderWithAnchor = async () => {
        const canvas = await renderOfflineCanvas([createTestSquare()]);
        await pressButton('Edit points');
        await canvas.dragPointer([150, 200]);
        await canvas.dragPointer([200, 200]);
        return canvas;
    };

    it.each([
        ['Add point', 5],
        ['Delete point', 3],
    ])('runs “%s”', async (command, expectedAnchorCount) => {
        const canvas = await renderWithAnchor();

        await pressButton(command);

        expect(unpackAnchors(canvas.getPaths()[0].anchors)).toHaveLength(expectedAnchorCount);
    });

    it('makes a corner smooth', async () => {
        const canvas = await renderWithAnchor();

        await chooseOption('Smooth');

        expect(canvas.editor.state.getState().selectedAnchor?.isSmooth).toBe(true);
    });
});
