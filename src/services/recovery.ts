import { endAtLastSave, isResumable } from '@/domain/recovery';
import { isWorthLogging, unsavedDraftOf, type Run } from '@/domain/run';
import { holdsMore, sessionOf } from '@/domain/session';
import { editSession, loadSessions } from '@/stores/log';
import { showNotice } from '@/stores/notice';
import { fileFinishedRun, useRun } from '@/stores/run';
import { readSavedRuns, savedEditOf } from '@/stores/saved-runs';

import { resumeInterruptedRun } from './run-driver';
import { ignoreTouchesBriefly } from './touch-guard';

/** One long timer would be late, because timers stand still while the phone sleeps. */
const CHECK_STALE_EVERY_MS = 1000;

/** A run that could not be cleared after it was logged holds no more than its entry. */
const isUnlogged = (run: Run): boolean => {
    const entry = loadSessions().find(({ id }) => id === run.sessionId);
    return !entry || holdsMore(sessionOf(run), entry);
};

const logAsSaved = (run: Run): void => {
    const ended = endAtLastSave(run);
    const wasCutShort = run.phase !== 'done' && isUnlogged(run);
    fileFinishedRun(ended);
    if (!wasCutShort) return;
    // An added round that is given up leaves its session completed, which is no news.
    if (ended.status === 'ended_early') {
        showNotice(isWorthLogging(run) ? 'loggedEarly' : 'nothingLogged');
    }
    // The run was the only copy of its draft, so the screen that follows a run offers it back.
    if (unsavedDraftOf(run) && !useRun.getState().run) useRun.setState({ finished: ended });
};

/** The offered run as it is stored now. Another browser tab may have ended or discarded it. */
const offeredRun = (): Run | undefined => {
    const { interrupted } = useRun.getState();
    return interrupted
        ? readSavedRuns(recoverLate).find(({ sessionId }) => sessionId === interrupted.sessionId)
        : undefined;
};

const closeOffer = (run: Run | undefined): void => {
    if (run) logAsSaved(run);
    useRun.setState({ interrupted: null });
};

export const declineInterruptedRun = (): void => closeOffer(offeredRun());

/** Tells whether the offer still stands. */
const recheckOffer = (): boolean => {
    if (!useRun.getState().interrupted) return false;
    const run = offeredRun();
    if (run && isResumable(run, Date.now())) {
        useRun.setState({ interrupted: run });
        return true;
    }
    ignoreTouchesBriefly();
    closeOffer(run);
    return false;
};

const watchOffer = (): void => {
    if (recheckOffer()) setTimeout(watchOffer, CHECK_STALE_EVERY_MS);
};

/** The answer "Resume". */
export const acceptInterruptedRun = (): void => {
    if (recheckOffer()) resumeInterruptedRun();
};

/** Offers the newest run that a kill cut short, and logs those that are finished or stale. */
export const recoverSavedRun = (): void => {
    // A run can be live already, if the saved ones could not be read at launch.
    const { run: live } = useRun.getState();
    const saved = readSavedRuns(recoverLate).filter(
        ({ sessionId }) => sessionId !== live?.sessionId,
    );
    const canOffer = (run: Run): boolean =>
        !live && isResumable(run, Date.now()) && isUnlogged(run);
    const offered = saved.findLast(canOffer) ?? null;

    for (const { sessionId } of saved) {
        const edit = savedEditOf(sessionId);
        if (edit) editSession(sessionId, edit);
    }
    for (const run of saved) if (run !== offered) logAsSaved(run);
    useRun.setState({ interrupted: offered });
    watchOffer();
};

/** The prompt may open under a finger that was meant for something else. */
const recoverLate = (): void => {
    recoverSavedRun();
    if (useRun.getState().interrupted) ignoreTouchesBriefly();
};
