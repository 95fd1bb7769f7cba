import { useMemo } from 'react';

import { getErrorMessageId } from '@/util/errorMessages';

import { ToastContext, type Toast } from '@/context/ToastContext';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export type Toasts = {
    showToast: (toast: Toast) => void;
    /** Shows the user's message for any thrown value. */
    showError: (error: unknown) => void;
};

export const useToast = (): Toasts => {
    const showToast = useRequiredContext(ToastContext);
    const formatMessage = useFormatMessage();

    return useMemo<Toasts>(
        () => ({
            showToast,
            showError: (error) =>
                showToast({ message: formatMessage(getErrorMessageId(error)), tone: 'danger' }),
        }),
        [showToast, formatMessage],
    );
};
