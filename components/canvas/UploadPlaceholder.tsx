import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { colors, opacities, radii, spacing } from '@/util/theme';

import { multiplyTransforms } from '@/engine/geometry/transform';
import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import type { ImageUpload } from '@/hooks/canvas/useImageTool';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import PlacedView from '@/components/canvas/surface/PlacedView';
import AppText from '@/components/controls/AppText';
import ProgressBar from '@/components/controls/ProgressBar';

/** About the size of a new image on a phone's screen, in points. */
const LONG_EDGE_LENGTH = 240;

type UploadPlaceholderProps = { upload: ImageUpload; camera: CanvasCamera };

/** A faded photo with a progress bar, at the position that its path will have. */
const UploadPlaceholder = ({ upload, camera }: UploadPlaceholderProps): ReactElement => {
    const { imageW, imageH, transform, photoUri } = upload;
    const formatMessage = useFormatMessage();
    const label = formatMessage('image.uploading');
    const progress = useStore(upload.progress);
    const scale = Math.max(imageW, imageH) / LONG_EDGE_LENGTH;
    const placement = useSharedValue(
        multiplyTransforms(transform, [scale, 0, 0, scale, imageW / 2, imageH / 2]),
    );

    return (
        <PlacedView
            size={{ width: imageW / scale, height: imageH / scale }}
            placement={placement}
            sharedCamera={camera.sharedCamera}
        >
            <View style={styles.frame}>
                <Image source={photoUri} alt="" enforceEarlyResizing style={styles.photo} />
                <View style={styles.progress}>
                    <AppText aria-hidden variant="captionStrong">
                        {label}
                    </AppText>
                    <ProgressBar label={label} fraction={progress} />
                </View>
            </View>
        </PlacedView>
    );
};

export default UploadPlaceholder;

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.canvasPending,
    },
    photo: { position: 'absolute', inset: 0, opacity: opacities.disabled },
    progress: {
        alignItems: 'center',
        gap: spacing.xs,
        minWidth: LONG_EDGE_LENGTH / 2,
        padding: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: colors.card,
    },
});
