import { readFileSync } from 'node:fs';

import { describe, expect, jest, test } from '@jest/globals';
import * as fc from 'fast-check';

import { presets as anyTiming } from '@test/arbitraries';
import { boot, storeWith } from '@test/phone/boot';
import { PhoneFiles } from '@test/phone/files';
import { aHistory, aPreset, aSession, settingsWith } from '@test/samples';

import { NEW_DRAFT } from '@/domain/preset';
import { FORMAT } from '@/storage/backup';
import { makeSpreadsheet } from '@/storage/spreadsheet';

const STORED = {
    presets: [aPreset()],
    sessions: [aSession()],
    settings: settingsWith({ keepAwake: false }),
};
const ids = (records) => records.map(({ id }) => id);
const fileOf = (fields) =>
    Buffer.from(JSON.stringify({ app: 'round-timer', format: FORMAT, ...STORED, ...fields }));

const open = (stored, store = storeWith(stored)) => {
    const files = new PhoneFiles();
    const app = boot({ store, replacing: files.modules });
    const errands = jest.requireActual('./backup');
    const pick = (file) => {
        files.picked = file;
        return errands.restoreBackup();
    };
    return {
        ...app,
        ...errands,
        files,
        pick,
        restore: async (file) => (await pick(file)).onAccept?.(),
        text: () => Object.fromEntries(store.entries),
        shown: () => ({
            presets: app.usePresets.getState().presets,
            sessions: app.loadSessions(),
            settings: app.useSettings.getState(),
        }),
    };
};

test('backup, erase and restore gives equal data, and a restore only ever adds', async () => {
    const id = fc.constantFrom(...'abcdefgh');
    const addedLater = fc.array(fc.string(), { maxLength: 1 });
    const listOf = (record) => fc.uniqueArray(record, { selector: (one) => one.id, maxLength: 5 });
    const note = fc.string({ unit: 'binary', maxLength: 20 });
    const device = fc.record({
        presets: listOf(
            fc.tuple(anyTiming, fc.record({ id, addedLater })).map(([a, b]) => ({ ...a, ...b })),
        ),
        sessions: listOf(fc.record({ id, note, workSecDone: fc.nat(), addedLater }).map(aSession)),
        settings: fc
            .record({
                keepAwake: fc.boolean(),
                gongVolume: fc.constantFrom(0, 0.35, 1),
                addedLater,
            })
            .map(settingsWith),
    });
    const app = open();
    const put = (stored) => {
        app.eraseAllData();
        for (const [key, text] of storeWith(stored).entries) app.store.set(key, text);
        app.refreshStores();
    };
    const stored = () => ({
        presets: app.stored('presets') ?? [],
        sessions: app.stored('sessions') ?? [],
        settings: app.stored('settings'),
    });

    const property = fc.asyncProperty(device, device, async (old, other) => {
        put(old);
        const shownBefore = app.shown();
        await app.saveBackup();
        const file = app.files.shared.pop().bytes;
        app.eraseAllData();
        await app.restore(file);
        expect([stored(), app.shown()]).toEqual([old, shownBefore]);

        put(other);
        await app.restore(file);
        const joined = (key) => [
            ...other[key],
            ...old[key].filter((record) => !ids(other[key]).includes(record.id)),
        ];
        expect(stored()).toEqual({
            ...other,
            presets: joined('presets'),
            sessions: joined('sessions'),
        });
        expect(await app.pick(file)).toEqual({
            title: 'Nothing new to add',
            message: expect.any(String),
        });
    });
    await fc.assert(property, { seed: 20_270_106, numRuns: 100 });
});

const FORMATS_WITH_BACKUPS = Array.from({ length: FORMAT - 2 }, (_, index) => index + 3);

test.each(FORMATS_WITH_BACKUPS)(
    'a backup of format %i, as the app wrote it, restores whole',
    async (format) => {
        const file = readFileSync(`test/fixtures/backup-${format}.json`);
        const { presets, sessions, settings } = JSON.parse(file);
        const app = open();
        const question = await app.pick(file);
        expect(question.title).toBe(
            `Add ${sessions.length} sessions and ${presets.length} presets?`,
        );
        question.onAccept();
        expect(app.shown()).toMatchObject({ presets, sessions, settings });
        expect([app.stored('presets'), app.stored('sessions')]).toEqual([presets, sessions]);
    },
);

