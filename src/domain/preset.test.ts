import { describe, expect, test } from '@jest/globals';

import { aPreset, aSession, BUILT_INS, settingsWith, TABATA_IN_SETS } from '@test/samples';

import { formatOf } from '@/locale/preset-format';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { formatClock, formatTotal } from './durations';
import { draftSchema, keepWithinLimits, presetSchema, snapshotSchema } from './preset';
import { totalSec } from './schedule';
import { sessionSchema } from './session';
import { settingsSchema } from './settings';

const FAMILY = '👨‍👩‍👧‍👦';
const KISS = '👩🏽‍❤️‍💋‍👨🏿';
const accented = (size) => 'a'.padEnd(size, '\u0301');

test.each([
    ['boxing', 'sparring', '47:10'],
    ['mma', 'sparring', '29:10'],
    ['tabata', 'conditioning', '4:00'],
    ['hiit', 'conditioning', '9:50'],
])('%s is as the spec gives it', (id, category, total) => {
    const preset = presetSchema.parse(BUILT_IN_PRESETS.find((builtIn) => builtIn.id === id));
    expect(preset).toMatchObject({ ...BUILT_INS[id], category, builtIn: true });
    expect(formatTotal(totalSec(preset))).toBe(total);
});

test('a format names its sets only when there are several', () => {
    const preset = aPreset(TABATA_IN_SETS);
    expect([formatOf(preset), formatOf(preset, 'short'), formatOf({ ...preset, sets: 1 })]).toEqual(
        ['4 × (8 × 0:20 / 0:10)', '4 × (8 × 0:20)', '8 × 0:20 / 0:10'],
    );
});

test.each([
    [0, '0:00', '0:00'],
    [61, '1:01', '1:01'],
    [3599, '59:59', '59:59'],
    [3600, '60:00', '1:00:00'],
    [36_065, '601:05', '10:01:05'],
])('%i s reads %s on the clock and %s as a total', (seconds, clock, total) => {
    expect([formatClock(seconds), formatTotal(seconds)]).toEqual([clock, total]);
});

describe.each([
    ['the Editor', draftSchema],
    ['storage', presetSchema],
])('in %s', (_where, schema) => {
    const problems = (fields) =>
        schema
            .safeParse(aPreset({ workSec: 120, warningSec: 0, ...fields }))
            .error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];

    test.each([
        ['rounds', 1, 99],
        ['sets', 1, 20],
        ['breakSec', 5, 1800],
        ['workSec', 5, 3600],
        ['restSec', 0, 1800],
        ['warningSec', 0, 60],
        ['prepSec', 0, 60],
    ])('%s is from %i to %i', (field, min, max) => {
        for (const value of [min, max]) expect(problems({ [field]: value })).toEqual([]);
        for (const value of [min - 1, max + 1]) {
            expect(problems({ [field]: value })).toEqual([expect.stringMatching(`^${field}: Too`)]);
        }
        expect([min - 60, min, max, max + 60].map((to) => keepWithinLimits(field, to))).toEqual([
            min,
            min,
            max,
            max,
        ]);
        expect(problems({ [field]: min + 0.5 })).toHaveLength(1);
    });

    test('the warning is shorter than the work, whatever else is wrong', () => {
        expect(problems({ workSec: 10, warningSec: 9 })).toEqual([]);
        expect(problems({ workSec: 10, warningSec: 10, name: '' })).toEqual([
            'name: blank',
            'warningSec: warningNotShorter',
        ]);
    });

    test('a session has at most 99 rounds', () => {
        expect(problems({ rounds: 33, sets: 3 })).toEqual([]);
        expect(problems({ rounds: 25, sets: 4 })).toEqual(['sets: tooManyRounds']);
    });

    test('a signal is off, or from 5 s and shorter than the work', () => {
        expect([0, 5, 119].flatMap((signalSec) => problems({ signalSec }))).toEqual([]);
        expect(problems({ signalSec: 4 })).toHaveLength(1);
        expect(problems({ signalSec: 120 })).toEqual(['signalSec: signalNotShorter']);
    });

    test.each(['a', '拳', 'e\u0301', '🥊', '🇹🇭', FAMILY, KISS])(
        'a name holds 1 to 30 of %s',
        (character) => {
            expect(problems({ name: character })).toEqual([]);
            expect(problems({ name: `  ${character.repeat(30)} ` })).toEqual([]);
            expect(problems({ name: character.repeat(31) })).toEqual(['name: tooLong']);
        },
    );

    test.each(['', '   ', '\u00a0\u3000', '\u200b'])('the blank name %j is refused', (name) => {
        expect(problems({ name })).toEqual(['name: blank']);
    });
});

test.each([
    ['U+3164', '\u3164', 'blank'],
    ['U+2800', '\u2800', 'blank'],
    ['U+00AD', '\u00ad', 'blank'],
    ['U+FE0F', '\ufe0f', 'blank'],
    ['601 units', accented(601), 'tooLarge'],
    ['50,000 accents', accented(50_001), 'tooLarge'],
])('a name of %s is refused as new, and opens as stored', (_what, name, problem) => {
    const preset = aPreset({ name });
    expect(draftSchema.safeParse(preset).error.issues).toMatchObject([{ message: problem }]);
    expect(presetSchema.parse(preset)).toEqual(preset);
    expect(snapshotSchema.parse(preset)).toEqual(preset);
});

test.each(['a', FAMILY])('a note holds 200 of %s', (character) => {
    const accepts = (count) =>
        sessionSchema.safeParse(aSession({ note: character.repeat(count) })).success;
    expect([accepts(200), accepts(201)]).toEqual([true, false]);
});

test('the volume is from 0 to 1', () => {
    const accepts = (gongVolume) => settingsSchema.safeParse(settingsWith({ gongVolume })).success;
    expect([-0.01, 0, 1, 1.01].map(accepts)).toEqual([false, true, true, false]);
});
