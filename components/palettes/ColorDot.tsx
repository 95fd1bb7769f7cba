import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/util/theme';

type ColorDotProps = { color: string; size: number };

/** The outline keeps a dark colour visible on a dark bar. */
const ColorDot = ({ color, size }: ColorDotProps): ReactElement => (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]} />
);

export default ColorDot;

const styles = StyleSheet.create({
    dot: { borderRadius: radii.round, borderWidth: 1, borderColor: colors.swatchOutline },
});
