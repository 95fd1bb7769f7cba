import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/util/theme';

/** Two sections never share a row on a phone held upright. */
export const SECTION_WIDTH = 300;

type DockSectionProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** A group of controls in the dock: a row of its own, or part of one in a wide window. */
const DockSection = ({ style, children }: DockSectionProps): ReactElement => (
    <View style={[styles.section, style]}>{children}</View>
);

export default DockSection;

const styles = StyleSheet.create({
    section: {
        flexBasis: SECTION_WIDTH,
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.header,
        padding: spacing.xs,
    },
});
