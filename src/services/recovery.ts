import { endAtLastSave, isResumable } from '@/domain/recovery';
import { fileFinishedRun, readSavedRun, useRun } from '@/stores/run';

/** Offers a run that a kill cut short, or logs it if it is finished or stale. */
export const recoverSavedRun = (): void => {
    const saved = readSavedRun();
    if (!saved) return;
    if (isResumable(saved, Date.now())) useRun.setState({ interrupted: saved });
    else fileFinishedRun(endAtLastSave(saved));
};

export const declineInterruptedRun = (): void => {
    const { interrupted } = useRun.getState();
    if (interrupted) fileFinishedRun(endAtLastSave(interrupted));
    useRun.setState({ interrupted: null });
};
