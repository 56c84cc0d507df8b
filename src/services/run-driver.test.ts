import { describe, expect, jest, test } from '@jest/globals';

import { boot, storeWith } from '@test/phone/boot';
import { aHistory, aPreset, BUILT_INS, NOW } from '@test/samples';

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

test('a tap within 400 ms of the start, a pause, a resume or a skip is ignored', async () => {
    const app = await running(BOXING, 399);
    const tapAfter = async (ms, tap) => {
        await app.phone.wait(ms);
        tap();
        return [app.run().phase, app.run().paused];
    };
    const skip = () => app.skipPhase(app.run());

    expect(await tapAfter(0, app.togglePause)).toEqual(['prep', false]);
    expect(await tapAfter(1, app.togglePause)).toEqual(['prep', true]);
    expect(await tapAfter(399, skip)).toEqual(['prep', true]);
    expect(await tapAfter(1, app.togglePause)).toEqual(['prep', false]);
    expect(await tapAfter(400, skip)).toEqual(['work', false]);
    expect(await tapAfter(399, skip)).toEqual(['work', false]);
    expect(await tapAfter(0, app.togglePause)).toEqual(['work', false]);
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
    expect(app.useRun.getState().summaryId === null).toBe(sessions === null);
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
