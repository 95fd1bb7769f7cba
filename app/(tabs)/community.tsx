import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { findDrawing } from '@/util/drawings';
import { navigateToDrawing } from '@/util/navigation';
import { cleanText } from '@/util/textLimits';
import { spacing } from '@/util/theme';

import { fetchNextPageIfIdle } from '@/api/pagination';
import { useJoinDrawing } from '@/hooks/mutations/useJoinDrawing';
import { useCommunityQuery } from '@/hooks/queries/useCommunityQuery';
import { useAuth } from '@/hooks/useAuth';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { ROW_GRID_OPTIONS, useGridColumns } from '@/hooks/useGridColumns';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheets } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';

import SessionBanner from '@/components/account/SessionBanner';
import CommunityEmptyState from '@/components/community/CommunityEmptyState';
import CommunityRow from '@/components/community/CommunityRow';
import JoinCodeField from '@/components/community/JoinCodeField';
import SearchField from '@/components/community/SearchField';
import NextPageButton from '@/components/controls/NextPageButton';
import StaleDataBanner from '@/components/layout/StaleDataBanner';
import TabPage from '@/components/layout/TabPage';
import ListingActionsSheet from '@/sheets/community/listingActions.sheet';

const SEARCH_DEBOUNCE_MS = 300;

const CommunityPage = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();
    const { openSheet } = useSheets();
    const { showError } = useToast();
    const isSignedIn = useAuth().status === 'signedIn';
    const [typedText, setTypedText] = useState('');
    const [isRefreshing, setIsRefreshing] = useState(false);
    const searchText = useDebouncedValue(cleanText(typedText), SEARCH_DEBOUNCE_MS);
    const query = useCommunityQuery(searchText);
    const join = useJoinDrawing();
    const { columnCount, columnWidth } = useGridColumns(ROW_GRID_OPTIONS);

    // The previous search's results stay only while the new ones are being fetched.
    const hasResults = isSignedIn && !(query.isPlaceholderData && query.isPaused);

    const handleOpen = (drawingId: string): void => {
        if (join.isPending) return;
        Keyboard.dismiss();
        const isJoined = findDrawing(library.state.getState(), drawingId)?.copyOffer === null;

        if (isJoined) navigateToDrawing(drawingId);
        else join.mutate({ drawingId }, { onSuccess: navigateToDrawing, onError: showError });
    };

    const handleRefresh = async (): Promise<void> => {
        if (!isSignedIn) return;
        setIsRefreshing(true);
        await query.refetch();
        setIsRefreshing(false);
    };

    return (
        <TabPage
            title={formatMessage('tabs.community')}
            accent="community"
            bandContent={
                <View style={[styles.fields, columnCount > 1 && styles.wideFields]}>
                    <View style={{ width: columnWidth }}>
                        <JoinCodeField />
                    </View>
                    {isSignedIn && (
                        <View style={{ width: columnWidth }}>
                            <SearchField
                                text={typedText}
                                isSearching={query.isPlaceholderData && query.isFetching}
                                onChangeText={setTypedText}
                            />
                        </View>
                    )}
                </View>
            }
            data={hasResults ? query.data : []}
            numColumns={columnCount}
            renderItem={({ item }) => (
                <CommunityRow
                    drawing={item}
                    width={columnWidth}
                    isJoining={join.isPending && join.variables.drawingId === item.id}
                    onOpen={() => handleOpen(item.id)}
                    onShowActions={() => void openSheet(ListingActionsSheet, { drawing: item })}
                />
            )}
            ListEmptyComponent={<CommunityEmptyState query={query} searchText={searchText} />}
            ListFooterComponent={
                hasResults ? (
                    <NextPageButton label={formatMessage('nextPage.showMore')} query={query} />
                ) : undefined
            }
            onEndReached={() => fetchNextPageIfIdle(query)}
            isRefreshing={isRefreshing && query.isFetching}
            onRefresh={() => void handleRefresh()}
        >
            <SessionBanner />
            <StaleDataBanner query={query} offlineMessage={formatMessage('community.offline')} />
        </TabPage>
    );
};

export default CommunityPage;

const styles = StyleSheet.create({
    fields: { gap: spacing.sm },
    wideFields: { flexDirection: 'row' },
});
