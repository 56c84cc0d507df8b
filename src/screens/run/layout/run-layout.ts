import { cellsFor, LEAST_COLON_ROOM, minuteCells, zeroCells, zerosWidth } from './clock-layout';
import type { HeaderAreas, RoundStyle } from './header-layout';
import { between, bottomOf, rightOf, type Rect } from './rect';

export interface Surroundings {
    width: number;
    height: number;
    insets: { top: number; right: number; bottom: number; left: number };
}

/** Named for the first digit that counts: 10:00 and up, 9:59, 0:59 and 0:09. */
export type FaceName = 'tenMinutes' | 'minutes' | 'seconds' | 'lastDigit';

export const faceAt = (seconds: number): FaceName => {
    if (seconds >= 60) return seconds >= 600 ? 'tenMinutes' : 'minutes';
    return seconds >= 10 ? 'seconds' : 'lastDigit';
};

/** What a face has besides its digits. */
interface FaceExtras {
    header: HeaderAreas;
    pausedHeader: HeaderAreas;
    strip: Rect;
    /** The preset's name and format. The faces from 1:00 up have no room for them. */
    preset: Rect | null;
}

export interface Face extends FaceExtras {
    /** One for each character of m:ss. */
    cells: Rect[];
    /** From 1:00 up, PAUSED needs the strip's room. */
    keepsStripWhilePaused: boolean;
    /** How many of the cells are small, because they hold leading zeros and their colon. */
    smallCells: number;
    /** "Could not save" covers only the colon or the leading zeros. `retry` is inside it. */
    toast: Rect;
    retry: Rect;
}

export interface RunLayout {
    /** Undo takes the place of the session's time left. */
    controls: Record<'end' | 'undo' | 'skip', Rect>;
    faces: Record<FaceName, Face>;
}

/** The sizes in this file are for a phone of this size. */
const PHONE = { short: 390, long: 844 };
const CONTROL = 72;
const CONTROL_GAP = 16;
const TOUCH_TARGET = 48;
const MARGIN = 12;
const WORD = 36;
const PAUSED = { height: 61, width: { least: 196, most: 240 } };
const STRIP = 8;
const PLATE_MARGIN = 6;

const ROUND_STYLES = {
    small: { label: 0.5, total: 1, isLabelAbove: false },
    large: { label: 0.22, total: 0.4, isLabelAbove: false },
    panel: { label: 0.18, total: 0.4, isLabelAbove: true },
    besidePaused: { label: 0.3, total: 0.55, isLabelAbove: true },
} satisfies Record<string, RoundStyle>;

/** The window, and how much larger than on a phone things are drawn in it. */
interface Stage {
    safe: Rect;
    /** For the round under a minute. It is less than 1 on a small phone. */
    scale: number;
    /** For everything else around the digits. It is never less than 1. */
    unit: number;
    control: number;
}

/** How a tall or a wide window is shared out. */
interface Arrangement {
    controls: RunLayout['controls'];
    /** From 1:00 up, the header takes the top of this and the digits the rest. */
    content: Rect;
    underAMinute: FaceExtras & { zeros: Rect; toast: Rect; digits: Rect };
}

const clamp = (value: number, least: number, most: number): number =>
    Math.max(least, Math.min(most, value));

/** The word on the left of `row`, and the round on the right. */
const headersInRow = (
    row: Rect,
    roundStyle: RoundStyle,
    unit: number,
): Pick<FaceExtras, 'header' | 'pausedHeader'> => {
    const plateMargin = PLATE_MARGIN * unit;
    const header: HeaderAreas = {
        word: { ...row, height: WORD * unit },
        round: between(row.x + row.width * 0.28, row.y, rightOf(row), bottomOf(row)),
        roundStyle,
        roundSide: 'right',
        plateMargin,
    };
    const { least, most } = PAUSED.width;
    const width = clamp(row.width * 0.56, least * unit, most * unit);
    const word = { ...row, width, height: PAUSED.height * unit };
    const rest = between(
        rightOf(word) + 3 * plateMargin,
        row.y,
        rightOf(row),
        Math.max(bottomOf(row), bottomOf(word)),
    );
    const hasRoomToStay = rest.width >= 7 * row.height;
    return {
        header,
        pausedHeader: hasRoomToStay
            ? { ...header, word, round: { ...rest, height: row.height } }
            : { ...header, word, round: rest, roundStyle: ROUND_STYLES.besidePaused },
    };
};

/** The controls along the bottom. Under a minute, the round grows above the digits. */
const tall = ({ safe, scale, unit, control }: Stage): Arrangement => {
    const margin = MARGIN * unit;
    const [left, top, right] = [safe.x + margin, safe.y + 10 * unit, rightOf(safe) - margin];
    const y = bottomOf(safe) - margin - control;
    const pill = Math.min(2.2 * control, (right - left - control) / 2 - CONTROL_GAP);
    const content = between(left, top, right, y - 8 * unit);

    const row = { ...content, height: 90 * scale };
    const strip = { ...content, y: bottomOf(row) + 10 * unit, height: STRIP * unit };
    const band = { ...content, y: bottomOf(strip) + 4 * unit, height: TOUCH_TARGET * unit };
    const zeros = { ...band, y: band.y + 6 * unit, height: Math.floor(40 * unit) };
    return {
        controls: {
            end: { x: left, y, width: pill, height: control },
            undo: { x: (left + right - control) / 2, y, width: control, height: control },
            skip: { x: right - pill, y, width: pill, height: control },
        },
        content,
        underAMinute: {
            ...headersInRow(row, ROUND_STYLES.large, unit),
            strip,
            zeros,
            preset: between(
                left + zerosWidth(zeros.height) + margin,
                band.y,
                right,
                bottomOf(band),
            ),
            toast: band,
            digits: between(left, bottomOf(band) + 4 * unit, right, bottomOf(content)),
        },
    };
};

