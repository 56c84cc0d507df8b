// Takes the clock's outlines, and the widths of Run's words, from Oswald SemiBold (SIL OFL 1.1).
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'opentype.js';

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

const outline = (character: string, cellWidth: number, baseline: number): string => {
    const { x1, x2 } = inkOf(character);
    const shift = Math.round((cellWidth - x1 - x2) / 2);
    const point = (x: number, y: number): string => `${x + shift} ${baseline - y}`;
    let pen = '';
    const commands = font.charToGlyph(character).path.commands.map((command) => {
        if (command.type === 'Z') return '';
        const from = pen;
        pen = point(command.x, command.y);
        // Each contour is closed, so that the warning's stroke has a corner where it began.
        if (command.type === 'M') return `ZM${pen}`;
        if (command.type === 'L') return pen === from ? '' : `L${pen}`;
        return `Q${point(command.x1, command.y1)} ${pen}`;
    });
    return `${commands.join('').slice(1)}Z`;
};

const printable = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const inEms = (units: number): number => units / font.unitsPerEm;

const glyphs = {
    height,
    digitWidth,
    colonWidth,
    outlines: {
        ...Object.fromEntries(
            digits.map((_, digit) => [digit, outline(`${digit}`, digitWidth, top)]),
        ),
        // The font's colon sits among lower-case letters. A clock's is centred on the digits.
        ':': outline(':', colonWidth, Math.round((height + colon.y1 + colon.y2) / 2)),
    },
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
