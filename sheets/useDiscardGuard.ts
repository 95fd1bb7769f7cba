import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/util/navigation';

import { useConfirmDiscard } from '@/sheets/useConfirmDiscard';

/** Asks before a screen with unsaved changes is left. Returns a function that leaves unasked. */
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
