import { useCallback } from 'react';

import { useSheets } from '@/hooks/useSheets';

import ConfirmSheet, { type Confirmation } from '@/sheets/confirm.sheet';

/** Returns a function that shows `confirmation` and resolves with its result on dismissal. */
export const useConfirm = (): ((confirmation: Confirmation) => Promise<boolean>) => {
    const { openSheet } = useSheets();

    return useCallback(
        async (confirmation) => {
            let isConfirmed = false;
            const handleConfirm = (): void => {
                isConfirmed = true;
            };
            await openSheet(ConfirmSheet, { ...confirmation, onConfirm: handleConfirm });
            return isConfirmed;
        },
        [openSheet],
    );
};
