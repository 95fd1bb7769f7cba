import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Layer, ReadonlyDocument } from '@/engine/document/types';
import { colors, opacities, radii, sizes } from '@/util/theme';

import { useLayerPreview } from '@/hooks/canvas/useLayerPreview';

const SIZE = { width: sizes.touchTarget * sizes.thumbnailAspectRatio, height: sizes.touchTarget };

type LayerThumbnailProps = { document: ReadonlyDocument; layer: Layer };

const LayerThumbnail = ({ document, layer }: LayerThumbnailProps): ReactElement => {
    const svg = useLayerPreview(document, layer.id);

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
