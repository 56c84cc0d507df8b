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
} as const;

/** What the schema reports. The words for each are in `locale/`. */
export type PresetProblem = 'nameBlank' | 'nameTooLong' | 'outOfRange' | 'warningNotShorter';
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
    })
    .refine(({ warningSec, workSec }) => warningSec < workSec, {
        ...problem('warningNotShorter'),
        path: ['warningSec'],
    });
export type Draft = z.infer<typeof draftSchema>;

export const presetSchema = draftSchema.safeExtend({
    id: z.string().min(1),
    builtIn: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});
export type Preset = z.infer<typeof presetSchema>;

export const NEW_DRAFT: Draft = {
    name: '',
    category: 'sparring',
    rounds: 3,
    workSec: 180,
    restSec: 60,
    warningSec: 10,
    prepSec: 10,
};

export type Timing = Pick<Draft, 'rounds' | 'workSec' | 'restSec' | 'prepSec'>;

/** From the tap to the double gong: get-ready counts, and the last round has no rest. */
export const totalSec = ({ rounds, workSec, restSec, prepSec }: Timing): number =>
    prepSec + rounds * workSec + Math.max(0, rounds - 1) * restSec;

/** The largest time that the clock shows in a session. */
export const longestPhaseSec = ({ rounds, workSec, restSec, prepSec }: Timing): number =>
    Math.max(prepSec, workSec, rounds > 1 ? restSec : 0);
