import { createContext } from 'react';

export type Toast = {
    message: string;
    tone?: 'info' | 'danger';
    action?: { label: string; onPress: () => void };
};

/** Shows a toast in place of the current one. */
export const ToastContext = createContext<((toast: Toast) => void) | null>(null);
ToastContext.displayName = 'ToastContext';
