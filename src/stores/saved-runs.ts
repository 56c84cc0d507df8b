import { runSchema, type Run } from '@/domain/run';
import {
    holdsMore,
    sessionEditSchema,
    sessionOf,
    type Session,
    type SessionEdit,
} from '@/domain/session';
import { runsSlot, type StoredRun } from '@/storage/slots';

import { vault } from './saving';

/** `edit` is what the user has changed in the run's log entry, while the log could not be written. */
type SavedRun = StoredRun & { edit?: unknown };

const storedRuns = (): SavedRun[] => vault.read(runsSlot);

const find = (runs: SavedRun[], id: string): SavedRun | undefined =>
    runs.find(({ sessionId }) => sessionId === id);

const without = (runs: SavedRun[], id: string): SavedRun[] =>
    runs.filter(({ sessionId }) => sessionId !== id);

/** Every stored run that is not known to be in the log, oldest first. */
export const readSavedRuns = (onReadable: () => void): Run[] =>
    vault.read(runsSlot, onReadable).map((stored) => runSchema.parse(stored));

/** Stores the run over its own last save, whose other fields it keeps. Other runs stay. */
export const saveRun = (run: Run): void =>
    vault.change(runsSlot, (runs) => {
        const last = find(runs, run.sessionId);
        const merged = { ...last, ...run, preset: { ...last?.preset, ...run.preset } };
        return [...without(runs, run.sessionId), merged];
    });

export const forgetRun = (id: string): void => vault.change(runsSlot, (runs) => without(runs, id));

/** For when this entry is safely stored. A run that has gone on since then stays. */
export const forgetLoggedRun = (entry: Session): void =>
    vault.change(runsSlot, (runs) => {
        const saved = find(runs, entry.id);
        const hasGoneOn = saved && holdsMore(sessionOf(runSchema.parse(saved)), entry);
        return hasGoneOn ? runs : without(runs, entry.id);
    });

const editOf = (saved: SavedRun | undefined): SessionEdit | undefined =>
    sessionEditSchema.safeParse(saved?.edit).data;

export const savedEditOf = (id: string): SessionEdit | undefined => editOf(find(storedRuns(), id));

/** For an edit that the log has refused. If the session's run is still saved, a kill loses neither. */
export const saveEditWithRun = (id: string, edit: SessionEdit): void => {
    if (!find(storedRuns(), id)) return;
    vault.change(runsSlot, (runs) =>
        runs.map((run) =>
            run.sessionId === id ? { ...run, edit: { ...editOf(run), ...edit } } : run,
        ),
    );
};
