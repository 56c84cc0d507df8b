import { TOUCH_TARGET } from '@/theme/themes';

import { largeCellsFor, ROW_GAP, smallCellsFor, WHOLE_CLOCK, zerosHeight } from './clock-layout';
import type { Face } from './face';
import { besidePaused, cardIn, pausedWordIn, ROUND_STYLES, SET, WORD } from './header-areas';
import { between, bottomOf, rightOf, type Rect } from './rect';
import { MARGIN, STRIP, toastBar, widened, type Arrangement, type Stage } from './stage';

const CARD = 100;
const CONTROL_GAP = 16;
const SMALL_CLOCK = 40;

/** The word over the set on the left, and the round's card on the right. */
const headersIn = (
    content: Rect,
    { scale, unit }: Stage,
): Pick<Face, 'header' | 'pausedHeader'> => {
    const paused = pausedWordIn(content, content.width * 0.56, unit);
    const bottom = paused.y + CARD * scale;
    const setFrom = (top: number): Rect =>
        between(
            content.x,
            Math.max(top, bottom - (3 + SET) * unit),
            rightOf(content),
            bottom - 3 * unit,
        );
    const card = between(content.x + content.width * 0.32, paused.y, rightOf(content), bottom);
    const word = { ...content, height: WORD * unit };
    return {
        header: { ...cardIn(card, 'right', unit), word, set: setFrom(bottomOf(word)) },
        pausedHeader: {
            ...cardIn(besidePaused(paused, content, unit, bottom), 'right', unit),
            roundStyle: ROUND_STYLES.besidePaused,
            word: paused,
            set: setFrom(bottomOf(paused) + 11 * unit),
        },
    };
};

const facesIn = (content: Rect, stage: Stage): Pick<Arrangement, 'seconds' | 'lastDigit'> => {
    const { unit } = stage;
    const headers = headersIn(content, stage);
    const strip = {
        ...content,
        y: bottomOf(headers.header.round) + 7 * unit,
        height: STRIP * unit,
    };
    const band = { ...content, y: bottomOf(strip) + 4 * unit, height: TOUCH_TARGET * unit };
    const below = between(band.x, bottomOf(band) + 6 * unit, rightOf(band), bottomOf(content));

    /** The caption, or the toast, has what the small clock leaves of the band. */
    const faceWith = (smallCells: Rect[], largeCells: Rect[]): Face => {
        const left = rightOf(smallCells.at(-1)!) + MARGIN * unit;
        const caption = between(left, band.y, rightOf(band), bottomOf(band));
        return {
            ...headers,
            ...toastBar(caption, unit),
            smallCells,
            largeCells,
            strip,
            caption,
            keepsStripWhilePaused: true,
        };
    };

    const withWholeClock = (digits: '00' | '0'): Face => {
        const corner = { x: band.x, y: band.y + 6 * unit };
        const smallCells = smallCellsFor(WHOLE_CLOCK, corner, SMALL_CLOCK * unit);
        return faceWith(smallCells, largeCellsFor(digits, widened(below, unit)));
    };

    /** The seconds keep their size, and "0:" takes the room that they leave above them. */
    const withZerosAbove = (face: Face): Face => {
        const { x, height } = face.largeCells[0]!;
        const [top, gap] = [band.y + 4 * unit, ROW_GAP * height];
        const spare = bottomOf(content) - top - gap - height;
        const zeros = zerosHeight(height, spare);
        if (!zeros) return face;

        const y = top + (spare - zeros) / 2;
        const smallCells = smallCellsFor('0:', { x: Math.max(band.x, x), y }, zeros);
        const largeCells = face.largeCells.map((cell) => ({ ...cell, y: y + zeros + gap }));
        return faceWith(smallCells, largeCells);
    };

    return { seconds: withZerosAbove(withWholeClock('00')), lastDigit: withWholeClock('0') };
};

/** The controls along the bottom. Under a minute, the round's card is above the digits. */
export const upright = (stage: Stage): Arrangement => {
    const { safe, unit, control } = stage;
    const margin = MARGIN * unit;
    const [left, right] = [safe.x + margin, rightOf(safe) - margin];
    const y = bottomOf(safe) - margin - control;
    const pill = Math.min(2.2 * control, (right - left - control) / 2 - CONTROL_GAP);
    const content = between(left, safe.y + 10 * unit, right, y - 8 * unit);
    return {
        controls: {
            end: { x: left, y, width: pill, height: control },
            undo: { x: (left + right - control) / 2, y, width: control, height: control },
            skip: { x: right - pill, y, width: pill, height: control },
        },
        content,
        air: 24 * unit,
        ...facesIn(content, stage),
    };
};
