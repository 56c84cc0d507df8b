// Synthesises every sound of the app. The output is the same on each run.
import { writeFileSync } from 'node:fs';

import type { Cue } from '../../src/domain/cues';
import {
    delayed,
    driven,
    mixed,
    ramp,
    sine,
    struck,
    toWav,
    type Mode,
    type Sound,
    type Wave,
} from './synthesis';

/** The hammer: a dense cluster of partials that is gone in a few hundredths of a second. */
const HAMMER = Array.from({ length: 24 }, (_, index): Mode => {
    const n = index + 1;
    return [900 + ((n * n * 137) % 4300), 0.16 * (-1) ** n, 0.012];
});

/** No bell is perfectly round, so each mode is a close pair, whose beating gives the shimmer. */
const bell = (modes: Mode[]): Wave =>
    struck([
        ...HAMMER,
        ...modes,
        ...modes.map(([hz, level, decaySec]): Mode => [hz * 1.003, level * 0.2, decaySec]),
    ]);

/** Its strongest modes lie where a phone's speaker is loudest. None is a harmonic of another. */
const ringBell = driven(
    1.15,
    bell([
        [612, 0.12, 1.1],
        [887, 0.16, 1],
        [1397, 0.5, 0.9],
        [1979, 1, 0.8],
        [2633, 0.55, 0.6],
        [3358, 0.35, 0.4],
        [4171, 0.16, 0.15],
        [5309, 0.1, 0.07],
    ]),
);

/** Nearly an octave down, which is as low as a phone's speaker can still play loudly. */
const lowBell = driven(
    2,
    bell([
        [403, 0.14, 0.5],
        [671, 0.2, 0.45],
        [1063, 1, 0.4],
        [1301, 0.42, 0.33],
        [1613, 0.2, 0.22],
        [2311, 0.12, 0.1],
    ]),
);

/** A hand closes on the bell after about `afterSec`, so that the next strike stands out. */
const damped =
    (afterSec: number, wave: Wave): Wave =>
    (seconds) =>
        wave(seconds) / (1 + (seconds / afterSec) ** 4);

/** The same bell in a smaller size, and so `ratio` times as high. */
const raised =
    (ratio: number, wave: Wave): Wave =>
    (seconds) =>
        wave(seconds * ratio);

const woodBlock = driven(
    1.6,
    struck([
        [830, 0.7, 0.03],
        [1190, 1, 0.028],
        [1730, 0.7, 0.018],
        [2470, 0.5, 0.012],
        [3610, 0.3, 0.006],
    ]),
);

/** A flat, steady, electronic note: all that a bell is not. */
const note =
    (hz: number, lengthSec: number): Wave =>
    (seconds) =>
        (sine(hz, seconds) + 0.18 * sine(3 * hz, seconds)) *
        ramp(seconds / 0.002) *
        ramp((lengthSec - seconds) / 0.01);

/** Slides down an octave from `hz` in `fallSec`. */
const falling =
    (hz: number, fallSec: number): Wave =>
    (seconds) =>
        sine(hz, (fallSec / Math.LN2) * (1 - 2 ** (-seconds / fallSec))) * ramp(seconds / 0.002);

const SOUNDS: Record<Cue | 'keep-alive', Sound> = {
    gong: { wave: ringBell, lengthSec: 3, fadeSec: 0.6 },
    // Down a major chord, to the rest's own bell.
    'break-gong': {
        wave: driven(
            0.8,
            mixed(
                damped(0.2, raised(1.5, lowBell)),
                delayed(0.32, damped(0.2, raised(1.25, lowBell))),
                delayed(0.64, lowBell),
            ),
        ),
        lengthSec: 2.4,
        fadeSec: 0.4,
    },
    'rest-gong': { wave: lowBell, lengthSec: 1.7, fadeSec: 0.4 },
    'double-gong': {
        wave: mixed(damped(0.3, ringBell), delayed(0.45, ringBell)),
        lengthSec: 3.6,
        fadeSec: 0.6,
    },
    beep: { wave: note(1760, 0.45), lengthSec: 0.45, fadeSec: 0.03, peakDb: -5 },
    signal: {
        wave: mixed(
            ...[2093, 2349, 2794].map((hz, index) => delayed(index * 0.11, note(hz, 0.08))),
        ),
        lengthSec: 0.3,
        fadeSec: 0.01,
        peakDb: -3,
    },
    clack: { wave: mixed(woodBlock, delayed(0.19, woodBlock)), lengthSec: 0.38, fadeSec: 0.03 },
    tick: { wave: note(1319, 0.09), lengthSec: 0.1, fadeSec: 0.04, peakDb: -3 },
    pause: { wave: falling(1200, 0.3), lengthSec: 0.3, fadeSec: 0.06, peakDb: -3 },
    // Too low and faint to hear, yet not the digital silence that sends a speaker to sleep.
    'keep-alive': {
        wave: (seconds) => sine(30, seconds),
        lengthSec: 30,
        fadeSec: 0.001,
        peakDb: -60,
        rate: 8000,
    },
};

for (const [name, sound] of Object.entries(SOUNDS)) {
    writeFileSync(`assets/sounds/${name}.wav`, toWav(sound));
}
