import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/util/theme';

type TipPreviewProps = { size: number; color: string; opacity?: number };

/** The tip of the pen or eraser. The outline keeps a pale one visible. */
const TipPreview = ({ size, color, opacity = 1 }: TipPreviewProps): ReactElement => (
    <View style={styles.outline}>
        <View style={{ width: size, height: size, backgroundColor: color, opacity }} />
    </View>
);

export default TipPreview;

const styles = StyleSheet.create({
    outline: {
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.secondaryText,
        borderRadius: radii.round,
        overflow: 'hidden',
    },
});
