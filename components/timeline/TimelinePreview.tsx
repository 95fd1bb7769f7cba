import Scan from 'lucide-react-native/icons/scan';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/util/theme';

import type { ReadonlyDocument } from '@/engine/document/types';
import { useCanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { DrawingImages } from '@/sync/session/types';

import DocumentViewer from '@/components/canvas/surface/DocumentViewer';
import IconButton from '@/components/controls/IconButton';

type TimelinePreviewProps = { document: ReadonlyDocument; images: DrawingImages };

const TimelinePreview = ({ document, images }: TimelinePreviewProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const camera = useCanvasCamera(document, null);

    return (
        <View style={styles.frame}>
            <DocumentViewer
                label={formatMessage('timeline.preview')}
                document={document}
                camera={camera}
                loadImageFile={images.loadImageFile}
            />
            <IconButton
                icon={Scan}
                label={formatMessage('canvasMenu.zoomToFit')}
                onPress={camera.zoomToFit}
                style={styles.fitButton}
            />
        </View>
    );
};

export default memo(TimelinePreview);

const styles = StyleSheet.create({
    frame: { flex: 1, borderRadius: radii.lg, backgroundColor: colors.canvas, overflow: 'hidden' },
    fitButton: {
        position: 'absolute',
        top: spacing.sm,
        right: spacing.sm,
        backgroundColor: colors.card,
    },
});
