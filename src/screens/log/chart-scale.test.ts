import { expect, test } from '@jest/globals';

import { scaleTop } from './chart-scale';

const topFor = (seconds) => scaleTop([{ sparring: seconds - 1, conditioning: 1 }]);

test.each([
    [1, 10],
    [36 * 60, 36],
    [200 * 60, 200],
    [200 * 60 + 20, 220],
    [401 * 60, 500],
])('a peak of %i s gets an axis of %i minutes', (seconds, top) => {
    expect(topFor(seconds)).toBe(top);
});

test('any peak fits, fills four fifths of the axis, and leaves a whole number halfway', () => {
    for (let seconds = 600; seconds < 600_000; seconds += 577) {
        const top = topFor(seconds);
        expect(seconds / 60 / top).toBeLessThanOrEqual(1);
        expect(seconds / 60 / top).toBeGreaterThan(0.8);
        expect(top % 2).toBe(0);
    }
});
