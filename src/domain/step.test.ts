import { describe, expect, test } from '@jest/globals';

import { play } from '@test/play';
import { aPreset, BUILT_INS, NOW, seededRandom, TABATA_IN_SETS } from '@test/samples';

import { isFlashDark, msUntilRefresh, secondsShown, sessionSecondsLeft } from './clock-face';
import { inWarning, isLastPhase, placeOf, remainingMs, runSchema } from './run';
import { sessionOf } from './session';

const BOXING = aPreset(BUILT_INS.boxing);

test('get-ready shows round 1, and a rest shows the round that has just ended', () => {
    expect(play(BOXING, []).run).toMatchObject({ phase: 'prep', round: 1 });
    expect(play(BOXING, [[430_000]]).run).toMatchObject({ phase: 'rest', round: 2 });
});

test('99 rounds of late, uneven ticks end on the exact millisecond', () => {
    const random = seededRandom(1);
    let ms = 0;
    const ticks = Array.from({ length: 9000 }, () => [(ms += 1 + Math.floor(random() * 7000))]);
    expect(sessionOf(play({ ...BOXING, rounds: 99 }, ticks).run)).toMatchObject({
        endedAt: new Date(NOW + (10 + 99 * 180 + 98 * 60) * 1000).toISOString(),
        roundsCompleted: 99,
        workSecDone: 99 * 180,
        restSecDone: 98 * 60,
    });
});

test.each([
    [0, 2830, false],
    [10_001, 2820, false],
    [2_649_000, 181, false],
    [2_650_000, 180, true],
    [2_829_999, 1, true],
])('%i ms into Boxing, %i s are left (last phase: %s)', (ms, seconds, isLast) => {
    const { run } = play(BOXING, [[ms]]);
    expect([sessionSecondsLeft(run), isLastPhase(run)]).toEqual([seconds, isLast]);
});

describe('four Tabatas with a minute between them', () => {
    const after = (ms) => play(aPreset(TABATA_IN_SETS), [[ms]]).run;

    test.each([
        [0, 'prep', 1, 1, 1110, false],
        [239_999, 'work', 8, 1, 871, false],
        [240_000, 'break', 8, 1, 870, false],
        [300_000, 'work', 1, 2, 810, false],
        [380_000, 'rest', 3, 2, 730, false],
        [1_090_000, 'work', 8, 4, 20, true],
    ])('%i ms in are at %s %i of set %i', (ms, stage, round, set, secondsLeft, isLast) => {
        const run = after(ms);
        expect(placeOf(run)).toEqual({ stage, round, rounds: 8, set, sets: 4 });
        expect([sessionSecondsLeft(run), isLastPhase(run)]).toEqual([secondsLeft, isLast]);
        expect(runSchema.parse(run)).toEqual(run);
    });

    test('are one entry, which counts every round and the breaks as rest', () => {
        expect(sessionOf(after(9_000_000))).toMatchObject({
            plannedRounds: 32,
            roundsCompleted: 32,
            workSecDone: 640,
            restSecDone: 460,
            endedAt: new Date(NOW + 1_110_000).toISOString(),
        });
    });
});

describe('the warning', () => {
    test.each([
        [10_001, 11, false, false],
        [10_000, 10, true, true],
        [9501, 10, true, true],
        [9500, 10, true, false],
        [9001, 10, true, false],
        [9000, 9, true, true],
        [1, 1, true, false],
    ])('%i ms left shows %i (warning: %s, black: %s)', (left, shown, warning, dark) => {
        const { run } = play(BOXING, [[190_000 - left]]);
        expect([secondsShown(run), inWarning(run), isFlashDark(run)]).toEqual([
            shown,
            warning,
            dark,
        ]);
    });

    test('is never in get-ready or rest, nor when its length is 0', () => {
        expect(inWarning(play(BOXING, [[9000]]).run)).toBe(false);
        expect(inWarning(play(BOXING, [[249_000]]).run)).toBe(false);
        expect(inWarning(play({ ...BOXING, warningSec: 0 }, [[189_999]]).run)).toBe(false);
    });

    test('holds its colour while paused, and does not beep again on resume', () => {
        const script = [[10_000], [180_000], [181_000, 'pause']];
        const { run } = play(BOXING, script);
        expect([inWarning(run), isFlashDark(run)]).toEqual([true, false]);
        expect(
            play(BOXING, [...script, [300_000, 'resume'], [301_000]]).cues.map(([, cue]) => cue),
        ).toEqual(['gong', 'beep', 'pause', 'tick']);
    });
});

test.each([
    [0, 100],
    [37, 63],
    [9999, 1],
])('%i ms in, the next refresh is in %i ms, counted back from the phase’s end', (ms, delay) => {
    expect(msUntilRefresh(play(BOXING, [[ms]]).run)).toBe(delay);
});

describe('skip and end', () => {
    test('skipped work credits its seconds and not its round', () => {
        const { run } = play(BOXING, [[10_000], [40_500, 'skip'], [9_000_000]]);
        expect(sessionOf(run)).toMatchObject({
            status: 'completed',
            roundsCompleted: 11,
            workSecDone: 11 * 180 + 30,
        });
    });

    test('skipping the last work phase ends the session early', () => {
        const { run, cues } = play(aPreset(), [[21_000], [25_000, 'skip']]);
        expect(sessionOf(run)).toMatchObject({ status: 'ended_early', roundsCompleted: 1 });
        expect(cues.at(-1)).toEqual([25_000, 'double-gong']);
    });

    test('a skip aimed at a phase that has just expired does nothing', () => {
        const { run } = play(BOXING, [[189_990], [190_020, 'skip']]);
        expect([run.phase, run.roundsCompleted, remainingMs(run)]).toEqual(['rest', 1, 59_980]);
    });

    test('a skip while paused stays paused, and its gong sounds on resume', () => {
        const script = [
            [1000, 'pause'],
            [2000, 'skip'],
            [3000, 'skip'],
        ];
        expect(play(BOXING, script)).toMatchObject({
            run: { phase: 'rest', paused: true, remainingMsWhenPaused: 60_000 },
            cues: [[1000, 'pause']],
        });
        expect(play(BOXING, [...script, [9000, 'resume'], [9100]]).cues.slice(1)).toEqual([
            [9000, 'rest-gong'],
        ]);
    });

    test('work is added up in milliseconds and rounded down once', () => {
        const script = [
            [600, 'skip'],
            [700, 'skip'],
            [1300, 'end'],
        ];
        expect(sessionOf(play(aPreset(), script).run).workSecDone).toBe(1);
    });

    test('an end with under a second of work is silent', () => {
        expect(play(BOXING, [[10_000], [10_999, 'end']]).cues).toEqual([[10_000, 'gong']]);
    });

    test('an end that comes after the last round ran out finds it completed', () => {
        expect(play(aPreset(), [[30_001, 'end']]).run.status).toBe('completed');
    });
});
