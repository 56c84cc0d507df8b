import { expect, test } from '@jest/globals';

import { turnDial } from './dials';

const turned = (name, dial, value, directions, held = false) =>
    directions.map((direction) => (value = turnDial({ name, dial, value }, direction, held)));

test.each(['workSec', 'restSec', 'breakSec'])('%s at 0:30 has no minute to take away', (name) => {
    expect(turned(name, 'minutes', 30, [-1, 1, -1])).toEqual([30, 90, 30]);
});

test('a tap moves by 1, and held seconds move to the next five', () => {
    expect(turned('restSec', 'secondsOfMinute', 59, [1, 1, -1])).toEqual([60, 61, 60]);
    expect(turned('restSec', 'secondsOfMinute', 61, [1, 1], true)).toEqual([65, 70]);
    expect(turned('prepSec', 'seconds', 13, [-1, -1], true)).toEqual([10, 5]);
    expect(turned('rounds', 'count', 3, [1, 1], true)).toEqual([4, 5]);
});

test.each([
    ['rounds', 'count', 1, 99],
    ['sets', 'count', 1, 20],
    ['workSec', 'minutes', 5, 3600],
    ['workSec', 'secondsOfMinute', 5, 3600],
    ['restSec', 'minutes', 0, 1800],
    ['restSec', 'secondsOfMinute', 0, 1800],
    ['breakSec', 'minutes', 5, 1800],
    ['breakSec', 'secondsOfMinute', 5, 1800],
    ['warningSec', 'seconds', 0, 60],
    ['prepSec', 'seconds', 0, 60],
])('held, the %s stepper for %s stops at %i and %i', (name, dial, least, most) => {
    const hold = (from, direction) => turned(name, dial, from, Array(730).fill(direction), true);
    expect([hold(most, -1).at(-1), hold(least, 1).at(-1)]).toEqual([least, most]);
});
