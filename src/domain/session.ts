import { z } from 'zod';

import { fitsInCharacters } from './characters';
import { CATEGORIES, timestampSchema } from './preset';
import { STATUSES, type Run } from './run';
import { totalRounds } from './schedule';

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

export const sessionEditSchema = sessionSchema.pick({ note: true, category: true }).partial();
export type SessionEdit = z.infer<typeof sessionEditSchema>;

export const sessionOf = (run: Run): Session => ({
    id: run.sessionId,
    presetId: run.preset.id,
    presetName: run.preset.name,
    category: run.preset.category,
    startedAt: run.startedAt,
    // A clock set back mid-run must not end the session before it began.
    endedAt: new Date(Math.max(run.savedAt, Date.parse(run.startedAt))).toISOString(),
    plannedRounds: totalRounds(run.preset),
    roundsCompleted: run.roundsCompleted,
    workSecDone: Math.floor(run.workMs / 1000),
    restSecDone: Math.floor(run.restMs / 1000),
    status: run.status ?? 'ended_early',
    note: '',
});

export const durationSec = (session: Session): number => session.workSecDone + session.restSecDone;

/** Whether a run went on beyond its log entry. An added round does so before any time is spent. */
export const holdsMore = (again: Session, logged: Session): boolean =>
    durationSec(again) > durationSec(logged) || again.plannedRounds > logged.plannedRounds;

/** When one session is logged twice, the fuller entry is kept, with the user's edits. */
export const fullerAccount = (logged: Session, again: Session): Session =>
    holdsMore(again, logged) ? { ...again, note: logged.note, category: logged.category } : logged;
