import glyphs from '@assets/glyphs.json';

import type { Point, Rect } from './rect';

/** A digit's natural width, as a share of its height, and a colon's as a share of a digit's. */
const DIGIT_WIDTH = glyphs.digitWidth / glyphs.height;
const COLON_WIDTH = glyphs.colonWidth / glyphs.digitWidth;
/** A digit is squeezed to this share of its natural width, if that lets it be taller. */
const NARROWEST = 0.8;
/** Of a digit's height. */
export const ROW_GAP = 0.045;
/** The leading zeros' height, as a share of the digits'. Any smaller, they would read as apart. */
export const ZEROS = { wanted: 0.4, least: 0.3 };
export const WHOLE_CLOCK = '0:00';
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
const cellsFor = (rows: string[], room: Rect, limits: Limits): Rect[] => {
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
export const minuteCells = (minutes: string, room: Rect, tallest: number): Rect[] => {
    const line = cellsFor([`${minutes}:00`], room, { widest: 1, tallest });
    const stack = cellsFor([`${minutes}:`, '00'], room, { widest: 1, tallest });
    return stack[0]!.height > line[0]!.height ? stack : line;
};

/** Cells for the seconds, or for the last digit, which is stretched further. */
export const largeCellsFor = (digits: '00' | '0', room: Rect): Rect[] =>
    cellsFor([digits], room, { widest: digits === '0' ? 1.5 : 1.1 });

/** How tall the zeros are beside digits of this height. Null if `room` is too little for them. */
export const zerosHeight = (digits: number, room: number): number | null =>
    room < ZEROS.least * digits ? null : Math.floor(Math.min(room, ZEROS.wanted * digits));

const characterWidth = (character: string, height: number): number =>
    Math.floor(height * DIGIT_WIDTH * (character === ':' ? COLON_WIDTH : 1));

export const smallWidth = (text: string, height: number): number =>
    [...text].reduce((sum, character) => sum + characterWidth(character, height), 0);

/** Cells for `text` at its natural width, from this corner. */
export const smallCellsFor = (text: string, { x, y }: Point, height: number): Rect[] =>
    [...text].map((character, index) => ({
        x: x + smallWidth(text.slice(0, index), height),
        y,
        width: characterWidth(character, height),
        height: Math.floor(height),
    }));
