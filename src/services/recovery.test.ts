import { describe, expect, jest, test } from '@jest/globals';

import { boot, storeWith } from '@test/phone/boot';
import { IPhone } from '@test/phone/iphone';
import { aPreset, aSession, BUILT_INS, NOW, TABATA_IN_SETS } from '@test/samples';

import { NEW_DRAFT } from '@/domain/preset';
import { placeOf, remainingMs, unsavedDraftOf } from '@/domain/run';

const HALF_HOUR = 1_800_000;
const iso = (ms) => new Date(NOW + ms).toISOString();

const relaunch = (store, ms) =>
    boot({ store, phone: Object.assign(new IPhone(), { now: NOW + ms }) });

const spyOnGuard = () => jest.spyOn(jest.requireActual('./touch-guard'), 'ignoreTouchesBriefly');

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
    app.acceptInterruptedRun();
    expect(app.run()).toMatchObject({ phase: 'work', round: 1, paused, workMs: 60_000 });
    expect(remainingMs(app.run())).toBe(120_000);
    await app.phone.wait(100);
    expect(app.phone.holdsScreen).toBe(true);
    expect(app.phone.heard.map(({ name }) => name)).toEqual(paused ? [] : ['tick']);
});

test('a run in a break that is longer than its rests is offered', async () => {
    const first = boot();
    first.startRun(aPreset(TABATA_IN_SETS));
    await first.phone.wait(245_000);
    first.checkpoint();
    const { interrupted } = relaunch(first.store, 300_000).useRun.getState();
    expect([placeOf(interrupted).stage, remainingMs(interrupted)]).toEqual(['break', 55_000]);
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
    { phase: 'prep', round: 2, phaseEndsAt: NOW + 75_000 },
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
            app.acceptInterruptedRun();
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

describe('the toast', () => {
    const killedInGetReady = () => {
        const app = boot();
        app.startRun(aPreset(BUILT_INS.boxing));
        return app.store;
    };

    test.each([
        ['loggedEarly', killedMidRound, 1],
        ['nothingLogged', killedInGetReady, 0],
    ])('reads %s for a declined run and for a stale one', async (notice, killed, entries) => {
        const declining = relaunch(await killed(), 80_000);
        expect(declining.useNotice.getState()).toBe(null);
        declining.declineInterruptedRun();
        const stale = relaunch(await killed(), 2 * HALF_HOUR);
        for (const app of [declining, stale]) {
            expect(app.useNotice.getState()).toBe(notice);
            expect(app.loadSessions()).toHaveLength(entries);
            expect([app.stored('runState'), app.useRun.getState().interrupted]).toEqual([
                null,
                null,
            ]);
        }
    });

    test('lasts 4 s from its latest showing, through any save', async () => {
        const app = boot();
        app.showNotice('nothingLogged');
        await app.phone.wait(3000);
        app.showNotice('nothingLogged');
        app.changeSettings({ keepAwake: false });
        await app.phone.wait(3900);
        expect(app.useNotice.getState()).toBe('nothingLogged');
        await app.phone.wait(200);
        expect(app.useNotice.getState()).toBe(null);
    });
});

describe('an offer that is left open', () => {
    test('goes stale by itself, and a touch that was aimed at it does nothing', async () => {
        const app = relaunch(await killedMidRound(), 190_000 + HALF_HOUR - 5000);
        const guard = spyOnGuard();
        await app.phone.wait(4900);
        expect(app.useRun.getState().interrupted).not.toBe(null);
        await app.phone.wait(200);
        expect(app.useRun.getState().interrupted).toBe(null);
        expect(app.useNotice.getState()).toBe('loggedEarly');
        expect(app.stored('sessions')).toMatchObject([{ endedAt: iso(70_000) }]);
        expect(guard).toHaveBeenCalledTimes(1);
    });

    test('cannot be accepted after six days in which no timer ran', async () => {
        const app = relaunch(await killedMidRound(), 80_000);
        app.phone.clockOffset += 6 * 86_400_000;
        app.acceptInterruptedRun();
        expect(app.run()).toBe(null);
        expect(app.stored('sessions')).toMatchObject([{ workSecDone: 60 }]);
    });
});

test.each(['acceptInterruptedRun', 'declineInterruptedRun'])(
    'a run of an unsaved draft is offered, and after %s logged with no preset id',
    async (answer) => {
        const first = boot();
        first.startDraft({ ...NEW_DRAFT, name: '3 × 3:00' });
        await first.phone.wait(20_000);
        first.checkpoint();

        const app = relaunch(first.store, 60_000);
        app[answer]();
        app.endRun();
        expect(app.stored('sessions')).toMatchObject([
            { presetId: null, presetName: '3 × 3:00', workSecDone: 10 },
        ]);
        expect(app.store.getAllKeys()).toEqual(['sessions']);
    },
);

test.each([
    ['resumed', 5000, (app) => [app.acceptInterruptedRun(), app.endRun()]],
    ['declined', 5000, (app) => app.declineInterruptedRun()],
    ['stale', 2 * HALF_HOUR, () => {}],
])('a draft can be had back from its run when that is killed and %s', (_how, awayMs, answer) => {
    const first = boot();
    const draft = { ...NEW_DRAFT, workSec: 20, name: ' ' };
    first.startDraft({ ...draft, name: '3 × 0:20' }, { editedId: 'pads', typedName: ' ' });
    const app = relaunch(first.store, awayMs);
    answer(app);
    expect(unsavedDraftOf(app.useRun.getState().finished)).toEqual({ draft, editedId: 'pads' });

    app.startRun(aPreset());
    expect(unsavedDraftOf(app.run())).toBe(null);
});

test('a draft can be had back when it is killed before its added round, and declined', async () => {
    const first = boot();
    const draft = { ...NEW_DRAFT, name: 'Bag', rounds: 1, workSec: 5, warningSec: 0, prepSec: 0 };
    first.startDraft(draft);
    await first.phone.wait(6000);
    first.addRound();
    const logged = first.stored('sessions');

    const app = relaunch(first.store, 10_000);
    app.declineInterruptedRun();
    const { finished } = app.useRun.getState();
    expect(finished && unsavedDraftOf(finished)).toEqual({ draft, editedId: null });
    expect([app.stored('sessions'), app.useNotice.getState()]).toEqual([logged, null]);
});

test('a run that could not be cleared after it was logged is dropped without a word', async () => {
    const first = boot();
    first.startRun(aPreset());
    await first.phone.wait(7000);
    first.store.failing = ['runState'];
    await first.phone.wait(25_000);
    first.editSession(first.loadSessions()[0].id, { note: 'Sharp' });
    const logged = first.stored('sessions');
    expect([logged.length, first.stored('runState').phase]).toEqual([1, 'work']);

    const app = relaunch(Object.assign(first.store, { failing: false }), 40_000);
    expect([app.useRun.getState().interrupted, app.useNotice.getState()]).toEqual([null, null]);
    expect([app.stored('sessions'), app.stored('runState')]).toEqual([logged, null]);
});

test.each(['acceptInterruptedRun', 'declineInterruptedRun'])(
    'a run that another tab has discarded does not come back by %s',
    async (answer) => {
        const app = relaunch(await killedMidRound(), 80_000);
        app.store.delete('runState');
        app[answer]();
        expect(app.useRun.getState()).toMatchObject({ run: null, interrupted: null });
        expect([app.store.getAllKeys(), app.useNotice.getState()]).toEqual([[], null]);
    },
);

describe('while the log cannot be written', () => {
    /** Tabata is finished, and HIIT has run for 106 s. */
    const twoRuns = async () => {
        const app = boot();
        app.store.failing = ['sessions'];
        app.startRun(aPreset({ ...BUILT_INS.tabata, name: 'Tabata' }));
        await app.phone.wait(241_000);
        app.startRun(aPreset({ ...BUILT_INS.hiit, name: 'HIIT' }));
        await app.phone.wait(106_000);
        app.store.failing = false;
        return app;
    };
    const TABATA = { presetName: 'Tabata', status: 'completed', workSecDone: 160 };

    test('a later run is saved too, and both outlive a kill', async () => {
        const app = relaunch((await twoRuns()).store, 400_000);
        expect(app.stored('sessions')).toMatchObject([TABATA]);
        expect(app.useNotice.getState()).toBe(null);
        app.declineInterruptedRun();
        expect(app.stored('sessions')).toMatchObject([
            TABATA,
            { presetName: 'HIIT', workSecDone: 75 },
        ]);
        expect(app.stored('runState')).toBe(null);
    });

    test('a note and a category outlive a kill with their session', async () => {
        const app = await twoRuns();
        app.store.failing = ['sessions'];
        const [{ id }] = app.loadSessions();
        app.editSession(id, { note: 'Sharp' });
        app.editSession(id, { category: 'conditioning' });
        app.store.failing = false;
        expect(relaunch(app.store, 400_000).stored('sessions')).toMatchObject([
            { ...TABATA, note: 'Sharp', category: 'conditioning' },
        ]);
    });

    test('the earlier run leaves `runState` once it is logged, and the live one stays', async () => {
        const app = await twoRuns();
        app.vault.flush();
        expect(app.stored('sessions')).toMatchObject([TABATA]);
        expect(app.stored('runState')).toMatchObject({ preset: { name: 'HIIT' } });
        expect(app.stored('runState')).not.toHaveProperty('earlierRuns');
    });

    test('damage to the later run does not lose the earlier one', async () => {
        const runState = { ...(await twoRuns()).stored('runState'), round: 0 };
        const app = relaunch(storeWith({ runState }), 400_000);
        expect(app.stored('sessions')).toMatchObject([TABATA]);
        expect(app.stored('runState.unreadable.1')).toEqual(runState);
    });

    test('a session that is discarded does not come back after a kill', async () => {
        const app = await twoRuns();
        app.store.failing = ['sessions'];
        app.deleteSession(app.loadSessions()[0].id);
        app.store.failing = false;
        expect(relaunch(app.store, 400_000).loadSessions()).toEqual([]);
    });
});

describe('a saved run that cannot be read at launch', () => {
    const launchLocked = async () =>
        relaunch(Object.assign(await killedMidRound(), { failingReads: ['runState'] }), 80_000);

    test('is offered once it can be, and ignores a touch that was on its way', async () => {
        const app = await launchLocked();
        const guard = spyOnGuard();
        await app.phone.wait(3000);
        expect(app.useRun.getState().interrupted).toBe(null);
        app.store.failingReads = false;
        await app.phone.wait(2000);
        expect(app.useRun.getState().interrupted).toMatchObject({ workMs: 60_000 });
        expect(guard).toHaveBeenCalledTimes(1);
    });

    test('is logged if another run has begun by then, which goes on', async () => {
        const app = await launchLocked();
        app.startRun(aPreset({ name: 'Next' }));
        await app.phone.wait(3000);
        const guard = spyOnGuard();
        app.store.failingReads = false;
        await app.phone.wait(2000);
        expect(app.stored('sessions')).toMatchObject([{ workSecDone: 60 }]);
        expect(app.stored('runState')).toMatchObject({ phase: 'work', preset: { name: 'Next' } });
        expect(guard).not.toHaveBeenCalled();
        expect(app.useRun.getState().interrupted).toBe(null);
    });
});

test('of two runs that could be resumed, the newer is offered and the older logged', async () => {
    const newer = JSON.parse((await killedMidRound()).getString('runState'));
    const runState = { ...newer, earlierRuns: [{ ...newer, sessionId: 'older' }] };
    const app = relaunch(storeWith({ runState }), 80_000);
    expect(app.useRun.getState().interrupted).toEqual(newer);
    expect(app.stored('sessions')).toMatchObject([{ id: 'older' }]);
});

test('a declined run is not offered again, even if the log could not be written', async () => {
    const first = relaunch(
        Object.assign(await killedMidRound(), { failing: ['sessions'] }),
        80_000,
    );
    first.declineInterruptedRun();
    const app = relaunch(Object.assign(first.store, { failing: false }), 90_000);
    expect(app.useRun.getState().interrupted).toBe(null);
    expect(app.stored('sessions')).toMatchObject([{ status: 'ended_early' }]);
});

test('with no offer open, no timer is left running', async () => {
    const app = boot();
    await app.phone.wait(1000);
    const timers = jest.spyOn(globalThis, 'setTimeout');
    await app.phone.wait(5000);
    expect(timers).not.toHaveBeenCalled();
    timers.mockRestore();
});
