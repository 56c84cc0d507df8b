import { beforeEach, expect, test } from '@jest/globals';

import { ignoreTouchesBriefly, noteDown, noteLift, pressedControl } from './touch-guard';

let now = 0;
performance.now = () => now;

/** Tells whether the touch got through to its control. */
const touch = (afterMs, control, x = 0, heldMs = 0) => {
    now += afterMs;
    noteDown({ x, y: 0, control });
    now += heldMs;
    noteLift({ x, y: 0, control });
    return pressedControl() === control;
};

beforeEach(() => void (now += 10_000));

test.each([
    [399, 'other', 48, false],
    [400, 'other', 0, true],
    [0, 'other', 49, true],
    [0, 'same', 0, true],
])('%i ms after a lift, on the %s control %i pt away: %s', (ms, control, x, acts) => {
    touch(0, 'same', 0, 2000);
    expect(touch(ms, control, x)).toBe(acts);
});

test('a stray touch neither lets the next one through nor makes it wait longer', () => {
    touch(0, 'first');
    expect([touch(150, 'other'), touch(150, 'other'), touch(100, 'other')]).toEqual([
        false,
        false,
        true,
    ]);
});

test('a touch is judged by when it was made, however late a busy app hears of it', () => {
    touch(0, 'first');
    const at = now + 200;
    now += 900;
    noteDown({ x: 0, y: 0, control: 'other', at });
    expect(pressedControl()).toBe(null);
});

test('a screen that opens by itself ignores every touch for 400 ms', () => {
    touch(0, 'same');
    ignoreTouchesBriefly();
    expect([touch(0, 'same'), touch(399, 'other', 300), touch(1, 'other', 300)]).toEqual([
        false,
        false,
        true,
    ]);
});
