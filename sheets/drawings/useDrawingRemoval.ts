import { useRemoveDrawing } from '@/hooks/mutations/useRemoveDrawing';
import { useFormatMessage, type FormatMessage } from '@/hooks/useFormatMessage';
import { useToast } from '@/hooks/useToast';
import type { DrawingSummary } from '@/sync/library/types';

import type { Confirmation } from '@/sheets/confirm.sheet';
import { useConfirm } from '@/sheets/useConfirm';

export type DrawingRemoval = {
    /** Deletes or leaves `drawing` after a confirmation. Resolves with true on success. */
    removeDrawing: (drawing: DrawingSummary) => Promise<boolean>;
    isRemoving: boolean;
};

const buildConfirmation = (drawing: DrawingSummary, formatMessage: FormatMessage): Confirmation => {
    const { mode, role, pendingCount } = drawing;
    const title = drawing.title || formatMessage('drawing.untitled');

    if (role !== 'owner') {
        return {
            title: formatMessage('drawing.leave.title'),
            message: formatMessage('drawing.leave.message', { title, pendingCount }),
            confirmLabel: formatMessage('drawing.leave'),
            isDestructive: true,
        };
    }
    return {
        title: formatMessage('drawing.delete.title'),
        message: formatMessage(`drawing.delete.${mode}Message`, { title }),
        confirmLabel: formatMessage('common.delete'),
        isDestructive: true,
    };
};

export const useDrawingRemoval = (): DrawingRemoval => {
    const formatMessage = useFormatMessage();
    const { showError } = useToast();
    const confirmAction = useConfirm();
    const removal = useRemoveDrawing();

    const removeDrawing = async (drawing: DrawingSummary): Promise<boolean> => {
        if (!(await confirmAction(buildConfirmation(drawing, formatMessage)))) return false;
        try {
            await removal.mutateAsync(drawing.id);
            return true;
        } catch (error) {
            showError(error);
            return false;
        }
    };

    return { removeDrawing, isRemoving: removal.isPending };
};
