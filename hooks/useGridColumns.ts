import { useWindowDimensions } from 'react-native';

import { sizes } from '@/util/theme';

import { useBarInsets } from '@/hooks/useBarInsets';

const THUMBNAIL_GRID_OPTIONS = { minColumnCount: 2, preferredColumnWidth: 210 };
export const ROW_GRID_OPTIONS = { minColumnCount: 1, preferredColumnWidth: 340 };

/** Divides a `TabPage` into equal columns that follow the window's width. */
export const useGridColumns = ({ minColumnCount, preferredColumnWidth } = THUMBNAIL_GRID_OPTIONS): {
    columnCount: number;
    columnWidth: number;
} => {
    const { left, right } = useBarInsets();
    const gridWidth = useWindowDimensions().width - left - right;
    const columnCount = Math.max(minColumnCount, Math.floor(gridWidth / preferredColumnWidth));

    return { columnCount, columnWidth: (gridWidth - sizes.edge * (columnCount - 1)) / columnCount };
};
