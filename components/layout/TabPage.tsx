import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';
import Animated, {
    interpolate,
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useSharedValue,
} from 'react-native-reanimated';

import { accents, colors, sizes, spacing, type AccentName } from '@/util/theme';

import { useBarInsets } from '@/hooks/useBarInsets';

import AppText from '@/components/controls/AppText';

/** The scroll distance over which the title fades out. */
const COLLAPSE_DISTANCE = 48;
/** How far the band's colour continues above the content, for a pull past the top. */
const OVERSCROLL_HEIGHT = 1000;

type TabPageProps<Item> = Partial<
    Pick<
        FlatListProps<Item>,
        | 'data'
        | 'renderItem'
        | 'keyExtractor'
        | 'numColumns'
        | 'onEndReached'
        | 'ListEmptyComponent'
        | 'ListFooterComponent'
    >
> & {
    title: string;
    accent?: AccentName;
    /** Shown inside the title band, under the title. */
    bandContent?: ReactNode;
    isRefreshing?: boolean;
    onRefresh?: () => void;
    /** Shown between the band and the list's items. */
    children?: ReactNode;
};

/** A tab's screen: a virtualized list under a title band that collapses as it scrolls. */
const TabPage = <Item,>({
    title,
    accent = 'primary',
    bandContent,
    isRefreshing = false,
    onRefresh,
    children,
    data = [],
    renderItem,
    numColumns = 1,
    ...listProps
}: TabPageProps<Item>): ReactElement => {
    const { left, right, contentTop, contentBottom } = useBarInsets();
    const backgroundColor = accents[accent].band;
    const bottomFadeHeight = contentBottom + spacing.md;
    const sidePadding = { paddingLeft: left, paddingRight: right };

    const collapseProgress = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
        collapseProgress.set(interpolate(contentOffset.y, [0, COLLAPSE_DISTANCE], [0, 1], 'clamp'));
    });
    const titleStyle = useAnimatedStyle(() => ({ opacity: 1 - collapseProgress.get() }));
    const fadeStyle = useAnimatedStyle(() => ({ opacity: collapseProgress.get() }));

    const listHeader = (
        <View style={styles.items}>
            <View
                style={[
                    styles.band,
                    sidePadding,
                    { backgroundColor, paddingTop: contentTop },
                    { marginLeft: -left, marginRight: -right },
                ]}
            >
                <View style={[styles.overscroll, { backgroundColor }]} />
                <Animated.View style={[styles.title, titleStyle]}>
                    <AppText variant="pageTitle">{title}</AppText>
                </Animated.View>
                {bandContent}
            </View>
            {children}
        </View>
    );

    return (
        <View style={styles.page}>
            <Animated.FlatList
                // FlatList cannot change its column count while mounted.
                key={numColumns}
                data={data}
                renderItem={renderItem}
                numColumns={numColumns}
                columnWrapperStyle={numColumns > 1 ? styles.items : undefined}
                initialNumToRender={6}
                windowSize={7}
                ListHeaderComponent={listHeader}
                onScroll={handleScroll}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
                contentContainerStyle={[
                    styles.content,
                    sidePadding,
                    { paddingBottom: bottomFadeHeight },
                ]}
                refreshControl={
                    onRefresh && (
                        <RefreshControl
                            refreshing={isRefreshing}
                            onRefresh={onRefresh}
                            progressViewOffset={contentTop}
                            tintColor={colors.link}
                            colors={[colors.link]}
                            progressBackgroundColor={colors.input}
                        />
                    )
                }
                {...listProps}
            />
            <Animated.View
                style={[styles.fade, { top: 0, height: contentTop + spacing.md }, fadeStyle]}
            >
                <LinearGradient
                    colors={[colors.screen, colors.screenTransparent]}
                    locations={[0.7, 1]}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
            <LinearGradient
                colors={[colors.screenTransparent, colors.screen]}
                locations={[0, 0.25]}
                style={[styles.fade, { bottom: 0, height: bottomFadeHeight }]}
            />
        </View>
    );
};

export default TabPage;

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.screen },
    content: { flexGrow: 1, gap: sizes.edge },
    items: { gap: sizes.edge },
    band: { gap: spacing.md, paddingBottom: spacing.md },
    overscroll: {
        position: 'absolute',
        top: -OVERSCROLL_HEIGHT,
        left: 0,
        right: 0,
        height: OVERSCROLL_HEIGHT,
    },
    title: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
    fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
