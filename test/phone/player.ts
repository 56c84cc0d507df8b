import { readFileSync } from 'node:fs';

const lengthMsOf = (name) => {
    const file = readFileSync(`assets/sounds/${name}.wav`);
    return Math.round((file.readUInt32LE(40) / file.readUInt32LE(28)) * 1000);
};

/** What expo-audio's players share on both systems: a position that moves, and status events. */
export class Player {
    playing = false;
    loop = false;
    volume = 1;
    isLoaded = true;
    listeners = new Set();
    #positionMs = 0;
    #startedAt = 0;
    /** Counts starts and stops, so that events planned for an earlier stretch of playing lapse. */
    #stretch = 0;
    #heard = {};

    constructor(phone, name, { updateInterval = 500 } = {}) {
        Object.assign(this, { phone, name, lengthMs: lengthMsOf(name), updateInterval });
    }

    get paused() {
        return !this.playing;
    }

    get isBuffering() {
        return this.state === 'buffering';
    }

    get positionMs() {
        return this.#positionMs + (this.playing ? this.phone.now - this.#startedAt : 0);
    }

    addListener(_event, listener) {
        this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
    }

    emit(status) {
        const event = {
            playing: this.playing,
            currentTime: (this.positionMs % this.lengthMs) / 1000,
            playbackState: this.state,
            didJustFinish: false,
            error: null,
            ...status,
        };
        this.phone.deliver(() => this.listeners.forEach((listener) => listener(event)));
    }

    start() {
        if (this.playing) return;
        const { phone, name, volume, positionMs } = this;
        const stretch = ++this.#stretch;
        const whileStillPlaying = (ms, act) =>
            phone.after(ms, () => stretch === this.#stretch && act());
        this.playing = true;
        this.#startedAt = phone.now;
        this.#heard = { name, at: phone.now, volume, fromMs: positionMs };
        if (!this.loop && volume > 0 && phone.isAudible()) {
            phone.heard.push(this.#heard);
        }

        const report = () => {
            this.emit();
            whileStillPlaying(this.updateInterval + phone.latency(), report);
        };
        report();
        if (!this.loop) whileStillPlaying(this.lengthMs - positionMs, () => this.reachEnd());
    }

    /** Falls silent, and tells nobody. */
    halt() {
        if (!this.playing) return;
        this.#positionMs = this.#heard.toMs = this.positionMs;
        this.playing = false;
        this.#stretch++;
    }

    moveTo(ms) {
        this.halt();
        this.#positionMs = ms;
    }
}
