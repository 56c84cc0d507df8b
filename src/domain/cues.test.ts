import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { check, scripts, shortGaps, shortPresets } from '@test/arbitraries';
import { play, ticksEvery, timed } from '@test/play';
import { aPreset, BUILT_INS, cueSheet, TABATA_IN_SETS } from '@test/samples';

import { CUES } from './cues';
import { phaseLengthMs, remainingMs } from './run';
import { phasesAfter, sumSec, totalSec } from './schedule';

const BOXING = aPreset(BUILT_INS.boxing);

const wholeSession = (preset, switches) =>
    play(preset, ticksEvery(100, totalSec(preset) * 1000 + 5000), switches).cues;

/** One round's sounds again for each of `count` rounds, `everyMs` apart. */
const repeated = (count, everyMs, cues) =>
    Array.from({ length: count }, (_, round) =>
        cues.map(([ms, cue]) => [ms + round * everyMs, cue]),
    ).flat();

const COUNT_IN = [
    [7000, 'tick'],
    [8000, 'tick'],
    [9000, 'tick'],
    [10_000, 'gong'],
];

test('every cue of Boxing, to the millisecond', () => {
    const cues = wholeSession(BOXING);
    expect(cues).toEqual([
        ...COUNT_IN,
        ...repeated(11, 240_000, [
            [180_000, 'beep'],
            [190_000, 'rest-gong'],
            [240_000, 'clack'],
            [247_000, 'tick'],
            [248_000, 'tick'],
            [249_000, 'tick'],
            [250_000, 'gong'],
        ]),
        [2_820_000, 'beep'],
        [2_830_000, 'double-gong'],
    ]);
    expect(cues).toHaveLength(12 + 11 + 12 + 11 + 36 + 1);
});

const TABATA_TO_LAST_BEEP = [
    ...COUNT_IN,
    ...repeated(7, 30_000, [
        [25_000, 'beep'],
        [30_000, 'rest-gong'],
        [37_000, 'tick'],
        [38_000, 'tick'],
        [39_000, 'tick'],
        [40_000, 'gong'],
    ]),
    [235_000, 'beep'],
];

test('every cue of Tabata, to the millisecond', () => {
    expect(wholeSession(aPreset(BUILT_INS.tabata))).toEqual([
        ...TABATA_TO_LAST_BEEP,
        [240_000, 'double-gong'],
    ]);
});

test('every cue of four Tabatas with a minute between them, to the millisecond', () => {
    const SET_MS = 290_000;
    const cues = wholeSession(aPreset(TABATA_IN_SETS));
    expect(cues).toEqual([
        ...repeated(3, SET_MS, [
            ...TABATA_TO_LAST_BEEP,
            [240_000, 'break-gong'],
            [290_000, 'clack'],
        ]),
        ...TABATA_TO_LAST_BEEP.map(([ms, cue]) => [ms + 3 * SET_MS, cue]),
        [1_110_000, 'double-gong'],
    ]);
    expect(cues).toHaveLength(32 + 28 + 3 + 32 + 3 + 96 + 1);
});

test('with no get-ready the gong is at the tap, and with no rest the ticks end each round', () => {
    expect(wholeSession(aPreset({ restSec: 0, warningSec: 0 }))).toEqual([
        [0, 'gong'],
        ...COUNT_IN,
        [20_000, 'double-gong'],
    ]);
});

test('a break comes between sets even with no rest, and work before it has no ticks', () => {
    const preset = aPreset({ rounds: 1, sets: 2, restSec: 0, breakSec: 5, warningSec: 0 });
    expect(wholeSession(preset)).toEqual([
        [0, 'gong'],
        [10_000, 'break-gong'],
        ...COUNT_IN.map(([ms, cue]) => [ms + 5000, cue]),
        [25_000, 'double-gong'],
    ]);
});

test('a signal gives way to the beep, unless the beep is off', () => {
    const preset = aPreset({ rounds: 1, workSec: 45, warningSec: 15, signalSec: 15 });
    const middle = (switches) => wholeSession(preset, switches).slice(1, -1);
    expect(middle()).toEqual([
        [15_000, 'signal'],
        [30_000, 'beep'],
    ]);
    expect(middle({ warningBeep: false })).toEqual([
        [15_000, 'signal'],
        [30_000, 'signal'],
    ]);
});

