import {
    BODY_TIMEOUT_MS,
    getAuthorizationHeaders,
    parseJsonBody,
    RESPONSE_TIMEOUT_MS,
    sendRequest,
    throwResponseError,
    type ApiConnection,
} from '@/api/connection';
import { NetworkError } from '@/api/errors';
import type { FileService, UploadRequest, UploadResponse } from '@/services/types';
import type { ImageTransfer } from '@/sync/ports';

type TransferFiles = Pick<FileService, 'writeBytes' | 'uploadFile'>;

const readImageBytes = async (response: Response): Promise<Uint8Array<ArrayBuffer>> => {
    const contentType = response.headers.get('Content-Type');
    if (!contentType?.startsWith('image/')) {
        throw new NetworkError(`Expected an image response, got Content-Type ${contentType}`);
    }
    return new Uint8Array(await response.arrayBuffer());
};

/** Times out when the upload stops progressing, so a slow connection can still finish. */
const uploadWithTimeout = async (
    files: TransferFiles,
    filePath: string,
    { onProgress, ...request }: Omit<UploadRequest, 'signal'>,
): Promise<UploadResponse> => {
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    let timer = setTimeout(abortUpload, RESPONSE_TIMEOUT_MS);

    try {
        return await files.uploadFile(filePath, {
            ...request,
            signal: controller.signal,
            onProgress: (fraction) => {
                clearTimeout(timer);
                timer = setTimeout(abortUpload, BODY_TIMEOUT_MS);
                onProgress(fraction);
            },
        });
    } catch (cause) {
        throw new NetworkError(`POST ${request.url} did not complete`, { cause });
    } finally {
        clearTimeout(timer);
    }
};

/** Moves image bytes between files and the server. Rejects with `ServerError` or `NetworkError`. */
export const createImageTransfer = (
    connection: ApiConnection,
    files: TransferFiles,
): ImageTransfer => ({
    uploadImage: async (drawingId, filePath, onProgress) => {
        const token = connection.getToken();
        const response = await uploadWithTimeout(files, filePath, {
            url: `${connection.baseUrl}/drawings/${drawingId}/images`,
            fieldName: 'file',
            headers: getAuthorizationHeaders(token),
            onProgress: (fraction) => onProgress?.(fraction),
        });
        if (response.status >= 300) throwResponseError(connection, token, response);
        return (parseJsonBody(response.body) as { url: string }).url;
    },

    downloadImage: async (imageUrl, filePath) => {
        const request = new Request(`${connection.baseUrl}${imageUrl}`);
        await files.writeBytes(filePath, await sendRequest(connection, request, readImageBytes));
    },
});
