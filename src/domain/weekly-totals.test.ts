import { beforeAll, describe, expect, test } from '@jest/globals';

import { aHistory, aSession } from '@test/samples';

import { conditioningRatio, groupByWeek, recentWeeks, workMinutes } from './weekly-totals';

const HOUR = 3_600_000;
const at = (ms, workSecDone, category = 'sparring') =>
    aSession({ startedAt: new Date(ms).toISOString(), workSecDone, category });
const chartOf = (sessions, now) => recentWeeks(groupByWeek(sessions), now);

// Each Monday is written with its own offset, so the expected values owe nothing to dayjs.
describe.each([
    ['America/New_York', '2027-03-15T00:00-04:00', 167, '-05:00'],
    ['America/New_York', '2026-11-02T00:00-05:00', 169, '-05:00'],
    ['Europe/Berlin', '2027-03-29T00:00+02:00', 167, '+01:00'],
    ['Australia/Lord_Howe', '2026-10-05T00:00+11:00', 167.5, '+11:00'],
    ['America/Santiago', '2026-09-07T00:00-03:00', 167, '-03:00'],
    ['Asia/Kolkata', '2027-03-29T00:00+05:30', 168, '+05:30'],
])('in %s, around Monday %s', (zone, mondayText, hoursInWeekBefore, newYearOffset) => {
    beforeAll(() => globalThis.setTimeZone(zone));
    const monday = Date.parse(mondayText);

    test.each([0, 100 * HOUR, 168 * HOUR - 1])(
        'weeks turn at local midnight, seen %i ms in',
        (ms) => {
            const mondayBefore = monday - hoursInWeekBefore * HOUR;
            const sessions = [
                at(mondayBefore - 1, 1),
                at(mondayBefore, 10),
                at(monday - 1, 100),
                at(monday, 1000),
            ];
            const totals = chartOf(sessions, monday + ms).map(({ sparring }) => sparring);
            expect(totals).toEqual([0, 0, 0, 0, 0, 1, 110, 1000]);
        },
    );

    test('week 53 spans the new year, and week 1 starts on 4 January', () => {
        const local = (time) => Date.parse(time + newYearOffset);
        const sessions = [
            at(local('2026-11-15T23:59:59'), 9),
            at(local('2026-11-16T00:00'), 7),
            at(local('2026-12-28T00:00'), 1),
            at(local('2027-01-01T09:00'), 10, 'conditioning'),
            at(local('2027-01-03T23:59:59'), 100),
            at(local('2027-01-04T00:00'), 1000),
            at(local('2027-01-11T00:00'), 9),
        ];
        const weeks = chartOf(sessions, local('2027-01-06T12:00'));
        expect(weeks.map(({ sparring }) => sparring)).toEqual([7, 0, 0, 0, 0, 0, 101, 1000]);
        expect(weeks[6].conditioning).toBe(10);
    });

    test('every session of two years lands in the week of its Monday, newest first', () => {
        const sessions = aHistory(600, monday, 29);
        const shuffled = [...sessions].sort((a, b) => a.id.localeCompare(b.id));
        const expected = new Map();
        for (const session of sessions.toReversed()) {
            const day = new Date(session.startedAt);
            const date = day.getDate() - ((day.getDay() + 6) % 7);
            const key = new Date(day.getFullYear(), day.getMonth(), date).getTime();
            expected.set(key, [...(expected.get(key) ?? []), session]);
        }
        const sum = (list, category, field) =>
            list.reduce((total, one) => total + (one.category === category ? one[field] : 0), 0);

        expect(groupByWeek(shuffled)).toEqual(
            [...expected].map(([startsAt, list]) => ({
                startsAt,
                sparring: sum(list, 'sparring', 'workSecDone'),
                conditioning: sum(list, 'conditioning', 'workSecDone'),
                sparringRounds: sum(list, 'sparring', 'roundsCompleted'),
                sessions: list.map((session) => ({
                    session,
                    startedAt: Date.parse(session.startedAt),
                })),
            })),
        );
    });
});

test.each([
    [1400, 1000, 1.4],
    [160, 2160, 0.1],
    [1, 20, 0.1],
    [1, 21, 'tiny'],
    [0, 60, 0],
    [6000, 60, 100],
    [60, 0, null],
])(
    '%i s of conditioning to %i s of sparring in the last four weeks is %s',
    (conditioning, sparring, ratio) => {
        const none = { conditioning: 0, sparring: 0 };
        const tooOld = { conditioning: 999, sparring: 5 };
        expect(
            conditioningRatio([
                tooOld,
                { ...none, conditioning },
                none,
                none,
                { ...none, sparring },
            ]),
        ).toBe(ratio);
    },
);

test.each([
    [0, 0],
    [2, 'tiny'],
    [3, 0.1],
    [160, 2.7],
    [2160, 36],
])('%i s of work is %s minutes', (sparring, minutes) => {
    expect(workMinutes({ sparring }, 'sparring')).toBe(minutes);
});
