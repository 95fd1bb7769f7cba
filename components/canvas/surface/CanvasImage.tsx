import { Image } from 'expo-image';
import { memo, useEffect, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { IMAGE_PLACEHOLDER_COLOR } from '@/engine/constants';
import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import type { Editor } from '@/engine/editor/types';
import { IDENTITY_TRANSFORM, multiplyTransforms } from '@/engine/geometry/transform';
import type { Transform } from '@/engine/geometry/types';
import { getImageSize } from '@/engine/rendering/imageResolution';
import type { Camera } from '@/engine/viewport/camera';
import type { DrawingImages } from '@/sync/session/types';

import { useImageUri } from '@/hooks/canvas/surface/useImageUri';

import PlacedView from '@/components/canvas/surface/PlacedView';
import { getCenteredStyle } from '@/components/canvas/surface/placement';

/** The animated transform applies to this fixed square, so a new decoded size cannot race it. */
const FRAME_LENGTH = 256;
const FRAME_SIZE = { width: FRAME_LENGTH, height: FRAME_LENGTH };

export type ImageSources = {
    document: ReadonlyDocument;
    loadImageFile: DrawingImages['loadImageFile'];
    /** With an overlay, the image follows a drag of the selection that holds it. */
    overlay?: Editor['overlay'];
    sharedCamera: SharedValue<Camera>;
};

type CanvasImageProps = ImageSources & {
    path: PathRecord;
    /** In pixels. expo-image decodes the file at the size of its view. */
    decodedWidth: number;
    decodedHeight: number;
};

const getFramePlacement = (path: PathRecord): Transform => {
    const { width, height } = getImageSize(path);
    const [scaleX, scaleY] = [width / FRAME_LENGTH, height / FRAME_LENGTH];
    return multiplyTransforms(path.transform, [scaleX, 0, 0, scaleY, width / 2, height / 2]);
};

const CanvasImage = ({
    path,
    decodedWidth,
    decodedHeight,
    document,
    loadImageFile,
    overlay,
    sharedCamera,
}: CanvasImageProps): ReactElement => {
    const uri = useImageUri(loadImageFile, path.imageUrl);
    const placement = useSharedValue(getFramePlacement(path));

    useEffect(() => {
        let appliedTransform: Transform | null = null;
        const updatePlacement = (): void => {
            const { drag, hiddenPathIds } = overlay?.getState() ?? {};
            const dragTransform =
                drag && hiddenPathIds?.has(path.id) ? drag.transform : IDENTITY_TRANSFORM;
            if (dragTransform === appliedTransform) return;
            appliedTransform = dragTransform;
            // When a drag ends, the document has the moved record before `path` does.
            const currentPath = document.getPath(path.id) ?? path;
            placement.set(multiplyTransforms(dragTransform, getFramePlacement(currentPath)));
        };
        updatePlacement();
        return overlay?.subscribe(updatePlacement);
    }, [path, document, overlay, placement]);

    const width = decodedWidth / PixelRatio.get();
    const height = decodedHeight / PixelRatio.get();
    const transform = [{ scaleX: FRAME_LENGTH / width }, { scaleY: FRAME_LENGTH / height }];
    return (
        <PlacedView size={FRAME_SIZE} placement={placement} sharedCamera={sharedCamera}>
            {uri === null ? (
                <View style={[StyleSheet.absoluteFill, styles.placeholder]} />
            ) : (
                // On iOS, a transform on the image itself would change its decoded size.
                <View style={[getCenteredStyle({ width, height }), { transform }]}>
                    <Image
                        source={uri}
                        // With "fill", Android decodes the file at its full size.
                        contentFit="cover"
                        cachePolicy="memory"
                        enforceEarlyResizing
                        style={{ width, height, opacity: path.opacity }}
                    />
                </View>
            )}
        </PlacedView>
    );
};

export default memo(CanvasImage);

const styles = StyleSheet.create({
    placeholder: { backgroundColor: IMAGE_PLACEHOLDER_COLOR },
});
