import { GUTTER } from '@/theme/themes';

export const CARD_GAP = 12;

const TWO_COLUMNS_FROM = 660;
const WIDEST_GRID = 1100;

interface CardGrid {
    columns: number;
    cardWidth: number;
    /** Each cell holds half a gap on either side of its card, and this makes up the rest. */
    sideMargin: number;
}

/** One column or two: either way the four built-ins make a full block. */
export const layOutCards = (pageWidth: number): CardGrid => {
    const columns = pageWidth >= TWO_COLUMNS_FROM ? 2 : 1;
    const cellsWidth = Math.min(pageWidth - 2 * GUTTER, WIDEST_GRID) + CARD_GAP;
    return {
        columns,
        cardWidth: cellsWidth / columns - CARD_GAP,
        sideMargin: (pageWidth - cellsWidth) / 2,
    };
};
