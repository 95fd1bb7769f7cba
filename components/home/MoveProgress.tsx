import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { MoveStatus } from '@/sync/library/types';

import AppText from '@/components/controls/AppText';
import ProgressBar from '@/components/controls/ProgressBar';

type MoveProgressProps = { move: MoveStatus };

const MoveProgress = ({ move }: MoveProgressProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <View style={styles.progress}>
            <AppText variant="caption" color={colors.link}>
                {move.isRunning
                    ? formatMessage('moveOnline.progress', { fraction: move.progress })
                    : formatMessage('moveOnline.paused')}
            </AppText>
            <ProgressBar label={formatMessage('moveOnline.title')} fraction={move.progress} />
        </View>
    );
};

export default MoveProgress;

const styles = StyleSheet.create({
    progress: { gap: spacing.xs },
});
