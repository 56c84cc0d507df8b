import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { boot, storeWith } from '@test/phone/boot';
import { IPhone } from '@test/phone/iphone';
import { aPreset, aSession, NOW, settingsWith } from '@test/samples';

import { NEW_DRAFT, PLAIN_FIELDS } from '@/domain/preset';

const bootAt = (now, store) => boot({ store, phone: Object.assign(new IPhone(), { now }) });

const FIXTURES = readdirSync('test/fixtures').filter((name) => name.startsWith('format-'));

describe.each(FIXTURES)('%s, as the app wrote it', (name) => {
    const stored = JSON.parse(readFileSync(`test/fixtures/${name}`, 'utf8'));
    const [presets, sessions, settings, { edit, ...run }] = [
        'presets',
        'sessions',
        'settings',
        'runState',
    ].map((key) => JSON.parse(stored[key]));
    const withDefaults = (preset) => ({ ...PLAIN_FIELDS, ...preset });
    const open = () => bootAt(run.savedAt + 60_000, storeWith(stored));

    test('opens whole, and opening it changes nothing', () => {
        const app = open();
        expect([presets.length, sessions.length]).toEqual([2, 2]);
        expect(app.usePresets.getState().presets).toEqual(presets.map(withDefaults));
        expect(app.loadSessions()).toEqual(sessions);
        expect(app.useSettings.getState()).toEqual(settingsWith(settings));
        expect(app.useRun.getState().interrupted).toMatchObject({
            ...run,
            preset: withDefaults(run.preset),
        });
        if (edit) expect(sessions.at(-1)).toMatchObject(edit);
        expect(app.useAudioWarning.getState()).toBe(true);
        expect(Object.fromEntries(app.store.entries)).toEqual(stored);
    });

    test('can be rewritten under every key with nothing set aside', async () => {
        const app = open();
        app.acceptInterruptedRun();
        await app.phone.wait(2000);
        app.endRun();
        app.changeSettings({ keepAwake: false });
        app.movePresetToTop(presets[1].id);

        expect(app.store.getAllKeys().sort()).toEqual([
            'audioWarning',
            'presets',
            'sessions',
            'settings',
        ]);
        expect(app.stored('presets')).toEqual([presets[1], presets[0]]);
        expect(app.stored('settings')).toMatchObject({ ...settings, keepAwake: false });
        expect(app.stored('sessions')).toMatchObject([
            ...sessions.filter(({ id }) => id !== run.sessionId),
            { id: run.sessionId, ...edit, workSecDone: Math.floor(run.workMs / 1000) + 2 },
        ]);
    });
});

describe('fields that this version does not know', () => {
    const later = { addedLater: { kept: [true] } };

    test('outlive an edit of a session, a preset and the settings', () => {
        const app = boot({
            store: storeWith({
                sessions: [aSession({ ...later, workSecDone: 1 })],
                presets: [aPreset(later)],
                settings: settingsWith(later),
            }),
        });
        app.editSession('session', { note: 'Sharp' });
        app.logSession(aSession());
        app.savePreset({ ...NEW_DRAFT, name: 'Bag' }, 'pads');
        app.changeSettings({ keepAwake: false });
        expect(app.stored('sessions')).toEqual([aSession({ ...later, note: 'Sharp' })]);
        expect(app.stored('presets')).toMatchObject([{ ...later, name: 'Bag' }]);
        expect(app.stored('settings')).toEqual(settingsWith({ ...later, keepAwake: false }));
    });

    test('outlive a rewrite of damaged settings', () => {
        const app = boot({
            store: storeWith({ settings: settingsWith({ ...later, gongVolume: 'loud' }) }),
        });
        app.changeSettings({ keepAwake: false });
        expect(app.stored('settings')).toEqual(settingsWith({ ...later, keepAwake: false }));
    });

    test('outlive the saves of a resumed run', async () => {
        const first = boot();
        first.startRun(aPreset());
        const run = first.stored('runState');
        const runState = { ...run, ...later, preset: { ...run.preset, ...later } };

        const app = bootAt(NOW + 1000, storeWith({ runState }));
        app.acceptInterruptedRun();
        await app.phone.wait(11_000);
        expect(app.stored('runState')).toMatchObject({ ...later, phase: 'rest', preset: later });
    });
});
