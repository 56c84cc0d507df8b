import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import type { Category } from './preset';
import type { Session } from './session';

dayjs.extend(isoWeek);

const CHART_WEEKS = 8;
const RATIO_WEEKS = 4;

export interface DatedSession {
    session: Session;
    startedAt: number;
}

/** One local ISO week, with its seconds of work in each category. */
export interface Week extends Record<Category, number> {
    startsAt: number;
    sparringRounds: number;
    /** Newest first. */
    sessions: DatedSession[];
}

/** A number to one decimal, or 'tiny' if it is more than nothing but would round to 0.0. */
export type Figure = number | 'tiny';

const emptyWeek = (startsAt: number): Week => ({
    startsAt,
    sparring: 0,
    conditioning: 0,
    sparringRounds: 0,
    sessions: [],
});

/** A new note makes new weeks, with nothing in their figures to draw again. */
export const sameTotals = (a: Week, b: Week): boolean =>
    a.startsAt === b.startsAt &&
    a.sparring === b.sparring &&
    a.conditioning === b.conditioning &&
    a.sparringRounds === b.sparringRounds &&
    a.sessions.length === b.sessions.length;

/** The weeks that have sessions, newest first. The calendar is asked once a week, not per session. */
export const groupByWeek = (sessions: readonly Session[]): Week[] => {
    const newestFirst = sessions
        .map((session) => ({ session, startedAt: Date.parse(session.startedAt) }))
        .sort((a, b) => b.startedAt - a.startedAt);

    const weeks: Week[] = [];
    let week: Week | undefined;
    for (const dated of newestFirst) {
        if (!week || dated.startedAt < week.startsAt) {
            week = emptyWeek(dayjs(dated.startedAt).startOf('isoWeek').valueOf());
            weeks.push(week);
        }
        const { category, workSecDone, roundsCompleted } = dated.session;
        week[category] += workSecDone;
        if (category === 'sparring') week.sparringRounds += roundsCompleted;
        week.sessions.push(dated);
    }
    return weeks;
};

/** This week and the seven before it, oldest first and with the empty ones filled in. */
export const recentWeeks = (weeks: readonly Week[], now: number): Week[] =>
    Array.from({ length: CHART_WEEKS }, (_, index) => {
        // Weeks are stepped on the calendar, since one with a clock change is not 168 hours long.
        const monday = dayjs(now)
            .subtract(CHART_WEEKS - 1 - index, 'week')
            .startOf('isoWeek')
            .valueOf();
        return weeks.find(({ startsAt }) => startsAt === monday) ?? emptyWeek(monday);
    });

const quotient = (amount: number, divisor: number): Figure => {
    const tenths = Math.round((amount * 10) / divisor);
    return tenths === 0 && amount > 0 ? 'tiny' : tenths / 10;
};

export const workMinutes = (week: Week, category: Category): Figure => quotient(week[category], 60);

/** Conditioning per unit of sparring in the last four of these weeks, or null with no sparring. */
export const conditioningRatio = (recent: readonly Week[]): Figure | null => {
    const total = (category: Category): number =>
        recent.slice(-RATIO_WEEKS).reduce((sum, week) => sum + week[category], 0);
    const sparring = total('sparring');
    return sparring === 0 ? null : quotient(total('conditioning'), sparring);
};