describe('after a gap', () => {
    test.each([
        ['into the warning', 20_000, 185_000, 'beep'],
        ['into a later round, in its warning', 20_000, 425_000, 'gong'],
        ['into a rest, on a tick', 20_000, 247_000, 'rest-gong'],
        ['past the end', 20_000, 9_000_000, 'double-gong'],
        ['to 500 ms after a signal', 20_000, 70_500, 'signal'],
        ['to 501 ms after a signal', 20_000, 70_501, undefined],
        ['to 500 ms after the clack', 200_000, 240_500, 'clack'],
        ['to 501 ms after the clack', 200_000, 240_501, undefined],
        ['to 500 ms after a tick', 200_000, 248_500, 'tick'],
        ['to 501 ms after a tick', 200_000, 248_501, undefined],
    ])('%s', (_where, from, to, cue) => {
        const { cues } = play({ ...BOXING, signalSec: 30 }, [[from], [to], [to + 1]]);
        expect(cues.slice(1)).toEqual(cue ? [[to, cue]] : []);
    });
});

test('a pause and a resume are heard with the countdown off, but leaving the app is not', () => {
    const script = [
        [1000, 'pause'],
        [1500, 'pause'],
        [2000, 'resume'],
        [2500, 'resume'],
        [3000, 'pause', { silent: true }],
        [4000, 'end'],
    ];
    expect(play(BOXING, script, { countdown: false }).cues).toEqual([
        [1000, 'pause'],
        [2000, 'tick'],
    ]);
});

test('any preset, under any switches, sounds what the independent sheet lists', () => {
    const switches = fc.record({ warningBeep: fc.boolean(), countdown: fc.boolean() });
    check(
        fc.property(shortPresets, switches, (preset, on) => {
            const ticks = ticksEvery(500, totalSec(preset) * 1000 + 1000);
            expect(play(preset, ticks, on).cues).toEqual(cueSheet(preset, on));
        }),
    );
});

test('through pauses, skips, undos and gaps, each sound is current, and none repeats', () => {
    const types = fc.oneof(
        { weight: 4, arbitrary: fc.constant('tick') },
        { weight: 1, arbitrary: fc.constantFrom('pause', 'resume', 'resume', 'skip', 'undo') },
    );
    const seen = new Set();
    check(
        fc.property(shortPresets, scripts(shortGaps, types, 150), (preset, script) => {
            const sheet = cueSheet(preset);
            const placeOf = (run) =>
                (totalSec(preset) - sumSec(phasesAfter(preset, run))) * 1000 - remainingMs(run);
            let lastHeardMs = preset.prepSec === 0 ? 0 : -1;

            const watch = (before, { run, cue, unskipped }, type) => {
                const isUndone = type === 'undo' && before.unskipped && !unskipped;
                // Undo goes back along the sheet, so what lies ahead of it is due once more.
                if (isUndone) lastHeardMs = Math.min(lastHeardMs, placeOf(before.unskipped.run));
                if (!cue) return;
                seen.add(cue);
                if (cue === 'pause') return expect([type, before.run.paused]).toEqual([cue, false]);
                if (cue === 'tick' && type === 'resume' && before.run.paused) return;

                const [dueMs] = sheet.findLast(([ms, name]) => ms <= placeOf(run) && name === cue);
                expect(dueMs).toBeGreaterThan(lastHeardMs);
                lastHeardMs = dueMs;
                const mayBeLate = cue.endsWith('gong') || cue === 'beep';
                const mostLateMs = mayBeLate ? phaseLengthMs(run) : 500;
                expect(placeOf(run) - dueMs).toBeLessThanOrEqual(mostLateMs);
            };
            // Each event is followed by a tick at the same instant, which must add no sound.
            const doubled = timed(script).flatMap((event) => [event, [event[0]]]);
            let steps = 0;
            play(preset, doubled, {
                watch: (before, after, type) =>
                    steps++ % 2 ? expect(after.cue).toBe(null) : watch(before, after, type),
            });
        }),
    );
    expect([...seen].sort()).toEqual([...CUES].sort());
});
