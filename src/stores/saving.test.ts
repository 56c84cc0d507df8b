import { describe, expect, jest, test } from '@jest/globals';

import { boot, storeWith } from '@test/phone/boot';
import { aPreset, aSession, settingsWith } from '@test/samples';

import { NEW_DRAFT } from '@/domain/preset';

const DRAFT = { ...NEW_DRAFT, name: 'Bag' };
const ids = (records) => records.map(({ id }) => id);

describe('unreadable data', () => {
    test.each(['', '{"a":', 'null', '7', '"text"', '{"length":3,"keepAwake":"yes"}'])(
        '%j reads as the defaults, and is set aside before it is overwritten',
        (text) => {
            const keys = ['presets', 'sessions', 'settings', 'runState', 'audioWarning'];
            const app = boot({
                store: storeWith(Object.fromEntries(keys.map((key) => [key, text]))),
            });
            expect(app.usePresets.getState().presets).toEqual([]);
            expect(app.loadSessions()).toEqual([]);
            expect(app.useSettings.getState()).toEqual(settingsWith());
            expect(app.useAudioWarning.getState()).toBe(false);
            expect(app.store.getAllKeys()).toEqual(keys);

            app.savePreset(DRAFT);
            app.logSession(aSession());
            app.changeSettings({ gongVolume: 0.5 });
            app.startRun(aPreset());
            app.setAudioWarning(true);
            for (const key of keys) expect(app.store.getString(`${key}.unreadable.1`)).toBe(text);
            expect(app.stored('sessions')).toEqual([aSession()]);
        },
    );

    test('a second damaged value does not replace the first', () => {
        const app = boot({
            store: storeWith({ presets: 'second', 'presets.unreadable.1': 'first' }),
        });
        app.savePreset(DRAFT);
        expect([1, 2].map((n) => app.store.getString(`presets.unreadable.${n}`))).toEqual([
            'first',
            'second',
        ]);
    });

    test('a damaged value is not overwritten until its copy is stored, and is copied once', () => {
        const app = boot({ store: storeWith({ presets: '{' }) });
        for (const key of ['presets.unreadable.1', 'presets', 'presets']) {
            app.store.failing = [key];
            app.savePreset(DRAFT, 'a');
            expect(app.store.getString('presets')).toBe('{');
        }
        app.store.failing = false;
        app.vault.flush();
        app.deletePreset('a');
        expect(Object.fromEntries(app.store.entries)).toEqual({
            presets: '[]',
            'presets.unreadable.1': '{',
        });
    });

    test('bad records hide no good ones, and outlive every later write', () => {
        const bad = [null, 4, { id: 'b' }, aSession({ id: 'x', startedAt: 'yesterday' })];
        const app = boot({
            store: storeWith({
                sessions: [aSession({ id: 'a' }), ...bad, aSession({ id: 'b' })],
                presets: [aPreset({ id: 'bad', warningSec: 10 }), aPreset()],
            }),
        });
        expect(ids(app.loadSessions())).toEqual(['a', 'b']);
        expect(ids(app.usePresets.getState().presets)).toEqual(['pads']);

        app.deleteSession('a');
        app.editSession('b', { note: 'Kept' });
        expect(app.stored('sessions')).toEqual([...bad, aSession({ id: 'b', note: 'Kept' })]);
    });

    test('one bad setting does not reset the others', () => {
        const settings = settingsWith({ keepAwake: false, gongVolume: 1.01 });
        expect(boot({ store: storeWith({ settings }) }).useSettings.getState()).toEqual(
            settingsWith({ keepAwake: false }),
        );
    });
});

test("two tabs do not erase each other's records", () => {
    const store = storeWith();
    const [first, second] = [boot({ store }), boot({ store })];
    for (const [app, id, change] of [
        [first, 'a', { keepAwake: false }],
        [second, 'b', { gongVolume: 0 }],
    ]) {
        app.savePreset(DRAFT, id);
        app.logSession(aSession({ id }));
        app.changeSettings(change);
    }
    expect(ids(first.stored('presets'))).toEqual(['a', 'b']);
    expect(ids(first.stored('sessions'))).toEqual(['a', 'b']);
    expect(first.stored('settings')).toEqual(settingsWith({ keepAwake: false, gongVolume: 0 }));
});

test('a session logged twice keeps the fuller account and the edits', () => {
    const app = boot();
    app.logSession(aSession({ workSecDone: 60 }));
    app.editSession('session', { note: 'Sharp', category: 'conditioning' });
    app.logSession(aSession());
    app.logSession(aSession({ workSecDone: 5 }));
    expect(app.stored('sessions')).toEqual([aSession({ note: 'Sharp', category: 'conditioning' })]);
});

test('editing a preset keeps its id, its place and when it was created', () => {
    const app = boot({ store: storeWith({ presets: [aPreset(), aPreset({ id: 'next' })] }) });
    app.savePreset(DRAFT, 'pads');
    expect(app.stored('presets')).toMatchObject([
        { ...DRAFT, id: 'pads', createdAt: aPreset().createdAt },
        { id: 'next' },
    ]);
});

