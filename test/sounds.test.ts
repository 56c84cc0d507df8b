import { readdirSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { CUES } from '@/domain/cues';

import {
    decibels,
    load,
    loudness,
    partials,
    peak,
    pitch,
    shareBetween,
    speakerLevel,
    spectrum,
    strikes,
} from './acoustics';

const GONGS = ['gong', 'break-gong', 'rest-gong', 'double-gong'];

const traits = Object.fromEntries(
    CUES.map((name) => {
        const sound = load(name);
        return [name, { hz: pitch(sound), seconds: sound.seconds, strikes: strikes(sound) }];
    }),
);
const ratio = (a, b) => Math.max(a / b, b / a);

test('there is a file for each cue and for the loop, and no other', () => {
    expect(readdirSync('assets/sounds').sort()).toEqual(
        [...CUES, 'keep-alive'].map((name) => `${name}.wav`).sort(),
    );
});

describe.each(CUES)('%s', (name) => {
    const sound = load(name);

    test('is at half its peak within 5 ms, and fades out with no click', () => {
        expect(peak(sound.samples.subarray(0, sound.rate * 0.005))).toBeGreaterThan(
            peak(sound.samples) / 2,
        );
        expect(peak(sound.samples.subarray(-10))).toBeLessThan(0.01);
    });

    test('has most of its energy from 500 to 3,000 Hz, and none near the top, where aliases lie', () => {
        const bins = spectrum(sound);
        expect(shareBetween(bins, 500, 3000)).toBeGreaterThan(0.85);
        expect(shareBetween(bins, 20_000, Infinity)).toBeLessThan(1e-7);
    });

    test('carries through a phone’s speaker, and no louder than the gong', () => {
        expect(speakerLevel(sound)).toBeGreaterThan(-14);
        expect(speakerLevel(sound)).toBeLessThan(speakerLevel(load('gong')) + 0.5);
    });
});

test.each(CUES.flatMap((a, index) => CUES.slice(index + 1).map((b) => [a, b])))(
    '%s and %s differ by a fifth in pitch, twofold in length, or in their number of strikes',
    (...names) => {
        const [a, b] = names.map((name) => traits[name]);
        expect([
            ratio(a.hz, b.hz) >= 1.5,
            ratio(a.seconds, b.seconds) >= 2,
            a.strikes !== b.strikes,
        ]).toContain(true);
    },
);

describe.each(GONGS)('%s', (name) => {
    const sound = load(name);

    test('peaks at -1 dBFS, unclipped', () => {
        const top = peak(sound.samples);
        expect(decibels(top)).toBeCloseTo(-1, 1);
        expect(
            sound.samples.filter((sample) => Math.abs(sample) >= top * 0.999).length,
        ).toBeLessThan(10);
    });

    test('reaches -8 dBFS and the beep’s level through a phone’s speaker', () => {
        expect(speakerLevel(sound)).toBeGreaterThanOrEqual(-8);
        expect(speakerLevel(sound)).toBeGreaterThanOrEqual(speakerLevel(load('beep')));
    });

    test('is a bell: inharmonic partials that die away', () => {
        const [lowest, ...higher] = partials(spectrum(sound));
        const offHarmonic = higher.map((hz) => Math.abs(hz / lowest - Math.round(hz / lowest)));
        expect(offHarmonic.filter((off) => off > 0.1).length).toBeGreaterThanOrEqual(3);
        expect(loudness(sound, 0, 0.2) - loudness(sound, 1.4, 1.6)).toBeGreaterThan(6);
    });
});

test('the gong rings for over 2 s', () => {
    expect(loudness(load('gong'), 2, 2.2)).toBeGreaterThan(-32);
});

test('the rest gong is one strike too, clearly lower and shorter', () => {
    const { gong, 'rest-gong': rest } = traits;
    expect([gong.strikes, rest.strikes]).toEqual([1, 1]);
    expect(gong.hz / rest.hz).toBeGreaterThan(1.5);
    expect(gong.seconds / rest.seconds).toBeGreaterThan(1.5);
});

test('the double gong’s second strike rises 10 dB over the first one’s ring', () => {
    const sound = load('double-gong');
    expect(traits['double-gong'].strikes).toBe(2);
    expect(loudness(sound, 0.45, 0.55) - loudness(sound, 0.33, 0.43)).toBeGreaterThanOrEqual(10);
});

test('the break gong is three falling strikes, as loud as the gong', () => {
    const sound = load('break-gong');
    const { rate, samples } = sound;
    const [first, second, third] = [0, 0.32, 0.64].map((from) =>
        pitch({ rate, samples: samples.subarray(from * rate, (from + 0.2) * rate) }),
    );
    expect(traits['break-gong'].strikes).toBe(3);
    expect(Math.min(first / second, second / third)).toBeGreaterThan(1.15);
    expect(Math.abs(speakerLevel(sound) - speakerLevel(load('gong')))).toBeLessThan(0.5);
});

test('of the gongs, only the one that ends a session has two strikes', () => {
    expect(GONGS.filter((name) => traits[name].strikes === 2)).toEqual(['double-gong']);
});

test('the beep is one short, steady note, at a pitch that the gongs do not have', () => {
    const beep = load('beep');
    expect(beep.seconds).toBeLessThan(0.5);
    expect(loudness(beep, 0.01, 0.1)).toBeCloseTo(loudness(beep, 0.3, 0.4), 0);
    expect(shareBetween(spectrum(beep), 1700, 1820)).toBeGreaterThan(0.9);
    for (const name of GONGS)
        expect(shareBetween(spectrum(load(name)), 1700, 1820)).toBeLessThan(0.01);
});

test('the pause falls', () => {
    const { rate, samples } = load('pause');
    const pitchFrom = (second) =>
        pitch({ rate, samples: samples.subarray(second * rate, (second + 0.1) * rate) });
    expect(pitchFrom(0) / pitchFrom(0.2)).toBeGreaterThan(1.4);
});

test('the keep-alive loop lasts 30 s, too faint to hear, and is never digital silence', () => {
    const loop = load('keep-alive');
    expect(loop.seconds).toBe(30);
    expect(decibels(peak(loop.samples))).toBeLessThan(-55);
    for (let second = 0; second < 30; second++) {
        expect(loudness(loop, second, second + 1)).toBeGreaterThan(-70);
    }
});
