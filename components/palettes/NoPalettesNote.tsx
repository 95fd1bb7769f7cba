import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PalettesIllustration from '@/assets/art/palettes.svg';
import { colors, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';

const ILLUSTRATION_SIZE = { width: 120, height: 80 };

/** Smaller than an `EmptyState`, so that the starter palettes stay in view. */
const NoPalettesNote = (): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <View style={styles.note}>
            <View aria-hidden>
                <PalettesIllustration {...ILLUSTRATION_SIZE} />
            </View>
            <AppText color={colors.secondaryText} style={styles.message}>
                {formatMessage('palettes.empty')}
            </AppText>
        </View>
    );
};

export default NoPalettesNote;

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
    message: { flex: 1 },
});
