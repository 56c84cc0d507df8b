import { PLAIN_FIELDS, type Draft, type Preset } from '@/domain/preset';
import { t } from '@/locale/i18n';

const RELEASED_AT = '2027-01-01T00:00:00.000Z';

const builtIn = (
    id: 'boxing' | 'mma' | 'tabata' | 'hiit',
    draft: Omit<Draft, 'name' | 'prepSec' | keyof typeof PLAIN_FIELDS>,
): Preset => ({
    id,
    name: t(`presets.builtIn.${id}`),
    ...draft,
    prepSec: 10,
    ...PLAIN_FIELDS,
    builtIn: true,
    createdAt: RELEASED_AT,
    updatedAt: RELEASED_AT,
});

export const BUILT_IN_PRESETS: readonly Preset[] = [
    builtIn('boxing', {
        category: 'sparring',
        rounds: 12,
        workSec: 180,
        restSec: 60,
        warningSec: 10,
    }),
    builtIn('mma', {
        category: 'sparring',
        rounds: 5,
        workSec: 300,
        restSec: 60,
        warningSec: 10,
    }),
    builtIn('tabata', {
        category: 'conditioning',
        rounds: 8,
        workSec: 20,
        restSec: 10,
        warningSec: 5,
    }),
    builtIn('hiit', {
        category: 'conditioning',
        rounds: 10,
        workSec: 40,
        restSec: 20,
        warningSec: 10,
    }),
];
