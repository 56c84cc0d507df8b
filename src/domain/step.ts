import type { Preset } from './preset';
import { inWarning, isWorthLogging, phaseLengthMs, remainingMs, type Run } from './run';

export type Cue = 'gong' | 'double-gong' | 'beep';
export type Position = Pick<Run, 'phase' | 'round'>;

export type RunEvent =
    | { type: 'tick' | 'pause' | 'resume' | 'end' }
    /** `from` is the phase that was on screen when the hand came down. */
    | { type: 'skip'; from: Position };

export interface Step {
    run: Run;
    /** The one sound that is due, however much has happened. */
    cue: Cue | null;
}

export const samePosition = (a: Position, b: Position): boolean =>
    a.phase === b.phase && a.round === b.round;

const withTimeLeft = (run: Run, ms: number): Run =>
    run.paused
        ? { ...run, phaseEndsAt: null, remainingMsWhenPaused: ms }
        : { ...run, phaseEndsAt: run.savedAt + ms, remainingMsWhenPaused: null };

const enter = (run: Run, position: Position): Run => {
    const entered = { ...run, ...position };
    return withTimeLeft(entered, phaseLengthMs(entered));
};

const finish = (run: Run, status: Run['status']): Run => ({
    ...run,
    phase: 'done',
    phaseEndsAt: null,
    remainingMsWhenPaused: null,
    paused: false,
    gongOwed: false,
    status,
});

const leavePhase = (run: Run, statusIfLast: Run['status']): Run => {
    const { phase, round, preset } = run;
    if (phase === 'prep') return enter(run, { phase: 'work', round });
    if (phase === 'work' && round === preset.rounds) return finish(run, statusIfLast);
    if (phase === 'work' && preset.restSec > 0) return enter(run, { phase: 'rest', round });
    return enter(run, { phase: 'work', round: round + 1 });
};

const spendUntil = (run: Run, moment: number): Run => ({
    ...run,
    savedAt: moment,
    workMs: run.workMs + (run.phase === 'work' ? moment - run.savedAt : 0),
    restMs: run.restMs + (run.phase === 'rest' ? moment - run.savedAt : 0),
});

/** The same round and time left at another moment. The time between is not credited. */
export const carryOver = (run: Run, now: number): Run =>
    withTimeLeft({ ...run, savedAt: now }, remainingMs(run));

const catchUp = (from: Run, now: number): Run => {
    // A clock that was set back must not add time to the phase.
    if (from.paused || now < from.savedAt) return carryOver(from, now);

    let run = from;
    // Each phase starts at the last one's deadline, never at the tick, so lateness cannot add up.
    while (run.phaseEndsAt !== null && run.phaseEndsAt <= now) {
        const roundsCompleted = run.roundsCompleted + (run.phase === 'work' ? 1 : 0);
        run = leavePhase({ ...spendUntil(run, run.phaseEndsAt), roundsCompleted }, 'completed');
    }
    return run.phase === 'done' ? run : spendUntil(run, now);
};

const apply = (run: Run, event: RunEvent): Run => {
    if (run.phase === 'done') return run;
    switch (event.type) {
        case 'tick':
            return run;
        case 'pause':
            return withTimeLeft({ ...run, paused: true }, remainingMs(run));
        case 'resume':
            return withTimeLeft({ ...run, paused: false, gongOwed: false }, remainingMs(run));
        case 'skip':
            return samePosition(run, event.from)
                ? leavePhase({ ...run, gongOwed: run.paused }, 'ended_early')
                : run;
        case 'end':
            return finish(run, 'ended_early');
    }
};

const cueBetween = (before: Run, after: Run): Cue | null => {
    if (after.phase === 'done') return isWorthLogging(after) ? 'double-gong' : null;
    if (after.gongOwed) return null;
    if (before.gongOwed || !samePosition(before, after)) return 'gong';
    return inWarning(after) && !inWarning(before) ? 'beep' : null;
};

/** Brings the run up to `now`, through any gap, and only then applies the event. */
export const step = (before: Run, event: RunEvent, now: number): Step => {
    if (before.phase === 'done') return { run: before, cue: null };
    const run = apply(catchUp(before, now), event);
    return { run, cue: cueBetween(before, run) };
};

export const firstStep = (preset: Preset, sessionId: string, now: number): Step => {
    const phase = preset.prepSec > 0 ? 'prep' : 'work';
    const run: Run = {
        sessionId,
        preset,
        startedAt: new Date(now).toISOString(),
        phase,
        round: 1,
        phaseEndsAt: now + phaseLengthMs({ preset, phase }),
        remainingMsWhenPaused: null,
        paused: false,
        savedAt: now,
        roundsCompleted: 0,
        workMs: 0,
        restMs: 0,
        gongOwed: false,
        status: null,
    };
    return { run, cue: phase === 'work' ? 'gong' : null };
};
