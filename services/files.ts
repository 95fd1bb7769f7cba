import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { generateId } from '@/services/ids';
import { encodeImagePreview } from '@/services/imageEncoding';
import type { FileService } from '@/services/types';

const getFile = (path: string): File => new File(Paths.document, path);

/** Fills a temporary file and then moves it, so an interrupted write leaves nothing at `path`. */
const writeAtomically = async (
    path: string,
    fillFile: (temporaryFile: File) => Promise<void>,
): Promise<void> => {
    const temporaryFile = new File(Paths.cache, `${generateId()}.tmp`);
    await fillFile(temporaryFile);

    const targetFile = getFile(path);
    targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(targetFile, { overwrite: true });
};

export const readFileBytes = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const files: FileService = {
    getUri: (path) => getFile(path).uri,
    hasFile: async (path) => getFile(path).exists,
    readBase64: (path) => getFile(path).base64(),
    readImagePreview: (path) => encodeImagePreview(getFile(path).uri, path),
    writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
    writeBytes: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
    importFile: (sourceUri, path) =>
        writeAtomically(path, (file) => new File(sourceUri).copy(file)),
    copyFile: (sourcePath, targetPath) =>
        writeAtomically(targetPath, (file) => getFile(sourcePath).copy(file)),

    removePath: async (path) => {
        const directory = new Directory(Paths.document, path);
        const entry = directory.exists ? directory : getFile(path);
        if (entry.exists) entry.delete();
    },

    uploadFile: (path, { url, onProgress, ...options }) =>
        getFile(path).upload(url, {
            ...options,
            uploadType: UploadType.MULTIPART,
            // An iOS background session waits for a connection instead of failing.
            sessionType: 'foreground',
            onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        }),
};
