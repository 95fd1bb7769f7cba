import { File, Paths, UploadType } from 'expo-file-system';

import { files } from '@/services/files';

jest.mock('@/services/ids', () => ({ generateId: jest.requireActual('node:crypto').randomUUID }));

const readText = (path: string) => new File(files.getUri(path)).text();

afterEach(async () => {
    jest.restoreAllMocks();
    await files.removePath('drawings');
});

it('creates the parent directories of a written file', async () => {
    await files.writeText('drawings/1/thumbnail.svg', '<svg/>');

    expect(await readText('drawings/1/thumbnail.svg')).toBe('<svg/>');
});

it('replaces an existing file', async () => {
    await files.writeText('drawings/a.svg', 'old');

    await files.writeText('drawings/a.svg', 'new');

    expect(await readText('drawings/a.svg')).toBe('new');
});

it('leaves no file when a write fails halfway', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
        this.writeSync('partial');
        throw new Error('ENOSPC');
    });

    await expect(files.writeText('drawings/a.svg', 'content')).rejects.toThrow('ENOSPC');

    expect(await files.hasFile('drawings/a.svg')).toBe(false);
});

it('reads written bytes as base64', async () => {
    await files.writeBytes('drawings/a.png', new Uint8Array([137, 80, 78]));

    expect(await files.readBase64('drawings/a.png')).toBe('iVBO');
});

it('keeps a copy when its source is removed', async () => {
    await files.writeText('drawings/1/a.png', 'image');

    await files.copyFile('drawings/1/a.png', 'drawings/2/a.png');
    await files.removePath('drawings/1');

    expect(await readText('drawings/2/a.png')).toBe('image');
});

it('imports a file from the cache directory', async () => {
    const pickedFile = new File(Paths.cache, 'picked.jpg');
    await pickedFile.write('photo');

    await files.importFile(pickedFile.uri, 'drawings/a.jpg');

    expect(await readText('drawings/a.jpg')).toBe('photo');
});

it.each(['drawings/1', 'drawings/1/a.png'])(
    'removes the file with removePath(%p)',
    async (path) => {
        await files.writeText('drawings/1/a.png', 'image');

        await files.removePath(path);

        expect(await files.hasFile('drawings/1/a.png')).toBe(false);
    },
);

it('accepts the removal of a missing path', async () => {
    await expect(files.removePath('missing')).resolves.toBeUndefined();
});

it('reports the progress of a multipart upload as a fraction', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
        options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
        return { status: 201, body: '{}', headers: {} };
    });
    const onProgress = jest.fn();

    await files.uploadFile('drawings/a.png', {
        url: 'https://api.example.com/drawings/1/images',
        fieldName: 'file',
        headers: {},
        signal: new AbortController().signal,
        onProgress,
    });

    expect(upload.mock.lastCall?.[1]).toMatchObject({ uploadType: UploadType.MULTIPART });
    expect(onProgress).toHaveBeenCalledWith(0.25);
});
