import { expect, jest, test } from '@jest/globals';
import * as fc from 'fast-check';

import { faceAt } from './face';
import { layOutHeader } from './header-layout';
import { around, bottomOf, grown, rightOf } from './rect';
import { layOutRun } from './run-layout';

jest.mock('@expo-google-fonts/oswald/600SemiBold', () => ({}));

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SLACK = 1e-6;
const FACES = ['tenMinutes', 'minutes', 'seconds', 'lastDigit'];

const isInside = (inner, outer) =>
    inner.width > 0 &&
    inner.height > 0 &&
    inner.x >= outer.x - SLACK &&
    inner.y >= outer.y - SLACK &&
    inner.x + inner.width <= outer.x + outer.width + SLACK &&
    inner.y + inner.height <= outer.y + outer.height + SLACK;

/** The clear space between two rectangles, which is negative if they overlap. */
const distance = (a, b) =>
    Math.max(b.x - a.x - a.width, a.x - b.x - b.width, b.y - a.y - a.height, a.y - b.y - b.height);

/** What is wrong among these named rectangles. */
const faultsIn = (parts, safe) =>
    Object.entries(parts).flatMap(([name, rect], index, all) => [
        ...(isInside(rect, safe) ? [] : [`${name} leaves the safe area`]),
        ...all
            .slice(index + 1)
            .filter(([, other]) => distance(rect, other) < -SLACK)
            .map(([otherName]) => `${name} overlaps ${otherName}`),
    ]);

/** Half are phones, where room is short. */
const windows = fc
    .record({
        short: fc.oneof(fc.integer({ min: 320, max: 440 }), fc.integer({ min: 320, max: 1440 })),
        long: fc.oneof(fc.integer({ min: 568, max: 960 }), fc.integer({ min: 568, max: 2560 })),
        landscape: fc.boolean(),
        notch: fc.integer({ min: 0, max: 62 }),
        farSide: fc.integer({ min: 0, max: 62 }),
        homeBar: fc.integer({ min: 0, max: 48 }),
    })
    .filter(({ short, long }) => short <= long)
    .map(({ short, long, landscape, notch, farSide, homeBar }) =>
        landscape
            ? {
                  width: long,
                  height: short,
                  insets: { top: 0, left: notch, right: farSide, bottom: homeBar / 2 },
              }
            : { width: short, height: long, insets: { ...NO_INSETS, top: notch, bottom: homeBar } },
    );

const positions = fc
    .tuple(fc.integer({ min: 1, max: 99 }), fc.integer({ min: 1, max: 99 }))
    .map((pair) => pair.sort((a, b) => a - b));

const headerFor = (face, word, round, rounds) =>
    layOutHeader(word === 'PAUSED' ? face.pausedHeader : face.header, {
        word,
        set: 'Set 20 / 20',
        label: 'Round ',
        number: `${round}`,
        total: ` / ${rounds}`,
    });

const forEveryWindow = (assert) =>
    fc.assert(
        fc.property(windows, positions, fc.boolean(), (window, [round, rounds], hasSets) => {
            const given = { ...window, hasSets };
            const { width, height, insets } = given;
            const safe = {
                x: insets.left,
                y: insets.top,
                width: width - insets.left - insets.right,
                height: height - insets.top - insets.bottom,
            };
            const headerOf = (face, word) => headerFor(face, word, round, rounds);
            assert({ ...layOutRun(given), safe, given, headerOf });
        }),
        { seed: 390_844, numRuns: 600 },
    );

const named = (prefix, rects) =>
    Object.fromEntries(rects.map((rect, index) => [`${prefix} ${index}`, rect]));
const countingCells = ({ largeCells }) =>
    largeCells.filter((_, index) => index !== largeCells.length - 3);
const heightOf = (face) => face.largeCells[0].height;

test('the face changes at 9:59, 0:59 and 0:09, and at no other time', () => {
    const changes = Array.from({ length: 3599 }, (_, index) => 3599 - index)
        .filter((seconds) => faceAt(seconds) !== faceAt(seconds + 1))
        .map((seconds) => [seconds, faceAt(seconds)]);
    expect(changes).toEqual([
        [599, 'minutes'],
        [59, 'seconds'],
        [9, 'lastDigit'],
    ]);
});

test('nothing overlaps or leaves the safe area, in any face or phase, with or without the toast', () => {
    forEveryWindow(({ faces, controls, safe, headerOf, given }) => {
        const faults = Object.values(faces).flatMap((face) =>
            ['GET READY', 'WORK', 'PAUSED'].flatMap((word) => {
                const header = headerOf(face, word);
                const { plateMargin } = face.header;
                const isPaused = word === 'PAUSED';
                const always = {
                    ...controls,
                    word: grown(header.word, isPaused ? plateMargin : 0),
                    round: header.plate,
                    ...(given.hasSets && { set: header.set }),
                };
                const strip = (!isPaused || face.keepsStripWhilePaused) && { strip: face.strip };
                const caption = face.caption && { caption: face.caption };
                const cells = named('cell', [...face.smallCells, ...face.largeCells]);
                const { set, ...rest } = always;
                const digits = named('cell', [...face.smallCells, ...countingCells(face)]);
                return [
                    ...faultsIn({ ...always, ...strip, ...cells }, safe),
                    ...faultsIn(
                        {
                            ...(face.captionHidesSet ? rest : always),
                            ...strip,
                            ...caption,
                            ...cells,
                        },
                        safe,
                    ),
                    ...faultsIn({ ...rest, ...digits, toast: face.toast }, safe),
                    ...faultsIn(
                        { label: header.label, number: header.number, total: header.total },
                        header.plate,
                    ),
                ];
            }),
        );
        expect(faults).toEqual([]);
    });
});

