import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/util/theme';

import type { Schemas } from '@/api/types';
import { useUnblockUser } from '@/hooks/mutations/useUnblockUser';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import Avatar from '@/components/controls/Avatar';
import Row from '@/components/controls/Row';
import TextButton from '@/components/controls/TextButton';

type BlockedUserRowProps = { user: Schemas['BlockedUser'] };

const BlockedUserRow = ({ user }: BlockedUserRowProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const unblock = useUnblockUser(user);
    const { username } = user;

    return (
        <Row
            leading={<Avatar username={username} color={colors.border} />}
            label={username}
            maxLabelLineCount={1}
            trailing={
                <TextButton
                    variant="link"
                    label={formatMessage('unblock.button')}
                    accessibilityLabel={formatMessage('unblock.action', { username })}
                    isLoading={unblock.isPending}
                    onPress={unblock.mutate}
                    style={styles.button}
                />
            }
        />
    );
};

export default BlockedUserRow;

const styles = StyleSheet.create({
    button: { paddingHorizontal: 0 },
});
