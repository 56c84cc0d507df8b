import glyphs from '@assets/glyphs.json';

import type { Rect } from './rect';

/** A digit's natural width, as a share of its height, and a colon's as a share of a digit's. */
const DIGIT_WIDTH = glyphs.digitWidth / glyphs.height;
const COLON_WIDTH = glyphs.colonWidth / glyphs.digitWidth;
/** A digit is squeezed to this share of its natural width, if that lets it be taller. */
const NARROWEST = 0.8;
/** Of a digit's height. */
const ROW_GAP = 0.045;
/** "Could not save" lies over the colon, and its Retry needs this much width. */
export const LEAST_COLON_ROOM = 56;

interface Limits {
    /** How far a digit may be stretched to fill the room, as a share of its natural width. */
    widest: number;
    tallest?: number;
}

const digitsIn = (row: string): number => row.replace(':', '').length;

const widestDigit = (row: string, width: number): number =>
    row.includes(':')
        ? Math.min(
              width / (digitsIn(row) + COLON_WIDTH),
              (width - LEAST_COLON_ROOM) / digitsIn(row),
          )
        : width / digitsIn(row);

/**
 * A cell for each character of these rows, such as "0:" over "00", as large as the room allows.
 * Sizes are whole numbers, because react-native-svg drops the fractions on a phone.
 */
export const cellsFor = (rows: string[], room: Rect, limits: Limits): Rect[] => {
    const mostWidth = Math.min(...rows.map((row) => widestDigit(row, room.width)));
    const rowsHigh = rows.length + (rows.length - 1) * ROW_GAP;
    const height = Math.floor(
        Math.min(
            room.height / rowsHigh,
            mostWidth / (DIGIT_WIDTH * NARROWEST),
            limits.tallest ?? Infinity,
        ),
    );
    const digit = Math.floor(Math.min(mostWidth, height * DIGIT_WIDTH * limits.widest));
    const colon = Math.floor(digit * COLON_WIDTH);
    const colonRoom = Math.max(colon, LEAST_COLON_ROOM);

    return rows.flatMap((row, line) => {
        const rowWidth = digitsIn(row) * digit + (row.includes(':') ? colonRoom : 0);
        const y = room.y + (room.height - rowsHigh * height) / 2 + line * (1 + ROW_GAP) * height;
        let x = room.x + (room.width - rowWidth) / 2;
        return [...row].map((character) => {
            const [width, step] = character === ':' ? [colon, colonRoom] : [digit, digit];
            x += step;
            return { x: x - (step + width) / 2, y, width, height };
        });
    });
};

/** Cells for m:ss on one line, or for the minutes over the seconds if that is taller. */
export const minuteCells = (minutes: string, room: Rect, limits: Limits): Rect[] => {
    const line = cellsFor([`${minutes}:00`], room, limits);
    const stack = cellsFor([`${minutes}:`, '00'], room, limits);
    return stack[0]!.height > line[0]!.height ? stack : line;
};

/** Cells for the small "0:0", from the left of `band` and as tall as it. */
export const zeroCells = ({ x, y, height }: Rect): Rect[] => {
    const digit = Math.floor(height * DIGIT_WIDTH);
    const colon = Math.floor(digit * COLON_WIDTH);
    return [
        { x, y, width: digit, height },
        { x: x + digit, y, width: colon, height },
        { x: x + digit + colon, y, width: digit, height },
    ];
};

export const zerosWidth = (height: number): number => height * DIGIT_WIDTH * (2 + COLON_WIDTH);