test('the digits never shrink as the time falls, and those that count are all alike', () => {
    forEveryWindow(({ faces }) => {
        const heights = FACES.map((name) => heightOf(faces[name]));
        expect(heights).toEqual([...heights].sort((a, b) => a - b));
        for (const [index, name] of FACES.entries()) {
            const sizes = countingCells(faces[name]).map(({ width, height }) => [width, height]);
            expect(sizes).toEqual(Array(4 - index).fill(sizes[0]));
        }
    });
});

test('no fragment stands alone: the zeros are against the digits, or the small clock is whole', () => {
    forEveryWindow(({ faces: { seconds, lastDigit } }) => {
        for (const { smallCells, largeCells } of [seconds, lastDigit]) {
            const [small, large] = [around(smallCells), around(largeCells)];
            if (smallCells.length === 4) continue;

            expect(smallCells.length + largeCells.length).toBe(4);
            expect(small.height / large.height).toBeGreaterThan(0.29);
            expect(small.height / large.height).toBeLessThan(0.41);
            expect(distance(small, large)).toBeLessThan(0.05 * large.height);
            const isOnBaseline = Math.abs(bottomOf(small) - bottomOf(large)) < SLACK;
            const isAbove = small.x >= large.x && rightOf(small) < rightOf(large);
            expect(isOnBaseline || isAbove).toBe(true);
        }
    });
});

test.each([
    [390, 844, NO_INSETS, 78, [2, 4]],
    [390, 844, { ...NO_INSETS, top: 59, bottom: 34 }, 78, [2, 4]],
    [844, 390, NO_INSETS, 98, [2, 3]],
    [844, 390, { top: 0, left: 59, right: 59, bottom: 21 }, 88, [2, 3]],
])(
    'at %i × %i (%j) the zeros have room, and any round is %i px',
    (width, height, insets, least, small) => {
        for (const hasSets of [false, true]) {
            const { seconds, lastDigit } = layOutRun({ width, height, insets, hasSets }).faces;
            expect([seconds.smallCells.length, lastDigit.smallCells.length]).toEqual(small);
            for (let round = 1; round <= 99; round++) {
                expect(headerFor(seconds, 'WORK', round, 99).number.height).toBeGreaterThanOrEqual(
                    least,
                );
            }
        }
    },
);

test("PAUSED's plate keeps 8 pt from the digits, and 12 on a small phone", () => {
    forEveryWindow(({ faces, headerOf, given }) => {
        const least = Math.min(given.width, given.height) < 390 ? 12 : 8;
        for (const face of Object.values(faces)) {
            const plate = grown(headerOf(face, 'PAUSED').word, face.header.plateMargin);
            expect(distance(plate, around(face.largeCells))).toBeGreaterThan(least - SLACK);
        }
    });
});

test('the digits of a 390 × 844 phone hold in proportion, from a small phone to a monitor', () => {
    for (const [short, long] of [
        [320, 568],
        [360, 640],
        [375, 667],
        [360, 800],
        [430, 932],
        [768, 1024],
        [1080, 1920],
    ]) {
        const share = Math.min(short / 390, long / 844);
        for (const [width, height, figures] of [
            [short, long, [310, 385, 560]],
            [long, short, [298, 345, 345]],
        ]) {
            const { faces } = layOutRun({ width, height, insets: NO_INSETS, hasSets: false });
            const shares = figures.map(
                (px, index) => heightOf(faces[FACES[index + 1]]) / px / share,
            );
            // The controls stay 72 pt on a small phone, so the digits have a little less.
            expect(Math.min(...shares)).toBeGreaterThan(0.8);
        }
    }
});

test('controls are 72 pt or more and apart, and Retry is 48 pt inside the toast', () => {
    forEveryWindow(({ controls: { end, undo, skip }, faces }) => {
        const shortSide = ({ width, height }) => Math.min(width, height) + SLACK;
        expect(Math.min(...[end, undo, skip].map(shortSide))).toBeGreaterThanOrEqual(72);
        expect(Math.min(distance(end, undo), distance(undo, skip))).toBeGreaterThan(16 - SLACK);
        for (const { toast, retry } of Object.values(faces)) {
            expect(shortSide(retry)).toBeGreaterThanOrEqual(48);
            expect(isInside(retry, toast)).toBe(true);
        }
    });
});

test('PAUSED is 60 px tall or more, unless a notch leaves a small window under 520 wide', () => {
    forEveryWindow(({ faces, headerOf, safe, given }) => {
        fc.pre(given.width < given.height || safe.width >= 520);
        for (const face of Object.values(faces)) {
            expect(headerOf(face, 'PAUSED').word.height).toBeGreaterThanOrEqual(60);
        }
    });
});

test('the round is 34 px tall or more, and grows under a minute', () => {
    forEveryWindow(({ faces, headerOf }) => {
        const [before, after] = [faces.minutes, faces.seconds].map(
            (face) => headerOf(face, 'WORK').number.height,
        );
        expect(before).toBeGreaterThanOrEqual(34);
        expect(after).toBeGreaterThan(1.5 * before);
    });
});
