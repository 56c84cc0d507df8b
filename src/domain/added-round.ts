import { LIMITS } from './preset';
import { LEAST_WORK_MS, type Run } from './run';
import { ADDED_PREP_SEC, addedPrep, totalRounds } from './schedule';

const OFFERED_FOR_MS = 30 * 60_000;

export const canAddRound = (finished: Run, now: number): boolean =>
    finished.status === 'completed' &&
    totalRounds(finished.preset) < LIMITS.rounds.max &&
    now - finished.savedAt < OFFERED_FOR_MS;

const withAddedRounds = (preset: Run['preset'], more: number): Run['preset'] => ({
    ...preset,
    addedRounds: (preset.addedRounds ?? 0) + more,
});

/** Takes a completed run up again. The time since its double gong is rest that is not credited. */
export const withOneMoreRound = (finished: Run, now: number): Run => {
    const { round, savedAt: endedAt, workMs, restMs } = finished;
    const preset = withAddedRounds(finished.preset, 1);
    const restLeftMs = preset.restSec * 1000 - Math.max(0, now - endedAt);
    const prepMs = ADDED_PREP_SEC * 1000;
    const opening = restLeftMs < prepMs ? addedPrep(preset) : ({ phase: 'rest', round } as const);
    return {
        ...finished,
        preset,
        phase: opening.phase,
        round: opening.round,
        phaseEndsAt: now + Math.max(restLeftMs, prepMs),
        savedAt: now,
        status: null,
        beforeAddedRound: { savedAt: endedAt, workMs, restMs },
    };
};

/** For a run that has just ended. An added round with too little work leaves no trace. */
export const settleAddedRound = (ended: Run): Run => {
    const { beforeAddedRound: before } = ended;
    const settled = { ...ended, beforeAddedRound: null };
    if (!before || ended.workMs - before.workMs >= LEAST_WORK_MS) return settled;
    const preset = withAddedRounds(ended.preset, -1);
    return { ...settled, ...before, preset, round: totalRounds(preset), status: 'completed' };
};
