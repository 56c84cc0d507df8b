import { z } from 'zod';

import { snapshotSchema, timestampSchema, type Draft } from './preset';
import { isBreak, isReachable, nextPhase, phaseSec, type LivePhase } from './schedule';

export const STATUSES = ['completed', 'ended_early'] as const;

/** Less work than this is a false start: it is not logged, and gets no double gong. */
export const LEAST_WORK_MS = 1000;

const count = z.int().nonnegative();
const moment = z.int().min(0).max(8.64e15);

const runFields = z.object({
    sessionId: z.string().min(1),
    /** A snapshot, so that editing or deleting the preset cannot change the run. */
    preset: snapshotSchema,
    startedAt: timestampSchema,
    phase: z.enum(['prep', 'work', 'rest', 'done']),
    /** Counted through all the sets. */
    round: z.int().positive(),
    phaseEndsAt: z.int().nullable(),
    remainingMsWhenPaused: count.nullable(),
    paused: z.boolean(),
    /** The moment that this state describes. For a finished run, the moment that it ended. */
    savedAt: moment,
    roundsCompleted: count,
    workMs: count,
    restMs: count,
    /** A skip made while paused sounds its gong on resume. */
    gongOwed: z.boolean(),
    /** Null until the run is done. */
    status: z.enum(STATUSES).nullable(),
    /** During an added round, how the session had ended before it. */
    beforeAddedRound: z
        .object({ savedAt: moment, workMs: count, restMs: count })
        .nullable()
        .default(null),
});
export type Run = z.infer<typeof runFields>;

export const phaseLengthMs = (run: Run): number => phaseSec(run.preset, run) * 1000;

/** Leaving this phase ends the session. */
export const isLastPhase = (run: Run): boolean => nextPhase(run.preset, run) === null;

export const remainingMs = (run: Run): number =>
    run.phaseEndsAt === null ? (run.remainingMsWhenPaused ?? 0) : run.phaseEndsAt - run.savedAt;

export const inWarning = (run: Run): boolean =>
    run.phase === 'work' && remainingMs(run) <= run.preset.warningSec * 1000;

export const isWorthLogging = (run: Run): boolean => run.workMs >= LEAST_WORK_MS;

/** A run's position as its user is told it. */
export interface Place {
    stage: LivePhase | 'break';
    /** Within the set. */
    round: number;
    rounds: number;
    /** In a break, the set that has just ended. */
    set: number;
    sets: number;
}

/** A finished run stays in the work of its last round. */
export const placeOf = (run: Run): Place => {
    const { rounds, sets, addedRounds = 0 } = run.preset;
    const set = Math.min(sets, Math.ceil(run.round / rounds));
    const phase = run.phase === 'done' ? 'work' : run.phase;
    return {
        stage: isBreak(run.preset, run) ? 'break' : phase,
        round: run.round - (set - 1) * rounds,
        rounds: rounds + (set === sets ? addedRounds : 0),
        set,
        sets,
    };
};

/** What was in the Editor when "Start once" began this run. Null for a run of a saved preset. */
export const unsavedDraftOf = ({
    preset: { id, builtIn, createdAt, updatedAt, addedRounds, draftOrigin, ...fields },
}: Run): { draft: Draft; editedId: string | null } | null =>
    id === null
        ? {
              draft: { ...fields, name: draftOrigin?.typedName ?? fields.name },
              editedId: draftOrigin?.editedId ?? null,
          }
        : null;

const couldHaveHappened = (run: Run): boolean => {
    if (!isReachable(run.preset, run) || run.roundsCompleted > run.round) return false;
    if (run.phase === 'done') return run.status !== null;
    const left = remainingMs(run);
    return run.paused === (run.phaseEndsAt === null) && left > 0 && left <= phaseLengthMs(run);
};

export const runSchema = runFields.refine(couldHaveHappened);
