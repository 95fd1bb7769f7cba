import type { ReactElement } from 'react';

import { colors } from '@/util/theme';

import { useSaveOfflineCopy } from '@/hooks/mutations/useSaveOfflineCopy';
import { useSignOut } from '@/hooks/mutations/useSignOut';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { ConnectionRequiredError } from '@/sync/connectionRequiredError';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';
import SheetFrame from '@/components/layout/SheetFrame';

const SignOutSheet = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const { showError } = useToast();
    const { drawings } = useStore(useRuntime().library.state);
    const offlineCopy = useSaveOfflineCopy();
    const signOut = useSignOut();

    const unsyncedIds = drawings
        .filter(({ pendingCount, failedCount }) => pendingCount + failedCount > 0)
        .map(({ id }) => id);
    const hasUnsyncedEdits = unsyncedIds.length > 0;

    const saveCopy = async (drawingId: string): Promise<void> => {
        try {
            await offlineCopy.mutateAsync(drawingId);
        } catch (error) {
            // A drawing that was never downloaded has only queued settings, and no edits to copy.
            if (!(error instanceof ConnectionRequiredError)) throw error;
        }
    };

    const handleSignOut = async (drawingIdsToCopy: string[]): Promise<void> => {
        try {
            for (const drawingId of drawingIdsToCopy) await saveCopy(drawingId);
            await closeSheet();
            await signOut.mutateAsync();
        } catch (error) {
            showError(error);
        }
    };

    return (
        <SheetFrame title={formatMessage('account.signOut.title')}>
            <AppText color={colors.secondaryText}>
                {hasUnsyncedEdits
                    ? formatMessage('account.signOut.pendingMessage', { count: unsyncedIds.length })
                    : formatMessage('account.signOut.message')}
            </AppText>
            {hasUnsyncedEdits && (
                <TextButton
                    isLarge
                    label={formatMessage('account.signOut.saveCopies')}
                    isLoading={offlineCopy.isPending || offlineCopy.isSuccess}
                    onPress={() => void handleSignOut(unsyncedIds)}
                />
            )}
            <TextButton
                isLarge
                variant={hasUnsyncedEdits ? 'secondary' : 'primary'}
                label={formatMessage(
                    hasUnsyncedEdits ? 'account.signOut.anyway' : 'account.signOut',
                )}
                isDisabled={offlineCopy.isPending}
                onPress={() => void handleSignOut([])}
            />
            {!hasUnsyncedEdits && (
                <TextButton
                    isLarge
                    variant="secondary"
                    label={formatMessage('common.cancel')}
                    onPress={() => void closeSheet()}
                />
            )}
        </SheetFrame>
    );
};

export default SignOutSheet;
