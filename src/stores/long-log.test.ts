import { afterEach, expect, jest, test } from '@jest/globals';
import { z } from 'zod';

import { boot, storeWith } from '@test/phone/boot';
import { aHistory, aPreset } from '@test/samples';

import { presetSchema } from '@/domain/preset';
import { sessionSchema } from '@/domain/session';

const HISTORY = aHistory(1000);

afterEach(() => void jest.restoreAllMocks());

test('a long log is written as the session ends, and is parsed once in all', async () => {
    const parse = jest.spyOn(JSON, 'parse');
    const logParses = () => parse.mock.calls.filter(([text]) => text.length > 100_000).length;
    const app = boot({ store: storeWith({ sessions: HISTORY }) });
    app.startRun(aPreset());
    await app.phone.wait(5000);
    expect(logParses()).toBe(0);

    app.endRun();
    const { sessionId } = app.useRun.getState().finished;
    expect(app.store.getAllKeys()).toEqual(['sessions']);
    expect(app.store.getString('sessions')).toContain(sessionId);
    expect(app.loadSessions()).toHaveLength(1001);
    app.editSession(sessionId, { note: 'Sharp' });
    expect(logParses()).toBe(1);
    expect(app.stored('sessions')).toMatchObject([...HISTORY, { id: sessionId, note: 'Sharp' }]);
});

test('the whole log is checked once, and an edit keeps every other session as it is', () => {
    const app = boot({ store: storeWith({ sessions: HISTORY }) });
    const sessions = app.loadSessions();
    expect(app.loadSessions()).toBe(sessions);
    app.editSession('session-7', { note: 'Sharp' });
    const changed = app.loadSessions().filter((session, index) => session !== sessions[index]);
    expect(changed).toEqual([{ ...HISTORY[7], note: 'Sharp' }]);
});

// Left to itself, `compile` falls back to the slow parser without a word.
test.each([
    ['session', sessionSchema, HISTORY[0]],
    ['preset', presetSchema, aPreset()],
])('the %s schema can be compiled', (_, schema, record) => {
    expect(z.compile(schema, { strict: true }).parse(record)).toEqual(record);
});
