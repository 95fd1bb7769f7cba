import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { encodeImagePreview } from '@/services/imageEncoding';
import { createPhotos } from '@/services/photos';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: jest.fn() },
}));

const readBytes = jest.fn(async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
const photos = createPhotos(readBytes);

const mockPicker = (asset: object | null, isGranted = true) => {
    const image = {
        release: jest.fn(),
        saveAsync: jest.fn(async () => ({
            uri: 'file:///out',
            width: 40,
            height: 30,
            base64: 'QUJD',
        })),
    };
    const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) };
    const assets = asset && [{ uri: 'file:///in', mimeType: 'image/jpeg', fileSize: 1, ...asset }];

    jest.clearAllMocks();
    (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted: isGranted });
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets });
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    return { image, context };
};

it('does not open the picker when photo access is denied', async () => {
    mockPicker({}, false);

    await expect(photos.pickPhoto()).rejects.toMatchObject({ code: 'photo_access_denied' });

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('resolves with null when the user cancels', async () => {
    mockPicker(null);

    expect(await photos.pickPhoto()).toBeNull();
});

it('bounds the photo while it is decoded', async () => {
    mockPicker({});

    await photos.pickPhoto();

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///in', {
        maxWidth: 4096,
        maxHeight: 4096,
    });
});

it.each([
    ['image/jpeg', 'jpeg', 'jpg'],
    ['image/heic', 'jpeg', 'jpg'],
    ['image/png', 'png', 'png'],
])('re-encodes %s as %s', async (mimeType, format, extension) => {
    const { image } = mockPicker({ mimeType });

    const photo = await photos.pickPhoto();

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
    expect(photo).toEqual({ uri: 'file:///out', width: 40, height: 30, extension });
});

it.each([
    [{ mimeType: 'image/gif' }, 'unsupported_image_format'],
    [{ fileSize: 20 * 1024 * 1024 + 1 }, 'image_too_large'],
])('refuses %p with %s before decoding it', async (asset, code) => {
    mockPicker(asset);

    await expect(photos.pickPhoto()).rejects.toMatchObject({ code });

    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

it('reports a file that cannot be decoded as corrupt', async () => {
    mockPicker({}).context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

    await expect(photos.pickPhoto()).rejects.toMatchObject({ code: 'corrupt_image' });
});

it('reports a truncated file as corrupt', async () => {
    mockPicker({});
    readBytes.mockResolvedValueOnce(Uint8Array.of(0xff, 0xd8));

    await expect(photos.pickPhoto()).rejects.toMatchObject({ code: 'corrupt_image' });
});

it('releases the native bitmap and its context', async () => {
    const { image, context } = mockPicker({});

    await photos.pickPhoto();

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
});

it('encodes the preview of a PNG as a PNG data URI', async () => {
    mockPicker({});

    expect(await encodeImagePreview('file:///in', 'a.png')).toBe('data:image/png;base64,QUJD');
});
