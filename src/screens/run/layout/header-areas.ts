import type { HeaderAreas, RoundStyle } from './header-layout';
import { between, bottomOf, grown, rightOf, type Rect } from './rect';
import { clamp } from './stage';

export const WORD = 36;
export const SET = 25;
export const PAUSED = { height: 61, width: { least: 196, most: 240 } };
export const PLATE_MARGIN = 5;
const CARD_PADDING = 10;

export const ROUND_STYLES = {
    inLine: { label: 0.5, total: 1, isLabelAbove: false },
    onCard: { label: 0.2, total: 0.34, isLabelAbove: false },
    besidePaused: { label: 0.3, total: 0.55, isLabelAbove: true },
} satisfies Record<string, RoundStyle>;

type RoundAreas = Omit<HeaderAreas, 'word' | 'set'>;

/** The round on a card that is as tall as `room`. */
export const cardIn = (room: Rect, roundSide: 'left' | 'right', unit: number): RoundAreas => ({
    round: room,
    roundStyle: ROUND_STYLES.onCard,
    roundSide,
    isCard: true,
    roundPadding: CARD_PADDING * unit,
    plateMargin: PLATE_MARGIN * unit,
});

/** The round as a line of text at the right of `room`. */
export const lineIn = (room: Rect, unit: number): RoundAreas => ({
    round: grown(room, PLATE_MARGIN * unit),
    roundStyle: ROUND_STYLES.inLine,
    roundSide: 'right',
    isCard: false,
    roundPadding: PLATE_MARGIN * unit,
    plateMargin: PLATE_MARGIN * unit,
});

/** PAUSED in the top left corner of `content`. */
export const pausedWordIn = (content: Rect, wanted: number, unit: number): Rect => ({
    x: content.x,
    y: content.y - 2 * unit,
    width: clamp(wanted, PAUSED.width.least * unit, PAUSED.width.most * unit),
    height: PAUSED.height * unit,
});

/** What PAUSED leaves to its right in `content`, down to `bottom`. */
export const besidePaused = (
    word: Rect,
    content: Rect,
    unit: number,
    bottom = bottomOf(word),
): Rect => between(rightOf(word) + 3 * PLATE_MARGIN * unit, word.y, rightOf(content), bottom);