test('Move to top changes the order on screen and in the store, and loses no bad record', () => {
    const app = boot({ store: storeWith({ presets: [aPreset(), null, aPreset({ id: 'bag' })] }) });
    app.movePresetToTop('bag');
    expect(ids(app.usePresets.getState().presets)).toEqual(['bag', 'pads']);
    expect(app.stored('presets')).toEqual([aPreset({ id: 'bag' }), aPreset(), null]);
});

test('an edit of a session that has gone does not bring it back', () => {
    const app = boot();
    app.logSession(aSession());
    app.deleteSession('session');
    app.editSession('session', { note: 'Late' });
    expect(app.stored('sessions')).toEqual([]);
});

test("the banner's flag is written only when it changes, and has no key when it is down", () => {
    const app = boot();
    app.store.failing = true;
    app.setAudioWarning(false);
    expect(app.useSaveFailed.getState()).toBe(false);

    app.store.failing = false;
    app.setAudioWarning(true);
    expect(app.stored('audioWarning')).toBe(true);
    app.setAudioWarning(false);
    expect(app.store.getAllKeys()).toEqual([]);
});

test('erasing also forgets the banner, the offer to resume and the last session', () => {
    const first = boot({
        store: storeWith({ audioWarning: true }),
    });
    first.startRun(aPreset());
    const app = boot({ store: first.store });
    app.logSession(aSession());
    expect(app.loadSessions()).toHaveLength(1);
    app.useRun.setState({ finished: { sessionId: 'session' } });
    app.eraseAllData();
    expect(app.useAudioWarning.getState()).toBe(false);
    expect(app.useRun.getState()).toMatchObject({ interrupted: null, finished: null });
    expect(app.loadSessions()).toEqual([]);
});

describe('when writes fail', () => {
    const failing = (values) => {
        const app = boot({ store: storeWith(values) });
        app.store.failing = true;
        app.savePreset(DRAFT, 'a');
        app.logSession(aSession());
        app.editSession('session', { note: 'Kept' });
        return app;
    };

    test('the data stays in memory, and the next success stores all of it once', () => {
        const app = failing();
        expect(app.useSaveFailed.getState()).toBe(true);
        expect(app.loadSessions()).toEqual([aSession({ note: 'Kept' })]);

        app.store.failing = false;
        app.changeSettings({ duckOthers: false });
        app.vault.flush();
        expect(app.useSaveFailed.getState()).toBe(false);
        expect(ids(app.stored('presets'))).toEqual(['a']);
        expect(app.stored('sessions')).toEqual([aSession({ note: 'Kept' })]);
    });

    test('deleting a session makes room in a store that is full', () => {
        const app = boot({ store: storeWith({ sessions: [aSession({ id: 'old' })] }) });
        const set = app.store.set.bind(app.store);
        app.store.set = (key, text) => {
            if (JSON.parse(text).length > 1) throw new Error('Full');
            set(key, text);
        };
        app.logSession(aSession());
        app.deleteSession('old');
        expect(ids(app.stored('sessions'))).toEqual(['session']);
    });

    test('a run that did not fit does not hold up the deletion that makes room for it', async () => {
        const old = ['a', 'b', 'c', 'd'].map((id) => aSession({ id }));
        const app = boot({ store: storeWith({ sessions: old }) });
        const size = (entries) => [...entries.values()].join('').length;
        const room = size(app.store.entries);
        app.store.set = (key, text) => {
            if (size(new Map(app.store.entries).set(key, text)) > room) throw new Error('Full');
            app.store.entries.set(key, text);
        };
        app.startRun(aPreset());
        await app.phone.wait(31_000);
        expect(app.useSaveFailed.getState()).toBe(true);

        for (const { id } of old) app.deleteSession(id);
        app.vault.flush();
        expect(app.useSaveFailed.getState()).toBe(false);
        expect(app.stored('sessions')).toMatchObject([{ presetName: 'Pads' }]);
    });

    test('what is saved while an erase waits is kept, and what was erased stays gone', () => {
        const app = boot({ store: storeWith({ audioWarning: true, presets: [aPreset()] }) });
        app.store.failing = ['audioWarning'];
        app.eraseAllData();
        app.savePreset(DRAFT, 'new');
        expect(app.vault.read(jest.requireActual('@/storage/slots').presetsSlot)).toMatchObject([
            { id: 'new' },
        ]);

        app.store.failing = false;
        app.vault.flush();
        expect(app.store.getAllKeys()).toEqual(['presets']);
        expect(ids(app.stored('presets'))).toEqual(['new']);
    });

    test.each([false, true])(
        'erasing clears keys, memory and retries (itself failing: %s)',
        (fails) => {
            const app = failing({
                sessions: [aSession({ id: 'old' })],
                'presets.unreadable.1': '?',
            });
            app.changeSettings({ keepAwake: false });
            app.store.failing = fails;
            app.eraseAllData();
            expect(app.useSaveFailed.getState()).toBe(fails);

            app.store.failing = false;
            app.vault.flush();
            expect(app.store.getAllKeys()).toEqual([]);
            expect([app.loadSessions(), app.usePresets.getState().presets]).toEqual([[], []]);
            expect(app.useSettings.getState()).toEqual(settingsWith());
        },
    );
});
