import { afterEach, expect, jest, test } from '@jest/globals';
import { z } from 'zod';

import { boot, storeWith } from '@test/phone/boot';
import { aHistory, aPreset } from '@test/samples';

import { presetSchema } from '@/domain/preset';
import { sessionSchema } from '@/domain/session';

const HISTORY = aHistory(1000);

afterEach(() => void jest.restoreAllMocks());

/** Ends a session after 5 s of work, and counts how often the log's text is parsed. */
const finishSession = async ({ failing = false } = {}) => {
    const parse = jest.spyOn(JSON, 'parse');
    const app = boot({ store: storeWith({ sessions: HISTORY }) });
    app.store.failing = failing;
    app.startRun(aPreset());
    await app.phone.wait(5000);
    app.endRun();
    const logParses = () => parse.mock.calls.filter(([text]) => text.length > 100_000).length;
    return { ...app, logParses };
};

test('the Summary has its session before the log is parsed, and it is parsed once in all', async () => {
    const app = await finishSession();
    const summaryId = app.useRun.getState().finished.sessionId;
    expect(app.useLog.getState()).toMatchObject({ sessions: null, recent: [{ id: summaryId }] });
    expect([app.logParses(), app.useSaveFailed.getState()]).toEqual([0, false]);

    await app.phone.wait(1100);
    expect(app.stored('runState')).toBe(null);
    app.editSession(summaryId, { note: 'Sharp' });
    expect(app.useLog.getState()).toMatchObject({ sessions: null, recent: [{ note: 'Sharp' }] });
    expect(app.loadSessions()).toHaveLength(1001);
    expect(app.logParses()).toBe(1);
    expect(app.stored('sessions')).toMatchObject([...HISTORY, { id: summaryId, note: 'Sharp' }]);
});

test('a kill before the log is written loses nothing', async () => {
    const { store, stored } = await finishSession();
    expect(stored('sessions')).toHaveLength(1000);
    expect(boot({ store }).loadSessions().slice(1000)).toMatchObject([{ workSecDone: 5 }]);
});

test('the log is written at once if the finished run could not be saved', async () => {
    const app = await finishSession({ failing: ['runState'] });
    expect(app.stored('sessions')).toHaveLength(1001);
});

test('the whole log is checked once, and an edit keeps every other session as it is', async () => {
    const app = await finishSession();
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