describe('saving', () => {
    test('a backup holds the records as they are stored, and the changes that wait', async () => {
        globalThis.setTimeZone('Pacific/Auckland');
        const sessions = [aSession({ addedLater: 1 }), { id: 'bad' }];
        const app = open({ ...STORED, sessions });
        app.store.failing = true;
        app.logSession(aSession({ id: 'waiting' }));
        expect([await app.saveBackup(), await app.exportLog()]).toEqual([null, null]);

        const [backup, sheet] = app.files.shared;
        expect(app.files.shared).toMatchObject([
            { name: 'round-timer-2027-01-07.json', mimeType: 'application/json' },
            { name: 'round-timer-log-2027-01-07.csv', mimeType: 'text/csv' },
        ]);
        expect(JSON.parse(backup.bytes)).toEqual({
            app: 'round-timer',
            format: FORMAT,
            exportedAt: '2027-01-06T18:00:00.000Z',
            ...STORED,
            sessions: [...sessions, aSession({ id: 'waiting' })],
        });
        expect(sheet.bytes).toEqual(Buffer.from(makeSpreadsheet([aSession(), aSession()])));
    });

    test.each([
        ['saveBackup', 'presets', 'Could not read your presets'],
        ['saveBackup', 'sessions', 'Could not read your log'],
        ['exportLog', 'sessions', 'Could not read your log'],
    ])('%s makes no file of damaged %s', async (errand, key, title) => {
        const app = open({ ...STORED, [key]: '[{"id":' });
        expect([(await app[errand]()).title, app.files.cache.size]).toEqual([title, 0]);
    });

    test('a full phone says so, and the next try works', async () => {
        const app = open(STORED);
        app.files.isFull = true;
        expect((await app.saveBackup()).title).toBe('Could not make the file');
        app.files.isFull = false;
        expect([await app.saveBackup(), app.files.shared.length]).toEqual([null, 1]);
    });
});

test.each(['presets', 'sessions', 'settings'])(
    'while %s cannot be read, nothing is saved or restored',
    async (key) => {
        const app = open(STORED);
        const before = app.text();
        app.store.failingReads = [key];
        const replies = [await app.saveBackup(), await app.pick(fileOf({ sessions: aHistory(2) }))];
        if (key === 'sessions') replies.push(await app.exportLog());
        for (const reply of replies) {
            expect(reply).toEqual({
                title: 'Could not read your data',
                message: expect.any(String),
            });
        }
        expect([app.files.cache.size, app.text()]).toEqual([0, before]);

        app.store.failingReads = false;
        await app.phone.wait(100);
        expect(await app.saveBackup()).toBe(null);
    },
);

test('a second tap while the sheet or the picker is open does nothing', async () => {
    const app = open(STORED);
    const again = () => [app.saveBackup(), app.exportLog(), app.restoreBackup()];
    expect(await Promise.all([app.saveBackup(), ...again()])).toEqual([null, null, null, null]);
    expect(await Promise.all([app.pick(fileOf()), ...again()])).toMatchObject([
        { title: 'Nothing new to add' },
        null,
        null,
        null,
    ]);
    expect([app.files.shared.length, app.files.reads]).toEqual([1, 1]);
});

