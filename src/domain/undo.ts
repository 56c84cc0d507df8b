import type { SoundSwitches } from './cues';
import type { Run } from './run';
import { samePosition } from './schedule';
import { advance, step, type RunEvent, type Step } from './step';

const UNDO_FOR_MS = 10_000;
const TICK = { type: 'tick' } as const;

/** A second run that has had every event but the last skip. Undo swaps it in. */
export interface Unskipped {
    run: Run;
    skippedAt: number;
}

export interface UndoableRun {
    run: Run;
    /** Null while there is nothing to undo. */
    unskipped: Unskipped | null;
}

export type UndoableEvent = RunEvent | { type: 'undo' };

export const msUntilUndoLapses = ({ skippedAt }: Unskipped, now: number): number =>
    skippedAt + UNDO_FOR_MS - now;

/** A clock that is set back to before the skip also ends the offer, or it could last for hours. */
const isOnOffer = (unskipped: Unskipped, now: number): boolean =>
    unskipped.run.phase !== 'done' &&
    now >= unskipped.skippedAt &&
    msUntilUndoLapses(unskipped, now) > 0;

/** `step`, for a run whose last skip can be taken back for ten seconds. */
export const undoableStep = (
    { run, unskipped }: UndoableRun,
    event: UndoableEvent,
    now: number,
    switches: SoundSwitches,
): UndoableRun & Step => {
    const stepped = step(run, event.type === 'undo' ? TICK : event, now, switches);
    if (stepped.run.phase === 'done') return { ...stepped, unskipped: null };

    if (event.type === 'skip') {
        const withoutSkip = advance(run, TICK, now);
        if (!samePosition(withoutSkip, stepped.run)) {
            return { ...stepped, unskipped: { run: withoutSkip, skippedAt: now } };
        }
    }
    if (!unskipped) return { ...stepped, unskipped };

    // A skip that missed its phase has changed nothing, so it is only a tick here too.
    const shared = event.type === 'undo' || event.type === 'skip' ? TICK : event;
    const alongside = step(unskipped.run, shared, now, switches);
    const offer = { ...unskipped, run: alongside.run };
    if (!isOnOffer(offer, now)) return { ...stepped, unskipped: null };
    return event.type === 'undo'
        ? { ...alongside, unskipped: null }
        : { ...stepped, unskipped: offer };
};
