import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { TextDecoder as ExpoDecoder } from 'expo/src/winter/TextDecoder';

import { aPreset, aSession, NOW, settingsWith } from '@test/samples';

import { BACKED_UP, FORMAT, makeBackup, readBackup } from './backup';
import * as slots from './slots';
import { makeSpreadsheet } from './spreadsheet';

const CONTENTS = {
    presets: [aPreset({ name: 'Sac de frappe é' })],
    sessions: [aSession({ note: '拳 🥊\nsecond line' })],
    settings: settingsWith({ gongVolume: 0.5 }),
};
const TEXT = makeBackup(CONTENTS, NOW);
const read = (file) => readBackup(Buffer.from(file), ['boxing']);
const readWith = (fields) => read(JSON.stringify({ ...JSON.parse(TEXT), ...fields }));

test('a backup holds every key but the run in progress and the banner', () => {
    const others = Object.values(slots).filter(
        (slot) => slot.key && !Object.values(BACKED_UP).includes(slot),
    );
    expect(others.map(({ key }) => key).sort()).toEqual(['audioWarning', 'runState']);
});

describe.each([
    ["a phone's decoder", ExpoDecoder],
    ["a browser's decoder", TextDecoder],
])('with %s', (_, Decoder) => {
    const { TextDecoder: original } = globalThis;
    beforeAll(() => void (globalThis.TextDecoder = Decoder));
    afterAll(() => void (globalThis.TextDecoder = original));

    const indented = JSON.stringify(JSON.parse(TEXT), null, '\t');
    test.each([
        ['as it was written', TEXT],
        ['with a byte order mark', `\ufeff${TEXT}`],
        ['indented, with Windows line ends', `${indented.replaceAll('\n', '\r\n')}\r\n`],
    ])('a backup reads the same %s', (_, text) => {
        expect(read(text)).toEqual({ contents: CONTENTS, leftOut: 0 });
    });

    test('a backup that stops at any byte is cut off', () => {
        const bytes = Buffer.from(`\ufeff${indented}`);
        const verdicts = new Set([...bytes.keys()].map((end) => read(bytes.subarray(0, end))));
        expect([...verdicts]).toEqual(['cutOff']);
    });

    test.each(['latin1', 'utf16le'])('one saved as %s is refused, and not garbled', (encoding) => {
        const text = makeBackup({ ...CONTENTS, sessions: [] }, NOW);
        expect(read(Buffer.from(text, encoding))).toBe('notBackup');
    });
});

test.each(['null', '[]', '7', '{}', 'Dear coach', '{\\rtf1 x}', 'Date,Weight\n2027-01-06,71'])(
    '%j is not a backup',
    (text) => expect(read(text)).toBe('notBackup'),
);

test.each([{ app: 'other' }, { format: '3' }, { format: 0 }, { sessions: null }, { presets: {} }])(
    'a file with %j is not a backup',
    (fields) => expect(readWith(fields)).toBe('notBackup'),
);

test('a newer format is named as such, whatever its shape', () => {
    expect(readWith({ format: FORMAT + 1, sessions: undefined })).toBe('newer');
});

test('the spreadsheet is known, also with no rows, or with other separators and quotes', () => {
    const sheet = makeSpreadsheet([aSession()]);
    const savedAgain = `"${sheet.slice(1).replaceAll(',', '";"')}"`;
    expect([sheet, makeSpreadsheet([]), savedAgain].map(read)).toEqual(
        Array(3).fill('spreadsheet'),
    );
});

test('records that break the rules, repeat an id or pose as a built-in are left out and counted', () => {
    const sessions = [aSession({ workSecDone: -1 }), aSession(), aSession({ note: 'Again' }), null];
    const presets = [aPreset({ id: 'boxing' }), aPreset({ id: 'x', builtIn: true }), aPreset()];
    expect(readWith({ sessions, presets })).toEqual({
        contents: { ...CONTENTS, sessions: [aSession()], presets: [aPreset()] },
        leftOut: 5,
    });
});

test('a bad setting falls back alone, and missing settings are the defaults', () => {
    const settingsOf = (settings) => readWith({ settings }).contents.settings;
    expect(settingsOf({ keepAwake: false, gongVolume: 9 })).toEqual(
        settingsWith({ keepAwake: false }),
    );
    expect([undefined, null, 'loud'].map(settingsOf)).toEqual(Array(3).fill(settingsWith()));
});
