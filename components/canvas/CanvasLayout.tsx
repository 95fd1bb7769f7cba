import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, spacing } from '@/util/theme';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useBarInsets } from '@/hooks/useBarInsets';
import { usePreference } from '@/hooks/usePreference';

import { TOOLBAR_WIDTH } from '@/components/canvas/dock/Toolbar';
import CanvasPills from '@/components/canvas/status/CanvasPills';
import CanvasSurface from '@/components/canvas/surface/CanvasSurface';
import DarkStatusBar from '@/components/layout/DarkStatusBar';

/** The dock's height with the pen's options, which applies until it has been measured. */
const ESTIMATED_BOTTOM_BAR_HEIGHT = 2 * sizes.tabBar + sizes.header;

type CanvasLayoutProps = {
    canvas: OpenCanvas;
    topBar: ReactNode;
    bottomBar: ReactNode;
    /** Shown on the drawing, beneath the cursors and the bars. */
    children?: ReactNode;
};

/** The drawing surface, edge to edge, under the floating bars. */
const CanvasLayout = ({ canvas, topBar, bottomBar, children }: CanvasLayoutProps): ReactElement => {
    const [isStylusOnly] = usePreference('isStylusOnly');
    const { top, bottom, left, right } = useBarInsets();
    const [bottomBarHeight, setBottomBarHeight] = useState<number>(ESTIMATED_BOTTOM_BAR_HEIGHT);
    const insets = useMemo(
        () => ({
            top: top + sizes.header,
            bottom: bottom + bottomBarHeight,
            left: left - sizes.edge,
            right: right - sizes.edge,
        }),
        [top, bottom, left, right, bottomBarHeight],
    );

    // On a narrow phone the side margins of the bars are halved, so that every tool fits.
    const isNarrow = useWindowDimensions().width - left - right < TOOLBAR_WIDTH;
    const sides = { left, right, marginHorizontal: isNarrow ? -sizes.edge / 2 : 0 };

    return (
        <View style={styles.page}>
            <DarkStatusBar />
            <CanvasSurface {...canvas} insets={insets} isStylusOnly={isStylusOnly}>
                {children}
            </CanvasSurface>
            <View style={[styles.bars, sides, { top }]}>{topBar}</View>
            <View style={[styles.bars, sides, { bottom }]}>
                <CanvasPills {...canvas} />
                <View
                    onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
                    style={styles.bottomBar}
                >
                    {bottomBar}
                </View>
            </View>
        </View>
    );
};

export default CanvasLayout;

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.canvas },
    bars: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
    bottomBar: { gap: spacing.sm },
});
