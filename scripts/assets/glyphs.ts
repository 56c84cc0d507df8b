// Takes the clock's outlines, and the widths of Run's words, from Oswald SemiBold (SIL OFL 1.1).
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'opentype.js';

import { inset, type Point } from './inset';

const PACKAGE = 'node_modules/@expo-google-fonts/oswald';
const file = readFileSync(`${PACKAGE}/600SemiBold/Oswald_600SemiBold.ttf`);
const font = parse(new Uint8Array(file).buffer);

const inkOf = (character: string): { x1: number; x2: number; y1: number; y2: number } =>
    font.charToGlyph(character).getBoundingBox();

const digits = [...'0123456789'].map(inkOf);
const top = Math.max(...digits.map(({ y2 }) => y2));
const height = top - Math.min(...digits.map(({ y1 }) => y1));

/** Every digit gets the same cell, a little wider than the widest, so that none ever moves. */
const digitWidth = Math.max(...digits.map(({ x1, x2 }) => x2 - x1)) + 36;
const colon = inkOf(':');
const colonWidth = colon.x2 - colon.x1 + 64;

/** The warning's outline, as a share of a digit's height. */
const BORDER = 0.065;
const POINTS_PER_CURVE = 8;

/** A straight line to `to`, or a curve that bends towards `via`. */
interface Stroke {
    via?: Point;
    to: Point;
}

/** A character's closed contours, centred in its cell. Each begins where its first stroke ends. */
const contoursOf = (character: string, cellWidth: number, baseline: number): Stroke[][] => {
    const { x1, x2 } = inkOf(character);
    const shift = Math.round((cellWidth - x1 - x2) / 2);
    const point = (x: number, y: number): Point => [x + shift, baseline - y];
    const contours: Stroke[][] = [];
    for (const command of font.charToGlyph(character).path.commands) {
        if (command.type === 'Z') continue;
        if (command.type === 'M') contours.push([]);
        const contour = contours.at(-1)!;
        const to = point(command.x, command.y);
        if (command.type === 'Q') contour.push({ via: point(command.x1, command.y1), to });
        else if (`${to}` !== `${contour.at(-1)?.to}`) contour.push({ to });
    }
    return contours;
};

const pathOf = (contours: Stroke[][]): string => {
    const pair = (point: Point): string => point.map((value) => +value.toFixed(1)).join(' ');
    const command = ({ via, to }: Stroke, index: number): string =>
        via ? `Q${pair(via)} ${pair(to)}` : `${index === 0 ? 'M' : 'L'}${pair(to)}`;
    return contours.map((contour) => `${contour.map(command).join('')}Z`).join('');
};

const flattened = (contour: Stroke[]): Point[] =>
    contour.flatMap(({ via, to }, index) => {
        if (!via) return [to];
        const from = contour[index - 1]!.to;
        return Array.from({ length: POINTS_PER_CURVE }, (_, step): Point => {
            const t = (step + 1) / POINTS_PER_CURVE;
            const along = (axis: 0 | 1): number =>
                (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * via[axis] + t ** 2 * to[axis];
            return [along(0), along(1)];
        });
    });

/** What the warning paints black, so that the rest of the digit is left as an outline. */
const coreOf = (contours: Stroke[][]): Stroke[][] =>
    inset(contours.map(flattened), height * BORDER).map((line) => line.map((to) => ({ to })));

const digitContours = digits.map((_, digit) => contoursOf(`${digit}`, digitWidth, top));
const byDigit = (shapes: Stroke[][][]): Record<string, string> =>
    Object.fromEntries(shapes.map((contours, digit) => [digit, pathOf(contours)]));

const printable = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const inEms = (units: number): number => units / font.unitsPerEm;

const glyphs = {
    height,
    digitWidth,
    colonWidth,
    outlines: {
        ...byDigit(digitContours),
        // The font's colon sits among lower-case letters. A clock's is centred on the digits.
        ':': pathOf(contoursOf(':', colonWidth, Math.round((height + colon.y1 + colon.y2) / 2))),
    },
    cores: byDigit(digitContours.map(coreOf)),
    capHeight: inEms(inkOf('H').y2),
    ascent: inEms(font.ascender),
    advances: Object.fromEntries(
        printable.map((character) => [
            character,
            inEms(font.charToGlyph(character).advanceWidth ?? 0),
        ]),
    ),
};

writeFileSync('assets/glyphs.json', `${JSON.stringify(glyphs, null, 4)}\n`);
copyFileSync(`${PACKAGE}/LICENSE_FONT`, 'assets/licenses/Oswald-OFL.txt');
