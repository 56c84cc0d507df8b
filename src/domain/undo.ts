import type { SoundSwitches } from './cues';
import type { Run } from './run';
import { samePosition } from './schedule';
import { advance, step, type RunEvent, type Step } from './step';

const UNDO_FOR_MS = 10_000;
/** Skips that are closer than this were one brush of the hand. */
const UNDONE_TOGETHER_MS = 2000;
const TICK = { type: 'tick' } as const;

/**
 * A second run that has had every event but the latest skips. Undo swaps it in. It is behind the
 * run on screen, so it never ends first.
 */
export interface Unskipped {
    run: Run;
    skippedAt: number;
}

export interface UndoableRun {
    run: Run;
    /** Null while there is nothing to undo. */
    unskipped: Unskipped | null;
}

export type UndoableEvent =
    | RunEvent
    /** `offer` is what was on offer when the hand came down. It holds even if it has lapsed since. */
    | { type: 'undo'; offer?: Unskipped | null };

export const msUntilUndoLapses = ({ skippedAt }: Unskipped, now: number): number =>
    skippedAt + UNDO_FOR_MS - now;

/** A clock that is set back to before the skip also ends the offer, or it could last for hours. */
const isOnOffer = (unskipped: Unskipped, now: number): boolean =>
    now >= unskipped.skippedAt && msUntilUndoLapses(unskipped, now) > 0;

/** `step`, for a run whose last skip can be taken back for ten seconds. */
export const undoableStep = (
    { run, unskipped }: UndoableRun,
    event: UndoableEvent,
    now: number,
    switches: SoundSwitches,
): UndoableRun & Step => {
    const stepped = step(run, event.type === 'undo' ? TICK : event, now, switches);
    if (stepped.run.phase === 'done') return { ...stepped, unskipped: null };

    const offer = unskipped && isOnOffer(unskipped, now) ? unskipped : null;
    if (event.type === 'undo') {
        const earlier = (offer ?? event.offer)?.run;
        // An offer that lapsed has missed some steps, whose sounds are past.
        const undone = earlier && step(advance(earlier, TICK, run.savedAt), TICK, now, switches);
        return { ...(undone ?? stepped), unskipped: null };
    }

    if (event.type === 'skip' && !samePosition(advance(run, TICK, now), stepped.run)) {
        const earlier = offer && now - offer.skippedAt < UNDONE_TOGETHER_MS ? offer.run : run;
        return { ...stepped, unskipped: { run: advance(earlier, TICK, now), skippedAt: now } };
    }

    // A skip that missed its phase has changed nothing, so it is only a tick here too.
    const shared = event.type === 'skip' ? TICK : event;
    return { ...stepped, unskipped: offer && { ...offer, run: advance(offer.run, shared, now) } };
};
