import { describe, expect, jest, test } from '@jest/globals';

import { boot, PHONES, storeWith } from '@test/phone/boot';
import { aHistory, aPreset, BUILT_INS, NOW, settingsWith } from '@test/samples';

import { remainingMs } from '@/domain/run';

const BOXING = aPreset(BUILT_INS.boxing);

const running = async (preset, ms, store) => {
    const app = boot({ store });
    app.startRun(preset);
    await app.phone.wait(ms);
    return app;
};

test('starting twice starts once', async () => {
    const app = await running(BOXING, 1000);
    const { sessionId } = app.run();
    app.startRun(aPreset());
    expect(app.run()).toMatchObject({ sessionId, preset: { rounds: 12 } });
});

test('nothing starts while an interrupted run waits for its answer', async () => {
    const { store, run } = await running(BOXING, 20_000);
    const app = boot({ store });
    app.startRun(aPreset());
    expect(app.run()).toBe(null);
    expect(app.stored('runState').sessionId).toBe(run().sessionId);

    app.resumeInterruptedRun();
    expect(app.useRun.getState()).toMatchObject({ run: { phase: 'work' }, interrupted: null });
});

test('with no run, no command does anything', () => {
    const app = boot();
    for (const act of [app.resumeInterruptedRun, app.togglePause, app.endRun, app.tick]) act();
    expect([app.run(), app.store.entries.size]).toEqual([null, 0]);
});

test('a new run closes the last one’s Summary', async () => {
    const app = await running(aPreset(), 2000);
    app.endRun();
    app.startRun(BOXING);
    expect(app.useRun.getState().finished).toBe(null);
});

test('touches are ignored after each command and at the end, and not after a tick or a gong', async () => {
    const app = boot();
    const ignoresTouches = () => app.isStray({ x: 0, y: 0, control: 'pause' });
    const commands = [
        () => app.startRun(aPreset({ prepSec: 5 })),
        app.togglePause,
        app.togglePause,
        () => app.skipPhase(app.run()),
        app.undoSkip,
    ];
    for (const command of commands) {
        expect(ignoresTouches()).toBe(false);
        command();
        expect(ignoresTouches()).toBe(true);
        await app.phone.wait(500);
    }
    while (app.run()) {
        expect(ignoresTouches()).toBe(false);
        await app.phone.wait(100);
    }
    expect(ignoresTouches()).toBe(true);
});

test('one timer drives a run, and none is left after it', async () => {
    const app = await running(aPreset(), 5000);
    expect(app.phone.waitingTimers).toBe(1);
    app.endRun();
    // The one that is left watches the double gong.
    expect(app.phone.waitingTimers).toBe(1);
    await app.phone.wait(4000);
    expect(app.phone.waitingTimers).toBe(0);
});

test('a paused run is left alone, except to withdraw Undo', async () => {
    const app = await running(BOXING, 15_000);
    app.skipPhase(app.run());
    app.togglePause();
    await app.phone.wait(9900);
    expect(app.useRun.getState().unskipped).not.toBe(null);
    await app.phone.wait(200);
    expect([app.useRun.getState().unskipped, app.phone.waitingTimers]).toEqual([null, 0]);

    const paused = app.run();
    app.tick();
    expect(app.run()).toBe(paused);
});

test('a pulse that the device refuses is not left as an unhandled rejection', async () => {
    const refusal = Promise.reject(new Error('No vibration'));
    const handled = jest.spyOn(refusal, 'catch');
    const haptics = { ImpactFeedbackStyle: {}, impactAsync: () => refusal };
    const app = boot({ replacing: { 'expo-haptics': haptics } });
    app.startRun(BOXING);
    app.skipPhase(app.run());
    await expect(handled.mock.results[0].value).resolves.toBe(undefined);
});

test('a clock set back neither adds time nor locks the controls', async () => {
    const app = await running(BOXING, 20_000);
    app.tick();
    app.phone.clockOffset = -3_600_000;
    app.tick();
    await app.phone.wait(5000);
    app.togglePause();
    expect(app.run()).toMatchObject({ paused: true, remainingMsWhenPaused: 165_000 });
});

