import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { layOutRun } from './run-layout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SLACK = 1e-6;

const inside = (inner, outer) =>
    inner.x >= outer.x - SLACK &&
    inner.y >= outer.y - SLACK &&
    inner.x + inner.width <= outer.x + outer.width + SLACK &&
    inner.y + inner.height <= outer.y + outer.height + SLACK;

/** The clear space between two rectangles, which is negative if they overlap. */
const distance = (a, b) =>
    Math.max(b.x - a.x - a.width, a.x - b.x - b.width, b.y - a.y - a.height, a.y - b.y - b.height);

const nearest = (rects) =>
    Math.min(...rects.flatMap((a, index) => rects.slice(index + 1).map((b) => distance(a, b))));

const surroundings = fc
    .record({
        short: fc.integer({ min: 320, max: 1440 }),
        long: fc.integer({ min: 568, max: 2560 }),
        landscape: fc.boolean(),
        notch: fc.integer({ min: 0, max: 62 }),
        farSide: fc.integer({ min: 0, max: 62 }),
        homeBar: fc.integer({ min: 0, max: 48 }),
        longestSec: fc.integer({ min: 5, max: 3600 }),
    })
    .filter(({ short, long }) => short <= long)
    .map(({ short, long, landscape, notch, farSide, homeBar, longestSec }) => ({
        longestSec,
        ...(landscape
            ? {
                  width: long,
                  height: short,
                  insets: { top: 0, left: notch, right: farSide, bottom: homeBar / 2 },
              }
            : {
                  width: short,
                  height: long,
                  insets: { ...NO_INSETS, top: notch, bottom: homeBar },
              }),
    }));

const forEveryScreen = (assert) =>
    fc.assert(
        fc.property(surroundings, (given) => {
            const { width, height, insets } = given;
            const safe = {
                x: insets.left,
                y: insets.top,
                width: width - insets.left - insets.right,
                height: height - insets.top - insets.bottom,
            };
            assert(layOutRun(given), safe, given);
        }),
        { seed: 390_844, numRuns: 1500 },
    );

test('everything is inside the safe area, and nothing overlaps', () => {
    forEveryScreen(({ header, strip, clock, end, skip }, safe) => {
        const parts = [header, strip, clock.frame, end, skip];
        expect(parts.filter((part) => !inside(part, safe))).toEqual([]);
        expect(nearest(parts)).toBeGreaterThanOrEqual(8 - SLACK);
    });
});

test('each character has a cell of its own, and all digits have the same', () => {
    forEveryScreen(({ clock }, _safe, { longestSec }) => {
        expect(clock.cells).toHaveLength(longestSec >= 600 ? 5 : 4);
        expect(clock.cells.every((cell) => inside(cell, { ...clock.frame, x: 0, y: 0 }))).toBe(
            true,
        );
        expect(nearest(clock.cells)).toBeGreaterThanOrEqual(-SLACK);
        const digits = clock.cells.filter((_, index) => index !== clock.cells.length - 3);
        expect(new Set(digits.map(({ width, height }) => `${width} ${height}`)).size).toBe(1);
    });
});

test('the digits fill the width or the height that is left for them', () => {
    forEveryScreen(({ clock }, safe) => {
        const shares = [clock.frame.width / safe.width, clock.frame.height / safe.height];
        expect(Math.max(...shares)).toBeGreaterThan(0.64);
    });
});

test('controls are 72 pt or more and far apart, and round numerals 34 px or more', () => {
    forEveryScreen(({ header, end, skip }) => {
        expect(Math.min(end.width, end.height, skip.width, skip.height)).toBeGreaterThanOrEqual(72);
        expect(distance(end, skip)).toBeGreaterThanOrEqual(64);
        expect(header.height).toBeGreaterThanOrEqual(34);
    });
});

test.each([
    [320, 568],
    [390, 844],
    [768, 1024],
    [1080, 1920],
])('%i × %i stacks in portrait, and is one line in landscape', (short, long) => {
    for (const longestSec of [180, 3600]) {
        const stacked = (width, height) =>
            layOutRun({ width, height, insets: NO_INSETS, longestSec }).clock.stacked;
        expect([stacked(short, long), stacked(long, short)]).toEqual([true, false]);
    }
});
