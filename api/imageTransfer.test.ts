import { RESPONSE_TIMEOUT_MS } from '@/api/connection';
import { NetworkError } from '@/api/errors';
import { createImageTransfer } from '@/api/imageTransfer';
import type { UploadRequest } from '@/services/types';

const IMAGE_URL = '/drawings/1/images/2.png';

const createTransfer = () => {
    const fetch = jest.fn();
    const files = { writeBytes: jest.fn(), uploadFile: jest.fn() };
    const connection = { baseUrl: 'https://api.example.com', fetch, getToken: () => 'token' };
    return { fetch, ...files, ...createImageTransfer(connection, files) };
};

afterEach(() => jest.useRealTimers());

describe('uploadImage', () => {
    it('posts the file with the token and returns its URL', async () => {
        const { uploadImage, uploadFile } = createTransfer();
        uploadFile.mockResolvedValue({ status: 201, body: JSON.stringify({ url: IMAGE_URL }) });

        expect(await uploadImage('1', 'photo.png')).toBe(IMAGE_URL);
        expect(uploadFile.mock.calls[0]).toMatchObject([
            'photo.png',
            {
                url: 'https://api.example.com/drawings/1/images',
                headers: { Authorization: 'Bearer token' },
            },
        ]);
    });

    it('rejects with the code of a refusal', async () => {
        const { uploadImage, uploadFile } = createTransfer();
        const error = { status: 402, code: 'image_limit_exceeded', message: '' };
        uploadFile.mockResolvedValue({ status: 402, body: JSON.stringify({ error }) });

        await expect(uploadImage('1', 'photo.png')).rejects.toMatchObject(error);
    });

    it('times out when the upload makes no progress', async () => {
        jest.useFakeTimers();
        const { uploadImage, uploadFile } = createTransfer();
        uploadFile.mockImplementation(
            (_, { signal }: UploadRequest) =>
                new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
        );

        const failure = uploadImage('1', 'photo.png').catch((error: unknown) => error);
        await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

        expect(await failure).toBeInstanceOf(NetworkError);
    });

    it('lets a slow upload continue while it makes progress', async () => {
        jest.useFakeTimers();
        const { uploadImage, uploadFile } = createTransfer();
        uploadFile.mockReturnValue(new Promise(() => {}));
        void uploadImage('1', 'photo.png');
        const { signal, onProgress } = uploadFile.mock.calls[0][1] as UploadRequest;

        for (let step = 0; step < 100; step++) {
            onProgress(step / 100);
            jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
        }

        expect(signal.aborted).toBe(false);
    });
});

describe('downloadImage', () => {
    it('writes the bytes to the file', async () => {
        const { downloadImage, fetch, writeBytes } = createTransfer();
        const bytes = new Uint8Array([137, 80, 78, 71]);
        fetch.mockResolvedValue(new Response(bytes, { headers: { 'Content-Type': 'image/png' } }));

        await downloadImage(IMAGE_URL, 'photo.png');

        expect(writeBytes).toHaveBeenCalledWith('photo.png', bytes);
    });

    it("never saves a captive portal's page as the image", async () => {
        const { downloadImage, fetch, writeBytes } = createTransfer();
        fetch.mockResolvedValue(new Response('<h1>', { headers: { 'Content-Type': 'text/html' } }));

        await expect(downloadImage(IMAGE_URL, 'photo.png')).rejects.toThrow(NetworkError);

        expect(writeBytes).not.toHaveBeenCalled();
    });
});
