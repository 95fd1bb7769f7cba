import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import type { Playback } from '@/hooks/timeline/usePlayback';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import IconButton from '@/components/controls/IconButton';
import IntegerSlider from '@/components/controls/IntegerSlider';

/** The slider library builds an array of all its steps on each render. */
const MAX_STEP_COUNT = 1_000;

type ScrubberProps = { playback: Playback };

const Scrubber = ({ playback }: ScrubberProps): ReactElement => {
    const { position, rowCount, isPlaying, seekPosition, togglePlaying } = playback;
    const formatMessage = useFormatMessage();
    // A `value` that changes during a drag would pull the native thumb away from the finger.
    const [dragStartPosition, setDragStartPosition] = useState<number | null>(null);
    const stepCount = Math.min(rowCount, MAX_STEP_COUNT);
    const rowsPerStep = rowCount / stepCount;
    const caption = formatMessage('timeline.position', { position, rowCount });

    return (
        <View style={styles.bar}>
            <IconButton
                icon={isPlaying ? Pause : Play}
                label={formatMessage(isPlaying ? 'timeline.pause' : 'timeline.play')}
                onPress={togglePlaying}
                style={styles.playButton}
            />
            <View style={styles.track}>
                <AppText
                    variant="barCaption"
                    color={colors.secondaryText}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.caption}
                >
                    {caption}
                </AppText>
                <IntegerSlider
                    label={formatMessage('timeline.scrubber')}
                    valueText={caption}
                    value={Math.round((dragStartPosition ?? position) / rowsPerStep)}
                    minValue={0}
                    maxValue={stepCount}
                    onSlidingStart={() => setDragStartPosition(position)}
                    onValueChange={(step) => seekPosition(Math.round(step * rowsPerStep))}
                    onSlidingComplete={() => setDragStartPosition(null)}
                />
            </View>
            <IconButton
                icon={ChevronLeft}
                label={formatMessage('timeline.previous')}
                isDisabled={position === 0}
                onPress={() => seekPosition(position - 1)}
            />
            <IconButton
                icon={ChevronRight}
                label={formatMessage('timeline.next')}
                isDisabled={position === rowCount}
                onPress={() => seekPosition(position + 1)}
            />
        </View>
    );
};

export default Scrubber;

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.tabBar,
        paddingLeft: spacing.sm,
        borderRadius: radii.lg,
        backgroundColor: colors.card,
    },
    playButton: { backgroundColor: colors.accent },
    track: { flex: 1, marginLeft: spacing.md },
    caption: { marginTop: spacing.sm, marginBottom: -spacing.sm },
});
