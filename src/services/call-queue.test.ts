import { expect, jest, test } from '@jest/globals';

import { createCallQueue } from './call-queue';

test('the first call starts at once, the rest wait their turn, and a failure stops none', async () => {
    const onError = jest.fn();
    const enqueue = createCallQueue(onError);
    const started = [];
    let fail;
    enqueue(() => {
        started.push('first');
        return new Promise((_, reject) => (fail = reject));
    });
    enqueue(() => void started.push('second'));
    await new Promise(setImmediate);
    expect(started).toEqual(['first']);

    fail(new Error('Refused'));
    await new Promise(setImmediate);
    expect(started).toEqual(['first', 'second']);
    expect(onError).toHaveBeenCalledTimes(1);
});
