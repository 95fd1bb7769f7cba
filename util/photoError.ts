export type PhotoErrorCode =
    'photo_access_denied' | 'unsupported_image_format' | 'image_too_large' | 'corrupt_image';

/** The device refused a photo. `code` is the server's code for the same cause, where it has one. */
export class PhotoError extends Error {
    override readonly name = 'PhotoError';
    readonly code: PhotoErrorCode;

    constructor(code: PhotoErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.code = code;
    }
}
