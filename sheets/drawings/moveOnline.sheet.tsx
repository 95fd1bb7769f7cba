import { useEffect, type ReactElement } from 'react';

import { colors } from '@/util/theme';

import { useMoveOnline } from '@/hooks/mutations/useMoveOnline';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { usePaywall } from '@/hooks/usePaywall';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { MoveCancelledError } from '@/sync/library/moveTransfer';

import AppText from '@/components/controls/AppText';
import TextButton from '@/components/controls/TextButton';
import MoveProgress from '@/components/home/MoveProgress';
import SheetFrame from '@/components/layout/SheetFrame';

type MoveOnlineSheetProps = {
    drawingId: string;
    title: string;
};

const MoveOnlineSheet = ({ drawingId, title }: MoveOnlineSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { closeSheet } = useSheets();
    const { showToast, showError } = useToast();
    const requireSignIn = useRequireSignIn();
    const { runWithPaywall } = usePaywall();
    const moveRequest = useMoveOnline();
    const drawing = useDrawingSummary(drawingId);
    const move = drawing?.move;

    // The offline original is deleted when the move completes, also after resuming by itself.
    const isComplete = drawing === undefined;
    useEffect(() => {
        if (isComplete) void closeSheet();
    }, [isComplete, closeSheet]);

    const handleStart = async (): Promise<void> => {
        if (!(await requireSignIn())) return;
        try {
            await runWithPaywall(async () => {
                await moveRequest.mutateAsync(drawingId);
                showToast({ message: formatMessage('moveOnline.done', { title }) });
            });
        } catch (error) {
            if (!(error instanceof MoveCancelledError)) showError(error);
        }
    };

    const handleCancel = (): void =>
        void library.cancelMoveOnline(drawingId).then(closeSheet, showError);

    const statusMessageId = move?.isRunning
        ? 'moveOnline.runningMessage'
        : 'moveOnline.pausedMessage';

    return (
        <SheetFrame title={formatMessage('moveOnline.title')} subtitle={title}>
            {move && <MoveProgress move={move} />}
            <AppText color={colors.secondaryText}>
                {formatMessage(move ? statusMessageId : 'moveOnline.message')}
            </AppText>
            {!move?.isRunning && (
                <TextButton
                    isLarge
                    label={formatMessage(move ? 'moveOnline.resume' : 'moveOnline.title')}
                    isLoading={moveRequest.isPending || isComplete}
                    onPress={() => void handleStart()}
                />
            )}
            {move && (
                <TextButton
                    isLarge
                    variant="secondary"
                    label={formatMessage('moveOnline.cancel')}
                    onPress={handleCancel}
                />
            )}
        </SheetFrame>
    );
};

export default MoveOnlineSheet;
