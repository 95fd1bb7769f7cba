import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radii, spacing } from '@/util/theme';

import type { TimelinePlayer } from '@/engine/timeline/player';
import type { Playback } from '@/hooks/timeline/usePlayback';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import ChangeRow from '@/components/timeline/ChangeRow';

const ROW_HEIGHT = 56;
/**
 * Layout is float32, so 100,000 rows cannot share one scroll view. The list holds the block of the
 * current position and its two neighbours.
 */
const BLOCK_ROW_COUNT = 1_000;

/** Returns positions, newest first. */
const listPositions = (blockIndex: number, rowCount: number): number[] => {
    const oldest = Math.max(1, (blockIndex - 1) * BLOCK_ROW_COUNT);
    const newest = Math.min(rowCount, (blockIndex + 2) * BLOCK_ROW_COUNT);
    return Array.from({ length: newest - oldest + 1 }, (_, index) => newest - index);
};

type ChangeListProps = { player: TimelinePlayer; playback: Playback };

const ChangeList = ({ player, playback }: ChangeListProps): ReactElement => {
    const { position, rowCount, seekPosition } = playback;
    const formatMessage = useFormatMessage();
    const listRef = useRef<FlatList<number>>(null);
    const rowHeight = Math.ceil(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
    const blockIndex = Math.floor(position / BLOCK_ROW_COUNT);
    const positions = useMemo(() => listPositions(blockIndex, rowCount), [blockIndex, rowCount]);
    const hasNewerRows = positions[0] < rowCount;
    const hasOlderRows = positions[positions.length - 1] > 1;
    const headerHeight = hasNewerRows ? rowHeight : 0;

    useEffect(() => {
        const index = positions[0] - Math.max(position, 1);
        listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, [position, positions]);

    const hint = (
        <AppText
            variant="caption"
            color={colors.secondaryText}
            style={[styles.hint, { height: rowHeight }]}
        >
            {formatMessage('timeline.moreChanges')}
        </AppText>
    );

    return (
        <FlatList
            ref={listRef}
            data={positions}
            extraData={position}
            keyExtractor={String}
            windowSize={3}
            getItemLayout={(_, index) => ({
                index,
                length: rowHeight,
                offset: headerHeight + index * rowHeight,
            })}
            renderItem={({ item: rowPosition }) => (
                <ChangeRow
                    row={player.getRow(rowPosition - 1)}
                    position={rowPosition}
                    height={rowHeight}
                    isApplied={rowPosition <= position}
                    isSelected={rowPosition === position}
                    onSelect={seekPosition}
                />
            )}
            ListHeaderComponent={hasNewerRows ? hint : undefined}
            ListFooterComponent={hasOlderRows ? hint : undefined}
            style={styles.list}
        />
    );
};

export default ChangeList;

const styles = StyleSheet.create({
    list: { flex: 1, borderRadius: radii.lg, backgroundColor: colors.card },
    hint: { padding: spacing.lg, textAlign: 'center' },
});
