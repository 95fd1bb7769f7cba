import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessageId } from '@/util/errorMessages';
import { navigateToPalette, NEW_PALETTE_ID } from '@/util/navigation';
import { sizes, spacing } from '@/util/theme';

import { useRefreshPalettes } from '@/hooks/mutations/useRefreshPalettes';
import { useStarterPalettes } from '@/hooks/palettes/useStarterPalettes';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { ROW_GRID_OPTIONS, useGridColumns } from '@/hooks/useGridColumns';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import type { Palette } from '@/sync/palettes/types';
import { ignoreError } from '@/sync/scheduling/tasks';

import AppText from '@/components/controls/AppText';
import Banner from '@/components/controls/Banner';
import TextButton from '@/components/controls/TextButton';
import TabPage from '@/components/layout/TabPage';
import NoPalettesNote from '@/components/palettes/NoPalettesNote';
import PaletteCard from '@/components/palettes/PaletteCard';

const PalettesPage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { state, refreshPalettes } = useRuntime().palettes;
    const { phase, palettes, rejection } = useStore(state);
    const starterPalettes = useStarterPalettes();
    const { columnCount, columnWidth } = useGridColumns(ROW_GRID_OPTIONS);
    const refresh = useRefreshPalettes();

    useFocusEffect(useCallback(() => void refreshPalettes().catch(ignoreError), [refreshPalettes]));

    const renderPalette = (palette: Palette): ReactElement => (
        <PaletteCard
            key={palette.id}
            palette={palette}
            onPress={() => navigateToPalette(palette.id)}
            style={{ width: columnWidth }}
        />
    );

    return (
        <TabPage
            title={formatMessage('palettes.title')}
            bandContent={
                <TextButton
                    icon={Plus}
                    label={formatMessage('palettes.new')}
                    onPress={() => navigateToPalette(NEW_PALETTE_ID)}
                    style={{ width: columnWidth }}
                />
            }
            data={palettes}
            numColumns={columnCount}
            renderItem={({ item }) => renderPalette(item)}
            ListEmptyComponent={phase === 'ready' ? NoPalettesNote : undefined}
            ListFooterComponent={
                <>
                    <AppText variant="cardTitle" style={styles.heading}>
                        {formatMessage('palettes.starters')}
                    </AppText>
                    <View style={styles.starters}>{starterPalettes.map(renderPalette)}</View>
                </>
            }
            isRefreshing={refresh.isPending}
            onRefresh={refresh.mutate}
        >
            {phase === 'failed' && (
                <Banner
                    tone="danger"
                    icon={CircleAlert}
                    message={formatMessage('palettes.loadFailed')}
                    action={{ label: formatMessage('common.tryAgain'), onPress: refresh.mutate }}
                />
            )}
            {rejection && (
                <Banner
                    tone="warning"
                    icon={CircleAlert}
                    message={formatMessage(getErrorMessageId(rejection))}
                />
            )}
        </TabPage>
    );
};

export default PalettesPage;

const styles = StyleSheet.create({
    heading: { padding: spacing.sm },
    // The extra point absorbs the rounding of the column widths, which would wrap a row early.
    starters: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.edge, marginRight: -1 },
});
