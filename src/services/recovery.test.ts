import { describe, expect, test } from '@jest/globals';

import { boot, storeWith } from '@test/phone/boot';
import { IPhone } from '@test/phone/iphone';
import { aPreset, aSession, BUILT_INS, NOW } from '@test/samples';

import { remainingMs } from '@/domain/run';

const HALF_HOUR = 1_800_000;
const iso = (ms) => new Date(NOW + ms).toISOString();

const relaunch = (store, ms) =>
    boot({ store, phone: Object.assign(new IPhone(), { now: NOW + ms }) });

/** Boxing, last saved 70 s after the tap: 60 s into round 1, whose deadline is at 190 s. */
const killedMidRound = async ({ paused = false } = {}) => {
    const app = boot();
    app.startRun(aPreset(BUILT_INS.boxing));
    await app.phone.wait(70_000);
    if (paused) app.togglePause();
    else app.checkpoint();
    return app.store;
};

test.each([false, true])('resuming carries on from the last save (paused: %s)', async (paused) => {
    const app = relaunch(await killedMidRound({ paused }), 600_000);
    app.resumeInterruptedRun();
    expect(app.run()).toMatchObject({ phase: 'work', round: 1, paused, workMs: 60_000 });
    expect(remainingMs(app.run())).toBe(120_000);
    await app.phone.wait(100);
    expect(app.phone).toMatchObject({ holdsScreen: true, heard: [] });
});

test('a declined run is logged as ended early, at its last save', async () => {
    const app = relaunch(await killedMidRound(), 600_000);
    app.declineInterruptedRun();
    expect(app.stored('sessions')).toMatchObject([
        { status: 'ended_early', workSecDone: 60, startedAt: iso(0), endedAt: iso(70_000) },
    ]);
    expect(app.stored('runState')).toBe(null);
});

test.each([
    [false, 190_000 + HALF_HOUR - 1, true],
    [false, 190_000 + HALF_HOUR, false],
    [true, 70_000 + HALF_HOUR - 1, true],
    [true, 70_000 + HALF_HOUR, false],
])('paused: %s, opened at %i ms, offered: %s', async (paused, ms, offered) => {
    const app = relaunch(await killedMidRound({ paused }), ms);
    expect(app.useRun.getState().interrupted !== null).toBe(offered);
    expect(app.loadSessions()).toMatchObject(offered ? [] : [{ endedAt: iso(70_000) }]);
});

test.each([
    { phaseEndsAt: null },
    { round: 13 },
    { phase: 'rest', round: 12 },
    { phaseEndsAt: NOW + 10 ** 9 },
    { phase: 'done' },
    { preset: {} },
])('a saved run that cannot have happened (%j) is not offered', async (damage) => {
    const run = JSON.parse((await killedMidRound()).getString('runState'));
    const app = relaunch(storeWith({ runState: { ...run, ...damage } }), 80_000);
    expect(app.useRun.getState().interrupted).toBe(null);
    expect(app.loadSessions()).toEqual([]);
});

describe('at every write of a session', () => {
    const PRESET = aPreset({ prepSec: 3, rounds: 2, workSec: 12, restSec: 4 });
    const OLD = aSession({ id: 'old' });
    const workMsBy = (ms) =>
        Math.min(12_000, Math.max(0, ms - 3000)) + Math.min(12_000, Math.max(0, ms - 19_000));

    /** Runs the session, and tells `onWrite` the number of each write just before it is made. */
    const runSession = async (onWrite) => {
        const store = storeWith({ sessions: [OLD] });
        const app = boot({ store });
        let writes = 0;
        store.beforeWrite = () => onWrite(writes++, app);
        app.startRun(PRESET);
        await app.phone.wait(32_000);
        return app;
    };

    const expectLoggedOnce = ({ ms, entries }, answer) => {
        const app = relaunch(storeWith(entries), ms + 1000);
        if (answer === 'resume') {
            app.resumeInterruptedRun();
            app.endRun();
        } else app.declineInterruptedRun();

        const [old, ...logged] = relaunch(app.store, ms + 2000).loadSessions();
        expect(old).toEqual(OLD);
        expect(logged.length).toBeLessThanOrEqual(1);
        expect(app.stored('runState')).toBe(null);
        return workMsBy(ms) - (logged[0]?.workSecDone ?? 0) * 1000;
    };

    const snapshot = ({ phone, store }) => ({
        ms: phone.now - NOW,
        entries: Object.fromEntries(store.entries),
    });

    test.each(['resume', 'decline'])(
        'a kill loses at most the seconds since the last save (%s)',
        async (answer) => {
            const kills = [];
            kills.push(snapshot(await runSession((_, app) => kills.push(snapshot(app)))));
            expect(kills).toHaveLength(12);

            const lostMs = kills.map((kill) => expectLoggedOnce(kill, answer));
            expect(Math.min(...lostMs)).toBeGreaterThanOrEqual(0);
            // The save comes on the first refresh after 5 s, and the log rounds down to a second.
            expect(Math.max(...lostMs)).toBeLessThan(6200);
            // Once the finished run is stored, nothing at all is lost.
            expect(lostMs.slice(-3)).toEqual([0, 0, 0]);
        },
    );

    test.each([...Array(11).keys()])('failing write %i alone loses nothing', async (failing) => {
        const app = await runSession((write) => {
            if (write === failing) throw new Error('Full');
        });
        app.vault.flush();
        expect(app.useSaveFailed.getState()).toBe(false);
        expect(app.stored('sessions')).toMatchObject([
            OLD,
            { status: 'completed', workSecDone: 24 },
        ]);
        expect(app.stored('runState')).toBe(null);
    });

    test.each([...Array(11).keys()])('failing every write from %i on', async (failing) => {
        let lastSaveMs = 0;
        const app = await runSession((write, { phone }) => {
            if (write >= failing) throw new Error('Full');
            lastSaveMs = phone.now - NOW;
        });
        expect(app.useSaveFailed.getState()).toBe(true);
        expect(app.loadSessions()).toMatchObject([OLD, { workSecDone: 24 }]);
        const afterKill = snapshot(app);

        app.store.beforeWrite = () => {};
        app.vault.flush();
        expect(app.stored('sessions')).toMatchObject([OLD, { workSecDone: 24 }]);
        expect(expectLoggedOnce(afterKill, 'decline')).toBeLessThan(
            24_000 - workMsBy(lastSaveMs) + 1000,
        );
    });
});
