import { expect, jest, test } from '@jest/globals';

import { boot, storeWith } from '@test/phone/boot';
import { aPreset, aSession, settingsWith } from '@test/samples';

import { NEW_DRAFT } from '@/domain/preset';

const STORED = {
    presets: [aPreset()],
    sessions: [aSession()],
    settings: settingsWith({ keepAwake: false }),
    audioWarning: true,
};
const ids = (records) => records.map(({ id }) => id);

const bootLocked = (failingReads = true) =>
    boot({ store: Object.assign(storeWith(STORED), { failingReads }) });

const shown = (app) => ({
    presets: app.usePresets.getState().presets,
    sessions: app.loadSessions(),
    settings: app.useSettings.getState(),
    audioWarning: app.useAudioWarning.getState(),
});

test('the app opens on its defaults, says why, and shows the data once it can be read', async () => {
    const app = bootLocked();
    expect(shown(app)).toEqual({
        presets: [],
        sessions: [],
        settings: settingsWith(),
        audioWarning: false,
    });
    for (let second = 0; second < 10; second++) {
        await app.phone.wait(1000);
        expect(app.useNotice.getState()).toBe('readFailed');
    }
    expect(app.useSaveFailed.getState()).toBe(false);

    app.store.failingReads = false;
    await app.phone.wait(2000);
    expect(shown(app)).toEqual(STORED);
    expect(app.useNotice.getState()).toBe(null);
});

test('the timer runs, nothing is written over, and the changes join the data later', async () => {
    const app = bootLocked();
    const before = new Map(app.store.entries);
    app.savePreset({ ...NEW_DRAFT, name: 'Bag' }, 'bag');
    app.changeSettings({ gongVolume: 0.5 });
    app.startRun(aPreset());
    await app.phone.wait(31_000);
    expect(app.loadSessions()).toMatchObject([{ status: 'completed', workSecDone: 20 }]);
    expect(app.store.entries).toEqual(before);
    expect(app.useSaveFailed.getState()).toBe(true);

    app.store.failingReads = false;
    await app.phone.wait(2000);
    const { presets, sessions, settings } = shown(app);
    expect(ids(presets)).toEqual(['pads', 'bag']);
    expect(sessions).toMatchObject([aSession(), { workSecDone: 20 }]);
    expect(settings).toEqual(settingsWith({ keepAwake: false, gongVolume: 0.5 }));
    expect(['presets', 'sessions', 'settings', 'runState'].map(app.stored)).toEqual([
        presets,
        sessions,
        settings,
        null,
    ]);
    expect(app.useSaveFailed.getState()).toBe(false);
});

test('one key that cannot be read holds up no other', () => {
    const app = bootLocked(['presets']);
    app.deletePreset('pads');
    app.deleteSession('session');
    expect([ids(app.stored('presets')), app.stored('sessions')]).toEqual([['pads'], []]);
});

test('an erase waits until the keys can be listed, and the old data never shows', async () => {
    const app = bootLocked();
    app.eraseAllData();
    await app.phone.wait(100);
    expect([app.useSaveFailed.getState(), app.useNotice.getState()]).toEqual([true, null]);

    app.store.failingReads = false;
    app.vault.flush();
    expect(app.store.getAllKeys()).toEqual([]);
    expect(shown(app)).toMatchObject({ presets: [], sessions: [], audioWarning: false });
});

test('a run ends as usual when only the log cannot be read, and is kept for it', async () => {
    const app = bootLocked(['sessions']);
    app.startRun(aPreset());
    await app.phone.wait(31_000);
    expect(app.useRun.getState()).toMatchObject({ run: null, finished: { phase: 'done' } });
    expect(app.stored('runState')).toMatchObject({ phase: 'done' });
    expect(app.stored('sessions')).toEqual(STORED.sessions);
});

test('a key is tried every 2 s, however many saves have happened meanwhile', async () => {
    const app = bootLocked(['presets']);
    for (const id of ['a', 'b', 'c']) app.deleteSession(id);
    const read = jest.spyOn(app.store, 'getString');
    await app.phone.wait(5000);
    expect(read.mock.calls).toEqual([['presets'], ['presets']]);
});

test.each([
    ['missing', undefined, 'sound'],
    ['whole', [aSession()], 'sound'],
    ['cut off', '[{"id":', 'damaged'],
    ['not a list', {}, 'damaged'],
    ['holding one bad record', [aSession(), { id: 'bad' }], 'damaged'],
])('a log that is %s says so once it can be read', async (_, sessions, health) => {
    const store = Object.assign(storeWith(sessions && { sessions }), { failingReads: true });
    const app = boot({ store });
    app.loadSessions();
    expect(app.useLog.getState().health).toBe('unreadable');

    store.failingReads = false;
    await app.phone.wait(100);
    expect(app.useLog.getState().health).toBe(health);
    app.eraseAllData();
    expect(app.useLog.getState().health).toBe('sound');
});

test('a damaged log still says so when a session has replaced it before it was opened', () => {
    const app = boot({ store: storeWith({ sessions: '[{"id":' }) });
    app.logSession(aSession());
    expect([app.loadSessions(), app.useLog.getState().health]).toEqual([[aSession()], 'damaged']);
    app.deleteSession('session');
    expect(app.useLog.getState()).toMatchObject({ sessions: [], health: 'damaged' });
});
