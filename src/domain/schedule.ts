import type { Draft } from './preset';

/** The get-ready before an added round. */
export const ADDED_PREP_SEC = 10;

type TimedField = 'rounds' | 'sets' | 'workSec' | 'restSec' | 'breakSec' | 'prepSec';

export interface Timing extends Pick<Draft, TimedField> {
    /** From "One more round". They join the last set. */
    addedRounds?: number;
}

export type LivePhase = 'prep' | 'work' | 'rest';

/**
 * A place in a session, whose rounds are counted through all its sets. Get-ready belongs to the
 * round after it, and a rest to the round before it. A break is the rest that ends a set.
 */
export interface Position {
    phase: LivePhase | 'done';
    round: number;
}

export interface PlannedPhase extends Position {
    phase: LivePhase;
    seconds: number;
    isBreak: boolean;
}

export const samePosition = (a: Position, b: Position): boolean =>
    a.phase === b.phase && a.round === b.round;

export const totalRounds = ({ rounds, sets, addedRounds = 0 }: Timing): number =>
    rounds * sets + addedRounds;

export const isBreak = ({ rounds, sets }: Timing, { phase, round }: Position): boolean =>
    phase === 'rest' && round % rounds === 0 && round < rounds * sets;

/** The length of a phase, which is stated only here. */
export const phaseSec = (timing: Timing, position: Position): number => {
    switch (position.phase) {
        case 'prep':
            return position.round === 1 ? timing.prepSec : ADDED_PREP_SEC;
        case 'work':
            return timing.workSec;
        case 'rest':
            return isBreak(timing, position) ? timing.breakSec : timing.restSec;
        case 'done':
            return 0;
    }
};

const planned = (timing: Timing, phase: LivePhase, round: number): PlannedPhase => ({
    phase,
    round,
    seconds: phaseSec(timing, { phase, round }),
    isBreak: isBreak(timing, { phase, round }),
});

/** The order of phases, which is stated only here. Null when the session has nothing more. */
export const nextPhase = (timing: Timing, { phase, round }: Position): PlannedPhase | null => {
    if (phase === 'prep') return planned(timing, 'work', round);
    if (phase === 'done' || round >= totalRounds(timing)) return null;
    const rest = planned(timing, 'rest', round);
    return phase === 'work' && rest.seconds > 0 ? rest : planned(timing, 'work', round + 1);
};

export const firstPhase = (timing: Timing): PlannedPhase =>
    planned(timing, timing.prepSec > 0 ? 'prep' : 'work', 1);

/** What leads to the latest added round when too little of the rest before it is left. */
export const addedPrep = (timing: Timing): PlannedPhase =>
    planned(timing, 'prep', totalRounds(timing));

export const phasesAfter = (timing: Timing, position: Position): PlannedPhase[] => {
    const phases: PlannedPhase[] = [];
    for (let next = nextPhase(timing, position); next; next = nextPhase(timing, next)) {
        phases.push(next);
    }
    return phases;
};

export const allPhases = (timing: Timing): PlannedPhase[] => {
    const first = firstPhase(timing);
    return [first, ...phasesAfter(timing, first)];
};

/** Whether a session can ever be at this position. It can end in any of its rounds. */
export const isReachable = (timing: Timing, position: Position): boolean =>
    position.phase === 'done'
        ? position.round <= totalRounds(timing)
        : [...allPhases(timing), ...(timing.addedRounds ? [addedPrep(timing)] : [])].some((phase) =>
              samePosition(phase, position),
          );

export const sumSec = (phases: readonly PlannedPhase[]): number =>
    phases.reduce((sum, { seconds }) => sum + seconds, 0);

/** From the tap to the double gong. */
export const totalSec = (timing: Timing): number => sumSec(allPhases(timing));
