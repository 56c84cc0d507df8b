import { inWarning, remainingMs, type Run } from './run';

const REFRESH_MS = 100;

/** How long until the time left is next a multiple of `periodMs`: from 1 to `periodMs`. */
const untilMultiple = (leftMs: number, periodMs: number): number => ((leftMs - 1) % periodMs) + 1;

export const secondsShown = (run: Run): number => Math.ceil(remainingMs(run) / 1000);

/** Each second of the warning opens black, so the screen changes as the beep sounds. */
export const isFlashDark = (run: Run): boolean =>
    !run.paused && inWarning(run) && untilMultiple(remainingMs(run), 1000) > 500;

/** The grid hangs from the deadline, so a refresh falls on every digit change, flash and gong. */
export const msUntilRefresh = (run: Run): number => untilMultiple(remainingMs(run), REFRESH_MS);
