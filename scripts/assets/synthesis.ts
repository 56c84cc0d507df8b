// What the sounds are made of, and how one becomes a WAV file.

/** A level at each moment. The scale does not matter: a file is normalised to its peak. */
export type Wave = (seconds: number) => number;

export interface Sound {
    wave: Wave;
    lengthSec: number;
    /** The end is faded over this long, so that it does not click. */
    fadeSec: number;
    peakDb?: number;
    rate?: number;
}

/** One way in which a struck thing rings. `decaySec` is the time that it takes to fall to 1/e. */
export type Mode = [hz: number, level: number, decaySec: number];

/** Saturation makes overtones above a file's range, which would fold back into it as noise. */
const OVERSAMPLING = 8;
const FILTER_REACH = 16 * OVERSAMPLING;
/** As a share of the file's sample rate. */
const FILTER_CUTOFF = 0.36;

export const sine = (hz: number, seconds: number): number => Math.sin(2 * Math.PI * hz * seconds);

export const ramp = (value: number): number => Math.min(1, Math.max(0, value));

export const struck =
    (modes: Mode[]): Wave =>
    (seconds) =>
        ramp(seconds / 0.0005) *
        modes.reduce(
            (sum, [hz, level, decaySec]) =>
                sum + level * Math.exp(-seconds / decaySec) * sine(hz, seconds),
            0,
        );

/** Soft saturation lifts the body towards the peak, which is what carries over music. */
export const driven =
    (drive: number, wave: Wave): Wave =>
    (seconds) =>
        Math.tanh(drive * wave(seconds));

export const delayed =
    (delaySec: number, wave: Wave): Wave =>
    (seconds) =>
        seconds < delaySec ? 0 : wave(seconds - delaySec);

export const mixed =
    (...waves: Wave[]): Wave =>
    (seconds) =>
        waves.reduce((sum, wave) => sum + wave(seconds), 0);

/** A sinc under a Blackman window. */
const LOW_PASS = Array.from({ length: 2 * FILTER_REACH + 1 }, (_, tap) => {
    const angle = (2 * Math.PI * FILTER_CUTOFF * (tap - FILTER_REACH)) / OVERSAMPLING;
    const turn = (Math.PI * tap) / FILTER_REACH;
    const window = 0.42 - 0.5 * Math.cos(turn) + 0.08 * Math.cos(2 * turn);
    return window * (angle === 0 ? 1 : Math.sin(angle) / angle);
});

const sample = ({ wave, lengthSec, fadeSec }: Sound, rate: number): number[] => {
    const length = Math.round(lengthSec * rate);
    const fine = Array.from({ length: length * OVERSAMPLING }, (_, index) => {
        const seconds = index / rate / OVERSAMPLING;
        return wave(seconds) * ramp((lengthSec - seconds) / fadeSec);
    });
    return Array.from({ length }, (_, index) =>
        LOW_PASS.reduce(
            (sum, weight, tap) =>
                sum + weight * (fine[index * OVERSAMPLING + tap - FILTER_REACH] ?? 0),
            0,
        ),
    );
};

/** 16-bit mono PCM. */
export const toWav = (sound: Sound): Buffer => {
    const { peakDb = -1, rate = 44_100 } = sound;
    const samples = sample(sound, rate);
    const peak = samples.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
    const gain = (10 ** (peakDb / 20) * 32_767) / peak;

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
