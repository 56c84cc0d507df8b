import { expect, test } from '@jest/globals';

import { play } from '@test/play';
import { aPreset, BUILT_INS, NOW, TABATA_IN_SETS } from '@test/samples';

import { canAddRound, withOneMoreRound } from './added-round';
import { sessionSecondsLeft } from './clock-face';
import { isLastPhase, placeOf, remainingMs, runSchema } from './run';
import { sessionOf } from './session';
import { DEFAULT_SETTINGS } from './settings';
import { advance, step } from './step';

const TICK = { type: 'tick' };
const END = { type: 'end' };

const completed = (timing) => play(aPreset(timing), [[90_000_000]]).run;
const BOXING = completed(BUILT_INS.boxing);
const GONG_AT = NOW + 2_830_000;

test('a round can be added to a completed session, for 30 minutes and up to 99 rounds', () => {
    const offered = (run, ms = 0) => canAddRound(run, run.savedAt + ms);
    expect([offered(BOXING, 1_799_999), offered(BOXING, 1_800_000)]).toEqual([true, false]);
    expect(offered(play(aPreset(), [[5000, 'end']]).run)).toBe(false);
    expect(offered(completed({ rounds: 33, sets: 3 }))).toBe(false);

    const of98 = completed({ rounds: 49, sets: 2 });
    const of99 = advance(withOneMoreRound(of98, of98.savedAt), TICK, of98.savedAt + 60_000);
    expect([offered(of98), of99.status, offered(of99)]).toEqual([true, 'completed', false]);
});

test.each([
    [-3_600_000, 'rest', 12, 60_000],
    [15_000, 'rest', 12, 45_000],
    [50_000, 'rest', 12, 10_000],
    [50_001, 'prep', 13, 10_000],
    [1_000_000, 'prep', 13, 10_000],
])('%i ms after Boxing it opens with %s %i, for %i ms', (ms, stage, round, leftMs) => {
    const run = withOneMoreRound(BOXING, GONG_AT + ms);
    expect(placeOf(run)).toMatchObject({ stage, round, rounds: 13 });
    expect([remainingMs(run), sessionSecondsLeft(run)]).toEqual([leftMs, leftMs / 1000 + 180]);
    expect(runSchema.parse(run)).toEqual(run);
});

test('with no rest and no get-ready of its own, it still gives 10 s to get ready', () => {
    const finished = completed({ restSec: 0, prepSec: 0 });
    const run = withOneMoreRound(finished, finished.savedAt);
    expect([run.phase, remainingMs(run)]).toEqual(['prep', 10_000]);
    expect(runSchema.parse(run)).toEqual(run);
});

test('it joins the last set, after a rest and not a break', () => {
    const finished = completed(TABATA_IN_SETS);
    const resting = withOneMoreRound(finished, finished.savedAt);
    expect(placeOf(resting)).toEqual({ stage: 'rest', round: 8, rounds: 9, set: 4, sets: 4 });
    const working = advance(resting, TICK, finished.savedAt + 10_000);
    expect(placeOf(working)).toEqual({ stage: 'work', round: 9, rounds: 9, set: 4, sets: 4 });
    expect(isLastPhase(working)).toBe(true);
});

test.each([
    ['runs out', 180_000, { roundsCompleted: 13, workSecDone: 2340, status: 'completed' }],
    ['is ended', 1000, { roundsCompleted: 12, workSecDone: 2161, status: 'ended_early' }],
])('a round that %s is logged, without the time on the Summary', (_how, workMs, outcome) => {
    const endedAt = GONG_AT + 60_000 + workMs;
    const working = advance(withOneMoreRound(BOXING, GONG_AT + 20_000), TICK, GONG_AT + 60_000);
    const { run, cue } = step(working, END, endedAt, DEFAULT_SETTINGS);
    expect(cue).toBe('double-gong');
    expect(sessionOf(run)).toEqual({
        ...sessionOf(BOXING),
        ...outcome,
        plannedRounds: 13,
        restSecDone: 660 + 40,
        endedAt: new Date(endedAt).toISOString(),
    });
});

test.each([30_000, 60_999])('ended %i ms after the double gong, it leaves no trace', (ms) => {
    const added = withOneMoreRound(BOXING, GONG_AT + 20_000);
    const { run, cue } = step(added, END, GONG_AT + ms, DEFAULT_SETTINGS);
    expect([run, cue]).toMatchObject([{ ...BOXING, preset: { addedRounds: 0 } }, null]);
    expect(sessionOf(run)).toEqual(sessionOf(BOXING));
});
