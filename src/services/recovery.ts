import { endAtLastSave, isResumable } from '@/domain/recovery';
import { isWorthLogging, type Run } from '@/domain/run';
import { showNotice } from '@/stores/notice';
import { fileFinishedRun, useRun } from '@/stores/run';
import { readSavedRuns } from '@/stores/saved-runs';

import { resumeInterruptedRun } from './run-driver';
import { ignoreTouchesBriefly } from './touch-guard';

/** One long timer would be late, because timers stand still while the phone sleeps. */
const CHECK_STALE_EVERY_MS = 1000;

const logAsSaved = (run: Run): void => {
    fileFinishedRun(endAtLastSave(run));
    if (run.phase !== 'done') showNotice(isWorthLogging(run) ? 'loggedEarly' : 'nothingLogged');
};

export const declineInterruptedRun = (): void => {
    const { interrupted } = useRun.getState();
    if (interrupted) logAsSaved(interrupted);
    useRun.setState({ interrupted: null });
};

const withdrawOfferIfStale = (): void => {
    const { interrupted } = useRun.getState();
    if (!interrupted || isResumable(interrupted, Date.now())) return;
    ignoreTouchesBriefly();
    declineInterruptedRun();
};

const watchOffer = (): void => {
    withdrawOfferIfStale();
    if (useRun.getState().interrupted) setTimeout(watchOffer, CHECK_STALE_EVERY_MS);
};

/** The answer "Resume". The offer may have gone stale since it was last checked. */
export const acceptInterruptedRun = (): void => {
    withdrawOfferIfStale();
    resumeInterruptedRun();
};

/** Offers the newest run that a kill cut short, and logs those that are finished or stale. */
export const recoverSavedRun = (): void => {
    // A run can be live already, if the saved ones could not be read at launch.
    const { run: live } = useRun.getState();
    const saved = readSavedRuns(recoverLate).filter(
        ({ sessionId }) => sessionId !== live?.sessionId,
    );
    const offered = live ? null : (saved.findLast((run) => isResumable(run, Date.now())) ?? null);

    for (const run of saved) if (run !== offered) logAsSaved(run);
    useRun.setState({ interrupted: offered });
    watchOffer();
};

/** The prompt may now open under a finger that was meant for something else. */
const recoverLate = (): void => {
    recoverSavedRun();
    if (useRun.getState().interrupted) ignoreTouchesBriefly();
};
