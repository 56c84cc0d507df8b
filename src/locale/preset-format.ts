import { formatClock } from '@/domain/durations';
import type { Timing } from '@/domain/schedule';

import { t } from './i18n';

/** "12 × 3:00 / 1:00", or in its short form "12 × 3:00". With sets, "4 × (8 × 0:20 / 0:10)". */
export const formatOf = (timing: Timing, form: 'full' | 'short' = 'full'): string => {
    const set = t(`format.${form}`, {
        rounds: timing.rounds,
        work: formatClock(timing.workSec),
        rest: formatClock(timing.restSec),
    });
    return timing.sets > 1 ? t('format.inSets', { sets: timing.sets, set }) : set;
};
