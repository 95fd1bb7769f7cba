import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Layer } from '@/engine/document/types';
import { colors, opacities, radii, sizes } from '@/util/theme';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { usePreviewSvg } from '@/hooks/usePreviewSvg';

const SIZE = { width: 60, height: sizes.touchTarget };

/** Each path becomes a native view, so a thumbnail keeps only the layer's largest paths. */
const PREVIEW_OPTIONS = {
    ...SIZE,
    padding: 3,
    maxPathCount: 80,
    hasHiddenLayers: true,
    hasBackground: false,
};

type LayerThumbnailProps = { canvas: OpenCanvas; layer: Layer };

const LayerThumbnail = ({ canvas, layer }: LayerThumbnailProps): ReactElement => {
    const options = useMemo(() => ({ ...PREVIEW_OPTIONS, layerId: layer.id }), [layer.id]);
    const svg = usePreviewSvg(canvas.document, canvas.session.images, options);

    return (
        <View aria-hidden style={[styles.frame, !layer.visible && styles.hidden]}>
            {svg !== null && <SvgXml xml={svg} {...SIZE} />}
        </View>
    );
};

export default LayerThumbnail;

const styles = StyleSheet.create({
    frame: { ...SIZE, borderRadius: radii.sm, backgroundColor: colors.canvas, overflow: 'hidden' },
    hidden: { opacity: opacities.disabled },
});
