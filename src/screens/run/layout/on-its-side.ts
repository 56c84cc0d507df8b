import {
    largeCellsFor,
    smallCellsFor,
    smallWidth,
    WHOLE_CLOCK,
    ZEROS,
    zerosHeight,
} from './clock-layout';
import type { Face } from './face';
import { cardIn, PAUSED, pausedWordIn, PLATE_MARGIN, SET } from './header-areas';
import { between, bottomOf, rightOf, type Rect } from './rect';
import { clamp, MARGIN, STRIP, toastBar, widened, type Arrangement, type Stage } from './stage';

const WORD = 40;
const CARD = 120;
const CAPTION = 40;
const SMALL_CLOCK = 48;
/** What the panel needs for all but the card, with the least zeros. */
const BESIDES_CARD = 200;

/** From the top: the word, the round's card, the strip, and a row for the set or the caption. */
const panelIn = (
    panel: Rect,
    { scale, unit }: Stage,
): Omit<Face, 'smallCells' | 'largeCells'> & { caption: Rect } => {
    const word = { ...panel, height: WORD * unit };
    const inset = PLATE_MARGIN * unit;
    const paused = {
        ...pausedWordIn(panel, 0, unit),
        x: panel.x + inset,
        width: panel.width - 2 * inset,
    };
    const card = {
        ...panel,
        y: bottomOf(word) + 7 * unit,
        height: Math.min(CARD * scale, panel.height - BESIDES_CARD * unit),
    };
    const underPaused = between(
        card.x,
        bottomOf(paused) + 12 * unit,
        rightOf(card),
        bottomOf(card),
    );
    const strip = { ...panel, y: bottomOf(card) + 7 * unit, height: STRIP * unit };
    const row = { ...panel, y: bottomOf(strip) + 3 * unit, height: CAPTION * unit };
    const set = { ...row, y: row.y + 6 * unit, height: SET * unit };
    return {
        header: { ...cardIn(card, 'left', unit), word, set },
        pausedHeader: { ...cardIn(underPaused, 'left', unit), word: paused, set },
        strip,
        keepsStripWhilePaused: true,
        caption: row,
        captionHidesSet: true,
        ...toastBar(between(row.x, strip.y - 5 * unit, rightOf(row), bottomOf(row)), unit),
    };
};

const facesIn = (content: Rect, stage: Stage): Pick<Arrangement, 'seconds' | 'lastDigit'> => {
    const { scale, unit } = stage;
    const share = clamp(
        content.width * 0.36,
        (PAUSED.width.least + PLATE_MARGIN) * unit,
        280 * scale,
    );
    const panel = { ...content, width: Math.min(share, content.width / 2) };
    const shared = panelIn(panel, stage);
    const beside = between(
        rightOf(panel) + 18 * unit,
        content.y + 2 * unit,
        rightOf(content),
        bottomOf(content),
    );
    const top = bottomOf(shared.caption) + 4 * unit;

    /** The zeros stand under the panel, on the digits' baseline. The digits move down for them. */
    const face = (zeros: '0:' | '0:0', digits: '00' | '0'): Face => {
        const centred = largeCellsFor(digits, widened(beside, unit));
        const { y, height: tall } = centred[0]!;
        const lowered = clamp(top + (ZEROS.wanted - 1) * tall, y, bottomOf(beside) - tall);
        const largeCells = centred.map((cell) => ({ ...cell, y: lowered }));
        const first = largeCells[0]!;
        const fitsAcross = (first.height * (first.x - panel.x)) / smallWidth(zeros, first.height);
        const room = Math.min(bottomOf(first) - top, fitsAcross - 1);
        const height = zerosHeight(first.height, room);
        const whole = Math.min(SMALL_CLOCK * unit, bottomOf(panel) - top);
        const smallCells = height
            ? smallCellsFor(
                  zeros,
                  { x: first.x - smallWidth(zeros, height), y: bottomOf(first) - height },
                  height,
              )
            : smallCellsFor(WHOLE_CLOCK, { x: panel.x, y: bottomOf(panel) - whole }, whole);
        return { ...shared, smallCells, largeCells };
    };
    return { seconds: face('0:', '00'), lastDigit: face('0:0', '0') };
};

/** The controls down the right side. Under a minute, the round has a panel on the left. */
export const onItsSide = (stage: Stage): Arrangement => {
    const { safe, scale, unit, control } = stage;
    const margin = MARGIN * unit;
    const [top, bottom] = [safe.y + 10 * unit, bottomOf(safe) - 10 * unit];
    const x = rightOf(safe) - margin - control;
    const content = between(safe.x + margin, top, x - 1.5 * margin, bottom);
    const circleAt = (y: number): Rect => ({ x, y, width: control, height: control });
    return {
        controls: {
            skip: circleAt(top),
            undo: circleAt((top + bottom - control) / 2),
            end: circleAt(bottom - control),
        },
        content,
        // On a small phone the digits span the window, and pass under the whole of PAUSED.
        air: (scale < 1 ? 24 : 18) * unit,
        ...facesIn(content, stage),
    };
};
