import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/engine/document/types';
import { colors, spacing } from '@/util/theme';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import LayerThumbnail from '@/components/canvas/LayerThumbnail';
import AppText from '@/components/controls/AppText';
import IconButton from '@/components/controls/IconButton';
import Touchable from '@/components/controls/Touchable';

type LayerRowProps = { canvas: OpenCanvas; layer: Layer };

const LayerRow = ({ canvas, layer }: LayerRowProps): ReactElement => {
    const { editor } = canvas;
    const { id, name, visible, locked } = layer;
    const formatMessage = useFormatMessage();
    const isReadOnly = useStore(editor.state, (state) => state.isReadOnly);
    const isActive = useStore(editor.state, (state) => state.activeLayerId === id) && !isReadOnly;

    return (
        <View style={[styles.row, isActive && styles.activeRow]}>
            <Touchable
                role="radio"
                label={name}
                aria-checked={isActive}
                onPress={() => editor.setActiveLayer(id)}
                style={styles.layer}
            >
                <LayerThumbnail canvas={canvas} layer={layer} />
                <View style={styles.labels}>
                    <AppText
                        variant="row"
                        color={visible ? colors.text : colors.secondaryText}
                        numberOfLines={1}
                    >
                        {name}
                    </AppText>
                    {isActive && (
                        <AppText variant="caption" color={colors.link}>
                            {formatMessage('layers.active')}
                        </AppText>
                    )}
                </View>
            </Touchable>
            <IconButton
                icon={visible ? Eye : EyeOff}
                color={visible ? colors.secondaryText : colors.badge}
                label={formatMessage(visible ? 'layers.hide' : 'layers.show', { name })}
                isDisabled={isReadOnly}
                onPress={() => editor.setLayerVisible(id, !visible)}
            />
            <IconButton
                icon={locked ? Lock : LockOpen}
                color={locked ? colors.badge : colors.secondaryText}
                label={formatMessage(locked ? 'layers.unlock' : 'layers.lock', { name })}
                isDisabled={isReadOnly}
                onPress={() => editor.setLayerLocked(id, !locked)}
            />
        </View>
    );
};

export default LayerRow;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', paddingRight: spacing.xs },
    activeRow: { backgroundColor: colors.band },
    layer: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.sm,
    },
    labels: { flex: 1 },
});
