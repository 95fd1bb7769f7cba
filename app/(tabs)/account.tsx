import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AccountIllustration from '@/assets/art/account.svg';
import { colors, radii, sizes, spacing } from '@/util/theme';

import type { Member } from '@/context/authStore';
import { useDeleteAccount } from '@/hooks/mutations/useDeleteAccount';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';

import ProfileSummary from '@/components/account/ProfileSummary';
import SessionBanner from '@/components/account/SessionBanner';
import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';
import TabPage from '@/components/layout/TabPage';
import ChangeUsernameSheet from '@/sheets/account/changeUsername.sheet';
import SignOutSheet from '@/sheets/account/signOut.sheet';
import { useConfirm } from '@/sheets/useConfirm';

const AccountPage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { user } = useAuth();
    const { openSheet } = useSheets();
    const { showToast, showError } = useToast();
    const requireSignIn = useRequireSignIn();
    const confirmAction = useConfirm();
    const deletion = useDeleteAccount();

    const handleDelete = async ({ id, isPro }: Member): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('account.delete.title'),
            message: formatMessage('account.delete.message', { isPro }),
            confirmLabel: formatMessage('account.delete.confirm'),
            isDestructive: true,
        });
        if (!isConfirmed) return;

        deletion.mutate(id, {
            onSuccess: () => showToast({ message: formatMessage('account.delete.done') }),
            onError: showError,
        });
    };

    if (!user) {
        return (
            <TabPage
                title={formatMessage('tabs.account')}
                ListEmptyComponent={
                    <EmptyState
                        illustration={AccountIllustration}
                        title={formatMessage('account.guest.title')}
                        message={formatMessage('account.guest.message')}
                    >
                        <TextButton
                            isLarge
                            label={formatMessage('common.signIn')}
                            onPress={() => void requireSignIn()}
                        />
                    </EmptyState>
                }
            />
        );
    }

    return (
        <TabPage title={formatMessage('tabs.account')} bandContent={<ProfileSummary user={user} />}>
            <View style={styles.groups}>
                <SessionBanner />
                <RowGroup>
                    <Row
                        icon={MousePointer}
                        label={formatMessage('account.cursorColor')}
                        description={formatMessage('account.cursorColorDescription')}
                        trailing={
                            <View
                                accessible
                                role="img"
                                aria-label={user.cursorColor}
                                style={[styles.cursor, { backgroundColor: user.cursorColor }]}
                            />
                        }
                    />
                    <Row
                        hasChevron
                        icon={AtSign}
                        label={formatMessage('account.changeUsername')}
                        onPress={() =>
                            void openSheet(ChangeUsernameSheet, { username: user.username })
                        }
                    />
                    <Row
                        hasChevron
                        icon={Crown}
                        label={formatMessage('account.subscription')}
                        value={formatMessage(user.isPro ? 'account.plan.pro' : 'account.plan.free')}
                        onPress={() => router.navigate('/subscription')}
                    />
                    <Row
                        hasChevron
                        icon={Ban}
                        label={formatMessage('account.blocked')}
                        onPress={() => router.navigate('/account/blocked')}
                    />
                </RowGroup>
                <RowGroup>
                    <Row
                        icon={LogOut}
                        label={formatMessage('account.signOut')}
                        onPress={() => void openSheet(SignOutSheet, {})}
                    />
                    <Row
                        isDestructive
                        icon={Trash}
                        label={formatMessage('account.delete')}
                        isLoading={deletion.isPending}
                        onPress={() => void handleDelete(user)}
                    />
                </RowGroup>
            </View>
        </TabPage>
    );
};

export default AccountPage;

const styles = StyleSheet.create({
    groups: {
        gap: spacing.lg,
        maxWidth: sizes.maxContentWidth,
        paddingTop: spacing.sm,
    },
    cursor: {
        width: sizes.largeIcon,
        height: sizes.largeIcon,
        borderWidth: sizes.border,
        borderColor: colors.text,
        borderRadius: radii.round,
    },
});
