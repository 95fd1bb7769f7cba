import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/util/theme';

/** A card that holds a row of `CommandButton`s. */
const CommandBar = ({ children }: PropsWithChildren): ReactElement => (
    <View style={styles.bar}>{children}</View>
);

export default CommandBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        padding: spacing.xs,
        borderRadius: radii.lg,
        backgroundColor: colors.raised,
    },
});
