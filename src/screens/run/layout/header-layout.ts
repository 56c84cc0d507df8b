import glyphs from '@assets/glyphs.json';

import { runTextWidth } from '@/theme/run-font';

import { around, bottomOf, rightOf, type Rect } from './rect';

/** Where the phase's word and the round may go. Every rectangle here is the room for ink. */
export interface HeaderAreas {
    word: Rect;
    round: Rect;
    roundStyle: RoundStyle;
    roundSide: 'left' | 'right';
    /** A plate reaches this far beyond the ink that it lies behind. */
    plateMargin: number;
}

/** The heights of "Round" and of "/ 12", as shares of the height of the round's number. */
export interface RoundStyle {
    label: number;
    total: number;
    isLabelAbove: boolean;
}

export interface HeaderWords {
    word: string;
    label: string;
    number: string;
    total: string;
}

export type HeaderLayout = Record<keyof HeaderWords | 'round', Rect>;

/** The word is squeezed to this share of its natural width before it gets any shorter. */
const NARROWEST_WORD = 0.8;
/** Under "Round", as a share of its height. Beside it, half of this is added to its space. */
const LABEL_GAP = 0.4;

export const naturalWidth = (text: string, height: number): number =>
    (runTextWidth(text) * height) / glyphs.capHeight;

const fitRound = (
    { round: area, roundStyle: style, roundSide }: HeaderAreas,
    words: HeaderWords,
): Omit<HeaderLayout, 'word'> => {
    // Measured for a number that is 1 tall.
    const label = naturalWidth(words.label, style.label);
    const number = naturalWidth(words.number, 1);
    const total = naturalWidth(words.total, style.total);
    const indent = style.isLabelAbove ? 0 : label + (style.label * LABEL_GAP) / 2;
    const above = style.isLabelAbove ? style.label * (1 + LABEL_GAP) : 0;
    const width = Math.max(label, indent + number + total);

    const size = Math.min(area.height / (above + 1), area.width / width);
    const left = roundSide === 'left' ? area.x : rightOf(area) - width * size;
    const ink = (x: number, baseline: number, across: number, height: number): Rect => ({
        x: left + x * size,
        y: area.y + (baseline - height) * size,
        width: across * size,
        height: height * size,
    });
    const parts = {
        label: ink(0, style.isLabelAbove ? style.label : 1, label, style.label),
        number: ink(indent, above + 1, number, 1),
        total: ink(indent + number, above + 1, total, style.total),
    };
    return { ...parts, round: around(Object.values(parts)) };
};

/** The round takes what it needs. If the word is beside it and does not fit, the word gives way. */
export const layOutHeader = (areas: HeaderAreas, words: HeaderWords): HeaderLayout => {
    const parts = fitRound(areas, words);
    const { word: area, plateMargin } = areas;
    const isBeside = parts.round.y < bottomOf(area);
    const room = Math.min(
        area.width,
        isBeside ? parts.round.x - 2.5 * plateMargin - area.x : Infinity,
    );
    const height = Math.min(area.height, room / (naturalWidth(words.word, 1) * NARROWEST_WORD));
    const width = Math.min(room, naturalWidth(words.word, height));
    return { ...parts, word: { ...area, width, height } };
};
