import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { check, presets, scripts, shortGaps, shortPresets } from '@test/arbitraries';
import { play, timed } from '@test/play';
import { aPreset, BUILT_INS } from '@test/samples';

import { remainingMs } from './run';

const BOXING = aPreset(BUILT_INS.boxing);

const placeAfter = (script, preset = BOXING) => {
    const { run } = play(preset, script);
    return [run.phase, run.round, remainingMs(run)];
};

test('a skip and then Undo equals never having skipped', () => {
    const anything = fc.constantFrom('tick', 'tick', 'tick', 'pause', 'resume', 'skip', 'undo');
    const meanwhile = scripts(fc.nat(1200), fc.constantFrom('tick', 'pause', 'resume'), 7);
    let undone = 0;
    check(
        fc.property(
            fc.oneof(presets, shortPresets),
            scripts(shortGaps, anything, 12),
            meanwhile,
            fc.nat(1200),
            scripts(shortGaps, fc.constantFrom('tick', 'pause', 'resume', 'skip'), 12),
            (preset, earlier, between, gap, later) => {
                // Any closer to an earlier skip, and the two would be undone together.
                const lead = { gap: gap + 2000, type: 'tick' };
                const scriptWith = (first, second) => [
                    ...timed([...earlier, lead, { gap: 0, type: first }]),
                    ...timed([...between, { gap, type: second }, ...later], skippedAt),
                ];
                const skippedAt = earlier.reduce((sum, event) => sum + event.gap, lead.gap);
                const [withUndo, without] = [
                    scriptWith('skip', 'undo'),
                    scriptWith('tick', 'tick'),
                ];
                const upToUndo = withUndo.length - later.length;
                const undoneAt = withUndo[upToUndo - 1][0];

                // Once the run is over, with the skip or without it, there is nothing to go back to.
                const hasEnded = (script) =>
                    play(preset, [...script.slice(0, upToUndo - 1), [undoneAt]]).run.phase ===
                    'done';
                if (hasEnded(withUndo) || hasEnded(without)) return;

                undone++;
                const outcome = (script) => {
                    const { run, cues } = play(preset, script);
                    return {
                        run,
                        cues: cues.slice(play(preset, script.slice(0, upToUndo - 1)).cues.length),
                    };
                };
                expect(outcome(withUndo)).toEqual(outcome(without));
            },
        ),
    );
    expect(undone).toBeGreaterThan(200);
});

test.each([
    [9999, ['work', 1, 160_001]],
    [10_000, ['rest', 1, 50_000]],
    [-1, ['rest', 1, 60_000]],
])('Undo %i ms after the skip', (ms, place) => {
    expect(placeAfter([[20_000], [20_000, 'skip'], [20_000 + ms, 'undo']])).toEqual(place);
});

test.each([
    [[450], ['work', 1, 162_000]],
    [[1999], ['work', 1, 162_000]],
    [
        [1500, 3000, 4500],
        ['work', 1, 162_000],
    ],
    [[2000], ['rest', 1, 52_000]],
    [
        [2000, 2450],
        ['rest', 1, 52_000],
    ],
])('more skips at %j ms after the first: Undo takes back those under 2 s apart', (more, place) => {
    const skips = [0, ...more].map((ms) => [20_000 + ms, 'skip']);
    const script = [[20_000], ...skips, [26_000], [27_000, 'undo'], [28_000, 'undo']];
    expect(placeAfter(script)).toEqual(place);
    expect(play(BOXING, script).cues.at(-1)[0]).toBe(skips.at(-1)[0]);
});

test('an Undo that was touched in time acts after the offer has lapsed, in silence', () => {
    const untilTouch = [[170_500], [170_500, 'skip'], [179_900]];
    const { unskipped: offer } = play(BOXING, untilTouch);
    // The run without the skip reaches its warning at 180 s, while the finger is down.
    const script = [...untilTouch, [180_500], [180_700, 'undo', { offer }]];
    expect(play(BOXING, script.slice(0, -1)).unskipped).toBe(null);
    expect(placeAfter(script)).toEqual(['work', 1, 9300]);
    expect(play(BOXING, script).cues.at(-1)).toEqual([170_500, 'rest-gong']);
});

test('Undo works after a pause, and owes no gong', () => {
    const script = [
        [20_000, 'pause'],
        [21_000, 'skip'],
        [22_000, 'undo'],
        [30_000, 'resume'],
    ];
    expect(placeAfter(script)).toEqual(['work', 1, 170_000]);
    expect(play(BOXING, script).cues.at(-1)).toEqual([30_000, 'tick']);
});

test('a skip that misses its phase offers no Undo, and leaves an earlier offer as it was', () => {
    const missed = [21_000, 'skip', { from: { phase: 'work', round: 1 } }];
    expect(play(BOXING, [[10_020, 'skip']]).unskipped).toBe(null);
    expect(placeAfter([[20_000], [20_000, 'skip'], missed, [22_000, 'undo']])).toEqual([
        'work',
        1,
        168_000,
    ]);
});

test('Undo is not offered once the run has ended', () => {
    const preset = aPreset({ workSec: 5 });
    expect(play(preset, [[6000], [6000, 'skip'], [10_999]]).unskipped).not.toBe(null);
    expect(play(preset, [[6000], [6000, 'skip'], [11_000]]).unskipped).toBe(null);
});
