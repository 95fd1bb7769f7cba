import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PathRecord } from '@/engine/document/types';
import { createTestImage, createTestPath, TEST_LAYERS } from '@/engine/testing/paths';
import { pressButton } from '@/testing/queries';
import { startWithOfflineDrawing } from '@/testing/renderCanvas';
import { advanceTime } from '@/testing/timers';

const LAYERS = TEST_LAYERS.map((layer) => ({ ...layer, visible: layer.id !== 'layer-2' }));
const VISIBLE_PATH = createTestPath({ id: 'visible' });
const HIDDEN_PATH = createTestPath({ id: 'hidden', layerId: 'layer-2' });

const renderExport = async (paths: PathRecord[]) => {
    const { app, drawingId } = await startWithOfflineDrawing(paths, LAYERS);
    await app.renderUrl(`/drawings/${drawingId}/export`);
    const { files, sharing } = app.services;

    const shareFile = async () => {
        await pressButton('Share SVG');
        await waitFor(() => expect(sharing.shareSvgFile).toHaveBeenCalled());
        const [path] = jest.mocked(sharing.shareSvgFile).mock.lastCall!;
        return { path, svg: Buffer.from(await files.readBase64(path), 'base64').toString() };
    };

    /** Adds an image whose file is not on the device. */
    const addMissingImage = () =>
        act(async () => {
            const session = app.library.openDrawing(drawingId);
            const [layer] = (await session.waitUntilLoaded()).getLayers();
            const path = createTestImage({ layerId: layer.id });
            session.commitChangeSet({ id: 'change', edits: [{ type: 'add', path }] });
            session.close();
        });

    return { files, sharing, shareFile, addMissingImage };
};

/** Starts an export whose file write lasts until `finishWrite` is called. */
const startSlowExport = async () => {
    const { files, sharing } = await renderExport([VISIBLE_PATH]);
    const { promise: write, resolve: finishWrite } = Promise.withResolvers<void>();
    jest.spyOn(files, 'writeText').mockReturnValue(write);
    await pressButton('Share SVG');
    return { sharing, finishWrite };
};

const toggleSwitch = async (name: string) =>
    userEvent.press(await screen.findByRole('switch', { name }));

it('shows a preview with the size of the file', async () => {
    await renderExport([VISIBLE_PATH, HIDDEN_PATH]);

    expect(await screen.findByRole('img', { name: 'Preview of Sketch' })).toBeOnTheScreen();
    expect(screen.getByText('104 × 4 px · 1 layer')).toBeOnTheScreen();
});

it('shares only the visible layers', async () => {
    const { shareFile } = await renderExport([VISIBLE_PATH, HIDDEN_PATH]);

    expect((await shareFile()).svg.match(/<g /g)).toHaveLength(1);
});

it('names the file after the drawing', async () => {
    const { shareFile } = await renderExport([VISIBLE_PATH]);

    expect((await shareFile()).path).toBe('exports/Sketch.svg');
});

it('includes hidden layers on request', async () => {
    const { shareFile } = await renderExport([VISIBLE_PATH, HIDDEN_PATH]);

    await toggleSwitch('Include hidden layers');

    expect((await shareFile()).svg.match(/<g /g)).toHaveLength(2);
});

it('omits the background on request', async () => {
    const { shareFile } = await renderExport([VISIBLE_PATH]);

    await toggleSwitch('White background');

    expect((await shareFile()).svg).not.toContain('<rect');
});

it.each([
    ['is empty', [], /Draw something first/],
    ['has only hidden content', [HIDDEN_PATH], /Everything is on hidden layers/],
])('has nothing to export when the drawing %s', async (_, paths, expectedAdvice) => {
    await renderExport(paths);

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share SVG' })).toBeDisabled();
});

it('reports a missing image instead of sharing a file without it', async () => {
    const { sharing, addMissingImage } = await renderExport([VISIBLE_PATH]);
    await addMissingImage();

    await pressButton('Share SVG');

    expect(
        await screen.findByText(/An image in this drawing isn’t on your phone/),
    ).toBeOnTheScreen();
    expect(sharing.shareSvgFile).not.toHaveBeenCalled();
});

it('reports a file that cannot be written', async () => {
    const { files } = await renderExport([VISIBLE_PATH]);
    jest.spyOn(files, 'writeText').mockRejectedValue(new Error('No space left on device'));

    await pressButton('Share SVG');

    expect(await screen.findByText(/The file couldn’t be shared/)).toBeOnTheScreen();
});

it('shows progress while the file is prepared', async () => {
    await startSlowExport();

    expect(
        await screen.findByRole('progressbar', { name: 'Preparing your file' }),
    ).toBeOnTheScreen();
});

it('opens no share sheet after the user has left', async () => {
    const { sharing, finishWrite } = await startSlowExport();

    await pressButton('Back');
    finishWrite();
    await advanceTime(1000);

    expect(sharing.shareSvgFile).not.toHaveBeenCalled();
});
