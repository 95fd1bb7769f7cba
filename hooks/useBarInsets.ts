import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/util/theme';

/** Distances from the window's edges, safe areas included. */
export type BarInsets = {
    /** Where floating bars sit. */
    top: number;
    bottom: number;
    left: number;
    right: number;
    /** Where content clears the header and the tab bar. */
    contentTop: number;
    contentBottom: number;
};

export const useBarInsets = (): BarInsets => {
    const safeArea = useSafeAreaInsets();
    const top = safeArea.top + sizes.edge;
    const bottom = safeArea.bottom + sizes.edge;

    return {
        top,
        bottom,
        left: safeArea.left + sizes.edge,
        right: safeArea.right + sizes.edge,
        contentTop: top + sizes.header + sizes.edge,
        contentBottom: bottom + sizes.tabBar + sizes.edge,
    };
};
