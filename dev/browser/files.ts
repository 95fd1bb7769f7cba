import { encodeImagePreview } from '@/services/imageEncoding';
import type { FileService, UploadRequest, UploadResponse } from '@/services/types';

const CACHE_NAME = 'lineflock-files';
const MISSING_FILE_URI = 'data:,';

const getCacheUrl = (path: string): string => `/${encodeURIComponent(path)}`;
const getFilePath = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

const encodeBase64 = (blob: Blob): Promise<string> =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.addEventListener('load', () => resolve((reader.result as string).split(',')[1]));
        reader.addEventListener('error', () =>
            reject(new Error(`Cannot read a blob of ${blob.size} bytes`, { cause: reader.error })),
        );
        reader.readAsDataURL(blob);
    });

// `fetch` reports no upload progress.
const uploadBlob = (blob: Blob, upload: UploadRequest): Promise<UploadResponse> =>
    new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', upload.url);
        for (const [name, value] of Object.entries(upload.headers)) {
            request.setRequestHeader(name, value);
        }
        request.upload.addEventListener('progress', ({ loaded, total }) =>
            upload.onProgress(loaded / total),
        );
        request.addEventListener('loadend', () => {
            if (request.status === 0) reject(new Error(`The upload to ${upload.url} failed`));
            else resolve({ status: request.status, body: request.responseText });
        });
        upload.signal.addEventListener('abort', () => request.abort());

        const form = new FormData();
        form.append(upload.fieldName, blob);
        request.send(form);
    });

/** Keeps files in the browser's Cache Storage, where they survive a reload and work offline. */
export const loadBrowserFiles = async (): Promise<FileService> => {
    const cache = await caches.open(CACHE_NAME);
    const objectUrls = new Map<string, string>();

    const readBlob = async (path: string): Promise<Blob> => {
        const response = await cache.match(getCacheUrl(path));
        if (!response) throw new Error(`No file exists at path ${path}`);
        return response.blob();
    };

    const writeBlob = async (path: string, blob: Blob): Promise<void> => {
        await cache.put(getCacheUrl(path), new Response(blob));
        objectUrls.set(path, URL.createObjectURL(blob));
    };

    for (const request of await cache.keys()) {
        const path = getFilePath(request.url);
        objectUrls.set(path, URL.createObjectURL(await readBlob(path)));
    }

    const getUri = (path: string): string => objectUrls.get(path) ?? MISSING_FILE_URI;

    return {
        getUri,
        readImagePreview: (path) => encodeImagePreview(getUri(path), path),
        hasFile: async (path) => objectUrls.has(path),
        readBase64: async (path) => encodeBase64(await readBlob(path)),
        writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
        writeText: (path, text) => {
            // Browsers detect raster formats from their content, but SVG only from its type.
            const type = path.endsWith('.svg') ? 'image/svg+xml' : 'text/plain';
            return writeBlob(path, new Blob([text], { type }));
        },
        importFile: async (sourceUri, path) =>
            writeBlob(path, await (await fetch(sourceUri)).blob()),
        copyFile: async (sourcePath, targetPath) =>
            writeBlob(targetPath, await readBlob(sourcePath)),
        uploadFile: async (path, request) => uploadBlob(await readBlob(path), request),
        removePath: async (path) => {
            for (const [filePath, objectUrl] of objectUrls) {
                if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
                await cache.delete(getCacheUrl(filePath));
                objectUrls.delete(filePath);
                URL.revokeObjectURL(objectUrl);
            }
        },
    };
};
