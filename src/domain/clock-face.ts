import { inWarning, remainingMs, type Run } from './run';
import { phasesAfter, sumSec } from './schedule';

const REFRESH_MS = 100;

/** How long until the time left is next a multiple of `periodMs`: from 1 to `periodMs`. */
const untilMultiple = (leftMs: number, periodMs: number): number => ((leftMs - 1) % periodMs) + 1;

export const secondsShown = (run: Run): number => Math.ceil(remainingMs(run) / 1000);

/** Until the double gong. It changes together with `secondsShown`. */
export const sessionSecondsLeft = (run: Run): number =>
    secondsShown(run) + sumSec(phasesAfter(run.preset, run));

/** Each second of the warning opens black, so the screen changes as the beep sounds. */
export const isFlashDark = (run: Run): boolean =>
    !run.paused && inWarning(run) && untilMultiple(remainingMs(run), 1000) > 500;

/** Refreshes are counted back from the phase's end, so one falls on each digit, flash and cue. */
export const msUntilRefresh = (run: Run): number => untilMultiple(remainingMs(run), REFRESH_MS);