test.each([
    [999, null, 'nothingLogged'],
    [1000, [{ workSecDone: 1, status: 'ended_early' }], null],
])('ending after %i ms of work', async (ms, sessions, notice) => {
    const app = await running(aPreset(), ms);
    app.endRun();
    expect({ sessions: app.stored('sessions') }).toMatchObject({ sessions });
    expect(app.useNotice.getState()).toBe(notice);
    expect(app.useRun.getState().finished).toMatchObject({ phase: 'done' });
    expect(app.stored('runState')).toBe(null);
});

test('launching and starting a run do not read the log, and launching writes nothing', async () => {
    const store = storeWith({ sessions: aHistory(5), presets: '{', settings: '?', runState: '[' });
    const [reads, writes] = [jest.spyOn(store, 'getString'), jest.spyOn(store, 'beforeWrite')];
    const app = boot({ store });
    expect(writes).not.toHaveBeenCalled();
    app.startRun(BOXING);
    await app.phone.wait(30_000);
    expect(reads.mock.calls.flat()).toContain('presets');
    expect(reads.mock.calls.flat()).not.toContain('sessions');
});

describe('the run is saved', () => {
    test('at the start, on each phase change, and every 5 s', async () => {
        const app = boot();
        const writes = jest.spyOn(app.store, 'set');
        app.startRun(aPreset({ prepSec: 2, workSec: 12 }));
        await app.phone.wait(15_000);
        const seconds = writes.mock.calls.map(
            ([, text]) => (JSON.parse(text).savedAt - NOW) / 1000,
        );
        expect(seconds.map(Math.round)).toEqual([0, 2, 7, 12, 14]);
    });

    test('every 5 s after the clock was set back too', async () => {
        const app = await running(BOXING, 20_000);
        app.phone.clockOffset = -3_600_000;
        await app.phone.wait(6000);
        expect(Date.now() - app.stored('runState').savedAt).toBeLessThan(5200);
        expect(app.stored('runState').savedAt).toBeLessThanOrEqual(Date.now());
    });

    test('on pause, on resume and on going to the background', async () => {
        const app = await running(BOXING, 1000);
        for (const act of [app.togglePause, app.togglePause, () => app.phone.lock()]) {
            act();
            expect(app.stored('runState')).toEqual({ ...app.run(), savedAt: app.phone.now });
            await app.phone.wait(700);
        }
    });
});

test('the timer never stops for a store that fails', async () => {
    const store = storeWith();
    store.failing = true;
    const app = await running(BOXING, 200_000, store);
    app.tick();
    expect([app.run().phase, remainingMs(app.run())]).toEqual(['rest', 50_000]);
    expect(app.useSaveFailed.getState()).toBe(true);
});

describe.each(['ios', 'android'])('on a double of %s', (os) => {
    const open = (settings) =>
        boot({ phone: new PHONES[os](), store: storeWith({ settings: settingsWith(settings) }) });

    test('acceptance 12: the screen is held through a pause, and let go at the end', async () => {
        const app = open();
        app.startRun(BOXING);
        app.togglePause();
        await app.phone.wait(1000);
        expect(app.phone.holdsScreen).toBe(true);
        app.endRun();
        await app.phone.wait(1000);
        expect(app.phone.holdsScreen).toBe(false);
    });

    test('with keep-awake off the screen is never held', async () => {
        const app = open({ keepAwake: false });
        app.startRun(BOXING);
        await app.phone.wait(1000);
        expect(app.phone.holdsScreen).toBe(false);
    });

    test('each change of phase, and the end hold, gives one pulse', async () => {
        const app = open();
        app.startRun(aPreset(BUILT_INS.tabata));
        await app.phone.wait(45_000);
        expect(app.phone.pulses).toBe(3);
        app.endRun();
        expect(app.phone.pulses).toBe(4);
    });
});
