import type { Draft } from './preset';

export type Timing = Pick<Draft, 'rounds' | 'workSec' | 'restSec' | 'prepSec'>;
export type LivePhase = 'prep' | 'work' | 'rest';

/** A place in a session. Get-ready belongs to round 1, and a rest to the round before it. */
export interface Position {
    phase: LivePhase | 'done';
    round: number;
}

export interface PlannedPhase extends Position {
    phase: LivePhase;
    seconds: number;
}

export const samePosition = (a: Position, b: Position): boolean =>
    a.phase === b.phase && a.round === b.round;

export const phaseSec = (timing: Timing, phase: Position['phase']): number =>
    phase === 'done' ? 0 : timing[`${phase}Sec`];

const planned = (timing: Timing, phase: LivePhase, round: number): PlannedPhase => ({
    phase,
    round,
    seconds: phaseSec(timing, phase),
});

/** The order of phases, which is stated only here. Null when the session has nothing more. */
export const nextPhase = (timing: Timing, { phase, round }: Position): PlannedPhase | null => {
    if (phase === 'prep') return planned(timing, 'work', round);
    if (phase === 'done' || round >= timing.rounds) return null;
    return phase === 'work' && timing.restSec > 0
        ? planned(timing, 'rest', round)
        : planned(timing, 'work', round + 1);
};

export const firstPhase = (timing: Timing): PlannedPhase =>
    planned(timing, timing.prepSec > 0 ? 'prep' : 'work', 1);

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

export const sumSec = (phases: readonly PlannedPhase[]): number =>
    phases.reduce((sum, { seconds }) => sum + seconds, 0);

/** From the tap to the double gong. */
export const totalSec = (timing: Timing): number => sumSec(allPhases(timing));
