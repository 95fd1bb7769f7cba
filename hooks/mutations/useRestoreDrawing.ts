import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { truncateTitle } from '@/util/inputRules';

import { systemClock } from '@/api/realtime/systemClock';
import { SEEK_STEP_OPERATION_COUNT, type TimelinePlayer } from '@/engine/timeline/player';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';

/** Saves the given position of the timeline as an offline drawing, and resolves with its id. */
export const useRestoreDrawing = (
    drawingId: string,
    player: TimelinePlayer,
): UseMutationResult<string, Error, number> => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const title = useDrawingSummary(drawingId)?.title ?? '';

    return useMutation({
        mutationFn: async (position) => {
            const { yieldIfDue } = createTimeSlicer(systemClock);
            while (!player.seekPosition(position, SEEK_STEP_OPERATION_COUNT)) await yieldIfDue();

            return library.createOfflineDrawing({
                title: truncateTitle(formatMessage('timeline.restoredTitle', { title })),
                layers: player.document.getLayers(),
                paths: Array.from(player.document.getPaths()),
                sourceDrawingId: drawingId,
            });
        },
    });
};
