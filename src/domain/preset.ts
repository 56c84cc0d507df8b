import { z } from 'zod';

import { fitsInCharacters } from './characters';

export const CATEGORIES = ['sparring', 'conditioning'] as const;
export type Category = (typeof CATEGORIES)[number];

export const NAME_LIMIT = 30;
export const LIMITS = {
    rounds: { min: 1, max: 99 },
    workSec: { min: 5, max: 3600 },
    restSec: { min: 0, max: 1800 },
    warningSec: { min: 0, max: 60 },
    prepSec: { min: 0, max: 60 },
    /** Or 0, for no signal. */
    signalSec: { min: 5, max: 3599 },
} as const;

/** What the schema reports. The words for each are in `locale/`. */
export type PresetProblem =
    'nameBlank' | 'nameTooLong' | 'outOfRange' | 'warningNotShorter' | 'signalNotShorter';
const problem = (error: PresetProblem): { error: PresetProblem } => ({ error });

const within = ({ min, max }: { min: number; max: number }): z.ZodInt =>
    z.int().min(min, problem('outOfRange')).max(max, problem('outOfRange'));

/** Spaces, zero-width characters and direction marks show as nothing. */
const VISIBLE_CHARACTER = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export const timestampSchema = z.iso.datetime({ offset: true });

/** What the Editor asks for. Storage checks presets against the same rules. */
export const draftSchema = z
    .object({
        name: z
            .string()
            .trim()
            .regex(VISIBLE_CHARACTER, problem('nameBlank'))
            .refine((name) => fitsInCharacters(name, NAME_LIMIT), problem('nameTooLong')),
        category: z.enum(CATEGORIES),
        rounds: within(LIMITS.rounds),
        workSec: within(LIMITS.workSec),
        restSec: within(LIMITS.restSec),
        warningSec: within(LIMITS.warningSec),
        prepSec: within(LIMITS.prepSec),
        signalSec: z
            .int()
            .refine(
                (seconds) => seconds === 0 || seconds >= LIMITS.signalSec.min,
                problem('outOfRange'),
            )
            .default(0),
    })
    .refine(({ warningSec, workSec }) => warningSec < workSec, {
        ...problem('warningNotShorter'),
        path: ['warningSec'],
    })
    .refine(({ signalSec, workSec }) => signalSec === 0 || signalSec < workSec, {
        ...problem('signalNotShorter'),
        path: ['signalSec'],
    });
export type Draft = z.infer<typeof draftSchema>;

const presetId = z.string().min(1);
const history = { builtIn: z.boolean(), createdAt: timestampSchema, updatedAt: timestampSchema };

export const presetSchema = draftSchema.safeExtend({ id: presetId, ...history });
/** A run's copy of its preset. A draft that was started without being saved has no id. */
export const snapshotSchema = draftSchema.safeExtend({ id: presetId.nullable(), ...history });
export type Preset = z.infer<typeof presetSchema>;

export const NEW_DRAFT: Draft = {
    name: '',
    category: 'sparring',
    rounds: 3,
    workSec: 180,
    restSec: 60,
    warningSec: 10,
    prepSec: 10,
    signalSec: 0,
};
