import { create } from 'zustand';

import { isWorthLogging, type Run } from '@/domain/run';
import { sessionOf } from '@/domain/session';
import type { Unskipped } from '@/domain/undo';

import { logSession } from './log';
import { forgetRun, saveRun } from './saved-runs';

interface RunStore {
    /** The live run, paused or not. */
    run: Run | null;
    /** What Undo would bring back, while it is on offer. It is not stored. */
    unskipped: Unskipped | null;
    /** A run that a kill cut short, while "Resume session?" waits for an answer. */
    interrupted: Run | null;
    /** The run that has just ended, for the screen that follows it. */
    finished: Run | null;
}

export const useRun = create<RunStore>(() => ({
    run: null,
    unskipped: null,
    interrupted: null,
    finished: null,
}));

/** In this order, a kill between any two writes leaves the session logged or still to be logged. */
export const fileFinishedRun = (run: Run): void => {
    if (!isWorthLogging(run)) return forgetRun(run.sessionId);
    saveRun(run);
    logSession(sessionOf(run));
};

export const closeSummary = (): void => useRun.setState({ finished: null });
