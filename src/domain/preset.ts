import { z } from 'zod';

import { excessOf, fitsInCharacters, isBlank, type Excess } from './characters';

export const CATEGORIES = ['sparring', 'conditioning'] as const;
export type Category = (typeof CATEGORIES)[number];

export const NAME_LIMIT = 30;
export const LIMITS = {
    /** In one set, and also in the whole session. */
    rounds: { min: 1, max: 99 },
    sets: { min: 1, max: 20 },
    workSec: { min: 5, max: 3600 },
    restSec: { min: 0, max: 1800 },
    breakSec: { min: 5, max: 1800 },
    warningSec: { min: 0, max: 60 },
    prepSec: { min: 0, max: 60 },
} as const;
/** A signal is off at 0. Otherwise it comes at least this far apart, and is shorter than the work. */
export const SHORTEST_SIGNAL_SEC = 5;

/** What the Editor can be told. The words for each are in `locale/`. */
export type PresetProblem =
    'blank' | Excess | 'tooManyRounds' | 'warningNotShorter' | 'signalNotShorter';
const problem = (error: PresetProblem): { error: PresetProblem } => ({ error });

const within = ({ min, max }: { min: number; max: number }): z.ZodInt => z.int().min(min).max(max);

export const timestampSchema = z.iso.datetime({ offset: true });

/** Looser than a new name, so that every name that an earlier version accepted still opens. */
const storedName = z
    .string()
    .trim()
    .regex(/[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/, problem('blank'))
    .refine((name) => fitsInCharacters(name, NAME_LIMIT), problem('tooLong'));

const newName = z
    .string()
    .trim()
    .superRefine((name, context) => {
        const found = isBlank(name) ? 'blank' : excessOf(name, NAME_LIMIT);
        if (found) context.addIssue({ code: 'custom', message: found });
    });

/** What a preset has unless it says otherwise, and what an older format's record reads as. */
export const PLAIN_FIELDS = { sets: 1, breakSec: 60, signalSec: 0 };

const fieldsSchema = z
    .object({
        name: storedName,
        category: z.enum(CATEGORIES),
        rounds: within(LIMITS.rounds),
        sets: within(LIMITS.sets).default(PLAIN_FIELDS.sets),
        workSec: within(LIMITS.workSec),
        restSec: within(LIMITS.restSec),
        breakSec: within(LIMITS.breakSec).default(PLAIN_FIELDS.breakSec),
        warningSec: within(LIMITS.warningSec),
        prepSec: within(LIMITS.prepSec),
        signalSec: z
            .int()
            .refine((seconds) => seconds === 0 || seconds >= SHORTEST_SIGNAL_SEC)
            .default(PLAIN_FIELDS.signalSec),
    })
    .refine(({ rounds, sets }) => sets === 1 || rounds * sets <= LIMITS.rounds.max, {
        ...problem('tooManyRounds'),
        path: ['sets'],
    })
    .refine(({ warningSec, workSec }) => warningSec < workSec, {
        ...problem('warningNotShorter'),
        path: ['warningSec'],
    })
    .refine(({ signalSec, workSec }) => signalSec === 0 || signalSec < workSec, {
        ...problem('signalNotShorter'),
        path: ['signalSec'],
    });

/** What the Editor accepts. */
export const draftSchema = fieldsSchema.safeExtend({ name: newName });
export type Draft = z.infer<typeof draftSchema>;

const presetId = z.string().min(1);
const history = { builtIn: z.boolean(), createdAt: timestampSchema, updatedAt: timestampSchema };

export const presetSchema = fieldsSchema.safeExtend({ id: presetId, ...history });
export type Preset = z.infer<typeof presetSchema>;

/** What the Editor needs to reopen a draft: the preset that it was editing, and a blank name. */
const draftOriginSchema = z.object({ editedId: presetId.nullable(), typedName: z.string() });
export type DraftOrigin = z.infer<typeof draftOriginSchema>;

/** A run's copy of its preset. A draft that was started without being saved has no id. */
export const snapshotSchema = fieldsSchema.safeExtend({
    id: presetId.nullable(),
    ...history,
    draftOrigin: draftOriginSchema.optional(),
    addedRounds: z.int().min(0).max(LIMITS.rounds.max).optional(),
});

export const NEW_DRAFT: Draft = {
    name: '',
    category: 'sparring',
    rounds: 3,
    workSec: 180,
    restSec: 60,
    warningSec: 10,
    prepSec: 10,
    ...PLAIN_FIELDS,
};

export type SteppedField = keyof typeof LIMITS;

/** A step that would pass one of the field's limits stops on it. */
export const keepWithinLimits = (field: SteppedField, value: number): number =>
    Math.min(LIMITS[field].max, Math.max(LIMITS[field].min, value));
