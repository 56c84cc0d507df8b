import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { check, gaps, presets, scripts } from '@test/arbitraries';
import { NOW } from '@test/samples';

import { remainingMs, runSchema } from './run';
import { samePosition } from './schedule';
import { sessionOf } from './session';
import { DEFAULT_SETTINGS } from './settings';
import { advance, firstStep, step } from './step';

/**
 * The independent calculation. It knows no deadlines: the session is a tape of phases, and one
 * cursor moves along it.
 */
const onTape = (preset, script) => {
    const tape = [];
    const add = (phase, round, seconds) => {
        const from = tape.at(-1)?.to ?? 0;
        if (seconds > 0) tape.push({ phase, round, from, to: from + seconds * 1000, spent: 0 });
    };
    add('prep', 1, preset.prepSec);
    for (let set = 1, round = 1; set <= preset.sets; set++) {
        for (let inSet = 1; inSet <= preset.rounds; inSet++, round++) {
            add('work', round, preset.workSec);
            if (inSet < preset.rounds) add('rest', round, preset.restSec);
            else if (set < preset.sets) add('rest', round, preset.breakSec);
        }
    }

    let [cursor, paused, ended, elapsed] = [0, false, false, 0];
    const here = () => (ended ? undefined : tape.find(({ to }) => cursor < to));
    for (const { gap, type } of script) {
        if (!here()) break;
        const moved = paused ? 0 : Math.min(gap, tape.at(-1).to - cursor);
        for (const part of tape) {
            part.spent += Math.max(
                0,
                Math.min(part.to, cursor + moved) - Math.max(part.from, cursor),
            );
        }
        cursor += moved;
        elapsed += paused ? gap : moved;
        if (type === 'pause' || type === 'resume') paused = type === 'pause';
        if (type === 'skip' && here()) cursor = here().to;
        if (type === 'end') ended = true;
    }

    const spentIn = (name) =>
        tape.reduce((sum, { phase, spent }) => sum + (phase === name ? spent : 0), 0);
    const ranOut = ({ phase, from, to, spent }) => phase === 'work' && spent === to - from;
    return {
        savedAt: NOW + elapsed,
        workMs: spentIn('work'),
        restMs: spentIn('rest'),
        roundsCompleted: tape.filter(ranOut).length,
        ...(here()
            ? { phase: here().phase, round: here().round, left: here().to - cursor, paused }
            : { phase: 'done', status: ranOut(tape.at(-1)) ? 'completed' : 'ended_early' }),
    };
};

const QUIET = { ...DEFAULT_SETTINGS, countdown: false };

/** Plays a script, and shows each step to `watch`. */
const play = (preset, script, watch = () => {}) => {
    let { run } = firstStep(preset, 'id', NOW);
    let now = NOW;
    for (const { gap, type } of script) {
        now += gap;
        const from = advance(run, { type: 'tick' }, now);
        const next = step(run, { type, from }, now, QUIET);
        watch(run, next, type);
        run = next.run;
    }
    return run;
};

test('phase, time left and credited work agree with the independent calculation', () => {
    const outcomes = new Set();
    check(
        fc.property(presets, scripts(gaps), (preset, script) => {
            const run = play(preset, script);
            outcomes.add(run.status ?? run.phase);
            expect({ ...run, left: remainingMs(run) }).toMatchObject(onTape(preset, script));
        }),
    );
    expect([...outcomes].sort()).toEqual(['completed', 'ended_early', 'prep', 'rest', 'work']);
});

test('the result does not depend on how often the run is ticked', () => {
    check(
        fc.property(
            presets,
            scripts(gaps),
            fc.integer({ min: 2, max: 40 }),
            (preset, script, parts) => {
                const tickedOften = script.flatMap(({ gap, type }) => [
                    ...Array(parts).fill({ gap: Math.floor(gap / parts), type: 'tick' }),
                    { gap: gap % parts, type },
                ]);
                expect(play(preset, tickedOften)).toEqual(play(preset, script));
            },
        ),
    );
});

test('a gap plays the one sound that is current, and leaves no backlog', () => {
    check(
        fc.property(presets, fc.array(gaps, { minLength: 1, maxLength: 30 }), (preset, pauses) => {
            const script = pauses.map((gap) => ({ gap, type: 'tick' }));
            const warns = ({ phase, left }) => phase === 'work' && left <= preset.warningSec * 1000;
            let index = 0;
            play({ ...preset, signalSec: 0 }, script, (_before, { run, cue }) => {
                const [was, is] = [index, ++index].map((count) =>
                    onTape(preset, script.slice(0, count)),
                );
                let due = warns(is) && !warns(was) ? 'beep' : null;
                const rest = is.round % preset.rounds === 0 ? 'break-gong' : 'rest-gong';
                if (!samePosition(was, is))
                    due = { work: 'gong', rest, done: 'double-gong' }[is.phase];
                expect(cue).toBe(due);
                expect(step(run, { type: 'tick' }, run.savedAt, QUIET).cue).toBe(null);
            });
        }),
    );
});

test('under clock changes, time left never grows and totals stay within the plan', () => {
    const jumps = fc.oneof(
        gaps,
        gaps.map((gap) => -gap),
    );
    check(
        fc.property(presets, scripts(jumps), (preset, script) => {
            const last = play(preset, script, (before, { run }) => {
                if (samePosition(before, run))
                    expect(remainingMs(run)).toBeLessThanOrEqual(remainingMs(before));
                expect(run.round).toBeGreaterThanOrEqual(before.round);
                expect(run.workMs).toBeGreaterThanOrEqual(before.workMs);
                expect(run.restMs).toBeGreaterThanOrEqual(before.restMs);
                // Whatever is reached can be saved and read back.
                expect(runSchema.safeParse(run).success).toBe(true);
            });
            const session = sessionOf(last);
            const { sets, rounds, workSec, restSec, breakSec } = preset;
            expect(session.workSecDone).toBeLessThanOrEqual(sets * rounds * workSec);
            expect(session.restSecDone).toBeLessThanOrEqual(
                sets * (rounds - 1) * restSec + (sets - 1) * breakSec,
            );
            expect(session.endedAt >= session.startedAt).toBe(true);
        }),
    );
});
