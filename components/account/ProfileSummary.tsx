import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/util/theme';

import type { Member } from '@/context/authStore';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import Avatar from '@/components/controls/Avatar';
import Badge from '@/components/controls/Badge';

type ProfileSummaryProps = { user: Member };

const ProfileSummary = ({ user }: ProfileSummaryProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <View style={styles.summary}>
            <Avatar username={user.username} color={user.cursorColor} size={sizes.largeControl} />
            <View style={styles.names}>
                <AppText variant="row" numberOfLines={1} style={styles.username}>
                    {user.username}
                </AppText>
                <AppText variant="caption" color={colors.link} numberOfLines={1}>
                    {user.email}
                </AppText>
            </View>
            {user.isPro && <Badge label={formatMessage('account.plan.pro')} />}
        </View>
    );
};

export default ProfileSummary;

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.sm,
        paddingBottom: spacing.xs,
    },
    names: { flex: 1, gap: spacing.xs },
    username: { fontWeight: '700' },
});
