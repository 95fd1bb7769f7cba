import type { ReactElement } from 'react';

import { colors } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useServices } from '@/hooks/useServices';
import { useSheets } from '@/hooks/useSheets';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';
import SheetFrame from '@/components/layout/SheetFrame';

export type Confirmation = {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
};

type ConfirmSheetProps = Confirmation & { onConfirm: () => void };

const ConfirmSheet = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
}: ConfirmSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { haptics } = useServices();
    const { closeSheet } = useSheets();

    const handleConfirm = (): void => {
        haptics.playFeedback('confirmation');
        onConfirm();
        void closeSheet();
    };

    return (
        <SheetFrame title={title}>
            <AppText color={colors.secondaryText}>{message}</AppText>
            <TextButton
                isLarge
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={handleConfirm}
            />
            <TextButton
                isLarge
                variant="secondary"
                label={cancelLabel ?? formatMessage('common.cancel')}
                onPress={() => void closeSheet()}
            />
        </SheetFrame>
    );
};

export default ConfirmSheet;
