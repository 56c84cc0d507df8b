import * as fc from 'fast-check';

import { presetSchema } from '@/domain/preset';

import { aPreset } from './samples';

export const check = (property, numRuns = 400) =>
    fc.assert(property, { seed: 20_270_106, numRuns });

/** The whole legal range, with short values often enough that sessions also run to their end. */
const upTo = (min, short, max) =>
    fc.oneof(fc.integer({ min, max: short }), fc.integer({ min, max }));

const presetsOf = (fields) =>
    fc.record(fields).map((timing) =>
        presetSchema.parse(
            aPreset({
                ...timing,
                sets: Math.min(timing.sets, Math.floor(99 / timing.rounds)),
                warningSec: Math.min(timing.warningSec, timing.workSec - 1),
                signalSec: timing.signalSec < timing.workSec ? timing.signalSec : 0,
            }),
        ),
    );

export const presets = presetsOf({
    rounds: upTo(1, 4, 99),
    sets: upTo(1, 2, 20),
    breakSec: upTo(5, 12, 1800),
    workSec: upTo(5, 20, 3600),
    restSec: upTo(0, 2, 1800),
    warningSec: upTo(0, 4, 60),
    prepSec: upTo(0, 2, 60),
    signalSec: upTo(5, 10, 3599),
});

/** Short enough to play second by second, and with sounds that often fall on one moment. */
export const shortPresets = presetsOf({
    rounds: fc.integer({ min: 1, max: 4 }),
    sets: fc.constantFrom(1, 1, 2, 3),
    breakSec: fc.constantFrom(5, 10, 29, 30),
    workSec: fc.integer({ min: 5, max: 25 }),
    restSec: fc.constantFrom(0, 1, 2, 3, 4, 10, 29, 30, 31),
    warningSec: fc.constantFrom(0, 3, 5, 10),
    prepSec: fc.integer({ min: 0, max: 5 }),
    signalSec: fc.integer({ min: 5, max: 15 }),
});

export const shortGaps = fc.oneof(
    fc.integer({ min: 0, max: 300 }),
    fc.integer({ min: 0, max: 1200 }),
    fc.integer({ min: 0, max: 4 }).map((seconds) => seconds * 1000),
);

export const gaps = fc.oneof(
    fc.integer({ min: 0, max: 300 }),
    fc.integer({ min: 0, max: 30 }).map((seconds) => seconds * 1000),
    fc.integer({ min: 0, max: 30_000 }),
    fc.integer({ min: 0, max: 8_000_000 }),
);

const anyEvent = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom('tick', 'tick', 'pause', 'resume', 'resume', 'skip') },
    { weight: 1, arbitrary: fc.constant('end') },
);

/** Events, each a `gap` after the one before. */
export const scripts = (gap, type = anyEvent, maxLength = 50) =>
    fc.array(fc.record({ gap, type }), { maxLength, size: 'max' });
