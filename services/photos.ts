import { SaveFormat } from 'expo-image-manipulator';
import {
    launchImageLibraryAsync,
    requestMediaLibraryPermissionsAsync,
    UIImagePickerPreferredAssetRepresentationMode,
    type ImagePickerAsset,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { encodeImage } from '@/services/imageEncoding';
import type { Photo, PhotoService } from '@/services/types';
import { isImageTruncated } from '@/util/imageTruncation';
import { PhotoError } from '@/util/photoError';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const MAX_EDGE_LENGTH = 4096;
const MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

const throwDecodingError = (cause: unknown): never => {
    throw new PhotoError('corrupt_image', 'The picked file cannot be decoded', { cause });
};

const checkAsset = ({ mimeType = '', fileSize = 0 }: ImagePickerAsset): void => {
    if (!MIME_TYPES.includes(mimeType)) {
        throw new PhotoError('unsupported_image_format', `Unsupported mimeType "${mimeType}"`);
    }
    if (fileSize > MAX_FILE_BYTES) {
        throw new PhotoError('image_too_large', `fileSize ${fileSize} exceeds ${MAX_FILE_BYTES}`);
    }
};

/** Always re-encodes, because Android saves HEIC bytes under a `.jpeg` name. */
const encodeAsset = async (asset: ImagePickerAsset): Promise<Photo> => {
    const isPng = asset.mimeType === 'image/png';
    const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await encodeImage(asset.uri, MAX_EDGE_LENGTH, { format });
    return { uri, width, height, extension: isPng ? 'png' : 'jpg' };
};

/** `readBytes` reads the file at a URI that the picker returned. */
export const createPhotos = (readBytes: (uri: string) => Promise<Uint8Array>): PhotoService => ({
    pickPhoto: async () => {
        const { granted, status } = await requestMediaLibraryPermissionsAsync();
        if (!granted) throw new PhotoError('photo_access_denied', `Photo access is ${status}`);

        const { assets } = await launchImageLibraryAsync({
            mediaTypes: 'images',
            // With these two, the picker copies the original file instead of decoding it.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        }).catch(throwDecodingError);
        if (!assets) return null;

        const [asset] = assets;
        checkAsset(asset);
        if (isImageTruncated(await readBytes(asset.uri))) {
            throw new PhotoError('corrupt_image', 'The picked file has no end marker');
        }
        return encodeAsset(asset).catch(throwDecodingError);
    },

    openSystemSettings: () => openSettings(),
});
