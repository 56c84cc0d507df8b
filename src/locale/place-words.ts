import type { Place } from '@/domain/run';

import { t } from './i18n';

/** "round 3 of 8", with the set if there are several. A break is told by the set that follows it. */
export const placeInWords = ({ stage, round, rounds, set, sets }: Place): string =>
    stage === 'break'
        ? t('place.set', { set: set + 1, sets })
        : t(sets > 1 ? 'place.roundInSet' : 'place.round', { round, rounds, set, sets });