describe('restoring', () => {
    const NEW = { sessions: aHistory(3), presets: [aPreset({ id: 'bag' })] };

    test.each([
        ['an empty file', Buffer.alloc(0), 'The file is empty or cut off'],
        ['half a file', fileOf(NEW).subarray(0, 900), 'The file is empty or cut off'],
        ['a photo', Buffer.from('ffd8ffe0', 'hex'), 'This is not a Round Timer backup'],
        ["another app's file", fileOf({ ...NEW, app: 'x' }), 'This is not a Round Timer backup'],
        [
            'the spreadsheet',
            Buffer.from(makeSpreadsheet(NEW.sessions)),
            'This is the spreadsheet, not the backup',
        ],
        [
            'a newer format',
            fileOf({ ...NEW, format: FORMAT + 1 }),
            'This backup is from a newer version',
        ],
        ['a byte over 20 MB', { length: 20 * 2 ** 20 + 1 }, 'The file is over 20 MB'],
        ['a file that cannot be copied', new Error('Offline'), 'Could not open the file'],
    ])('%s is refused by name, and changes nothing', async (_, file, title) => {
        const app = open(STORED);
        const before = app.text();
        expect(await app.pick(file)).toEqual({ title, message: expect.any(String) });
        expect([app.text(), app.files.cache.size]).toEqual([before, 0]);
    });

    test('200 MB is refused unread, and cancelling is no error', async () => {
        const app = open();
        expect((await app.pick({ length: 200e6 })).title).toBe('The file is over 20 MB');
        expect([await app.pick(null), app.files.reads]).toEqual([null, 0]);
    });

    test('the question counts what is new and what is left out, and asking writes nothing', async () => {
        const app = open({ sessions: NEW.sessions.slice(2) });
        const before = app.text();
        const none = { presets: [], sessions: [], settings: settingsWith() };
        const ask = async (fields) => {
            const { title, message } = await app.pick(fileOf({ ...none, ...fields }));
            return `${title} ${message}`;
        };
        expect(await ask(NEW)).toBe(
            'Add 2 sessions and 1 preset? Nothing that you have saved is changed or deleted.',
        );
        expect(await ask({ sessions: [aSession(), aSession(), 7] })).toMatch(
            /^Add 1 session\? .* 2 records .* left out/,
        );
        expect(await ask({ settings: STORED.settings })).toMatch(/^Add the backup’s settings\?/);
        expect(await ask({ presets: [aPreset({ id: 'mma' })] })).toMatch(
            /^Nothing new .* 1 record /,
        );
        expect(app.text()).toEqual(before);
    });

    test('it is one write for each key that grows', async () => {
        const app = open();
        const set = jest.spyOn(app.store, 'set');
        await app.restore(fileOf(NEW));
        await app.restore(fileOf({ ...NEW, sessions: [aSession()] }));
        expect(set.mock.calls.map(([key]) => key)).toEqual([
            'presets',
            'sessions',
            'settings',
            'sessions',
        ]);
        expect(app.useNotice.getState()).toBe('restored');
    });

    test('a write that fails waits behind "Could not save", and is stored once', async () => {
        const app = open();
        app.store.failing = ['sessions'];
        await app.restore(fileOf());
        expect([app.useSaveFailed.getState(), app.useNotice.getState()]).toEqual([true, null]);
        expect(app.shown()).toMatchObject(STORED);
        expect((await app.pick(fileOf())).title).toBe('Nothing new to add');

        app.store.failing = false;
        app.vault.flush();
        expect(app.stored('sessions')).toEqual(STORED.sessions);
    });

    test('behind an erase that waits, it brings back what was erased and no more', async () => {
        const app = open({ ...STORED, sessions: [aSession({ id: 'later' }), aSession()] });
        app.store.failing = true;
        app.eraseAllData();
        await app.restore(fileOf());
        app.store.failing = false;
        app.vault.flush();
        expect(app.text()).toEqual(Object.fromEntries(storeWith(STORED).entries));
    });

    test('it mends a log, and keeps what was damaged', async () => {
        const bad = aSession({ startedAt: 'yesterday' });
        const app = open({ presets: '[{', sessions: [bad] });
        await app.restore(fileOf());
        expect(app.shown()).toMatchObject(STORED);
        expect(app.stored('sessions')).toEqual([bad, aSession()]);
        expect(app.store.getString('presets.unreadable.1')).toBe('[{');
    });

    test('what a second tab stores under the question is neither doubled nor changed', async () => {
        const app = open();
        const question = await app.pick(fileOf(NEW));
        const otherTab = open(null, app.store);
        otherTab.savePreset({ ...NEW_DRAFT, name: 'Mine' }, 'bag');
        otherTab.logSession(aSession());
        otherTab.changeSettings({ gongVolume: 0 });
        question.onAccept();
        expect(app.shown()).toMatchObject({
            presets: [{ name: 'Mine' }],
            sessions: [aSession(), ...NEW.sessions],
            settings: settingsWith({ gongVolume: 0 }),
        });
    });
});
