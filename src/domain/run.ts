import { z } from 'zod';

import { snapshotSchema, timestampSchema } from './preset';
import { allPhases, nextPhase, phaseSec, samePosition } from './schedule';

export const STATUSES = ['completed', 'ended_early'] as const;

const count = z.int().nonnegative();

const runFields = z.object({
    sessionId: z.string().min(1),
    /** A snapshot, so that editing or deleting the preset cannot change the run. */
    preset: snapshotSchema,
    startedAt: timestampSchema,
    phase: z.enum(['prep', 'work', 'rest', 'done']),
    round: z.int().positive(),
    phaseEndsAt: z.int().nullable(),
    remainingMsWhenPaused: count.nullable(),
    paused: z.boolean(),
    /** The moment that this state describes. For a finished run, the moment that it ended. */
    savedAt: z.int().min(0).max(8.64e15),
    roundsCompleted: count,
    workMs: count,
    restMs: count,
    /** A skip made while paused sounds its gong on resume. */
    gongOwed: z.boolean(),
    /** Null until the run is done. */
    status: z.enum(STATUSES).nullable(),
});
export type Run = z.infer<typeof runFields>;

export const phaseLengthMs = ({ preset, phase }: Pick<Run, 'preset' | 'phase'>): number =>
    phaseSec(preset, phase) * 1000;

/** Leaving this phase ends the session. */
export const isLastPhase = (run: Run): boolean => nextPhase(run.preset, run) === null;

export const remainingMs = (run: Run): number =>
    run.phaseEndsAt === null ? (run.remainingMsWhenPaused ?? 0) : run.phaseEndsAt - run.savedAt;

export const inWarning = (run: Run): boolean =>
    run.phase === 'work' && remainingMs(run) <= run.preset.warningSec * 1000;

/** Under a second of work is a false start: it gets no log entry and no double gong. */
export const isWorthLogging = (run: Run): boolean => run.workMs >= 1000;

const couldHaveHappened = (run: Run): boolean => {
    const at = run.phase === 'done' ? ({ phase: 'work', round: run.round } as const) : run;
    const isPlanned = allPhases(run.preset).some((phase) => samePosition(phase, at));
    if (!isPlanned || run.roundsCompleted > run.round) return false;
    if (run.phase === 'done') return run.status !== null;
    const left = remainingMs(run);
    return run.paused === (run.phaseEndsAt === null) && left > 0 && left <= phaseLengthMs(run);
};

export const runSchema = runFields.refine(couldHaveHappened);
