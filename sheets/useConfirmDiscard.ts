import { useFormatMessage } from '@/hooks/useFormatMessage';

import { useConfirm } from '@/sheets/useConfirm';

/** Returns a function that asks whether a form's unsaved changes may be discarded. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
    const formatMessage = useFormatMessage();
    const confirmAction = useConfirm();

    return () =>
        confirmAction({
            title: formatMessage('discardChanges.title'),
            message: formatMessage('discardChanges.message'),
            confirmLabel: formatMessage('common.discard'),
            cancelLabel: formatMessage('discardChanges.keepEditing'),
            isDestructive: true,
        });
};
