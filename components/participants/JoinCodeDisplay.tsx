import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';

type JoinCodeDisplayProps = { joinCode: string };

/** Shows one tile for each character. A screen reader spells the code. */
const JoinCodeDisplay = ({ joinCode }: JoinCodeDisplayProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const characters = Array.from(joinCode);

    return (
        <View
            accessible
            role="img"
            aria-label={formatMessage('shareCode.code', { characters: characters.join(' ') })}
            style={styles.tiles}
        >
            {characters.map((character, index) => (
                <View key={index} aria-hidden style={styles.tile}>
                    <AppText variant="sectionTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                        {character}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

export default JoinCodeDisplay;

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        // The heading font sits below the middle of its line.
        paddingTop: spacing.md,
        paddingBottom: spacing.lg,
        borderRadius: radii.md,
        backgroundColor: colors.band,
    },
});
