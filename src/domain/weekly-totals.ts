import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import type { Category } from './preset';
import type { Session } from './session';

dayjs.extend(isoWeek);

const CHART_WEEKS = 8;
const RATIO_WEEKS = 4;

/** Seconds of work in one local ISO week. */
export interface Week extends Record<Category, number> {
    startsAt: number;
    endsAt: number;
}

/** This week and the seven before it, oldest first. */
export const weeklyTotals = (sessions: readonly Session[], now: number): Week[] => {
    // Weeks are stepped on the calendar, since one with a daylight-saving change is not 168 hours.
    const monday = (weeksAgo: number): number =>
        dayjs(now).subtract(weeksAgo, 'week').startOf('isoWeek').valueOf();
    const weeks = Array.from({ length: CHART_WEEKS }, (_, index): Week => {
        const weeksAgo = CHART_WEEKS - 1 - index;
        return {
            startsAt: monday(weeksAgo),
            endsAt: monday(weeksAgo - 1),
            sparring: 0,
            conditioning: 0,
        };
    });

    for (const session of sessions) {
        const startedAt = Date.parse(session.startedAt);
        const week = weeks.find(
            ({ startsAt, endsAt }) => startsAt <= startedAt && startedAt < endsAt,
        );
        if (week) week[session.category] += session.workSecDone;
    }
    return weeks;
};

/** Conditioning per unit of sparring over the last four weeks, or null with no sparring. */
export const conditioningRatio = (weeks: readonly Week[]): string | null => {
    const total = (category: Category): number =>
        weeks.slice(-RATIO_WEEKS).reduce((sum, week) => sum + week[category], 0);
    const [conditioning, sparring] = [total('conditioning'), total('sparring')];
    if (sparring === 0) return null;

    const tenths = Math.round((conditioning * 10) / sparring);
    return tenths === 0 && conditioning > 0 ? '<0.1' : (tenths / 10).toFixed(1);
};
