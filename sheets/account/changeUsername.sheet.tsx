import type { ReactElement } from 'react';

import { parseUsername } from '@/util/inputRules';

import { useUpdateUsername } from '@/hooks/mutations/useUpdateUsername';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import { useUsernameFieldProps } from '@/components/account/useUsernameFieldProps';
import TextEditFrame from '@/sheets/TextEditFrame';

type ChangeUsernameSheetProps = { username: string };

const ChangeUsernameSheet = ({ username }: ChangeUsernameSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const usernameFieldProps = useUsernameFieldProps();
    const usernameUpdate = useUpdateUsername();

    return (
        <TextEditFrame
            title={formatMessage('account.changeUsername')}
            initialText={username}
            field={usernameFieldProps}
            parseText={parseUsername}
            onSubmit={usernameUpdate.mutateAsync}
        />
    );
};

export default ChangeUsernameSheet;
