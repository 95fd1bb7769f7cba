import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { navigateToDrawing } from '@/util/navigation';
import { spacing } from '@/util/theme';

import type { TimelinePlayer } from '@/engine/timeline/player';
import { useRestoreDrawing } from '@/hooks/mutations/useRestoreDrawing';
import { usePlayback } from '@/hooks/timeline/usePlayback';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useToast } from '@/hooks/useToast';
import type { DrawingSession } from '@/sync/session/types';

import TextButton from '@/components/controls/TextButton';
import ChangeList from '@/components/timeline/ChangeList';
import Scrubber from '@/components/timeline/Scrubber';
import TimelinePreview from '@/components/timeline/TimelinePreview';

const MAX_SIDE_PANEL_WIDTH = 400;

type TimelineViewProps = { session: DrawingSession; player: TimelinePlayer };

const TimelineView = ({ session, player }: TimelineViewProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { showToast, showError } = useToast();
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    const playback = usePlayback(player);
    const restoration = useRestoreDrawing(session.drawingId, player);

    const handleRestored = (drawingId: string): void => {
        showToast({ message: formatMessage('timeline.restored') });
        router.dismissAll();
        navigateToDrawing(drawingId);
    };

    const handleRestore = (): void => {
        playback.seekPosition(playback.position);
        restoration.mutate(playback.position, { onSuccess: handleRestored, onError: showError });
    };

    return (
        <View style={[styles.page, isLandscape && styles.landscapePage]}>
            <TimelinePreview document={player.document} images={session.images} />
            <View style={[styles.page, isLandscape && styles.sidePanel]}>
                <Scrubber playback={playback} />
                <ChangeList player={player} playback={playback} />
                <TextButton
                    isLarge
                    icon={CopyPlus}
                    label={formatMessage('timeline.restore')}
                    isDisabled={playback.position === 0}
                    isLoading={restoration.isPending}
                    onPress={handleRestore}
                />
            </View>
        </View>
    );
};

export default TimelineView;

const styles = StyleSheet.create({
    page: { flex: 1, gap: spacing.sm },
    landscapePage: { flexDirection: 'row' },
    sidePanel: { maxWidth: MAX_SIDE_PANEL_WIDTH },
});
