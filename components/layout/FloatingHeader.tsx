import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type AccentName } from '@/util/theme';

import { useAuth } from '@/hooks/useAuth';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

import Avatar from '@/components/controls/Avatar';
import IconButton from '@/components/controls/IconButton';
import Touchable from '@/components/controls/Touchable';
import AccentView from '@/components/layout/AccentView';
import Wordmark from '@/components/layout/Wordmark';

type FloatingHeaderProps = { accent: AccentName };

const FloatingHeader = ({ accent }: FloatingHeaderProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { top, left, right } = useBarInsets();
    const { user } = useAuth();
    const requireSignIn = useRequireSignIn();

    return (
        <AccentView accent={accent} style={[styles.header, { top, left, right }]}>
            <View style={styles.side} />
            <Wordmark />
            {user ? (
                <Touchable
                    label={formatMessage('header.profile', { username: user.username })}
                    onPress={() => router.navigate('/account')}
                    style={styles.side}
                >
                    <View style={styles.avatarBorder}>
                        <Avatar username={user.username} color={user.cursorColor} />
                    </View>
                </Touchable>
            ) : (
                <IconButton
                    icon={LogIn}
                    label={formatMessage('header.signIn')}
                    onPress={() => void requireSignIn()}
                />
            )}
        </AccentView>
    );
};

export default FloatingHeader;

const styles = StyleSheet.create({
    header: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        height: sizes.header,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.lg,
    },
    side: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget },
    avatarBorder: {
        padding: sizes.border,
        borderRadius: radii.md + sizes.border,
        backgroundColor: colors.text,
    },
});
