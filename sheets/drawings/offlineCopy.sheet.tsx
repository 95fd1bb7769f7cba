import type { ReactElement } from 'react';

import { colors } from '@/util/theme';

import { useSaveOfflineCopy } from '@/hooks/mutations/useSaveOfflineCopy';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import type { DrawingSummary, OfflineCopy } from '@/sync/library/types';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';
import SheetFrame from '@/components/layout/SheetFrame';
import { useConfirm } from '@/sheets/useConfirm';

type OfflineCopySheetProps = {
    /** A drawing whose `copyOffer` is set. */
    drawing: DrawingSummary;
    /** Both are called after the sheet has closed. */
    onSaved?: (copy: OfflineCopy) => void;
    onDiscarded?: () => void;
};

/** Offers "Save as offline copy". Closing the sheet leaves the offer on Home. */
const OfflineCopySheet = ({
    drawing,
    onSaved,
    onDiscarded,
}: OfflineCopySheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { closeSheet } = useSheets();
    const { showError } = useToast();
    const confirmAction = useConfirm();
    const offlineCopy = useSaveOfflineCopy();

    const handleSave = async (): Promise<void> => {
        const copy = await offlineCopy.mutateAsync(drawing.id);
        await closeSheet();
        onSaved?.(copy);
    };

    const handleDiscard = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: formatMessage('offlineCopy.discard.title'),
            message: formatMessage('offlineCopy.discard.message', { title: drawing.title }),
            confirmLabel: formatMessage('common.discard'),
            isDestructive: true,
        });
        if (!isConfirmed) return;

        await library.discardFailedEdits(drawing.id);
        await closeSheet();
        onDiscarded?.();
    };

    return (
        <SheetFrame title={formatMessage('offlineCopy.title')} subtitle={drawing.title}>
            <AppText color={colors.secondaryText}>
                {formatMessage('offlineCopy.message', { reason: drawing.copyOffer })}
            </AppText>
            <TextButton
                isLarge
                label={formatMessage('offlineCopy.save')}
                isLoading={offlineCopy.isPending || offlineCopy.isSuccess}
                onPress={() => void handleSave().catch(showError)}
            />
            <TextButton
                variant="dangerLink"
                label={formatMessage('common.discard')}
                isDisabled={offlineCopy.isPending}
                onPress={() => void handleDiscard().catch(showError)}
            />
        </SheetFrame>
    );
};

export default OfflineCopySheet;
