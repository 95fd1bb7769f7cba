import { useWindowDimensions } from 'react-native';

import { sizes } from '@/util/theme';

import { useBarInsets } from '@/hooks/useBarInsets';

const MIN_COLUMN_COUNT = 2;
const PREFERRED_COLUMN_WIDTH = 210;

/** Divides a `TabPage` into equal columns that follow the window's width. */
export const useGridColumns = (): { columnCount: number; columnWidth: number } => {
    const { left, right } = useBarInsets();
    const gridWidth = useWindowDimensions().width - left - right;
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH));

    return { columnCount, columnWidth: (gridWidth - sizes.edge * (columnCount - 1)) / columnCount };
};
