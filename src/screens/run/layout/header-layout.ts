import glyphs from '@assets/glyphs.json';

import { runTextWidth } from '@/theme/run-font';

import { bottomOf, rightOf, type Rect } from './rect';

/** Where the phase's word, the set and the round may go. */
export interface HeaderAreas {
    /** The room for its ink. */
    word: Rect;
    /** The room for its ink. */
    set: Rect;
    /** The room for its plate. */
    round: Rect;
    roundStyle: RoundStyle;
    roundSide: 'left' | 'right';
    /** A card is as tall as its room, and shows in every round. Any other plate hugs its ink. */
    isCard: boolean;
    roundPadding: number;
    /** PAUSED's plate reaches this far beyond the ink. */
    plateMargin: number;
}

/** The heights of "Round" and of "/ 12", as shares of the height of the round's number. */
export interface RoundStyle {
    label: number;
    total: number;
    isLabelAbove: boolean;
}

export type HeaderWords = Record<'word' | 'set' | 'label' | 'number' | 'total', string>;

/** The ink of each text, and the round's plate. */
export type HeaderLayout = Record<keyof HeaderWords | 'plate', Rect>;

/** A text is squeezed to this share of its natural width before it gets any shorter. */
const NARROWEST = 0.8;
/** Under "Round", as a share of its height. */
const LABEL_GAP = 0.4;
/** A card is at least this much wider than it is tall, if there is room. */
const CARD_SHAPE = 1.7;

export const naturalWidth = (text: string, height: number): number =>
    (runTextWidth(text) * height) / glyphs.capHeight;

const fitRound = (
    { round: area, roundStyle: style, roundSide, isCard, roundPadding }: HeaderAreas,
    words: HeaderWords,
): Omit<HeaderLayout, 'word' | 'set'> => {
    // Measured for a number that is 1 tall.
    const label = naturalWidth(words.label, style.label);
    const number = naturalWidth(words.number, 1);
    const total = naturalWidth(words.total, style.total);
    const indent = style.isLabelAbove ? 0 : label;
    const tall = 1 + (style.isLabelAbove ? style.label * (1 + LABEL_GAP) : 0);
    const wide = Math.max(label, indent + number + total);

    const padding = 2 * roundPadding;
    const size = Math.min(
        (area.height - padding) / tall,
        (area.width - padding) / (wide * NARROWEST),
    );
    const across = Math.min(size, (area.width - padding) / wide);
    const leastWidth = isCard ? Math.min(area.width, CARD_SHAPE * area.height) : 0;
    const width = Math.max(leastWidth, wide * across + padding);
    const height = isCard ? area.height : tall * size + padding;
    const plate = {
        x: roundSide === 'left' ? area.x : rightOf(area) - width,
        y: area.y,
        width,
        height,
    };

    const ink = (x: number, baseline: number, length: number, share: number): Rect => ({
        x: plate.x + (width - wide * across) / 2 + x * across,
        y: plate.y + (height - tall * size) / 2 + (baseline - share) * size,
        width: length * across,
        height: share * size,
    });
    return {
        plate,
        label: ink(0, style.isLabelAbove ? style.label : 1, label, style.label),
        number: ink(indent, tall, number, 1),
        total: ink(indent + number, tall, total, style.total),
    };
};

/** The round takes what it needs. The word and the set give way to it if they are beside it. */
export const layOutHeader = (areas: HeaderAreas, words: HeaderWords): HeaderLayout => {
    const round = fitRound(areas, words);
    const { plate } = round;
    const fit = (text: string, area: Rect): Rect => {
        const isBeside = plate.y < bottomOf(area) && area.y < bottomOf(plate);
        const room = Math.min(
            area.width,
            isBeside ? plate.x - 2 * areas.plateMargin - area.x : Infinity,
        );
        const height = Math.min(area.height, room / (naturalWidth(text, 1) * NARROWEST));
        return { ...area, width: Math.min(room, naturalWidth(text, height)), height };
    };
    return { ...round, word: fit(words.word, areas.word), set: fit(words.set, areas.set) };
};
