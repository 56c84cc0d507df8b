import { inWarning, isWorthLogging, phaseLengthMs, remainingMs, type Run } from './run';
import { isBreak, nextPhase, samePosition, totalRounds } from './schedule';
import type { Settings } from './settings';

/** A signal, clack or tick that is later than this would mislead, so it is dropped. */
const STALE_AFTER_MS = 500;
const SECONDS_OUT = { leftSec: 10, shortestRestSec: 30 };
const COUNTDOWN_SEC = [3, 2, 1];
/** From here on, the countdown's next tick or its gong is at most a second away. */
const COUNTDOWN_REACH_MS = (COUNTDOWN_SEC.length + 1) * 1000;

export type SoundSwitches = Pick<Settings, 'warningBeep' | 'countdown'>;

/** What one step did to a run. */
export interface Transition {
    before: Run;
    after: Run;
    /** False when leaving the app pauses the run, which makes no sound. */
    announcesPause: boolean;
}

const begins = (phase: Run['phase'], { before, after }: Transition): boolean =>
    after.phase === phase && !after.gongOwed && (before.gongOwed || !samePosition(before, after));

/** Whether this step has only just passed the moment with `leftMs` to go in the phase. */
const justPassed = (leftMs: number, { before, after }: Transition): boolean =>
    samePosition(before, after) &&
    remainingMs(before) > leftMs &&
    remainingMs(after) <= leftMs &&
    leftMs - remainingMs(after) <= STALE_AFTER_MS;

/** Whether the run is in the last seconds before work, which may follow a rest or other work. */
export const inCountdown = (run: Run): boolean =>
    !run.paused &&
    remainingMs(run) <= COUNTDOWN_REACH_MS &&
    nextPhase(run.preset, run)?.phase === 'work';

/** An added round that was given up leaves the session as it was, so nothing has ended anew. */
const endsLoggedSession = (transition: Transition): boolean =>
    begins('done', transition) &&
    isWorthLogging(transition.after) &&
    totalRounds(transition.after.preset) === totalRounds(transition.before.preset);

/** The time that was left at the round's latest multiple of `signalSec`. */
const leftAtLatestSignal = (run: Run): number =>
    remainingMs(run) + ((phaseLengthMs(run) - remainingMs(run)) % (run.preset.signalSec * 1000));

/**
 * Every sound, by the name of its file in `assets/sounds`, and when it is due. When several are
 * due in one step, only the first in this table plays.
 */
const IS_DUE = {
    gong: (transition) => begins('work', transition),
    'break-gong': (transition) =>
        begins('rest', transition) && isBreak(transition.after.preset, transition.after),
    'rest-gong': (transition) => begins('rest', transition),
    'double-gong': endsLoggedSession,
    beep: ({ before, after }, { warningBeep }) =>
        warningBeep && inWarning(after) && !inWarning(before),
    signal: (transition) =>
        transition.after.phase === 'work' &&
        transition.after.preset.signalSec > 0 &&
        justPassed(leftAtLatestSignal(transition.after), transition),
    clack: (transition, { countdown }) =>
        countdown &&
        transition.after.phase === 'rest' &&
        phaseLengthMs(transition.after) >= SECONDS_OUT.shortestRestSec * 1000 &&
        justPassed(SECONDS_OUT.leftSec * 1000, transition),
    tick: (transition, { countdown }) => {
        const { before, after } = transition;
        if (after.phase === 'done') return false;
        if (before.paused && !after.paused) return true;
        return (
            countdown &&
            inCountdown(after) &&
            COUNTDOWN_SEC.some((seconds) => justPassed(seconds * 1000, transition))
        );
    },
    pause: ({ before, after, announcesPause }) => announcesPause && !before.paused && after.paused,
} satisfies Record<string, (transition: Transition, switches: SoundSwitches) => boolean>;

export type Cue = keyof typeof IS_DUE;
export const CUES = Object.keys(IS_DUE) as Cue[];

/** The one sound for a step, however much has happened in it. */
export const cueFor = (transition: Transition, switches: SoundSwitches): Cue | null =>
    CUES.find((cue) => IS_DUE[cue](transition, switches)) ?? null;
