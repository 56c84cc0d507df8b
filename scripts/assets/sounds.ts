// Synthesises every sound of the app. The output is the same on each run.
import { writeFileSync } from 'node:fs';

const RATE = 44_100;
const PEAK = 10 ** (-1 / 20);

type Wave = (seconds: number) => number;

const sine = (hz: number, seconds: number): number => Math.sin(2 * Math.PI * hz * seconds);
const ramp = (value: number): number => Math.min(1, Math.max(0, value));

/** A ring bell's modes: frequency, level, seconds to fall to 1/e, and beat. None is a harmonic. */
const MODES: [number, number, number, number][] = [
    [347, 0.22, 1.3, 0.9],
    [612, 0.8, 1.25, 1.7],
    [887, 1, 1.05, 2.9],
    [1397, 0.85, 0.85, 4.1],
    [1979, 0.62, 0.6, 5.3],
    [2633, 0.5, 0.42, 6.7],
    [3358, 0.28, 0.22, 8.3],
    [4171, 0.2, 0.12, 9.7],
    [5309, 0.14, 0.06, 12.1],
];

/** The hammer: a dense cluster of partials that is gone in a few hundredths of a second. */
const clang: Wave = (seconds) => {
    let sum = 0;
    for (let n = 1; n <= 24; n++) sum += sine(900 + ((n * n * 137) % 4300), seconds) * (-1) ** n;
    return 0.3 * sum * Math.exp(-seconds / 0.012);
};

const strike: Wave = (seconds) => {
    if (seconds < 0) return 0;
    // No bell is perfectly round, so each mode is a close pair, whose beating gives the shimmer.
    const ring = MODES.reduce(
        (sum, [hz, level, decay, beat]) =>
            sum +
            level *
                Math.exp(-seconds / decay) *
                (sine(hz, seconds) + 0.4 * sine(hz + beat, seconds)),
        0,
    );
    return (ring + clang(seconds)) * ramp(seconds / 0.0005);
};

/** Soft saturation lifts the body towards the peak, which is what carries over music. */
const driven =
    (wave: Wave): Wave =>
    (seconds) =>
        Math.tanh(0.3 * wave(seconds));

/** One flat, steady, electronic note: all that the bell is not. */
const beep: Wave = (seconds) =>
    (sine(1760, seconds) + 0.18 * sine(5280, seconds)) * ramp(seconds / 0.002);

const render = (wave: Wave, length: number, fade: number, peak = PEAK, rate = RATE): Buffer => {
    const samples = Array.from({ length: Math.round(length * rate) }, (_, index) => {
        const seconds = index / rate;
        return wave(seconds) * ramp((length - seconds) / fade);
    });
    const gain = (peak * 32_767) / samples.reduce((max, value) => Math.max(max, Math.abs(value)));

    const file = Buffer.alloc(44 + samples.length * 2);
    file.write('RIFF', 0);
    file.writeUInt32LE(file.length - 8, 4);
    file.write('WAVEfmt ', 8);
    file.writeUInt32LE(16, 16);
    file.writeUInt16LE(1, 20); // PCM
    file.writeUInt16LE(1, 22); // mono
    file.writeUInt32LE(rate, 24);
    file.writeUInt32LE(rate * 2, 28);
    file.writeUInt16LE(2, 32);
    file.writeUInt16LE(16, 34);
    file.write('data', 36);
    file.writeUInt32LE(samples.length * 2, 40);
    samples.forEach((value, index) => file.writeInt16LE(Math.round(value * gain), 44 + index * 2));
    return file;
};

const sounds = {
    gong: render(driven(strike), 3, 0.6),
    'double-gong': render(
        driven((seconds) => strike(seconds) + strike(seconds - 0.45)),
        3.6,
        0.6,
    ),
    beep: render(beep, 0.45, 0.03, 10 ** (-4 / 20)),
    // Too low and faint to hear, yet not the digital silence that sends a speaker to sleep.
    'keep-alive': render((seconds) => sine(30, seconds), 30, 0.001, 10 ** (-60 / 20), 8000),
};

for (const [name, file] of Object.entries(sounds)) writeFileSync(`assets/sounds/${name}.wav`, file);
