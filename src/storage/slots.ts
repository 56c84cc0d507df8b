import { z } from 'zod';

import { runSchema, type Run } from '@/domain/run';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

/** One key of stored format 1, and how to read the JSON under it. A null value has no key. */
export interface Slot<Value> {
    key: string;
    /** What a missing key reads as. */
    empty: Value;
    schema: z.ZodType<Value>;
    /** What can still be used of JSON that fails the schema. */
    salvage?: (json: unknown) => Value;
    /** Set when a change must not be stored ahead of earlier changes to other keys. */
    waitsItsTurn?: boolean;
}

/** Records are checked one by one, later, so that a bad one neither hides others nor is lost. */
const listSlot = (key: string): Slot<unknown[]> => ({
    key,
    empty: [],
    schema: z.custom<unknown[]>(Array.isArray),
});

export const presetsSlot = listSlot('presets');
export const sessionsSlot = listSlot('sessions');

export const settingsSlot: Slot<Settings> = {
    key: 'settings',
    empty: DEFAULT_SETTINGS,
    schema: settingsSchema,
    salvage: (json) => {
        const readable = Object.entries(json ?? {}).filter(
            ([name, value]) =>
                Object.hasOwn(DEFAULT_SETTINGS, name) &&
                settingsSchema.shape[name as keyof Settings].safeParse(value).success,
        );
        return { ...DEFAULT_SETTINGS, ...Object.fromEntries(readable) };
    },
};

export const runSlot: Slot<Run | null> = {
    key: 'runState',
    empty: null,
    schema: runSchema,
    // Until its session is in the log, a finished run is the only copy of that session.
    waitsItsTurn: true,
};

export const audioWarningSlot: Slot<true | null> = {
    key: 'audioWarning',
    empty: null,
    schema: z.literal(true),
};
