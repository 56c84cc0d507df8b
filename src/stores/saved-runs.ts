import { runSchema, type Run } from '@/domain/run';
import { runsSlot, type StoredRun } from '@/storage/slots';

import { vault } from './saving';

const without = (runs: StoredRun[], sessionId: string): StoredRun[] =>
    runs.filter((run) => run.sessionId !== sessionId);

/** Every stored run that is not known to be in the log, oldest first. */
export const readSavedRuns = (onReadable: () => void): Run[] =>
    vault.read(runsSlot, onReadable).map((stored) => runSchema.parse(stored));

/** Stores the run over its own last save, whose unknown fields it keeps. Other runs stay. */
export const saveRun = (run: Run): void =>
    vault.change(runsSlot, (runs) => {
        const last = runs.find(({ sessionId }) => sessionId === run.sessionId);
        const merged = { ...last, ...run, preset: { ...last?.preset, ...run.preset } };
        return [...without(runs, run.sessionId), merged];
    });

export const forgetRun = (sessionId: string): void =>
    vault.change(runsSlot, (runs) => without(runs, sessionId));
