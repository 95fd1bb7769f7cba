import { memo, useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { CANVAS_BOUNDS } from '@/engine/constants';
import type { ReadonlyDocument } from '@/engine/document/types';
import { getExportBounds } from '@/engine/export/content';
import { getBoundsExtent } from '@/engine/geometry/bounds';
import type { Size } from '@/engine/viewport/camera';
import { colors, radii, spacing } from '@/util/theme';

import { usePreviewSvg } from '@/hooks/usePreviewSvg';
import type { DrawingImages } from '@/sync/session/types';

import Checkerboard from '@/components/export/Checkerboard';

const CONTENT_SIZE = 480;
const PADDING = spacing.xl;
const MIN_HEIGHT = 200;

/** Gives the SVG the proportions of the file, so that it fills a tall frame as well as a wide one. */
const getSvgSize = (document: ReadonlyDocument, hasHiddenLayers: boolean): Size => {
    const bounds = getExportBounds(document, hasHiddenLayers) ?? CANVAS_BOUNDS;
    const scale = CONTENT_SIZE / getBoundsExtent(bounds);
    return {
        width: Math.ceil((bounds.maxX - bounds.minX) * scale) + 2 * PADDING,
        height: Math.ceil((bounds.maxY - bounds.minY) * scale) + 2 * PADDING,
    };
};

type ExportPreviewProps = {
    label: string;
    document: ReadonlyDocument;
    images: DrawingImages;
    hasHiddenLayers: boolean;
    hasBackground: boolean;
};

const ExportPreview = ({
    label,
    document,
    images,
    hasHiddenLayers,
    hasBackground,
}: ExportPreviewProps): ReactElement => {
    const options = useMemo(
        () => ({
            ...getSvgSize(document, hasHiddenLayers),
            padding: PADDING,
            hasBackground: false,
            hasHiddenLayers,
        }),
        [document, hasHiddenLayers],
    );
    const svg = usePreviewSvg(document, images, options);

    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            {!hasBackground && <Checkerboard />}
            <View style={styles.picture}>
                {svg === null ? (
                    <ActivityIndicator color={colors.accent} />
                ) : (
                    <SvgXml xml={svg} width="100%" height="100%" />
                )}
            </View>
        </View>
    );
};

export default memo(ExportPreview);

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        minHeight: MIN_HEIGHT,
        borderRadius: radii.lg,
        backgroundColor: colors.canvas,
        overflow: 'hidden',
    },
    picture: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
