import { z } from 'zod';

import { fitsInCharacters } from './characters';
import { CATEGORIES, timestampSchema } from './preset';
import { STATUSES, type Run } from './run';

export const NOTE_LIMIT = 200;

const count = z.int().nonnegative();

export const sessionSchema = z.object({
    id: z.string().min(1),
    presetId: z.string().nullable(),
    presetName: z.string(),
    category: z.enum(CATEGORIES),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    plannedRounds: count,
    roundsCompleted: count,
    workSecDone: count,
    restSecDone: count,
    status: z.enum(STATUSES),
    note: z.string().refine((note) => fitsInCharacters(note, NOTE_LIMIT)),
});
export type Session = z.infer<typeof sessionSchema>;
export type SessionEdit = Partial<Pick<Session, 'note' | 'category'>>;

export const sessionOf = (run: Run): Session => ({
    id: run.sessionId,
    presetId: run.preset.id,
    presetName: run.preset.name,
    category: run.preset.category,
    startedAt: run.startedAt,
    // A clock set back mid-run must not end the session before it began.
    endedAt: new Date(Math.max(run.savedAt, Date.parse(run.startedAt))).toISOString(),
    plannedRounds: run.preset.rounds,
    roundsCompleted: run.roundsCompleted,
    workSecDone: Math.floor(run.workMs / 1000),
    restSecDone: Math.floor(run.restMs / 1000),
    status: run.status ?? 'ended_early',
    note: '',
});

export const durationSec = (session: Session): number => session.workSecDone + session.restSecDone;

/** When one session is logged twice, the longer entry is kept, with the user's edits. */
export const fullerAccount = (logged: Session, again: Session): Session =>
    durationSec(again) > durationSec(logged)
        ? { ...again, note: logged.note, category: logged.category }
        : logged;
