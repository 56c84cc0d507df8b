// Measurements of the sound files.
import { readFileSync } from 'node:fs';

// In Jest's sandbox, each look-up of a global is slow.
const { abs, cos, log10, log2, max, min, PI, round, sin, sqrt, SQRT2, tan, floor } = Math;

export const load = (name) => {
    const file = readFileSync(`assets/sounds/${name}.wav`);
    const rate = file.readUInt32LE(24);
    const samples = Float64Array.from({ length: file.readUInt32LE(40) / 2 }, (_, index) =>
        file.readInt16LE(44 + index * 2),
    ).map((sample) => sample / 32_768);
    return { rate, samples, seconds: samples.length / rate };
};

export const decibels = (level) => 20 * log10(level);
export const peak = (samples) => samples.reduce((top, sample) => max(top, abs(sample)), 0);

export const loudness = ({ rate, samples }, from, to) => {
    const part = samples.subarray(round(from * rate), round(to * rate));
    return decibels(sqrt(part.reduce((sum, sample) => sum + sample ** 2, 0) / part.length));
};

/** The transform of every `stride`th value from `offset`, as real and imaginary parts. */
const fft = (values, offset = 0, stride = 1) => {
    const half = values.length / stride / 2;
    if (half < 1) return [[values[offset]], [0]];
    const [re, im] = fft(values, offset, 2 * stride);
    const [oddRe, oddIm] = fft(values, offset + stride, 2 * stride);
    for (let k = 0; k < half; k++) {
        const angle = (-PI * k) / half;
        const turnedRe = cos(angle) * oddRe[k] - sin(angle) * oddIm[k];
        const turnedIm = cos(angle) * oddIm[k] + sin(angle) * oddRe[k];
        re[k + half] = re[k] - turnedRe;
        im[k + half] = im[k] - turnedIm;
        re[k] += turnedRe;
        im[k] += turnedIm;
    }
    return [re, im];
};

/** The share of the energy in each band, over the first 0.75 s. */
export const spectrum = ({ rate, samples }) => {
    const size = 32_768;
    // A sudden end would spread over every band.
    const faded = (_, index) => (samples[index] ?? 0) * min(1, (size - index) / 500);
    const [re, im] = fft(Array.from({ length: size }, faded));
    const energy = re.slice(0, size / 2).map((value, bin) => value ** 2 + im[bin] ** 2);
    const total = energy.reduce((sum, value) => sum + value);
    return energy.map((value, bin) => ({ hz: (bin * rate) / size, share: value / total }));
};

export const shareBetween = (bins, low, high) =>
    bins.reduce((sum, { hz, share }) => sum + (hz >= low && hz <= high ? share : 0), 0);

/** The strongest frequencies that lie at least 60 Hz apart, down to 1% of the strongest. */
export const partials = (bins) => {
    const strongest = [...bins].sort((a, b) => b.share - a.share);
    const found = [];
    for (const { hz, share } of strongest) {
        if (share < strongest[0].share / 100) break;
        if (found.every((other) => abs(other - hz) > 60)) found.push(hz);
    }
    return found.sort((a, b) => a - b);
};

/** A second-order Butterworth filter at 800 Hz, which stands in for a phone's speaker. */
const throughSpeaker = ({ rate, samples }) => {
    const k = tan((PI * 800) / rate);
    const scale = 1 + SQRT2 * k + k * k;
    const [a1, a2] = [2 * (k * k - 1), 1 - SQRT2 * k + k * k];
    let [x1, x2, y1, y2] = [0, 0, 0, 0];
    return samples.map((x) => {
        const y = (x - 2 * x1 + x2 - a1 * y1 - a2 * y2) / scale;
        [x1, x2, y1, y2] = [x, x1, y, y1];
        return y;
    });
};

/** The level of the loudest 400 ms through that speaker, in dBFS. */
export const speakerLevel = (sound) => {
    const width = 0.4 * sound.rate;
    let [energy, most] = [0, 0];
    throughSpeaker(sound).forEach((sample, index, samples) => {
        energy += sample ** 2 - (samples[index - width] ?? 0) ** 2;
        most = max(most, energy);
    });
    return decibels(sqrt(most / width));
};

/** The middle of the energy, in Hz. */
export const pitch = (sound) =>
    2 ** spectrum(sound).reduce((sum, { hz, share }) => sum + share * log2(hz || 1), 0);

/** How often the level climbs to near its top from 10 dB below. */
export const strikes = (sound) => {
    const levels = Array.from({ length: floor(sound.seconds * 100) }, (_, step) =>
        loudness(sound, step / 100, (step + 1) / 100),
    );
    const top = max(...levels);
    let [count, isLow] = [0, true];
    for (const level of levels) {
        if (isLow && level > top - 3) [count, isLow] = [count + 1, false];
        if (level < top - 13) isLow = true;
    }
    return count;
};
