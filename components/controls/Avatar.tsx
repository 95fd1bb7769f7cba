import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getContrastingTextColor } from '@/util/contrast';
import { HEADING_FONT_FAMILY } from '@/util/theme';

type AvatarProps = {
    username: string;
    /** The user's cursor colour. */
    color: string;
    size?: number;
};

const Avatar = ({ username, color, size = 32 }: AvatarProps): ReactElement => {
    const initialColor = getContrastingTextColor(color);

    return (
        <View
            aria-hidden
            style={[
                styles.avatar,
                { width: size, height: size, borderRadius: size / 4, backgroundColor: color },
            ]}
        >
            <Text
                allowFontScaling={false}
                style={[styles.initial, { color: initialColor, fontSize: size / 2 }]}
            >
                {username.charAt(0).toUpperCase()}
            </Text>
        </View>
    );
};

export default Avatar;

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    // The heading font's capitals sit below the middle of their line.
    initial: { fontFamily: HEADING_FONT_FAMILY, marginBottom: '8%', includeFontPadding: false },
});
