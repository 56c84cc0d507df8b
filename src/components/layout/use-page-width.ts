import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, WIDEST_PAGE } from '@/theme/themes';

const TWO_COLUMNS_FROM = 660;

interface PageWidth {
    /** Between the gutters. */
    contentWidth: number;
    /** Of one of a wide page's two columns, or else all of the content. */
    columnWidth: number;
    /** From the safe area's edge to the content. It is more than a gutter on a very wide window. */
    sideMargin: number;
    isWide: boolean;
}

/** The width that lines up with a Page's title, and whether it has room for two columns. */
export const usePageWidth = (): PageWidth => {
    const { left, right } = useSafeAreaInsets();
    const width = useWindowDimensions().width - left - right;
    const contentWidth = Math.min(width, WIDEST_PAGE) - 2 * GUTTER;
    const isWide = width >= TWO_COLUMNS_FROM;
    return {
        contentWidth,
        columnWidth: isWide ? (contentWidth - GUTTER) / 2 : contentWidth,
        sideMargin: (width - contentWidth) / 2,
        isWide,
    };
};
