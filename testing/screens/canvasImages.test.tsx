import { act, screen, waitFor } from '@testing-library/react-native';

import { emitLayout } from '@/components/canvas/surface/testing/testSurface';
import { pressButton } from '@/testing/queries';
import { renderOfflineCanvas, renderOnlineCanvas } from '@/testing/renderCanvas';
import { PhotoError } from '@/util/photoError';

const PHOTO = {
    uri: 'file:///cache/photo.png',
    width: 400,
    height: 300,
    extension: 'png',
} as const;

it('adds the picked photo as an image path', async () => {
    const canvas = await renderOfflineCanvas();
    await act(() => emitLayout(screen.container));
    jest.mocked(canvas.services.photos.pickPhoto).mockResolvedValue(PHOTO);

    await pressButton('Add image');

    await waitFor(() =>
        expect(canvas.getPaths()).toMatchObject([{ kind: 'image', imageW: 400, imageH: 300 }]),
    );
});

it('links to the system settings when photo access is denied', async () => {
    const { photos } = (await renderOfflineCanvas()).services;
    jest.mocked(photos.pickPhoto).mockRejectedValue(new PhotoError('photo_access_denied', ''));
    await pressButton('Add image');

    await pressButton('Open Settings');

    expect(photos.openSystemSettings).toHaveBeenCalled();
});

it('names the size limit for an oversized photo', async () => {
    const { photos } = (await renderOfflineCanvas()).services;
    jest.mocked(photos.pickPhoto).mockRejectedValue(new PhotoError('image_too_large', ''));

    await pressButton('Add image');

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

it('asks for a connection before it opens the picker for an online drawing', async () => {
    const { photos } = (await renderOnlineCanvas()).services;

    await pressButton('Add image');

    expect(
        await screen.findByText('Connect to add an image to an online drawing.'),
    ).toBeOnTheScreen();
    expect(photos.pickPhoto).not.toHaveBeenCalled();
});

it('does not open the picker while the active layer is locked', async () => {
    const { editor, services } = await renderOfflineCanvas();
    await act(() => editor.setLayerLocked(editor.state.getState().activeLayerId, true));

    await pressButton('Add image');

    expect(services.photos.pickPhoto).not.toHaveBeenCalled();
});
