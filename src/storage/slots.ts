import { z } from 'zod';

import { presetSchema } from '@/domain/preset';
import { runSchema } from '@/domain/run';
import { sessionSchema } from '@/domain/session';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { readerFor } from './records';

/** One stored key, and how to read the JSON under it. A value keeps its unknown fields. */
export interface Slot<Value> {
    key: string;
    /** What a missing key reads as. */
    empty: Value;
    schema: z.ZodType<Value>;
    /** What can still be used of JSON that fails the schema. */
    salvage?(json: unknown): Value;
    /** What to store for a value, if not the value itself. Null deletes the key. */
    toJson?(value: Value): unknown;
}

const fieldsOf = (json: unknown): Record<string, unknown> =>
    z.looseObject({}).safeParse(json).data ?? {};

/** Records are checked one by one, later, so that a bad one neither hides others nor is lost. */
const listSlot = (key: string): Slot<unknown[]> => ({
    key,
    empty: [],
    schema: z.custom<unknown[]>(Array.isArray),
});

export const presetsSlot = listSlot('presets');
export const readPreset = readerFor(presetSchema);

export const sessionsSlot = listSlot('sessions');
export const readSession = readerFor(sessionSchema);

export const settingsSlot: Slot<Settings> = {
    key: 'settings',
    empty: DEFAULT_SETTINGS,
    schema: settingsSchema.loose(),
    salvage: (json) => {
        const fields = fieldsOf(json);
        for (const [name, rule] of Object.entries(settingsSchema.shape)) {
            if (!rule.safeParse(fields[name]).success) delete fields[name];
        }
        return { ...DEFAULT_SETTINGS, ...fields };
    },
};

/** A run as it is stored, before the schema fills in defaults and drops unknown fields. */
export type StoredRun = z.input<typeof runSchema>;

const isStoredRun = (json: unknown): json is StoredRun => runSchema.safeParse(json).success;

const runsIn = (json: unknown): unknown[] => {
    const { earlierRuns = [], ...newest } = fieldsOf(json);
    return [earlierRuns, newest].flat();
};

/**
 * Every run that is not in the log yet, oldest first. There is more than one only if the log could
 * not be written, so the key holds the newest run, with any others under its `earlierRuns`.
 */
export const runsSlot: Slot<StoredRun[]> = {
    key: 'runState',
    empty: [],
    schema: z.preprocess(runsIn, z.array(z.custom<StoredRun>(isStoredRun))),
    salvage: (json) => runsIn(json).filter(isStoredRun),
    toJson: (runs) =>
        runs.length > 1 ? { ...runs.at(-1), earlierRuns: runs.slice(0, -1) } : (runs[0] ?? null),
};

export const audioWarningSlot: Slot<true | null> = {
    key: 'audioWarning',
    empty: null,
    schema: z.literal(true),
};
