import { expect, test } from '@jest/globals';

import { signalChoices } from './signal-choices';

test.each([
    [180, 0, [0, 15, 30, 60, 90]],
    [20, 0, [0, 15, 30, 60, 10]],
    [40, 15, [0, 15, 30, 60, 20]],
    [300, 45, [0, 15, 30, 45, 60, 150]],
    [45, 22, [0, 15, 30, 60, 22]],
    [60, 0, [0, 15, 60, 30]],
    [10, 0, [0, 15, 30, 60, 5]],
    [9, 0, [0, 15, 30, 60]],
])('work of %i s with a signal of %i s offers %j', (workSec, signalSec, choices) => {
    expect(signalChoices(workSec, signalSec)).toEqual(choices);
});
