import { useState } from 'react';

import { findDrawing } from '@/util/drawings';
import { PhotoError } from '@/util/photoError';

import { placeImage } from '@/engine/editor/images';
import type { ImagePlacement } from '@/engine/editor/types';
import { createStore, type ReadonlyStore } from '@/engine/store';
import type { OpenCanvas } from '@/hooks/canvas/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePaywall } from '@/hooks/usePaywall';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import type { Photo } from '@/services/types';

export type ImageUpload = Omit<ImagePlacement, 'imageUrl'> & {
    photoUri: string;
    /** From 0 to 1. */
    progress: ReadonlyStore<number>;
};

export type ImageTool = { uploads: ImageUpload[]; onAddImage: () => void };

/** Adds a photo to the middle of the view: from the picker, through the upload, to the new path. */
export const useImageTool = ({ session, editor, camera }: OpenCanvas): ImageTool => {
    const formatMessage = useFormatMessage();
    const { library, services } = useRuntime();
    const { files, photos, generateId } = services;
    const { showToast, showError } = useToast();
    const { runWithPaywall } = usePaywall();
    const [uploads, setUploads] = useState<ImageUpload[]>([]);

    const findRefusalMessage = (): string | null => {
        const { drawRefusal } = editor.state.getState();
        if (drawRefusal) return formatMessage(`refusal.${drawRefusal}`);

        const drawing = findDrawing(library.state.getState(), session.drawingId);
        const isUnreachable = drawing?.mode === 'online' && !session.status.getState().isConnected;
        return isUnreachable ? formatMessage('image.connectionRequired') : null;
    };

    const insertPhoto = async (photo: Photo): Promise<void> => {
        const { camera: view, size: viewSize } = camera.viewport.getState();
        const size = { imageW: photo.width, imageH: photo.height };
        const transform = placeImage(size, { ...view, ...viewSize, center: view });
        const progress = createStore(0);
        const upload = { ...size, transform, progress, photoUri: photo.uri };
        const importPath = `imports/${generateId()}.${photo.extension}`;

        // This reference keeps the drawing open if the user leaves Canvas during the upload.
        const uploadSession = library.openDrawing(session.drawingId);
        setUploads((current) => [...current, upload]);
        try {
            await files.importFile(photo.uri, importPath);
            const imageUrl = await uploadSession.images.addImageFile(importPath, progress.setState);
            editor.addImage({ ...size, transform, imageUrl });
        } finally {
            setUploads((current) => current.filter((other) => other !== upload));
            uploadSession.close();
            await files.removePath(importPath);
        }
    };

    const addImage = async (): Promise<void> => {
        const refusalMessage = findRefusalMessage();
        if (refusalMessage) return showToast({ message: refusalMessage });

        const photo = await photos.pickPhoto();
        if (photo) await runWithPaywall(() => insertPhoto(photo));
    };

    const handleError = (error: unknown): void => {
        const isAccessDenied = error instanceof PhotoError && error.code === 'photo_access_denied';
        if (!isAccessDenied) return showError(error);

        showToast({
            message: formatMessage('error.photo_access_denied'),
            action: {
                label: formatMessage('image.openSettings'),
                onPress: () => void photos.openSystemSettings().catch(showError),
            },
        });
    };

    return { uploads, onAddImage: () => void addImage().catch(handleError) };
};
