import { TOUCH_TARGET } from '@/theme/themes';

import { LEAST_COLON_ROOM, minuteCells } from './clock-layout';
import type { Face } from './face';
import {
    besidePaused,
    lineIn,
    PAUSED,
    pausedWordIn,
    ROUND_STYLES,
    SET,
    WORD,
} from './header-areas';
import { between, bottomOf, rightOf, type Rect } from './rect';
import { STRIP, widened, type Arrangement, type Stage } from './stage';

/** A row this wide holds PAUSED, the set and the round. In a narrower one the set goes below. */
const WIDTH_FOR_THREE = 540;
/** Beside PAUSED, the round keeps its look if it has this much width. */
const WIDTH_FOR_ROUND = 250;

const headersIn = (
    content: Rect,
    { unit, hasSets }: Stage,
): Pick<Face, 'header' | 'pausedHeader' | 'strip'> => {
    const row = { ...content, height: WORD * unit };
    const isSetInRow = hasSets && row.width >= WIDTH_FOR_THREE * unit;
    const paused = pausedWordIn(content, isSetInRow ? 0 : row.width * 0.56, unit);
    const rest = besidePaused(paused, content, unit);
    const setAt = (x: number, y: number): Rect => between(x, y, rightOf(row), y + SET * unit);
    const inRow = setAt(rest.x, bottomOf(row) - SET * unit);
    const set = isSetInRow ? inRow : setAt(row.x, bottomOf(row) + 10 * unit);
    const round = between(row.x + row.width * 0.28, row.y, rightOf(row), bottomOf(row));
    const pausedRound =
        rest.width >= WIDTH_FOR_ROUND * unit
            ? lineIn({ ...rest, y: row.y, height: row.height }, unit)
            : { ...lineIn(rest, unit), roundStyle: ROUND_STYLES.besidePaused };
    return {
        header: {
            ...lineIn(round, unit),
            word: { ...row, width: isSetInRow ? paused.width : row.width },
            set,
        },
        pausedHeader: {
            ...pausedRound,
            word: paused,
            set: isSetInRow ? inRow : setAt(row.x, row.y + (PAUSED.height + 10) * unit),
        },
        strip: { ...row, y: bottomOf(hasSets ? set : row) + 10 * unit, height: STRIP * unit },
    };
};

/** "Could not save" as a column over the colon, with Retry at its foot. */
const toastOver = (colon: Rect): Pick<Face, 'toast' | 'retry'> => {
    const width = Math.max(colon.width, LEAST_COLON_ROOM);
    const height = Math.max(colon.height * 0.64, 2.25 * TOUCH_TARGET);
    const toast = {
        x: colon.x + (colon.width - width) / 2,
        y: colon.y + (colon.height - height) / 2,
        width,
        height,
    };
    const retryHeight = Math.max(TOUCH_TARGET, height * 0.4);
    return { toast, retry: { ...toast, y: bottomOf(toast) - retryHeight, height: retryHeight } };
};

/** From 1:00 up: a header along the top, and the whole of m:ss under it. */
export const minutesFace = (
    { content, air, seconds }: Arrangement,
    stage: Stage,
    minutes: '00' | '0',
): Face => {
    const headers = headersIn(content, stage);
    const room = between(
        content.x,
        bottomOf(headers.strip) + air,
        rightOf(content),
        bottomOf(content),
    );
    // The digits never shrink as the time falls, so they are no taller than the seconds will be.
    const tallest = seconds.largeCells[0]!.height;
    const largeCells = minuteCells(minutes, widened(room, stage.unit), tallest);
    return {
        ...headers,
        smallCells: [],
        largeCells,
        keepsStripWhilePaused: false,
        caption: null,
        ...toastOver(largeCells[minutes.length]!),
    };
};
