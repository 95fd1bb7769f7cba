import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/util/navigation';

import { useConfirmDiscard } from '@/sheets/useConfirmDiscard';

/** Confirms back navigation while `hasUnsavedChanges`. The returned function bypasses the guard. */
export const useDiscardGuard = (hasUnsavedChanges: boolean): (() => void) => {
    const confirmDiscard = useConfirmDiscard();
    const [isLeaving, setIsLeaving] = useState(false);

    const disablePrevention = usePreventRemove(
        hasUnsavedChanges && !isLeaving,
        async ({ repeat }) => {
            Keyboard.dismiss();
            if (!(await confirmDiscard())) return;
            setIsLeaving(true);
            repeat();
        },
    );

    return () => {
        setIsLeaving(true);
        disablePrevention();
        navigateBack();
    };
};
