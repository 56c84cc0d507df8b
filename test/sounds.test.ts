import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

const load = (name) => {
    const file = readFileSync(`assets/sounds/${name}.wav`);
    const rate = file.readUInt32LE(24);
    const samples = Float64Array.from({ length: file.readUInt32LE(40) / 2 }, (_, index) =>
        file.readInt16LE(44 + index * 2),
    ).map((sample) => sample / 32_768);
    return { rate, samples, seconds: samples.length / rate };
};

const decibels = (level) => 20 * Math.log10(level);
const peak = (samples) => samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);

const loudness = ({ rate, samples }, from, to) => {
    const part = samples.subarray(Math.round(from * rate), Math.round(to * rate));
    return decibels(Math.sqrt(part.reduce((sum, sample) => sum + sample ** 2, 0) / part.length));
};

const fft = (re, im = re.map(() => 0)) => {
    const half = re.length / 2;
    if (half < 1) return [re, im];
    const [[evenRe, evenIm], [oddRe, oddIm]] = [0, 1].map((parity) =>
        fft(...[re, im].map((values) => values.filter((_, index) => index % 2 === parity))),
    );
    const [outRe, outIm] = [[], []];
    for (let k = 0; k < 2 * half; k++) {
        const [cos, sin] = [Math.cos((-Math.PI * k) / half), Math.sin((-Math.PI * k) / half)];
        outRe[k] = evenRe[k % half] + cos * oddRe[k % half] - sin * oddIm[k % half];
        outIm[k] = evenIm[k % half] + cos * oddIm[k % half] + sin * oddRe[k % half];
    }
    return [outRe, outIm];
};

/** The share of the energy in each band, over the first 1.5 s. */
const spectrum = ({ rate, samples }) => {
    const size = 65_536;
    const [re, im] = fft(Array.from({ length: size }, (_, index) => samples[index] ?? 0));
    const energy = re.slice(0, size / 2).map((value, bin) => value ** 2 + im[bin] ** 2);
    const total = energy.reduce((sum, value) => sum + value);
    return energy.map((value, bin) => ({ hz: (bin * rate) / size, share: value / total }));
};

const shareBetween = (bins, low, high) =>
    bins.reduce((sum, { hz, share }) => sum + (hz >= low && hz <= high ? share : 0), 0);

/** The strongest frequencies that lie at least 60 Hz apart, down to 1% of the strongest. */
const partials = (bins) => {
    const strongest = [...bins].sort((a, b) => b.share - a.share);
    const found = [];
    for (const { hz, share } of strongest) {
        if (share < strongest[0].share / 100) break;
        if (found.every((other) => Math.abs(other - hz) > 60)) found.push(hz);
    }
    return found.sort((a, b) => a - b);
};

describe.each(['gong', 'double-gong', 'beep'])('%s', (name) => {
    const sound = load(name);

    test('is at half its peak within 5 ms, and fades out with no click', () => {
        expect(peak(sound.samples.subarray(0, sound.rate * 0.005))).toBeGreaterThan(
            peak(sound.samples) / 2,
        );
        expect(peak(sound.samples.subarray(-10))).toBeLessThan(0.01);
    });

    test('has most of its energy from 500 to 3,000 Hz', () => {
        expect(shareBetween(spectrum(sound), 500, 3000)).toBeGreaterThan(0.85);
    });
});

test.each(['gong', 'double-gong'])('%s peaks near -1 dBFS, unclipped', (name) => {
    const { samples } = load(name);
    const top = peak(samples);
    expect(decibels(top)).toBeCloseTo(-1, 1);
    expect(samples.filter((sample) => Math.abs(sample) >= top * 0.999).length).toBeLessThan(10);
});

test('the gong is a bell: inharmonic partials that die away over more than 2 s', () => {
    const gong = load('gong');
    const [lowest, ...higher] = partials(spectrum(gong));
    expect(higher.length).toBeGreaterThanOrEqual(5);
    const offHarmonic = higher.map((hz) => Math.abs(hz / lowest - Math.round(hz / lowest)));
    expect(offHarmonic.filter((off) => off > 0.1).length).toBeGreaterThanOrEqual(4);

    expect(loudness(gong, 0, 0.2) - loudness(gong, 1, 1.2)).toBeGreaterThan(5);
    expect(loudness(gong, 2, 2.2)).toBeGreaterThan(-32);
});

test('the double gong has a second strike, where the gong only fades', () => {
    const rise = (sound) => loudness(sound, 0.45, 0.55) - loudness(sound, 0.33, 0.43);
    expect(rise(load('double-gong'))).toBeGreaterThan(3);
    expect(rise(load('gong'))).toBeLessThan(1);
});

test('the beep is one short, steady note, at a pitch that the gong does not have', () => {
    const beep = load('beep');
    expect(beep.seconds).toBeLessThan(0.5);
    expect(loudness(beep, 0.01, 0.1)).toBeCloseTo(loudness(beep, 0.3, 0.4), 0);
    expect(shareBetween(spectrum(beep), 1700, 1820)).toBeGreaterThan(0.9);
    expect(shareBetween(spectrum(load('gong')), 1700, 1820)).toBeLessThan(0.01);
});

test('the keep-alive loop lasts 30 s, too faint to hear, and is never digital silence', () => {
    const loop = load('keep-alive');
    expect(loop.seconds).toBe(30);
    expect(decibels(peak(loop.samples))).toBeLessThan(-55);
    for (let second = 0; second < 30; second++) {
        expect(loudness(loop, second, second + 1)).toBeGreaterThan(-70);
    }
});
