import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Logo from '@/assets/art/logo.svg';
import { spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';

const LOGO_SIZE = 38;

const Wordmark = (): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <View style={styles.wordmark}>
            <Logo width={LOGO_SIZE} height={LOGO_SIZE} />
            <AppText variant="cardTitle" allowFontScaling={false} style={styles.name}>
                {formatMessage('app.name')}
            </AppText>
        </View>
    );
};

export default Wordmark;

const styles = StyleSheet.create({
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { marginBottom: spacing.xs / 2 },
});
