import { create } from 'zustand';

import { isWorthLogging, type Run } from '@/domain/run';
import { sessionOf } from '@/domain/session';
import type { Unskipped } from '@/domain/undo';
import { runSlot } from '@/storage/slots';

import { logSession } from './log';
import { vault } from './saving';

interface RunStore {
    /** The live run, paused or not. */
    run: Run | null;
    /** What Undo would bring back, while it is on offer. It is not stored. */
    unskipped: Unskipped | null;
    /** A run that a kill cut short, while "Resume session?" waits for an answer. */
    interrupted: Run | null;
    /** The session for the Summary to show. */
    summaryId: string | null;
}

export const useRun = create<RunStore>(() => ({
    run: null,
    unskipped: null,
    interrupted: null,
    summaryId: null,
}));

export const readSavedRun = (): Run | null => vault.read(runSlot);

export const saveRun = (run: Run): void => vault.change(runSlot, () => run);

/** In this order, a kill between any two writes leaves the session logged or still to be logged. */
export const fileFinishedRun = (run: Run): void => {
    if (isWorthLogging(run)) {
        saveRun(run);
        logSession(sessionOf(run));
    }
    vault.change(runSlot, (saved) => (saved?.sessionId === run.sessionId ? null : saved));
};

export const closeSummary = (): void => useRun.setState({ summaryId: null });
