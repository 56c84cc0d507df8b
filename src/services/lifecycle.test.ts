import { expect, test } from '@jest/globals';

import { boot } from '@test/phone/boot';
import { open, SHORT, watch } from '@test/phone/listening';

test('launching twice launches once', async () => {
    const app = await watch(boot(), SHORT, 1000);
    const players = app.phone.players.length;
    app.launch();
    await app.phone.wait(1000);
    expect(app.phone.players).toHaveLength(players);
});

test('going to the background stores what a failed write left in memory', async () => {
    const app = await watch(boot(), SHORT, 10_000);
    app.store.failing = true;
    app.endRun();
    app.store.failing = false;
    expect(app.stored('sessions')).toBe(null);
    app.phone.lock();
    expect(app.stored('sessions')).toMatchObject([{ workSecDone: 5 }]);
});

test('coming back holds a screen that has lost its lock, but only during a run', async () => {
    const app = open('android');
    const leaveAndReturn = async () => {
        app.phone.lock();
        // A rebuilt activity has a new window.
        app.phone.holdsScreen = false;
        app.phone.unlock();
        await app.phone.wait(100);
        return app.phone.holdsScreen;
    };
    expect(await leaveAndReturn()).toBe(false);
    await watch(app, SHORT, 1000);
    expect(await leaveAndReturn()).toBe(true);
});

/** The gong is due at 5 s. The OS holds the app up from 4.5 s until `lateMs` after that. */
const isWarnedOfGong = async (lateMs, beforehand) => {
    const app = await watch(boot(), SHORT, 4500);
    beforehand(app.phone);
    app.phone.clockOffset = 500 + lateMs;
    app.phone.unlock();
    expect(app.run().phase).toBe('work');
    return app.useAudioWarning.getState();
};

test.each([
    [2000, false],
    [2001, true],
])('a gong that is %i ms late in the background raises the banner: %s', async (lateMs, warned) => {
    expect(await isWarnedOfGong(lateMs, (phone) => phone.lock())).toBe(warned);
});

test.each([
    ['never left', () => {}],
    ['is behind a notification', (phone) => phone.setAppState('inactive')],
    ['has come back', (phone) => [phone.lock(), phone.unlock()]],
])('a late gong raises no banner when the app %s', async (_when, beforehand) => {
    expect(await isWarnedOfGong(5000, beforehand)).toBe(false);
});

test('a paused run in the background raises no banner', async () => {
    const app = await watch(open('android'), SHORT, 1000);
    app.togglePause();
    app.phone.lock();
    await app.phone.wait(60_000);
    app.phone.unlock();
    app.togglePause();
    await app.phone.wait(100);
    expect([app.run().paused, app.useAudioWarning.getState()]).toEqual([false, false]);
});
