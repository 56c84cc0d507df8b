import { settleAddedRound } from './added-round';
import { cueFor, type Cue, type SoundSwitches } from './cues';
import { remainingMs, type Run } from './run';
import { firstPhase, nextPhase, samePosition, type Position } from './schedule';

export type RunEvent =
    | { type: 'tick' | 'resume' | 'end' }
    /** `silent` is for a pause that comes from leaving the app. */
    | { type: 'pause'; silent?: boolean }
    /** `from` is the phase that was on screen when the hand came down. */
    | { type: 'skip'; from: Position };

export interface Step {
    run: Run;
    /** The one sound that is due, however much has happened. */
    cue: Cue | null;
}

const withTimeLeft = (run: Run, ms: number): Run =>
    run.paused
        ? { ...run, phaseEndsAt: null, remainingMsWhenPaused: ms }
        : { ...run, phaseEndsAt: run.savedAt + ms, remainingMsWhenPaused: null };

const finish = (run: Run, status: Run['status']): Run =>
    settleAddedRound({
        ...run,
        phase: 'done',
        phaseEndsAt: null,
        remainingMsWhenPaused: null,
        paused: false,
        gongOwed: false,
        status,
    });

const leavePhase = (run: Run, statusIfLast: Run['status']): Run => {
    const next = nextPhase(run.preset, run);
    if (!next) return finish(run, statusIfLast);
    return withTimeLeft({ ...run, phase: next.phase, round: next.round }, next.seconds * 1000);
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

/** Brings the run up to `now`, through any gap, and only then applies the event. */
export const advance = (run: Run, event: RunEvent, now: number): Run =>
    run.phase === 'done' ? run : apply(catchUp(run, now), event);

/** `advance`, with the sound that it calls for. */
export const step = (before: Run, event: RunEvent, now: number, switches: SoundSwitches): Step => {
    const after = advance(before, event, now);
    const announcesPause = event.type === 'pause' && !event.silent;
    return { run: after, cue: cueFor({ before, after, announcesPause }, switches) };
};

export const firstStep = (preset: Run['preset'], sessionId: string, now: number): Step => {
    const { phase, round, seconds } = firstPhase(preset);
    const run: Run = {
        sessionId,
        preset,
        startedAt: new Date(now).toISOString(),
        phase,
        round,
        phaseEndsAt: now + seconds * 1000,
        remainingMsWhenPaused: null,
        paused: false,
        savedAt: now,
        roundsCompleted: 0,
        workMs: 0,
        restMs: 0,
        gongOwed: false,
        status: null,
        beforeAddedRound: null,
    };
    return { run, cue: phase === 'work' ? 'gong' : null };
};
