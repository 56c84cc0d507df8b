import type { Run } from './run';
import { advance } from './step';

const RESUMABLE_FOR_MS = 30 * 60_000;

export const isResumable = (run: Run, now: number): boolean =>
    run.phase !== 'done' && now - (run.phaseEndsAt ?? run.savedAt) < RESUMABLE_FOR_MS;

/** Ends a run at its last save: time while the app was dead is never credited. */
export const endAtLastSave = (run: Run): Run => advance(run, { type: 'end' }, run.savedAt);
