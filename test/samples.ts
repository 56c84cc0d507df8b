import { DEFAULT_SETTINGS } from '../src/domain/settings';

/** A Wednesday. */
export const NOW = Date.parse('2027-01-06T18:00:00Z');

export const aPreset = (fields = {}) => ({
    id: 'pads',
    name: 'Pads',
    category: 'sparring',
    rounds: 2,
    sets: 1,
    workSec: 10,
    restSec: 10,
    breakSec: 60,
    warningSec: 3,
    prepSec: 0,
    signalSec: 0,
    builtIn: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
});

export const aSession = (fields = {}) => ({
    id: 'session',
    presetId: 'boxing',
    presetName: 'Boxing',
    category: 'sparring',
    startedAt: '2027-01-05T18:00:00.000Z',
    endedAt: '2027-01-05T18:47:10.000Z',
    plannedRounds: 12,
    roundsCompleted: 12,
    workSecDone: 2160,
    restSecDone: 660,
    status: 'completed',
    note: '',
    ...fields,
});

export const settingsWith = (fields = {}) => ({ ...DEFAULT_SETTINGS, ...fields });

/** Numbers from 0 to 1, the same for the same seed. */
export const seededRandom = (seed) => {
    let state = seed * 7919 + 104_729;
    return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
};

/** Sessions of mixed kinds, one every `hoursApart` or so back from `now`, oldest first. */
export const aHistory = (count, now = NOW, hoursApart = 9) => {
    const random = seededRandom(count);
    const kinds = [
        ['Boxing', 'sparring', 12, 180, 60],
        ['MMA', 'sparring', 5, 300, 60],
        ['Tabata', 'conditioning', 8, 20, 10],
        ['HIIT', 'conditioning', 10, 40, 20],
        ['Skipping', 'conditioning', 10, 180, 30],
    ];
    return Array.from({ length: count }, (_, index) => {
        const [presetName, category, rounds, work, rest] =
            kinds[Math.floor(random() * kinds.length)];
        const done = random() < 0.8 ? rounds : Math.ceil(random() * (rounds - 1));
        const start = now - Math.round((count - index + random() * 0.2) * hoursApart * 3_600_000);
        return aSession({
            id: `session-${index}`,
            presetId: presetName.toLowerCase(),
            presetName,
            category,
            startedAt: new Date(start).toISOString(),
            endedAt: new Date(start + done * (work + rest) * 1000).toISOString(),
            plannedRounds: rounds,
            roundsCompleted: done,
            workSecDone: done * work,
            restSecDone: (done - 1) * rest,
            status: done === rounds ? 'completed' : 'ended_early',
            note: random() < 0.3 ? 'Kept the jab busy, legs heavy by the end 🥊' : '',
        });
    });
};

/**
 * Every sound of an uninterrupted session as [ms after the tap, cue], worked out without the app's
 * code. A moment keeps the first sound that is put on it.
 */
export const cueSheet = (timing, { warningBeep = true, countdown = true } = {}) => {
    const { rounds, workSec, restSec, warningSec, prepSec } = timing;
    const { sets = 1, breakSec, signalSec = 0 } = timing;
    const sheet = new Map();
    const put = (second, cue) => sheet.has(second) || sheet.set(second, cue);

    let [end, waitSec] = [0, prepSec];
    for (let set = 1; set <= sets; set++) {
        for (let round = 1; round <= rounds; round++) {
            const isFirst = set === 1 && round === 1;
            const start = end + waitSec;
            put(start, 'gong');
            if (countdown && !isFirst && waitSec >= 30) put(start - 10, 'clack');
            // With no wait between two rounds, the ticks fall in the round before.
            const leadSec = waitSec === 0 && !isFirst ? workSec : waitSec;
            for (const left of [3, 2, 1])
                if (countdown && left < leadSec) put(start - left, 'tick');

            end = start + workSec;
            waitSec = round === rounds ? breakSec : restSec;
            if (round === rounds) put(end, set === sets ? 'double-gong' : 'break-gong');
            else if (restSec > 0) put(end, 'rest-gong');
            if (warningBeep && warningSec > 0) put(end - warningSec, 'beep');
            for (let at = signalSec; at > 0 && at < workSec; at += signalSec)
                put(start + at, 'signal');
        }
    }
    return [...sheet].sort(([a], [b]) => a - b).map(([second, cue]) => [second * 1000, cue]);
};

/** The four built-ins as the spec gives them. */
export const BUILT_INS = {
    boxing: { rounds: 12, workSec: 180, restSec: 60, warningSec: 10, prepSec: 10 },
    mma: { rounds: 5, workSec: 300, restSec: 60, warningSec: 10, prepSec: 10 },
    tabata: { rounds: 8, workSec: 20, restSec: 10, warningSec: 5, prepSec: 10 },
    hiit: { rounds: 10, workSec: 40, restSec: 20, warningSec: 10, prepSec: 10 },
};

/** Four Tabatas with a minute between them. */
export const TABATA_IN_SETS = { ...BUILT_INS.tabata, sets: 4, breakSec: 60 };