/** The controls down the right side. Under a minute, the round has a panel on the left. */
const wide = ({ safe, scale, unit, control }: Stage): Arrangement => {
    const margin = MARGIN * unit;
    const [left, top, bottom] = [safe.x + margin, safe.y + 10 * unit, bottomOf(safe) - 10 * unit];
    const x = rightOf(safe) - margin - control;
    const content = between(left, top, x - 1.5 * margin, bottom);
    const circleAt = (y: number): Rect => ({ x, y, width: control, height: control });

    const share = clamp(content.width * 0.36, PAUSED.width.least * unit, 280 * scale);
    const panel = { ...content, width: Math.min(share, content.width / 2) };
    const pausedWord = { ...panel, height: PAUSED.height * unit };
    const zerosHeight = Math.floor(Math.max(TOUCH_TARGET, 56 * scale));
    const band = { ...panel, y: bottom - zerosHeight, height: zerosHeight };
    const presetHeight = 48 * Math.min(scale, panel.height / 340);

    const roundTop = bottomOf(pausedWord) + 15 * unit;
    const roundBottom = Math.min(roundTop + 142 * scale, band.y - presetHeight - 26 * unit);
    const strip = { ...panel, y: roundBottom + 12 * unit, height: STRIP * unit };
    const header: HeaderAreas = {
        word: { ...panel, height: 44 * unit },
        round: between(left, roundTop, rightOf(panel), roundBottom),
        roundStyle: ROUND_STYLES.panel,
        roundSide: 'left',
        plateMargin: PLATE_MARGIN * unit,
    };
    return {
        controls: {
            skip: circleAt(top),
            undo: circleAt((top + bottom - control) / 2),
            end: circleAt(bottom - control),
        },
        content,
        underAMinute: {
            header,
            pausedHeader: { ...header, word: pausedWord },
            strip,
            zeros: { ...band, x: rightOf(panel) - zerosWidth(band.height) },
            preset: { ...panel, y: bottomOf(strip) + 4 * unit, height: presetHeight },
            toast: band,
            digits: between(rightOf(panel) + 18 * unit, top + 2 * unit, rightOf(content), bottom),
        },
    };
};

/** A cell has a margin of its own inside it, so the digits may reach nearer to the sides. */
const widened = (room: Rect, unit: number): Rect =>
    between(room.x - 6 * unit, room.y, rightOf(room) + 6 * unit, bottomOf(room));

const faceUnderAMinute = (
    { underAMinute }: Arrangement,
    { unit }: Stage,
    digitsThatCount: '00' | '0',
): Face => {
    const { zeros, digits, toast, ...extras } = underAMinute;
    const isLastDigit = digitsThatCount === '0';
    const small = zeroCells(zeros).slice(0, isLastDigit ? 3 : 2);
    const widest = isLastDigit ? 1.5 : 1.1;
    return {
        ...extras,
        cells: [...small, ...cellsFor([digitsThatCount], widened(digits, unit), { widest })],
        keepsStripWhilePaused: true,
        smallCells: small.length,
        toast,
        retry: between(rightOf(toast) - 72 * unit, toast.y, rightOf(toast), bottomOf(toast)),
    };
};

const faceWithMinutes = (
    { content }: Arrangement,
    { unit }: Stage,
    minutes: '00' | '0',
    tallest: number,
): Face => {
    const row = { ...content, height: WORD * unit };
    const strip = { ...content, y: bottomOf(row) + 10 * unit, height: STRIP * unit };
    const room = between(
        content.x,
        bottomOf(strip) + 18 * unit,
        rightOf(content),
        bottomOf(content),
    );
    const cells = minuteCells(minutes, widened(room, unit), { widest: 1, tallest });

    const colon = cells[minutes.length]!;
    const width = Math.max(colon.width, LEAST_COLON_ROOM);
    const height = Math.max(colon.height * 0.64, 2.25 * TOUCH_TARGET);
    const toast = {
        x: colon.x + (colon.width - width) / 2,
        y: colon.y + (colon.height - height) / 2,
        width,
        height,
    };
    const retryHeight = Math.max(TOUCH_TARGET, height * 0.4);
    return {
        ...headersInRow(row, ROUND_STYLES.small, unit),
        strip,
        preset: null,
        cells,
        keepsStripWhilePaused: false,
        smallCells: 0,
        toast,
        retry: { ...toast, y: bottomOf(toast) - retryHeight, height: retryHeight },
    };
};

/** Places everything on Run inside the safe area, for each of the clock's faces. */
export const layOutRun = ({ width, height, insets }: Surroundings): RunLayout => {
    const short = Math.min(width, height) / PHONE.short;
    const long = Math.max(width, height) / PHONE.long;
    // A squarer window than a phone's has room for more than its long side alone would give.
    const scale = Math.max((1 + short) / 2, Math.min(short, long));
    const unit = Math.max(1, scale);
    const safe = between(insets.left, insets.top, width - insets.right, height - insets.bottom);
    const stage = { safe, scale, unit, control: CONTROL * Math.min(unit, 1.4) };
    const arrangement = (width > height * 1.2 ? wide : tall)(stage);

    const seconds = faceUnderAMinute(arrangement, stage, '00');
    // The digits never shrink as the time falls, so no earlier face is taller than this one.
    const tallest = seconds.cells.at(-1)!.height;
    return {
        controls: arrangement.controls,
        faces: {
            tenMinutes: faceWithMinutes(arrangement, stage, '00', tallest),
            minutes: faceWithMinutes(arrangement, stage, '0', tallest),
            seconds,
            lastDigit: faceUnderAMinute(arrangement, stage, '0'),
        },
    };
};
