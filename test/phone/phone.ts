import { readFileSync } from 'node:fs';

import { NOW, seededRandom } from '../samples';

const nextTurn = () => new Promise(setImmediate);

const lengthMsOf = (name) => {
    const file = readFileSync(`assets/sounds/${name}.wav`);
    return Math.round((file.readUInt32LE(40) / file.readUInt32LE(28)) * 1000);
};

/** What expo-audio gives the app for one sound. The phone decides what its calls do. */
class Player {
    playing = false;
    ended = false;
    registered = true;
    loop = false;
    volume = 1;
    positionMs = 0;
    listeners = [];
    /** Counts starts and stops, so that events planned for an earlier stretch of playing lapse. */
    stretch = 0;

    constructor(phone, name, { updateInterval = 500 } = {}) {
        Object.assign(this, { phone, name, lengthMs: lengthMsOf(name), updateInterval });
    }

    get paused() {
        return !this.playing;
    }

    addListener(_event, listener) {
        this.listeners.push(listener);
    }

    play() {
        if (this.phone.brokenSounds.has(this.name)) throw new Error('The player failed');
        this.phone.play(this);
    }

    pause() {
        this.phone.pause(this);
    }

    seekTo(seconds) {
        return this.phone.callAsync(() => {
            const wasPlaying = this.playing;
            this.stop({ quietly: true });
            this.positionMs = seconds * 1000;
            this.ended = false;
            if (wasPlaying || this.phone.replaysOnSeek(this)) this.start();
        });
    }

    remove() {
        this.registered = false;
    }

    setActiveForLockScreen(active) {
        this.phone.setLockScreen(active);
    }

    emit(status) {
        const event = { playing: this.playing, didJustFinish: false, error: null, ...status };
        this.phone.after(this.phone.latency(), () =>
            this.phone.runJs(() => this.listeners.forEach((listener) => listener(event))),
        );
    }

    start() {
        if (this.playing || this.ended) return;
        const { phone } = this;
        const stretch = ++this.stretch;
        const whileStillPlaying = (ms, act) =>
            phone.after(ms, () => stretch === this.stretch && act());
        this.playing = true;
        this.startedAt = phone.now;
        if (!this.loop && this.positionMs === 0 && phone.isAudible()) {
            phone.heard.push({ name: this.name, at: phone.now, volume: this.volume });
        }

        const report = () => {
            this.emit({});
            whileStillPlaying(this.updateInterval + phone.latency(), report);
        };
        report();
        if (this.loop) return;
        whileStillPlaying(this.lengthMs - this.positionMs, () => {
            this.stop({ quietly: true });
            this.ended = true;
            this.emit({ didJustFinish: true });
            phone.onPlayerStopped(this);
        });
    }

    stop({ quietly = false } = {}) {
        if (!this.playing) return;
        this.playing = false;
        this.stretch++;
        this.positionMs += this.phone.now - this.startedAt;
        if (!quietly) this.emit({});
    }
}

/**
 * A phone as the app meets it: a clock, JS timers, AppState and expo-audio, with the user's music
 * playing. It is built from reading the libraries' native source, and is no proof of a real one.
 */
export class Phone {
    now = NOW;
    /** What the user has done to the time of day. */
    clockOffset = 0;
    inBackground = false;
    inCall = false;
    mode = null;
    modeChanges = 0;
    players = [];
    heard = [];
    brokenSounds = new Set();
    /** Each change to the user's music: 'full', 'ducked' or 'stopped'. */
    music = [{ level: 'full', at: NOW }];
    holdsScreen = false;
    pulses = 0;

    #events = [];
    #held = [];
    #appStateListeners = [];
    #random = seededRandom(4);

    latency() {
        return 1 + Math.floor(this.#random() * 12);
    }

    after(ms, act) {
        const event = { at: this.now + ms, act };
        this.#events.splice(this.#events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
        return event;
    }

    /** Runs JS now, or as soon as the OS lets it. */
    runJs(act, isAllowed = () => !this.isSuspended()) {
        if (isAllowed()) act();
        else this.#held.push({ act, isAllowed });
    }

    callAsync(act) {
        return new Promise((resolve) =>
            this.after(4, () => {
                act();
                this.runJs(resolve);
            }),
        );
    }

    async wait(ms) {
        const until = this.now + ms;
        await nextTurn();
        while (this.#events[0]?.at <= until) {
            const { at, act } = this.#events.shift();
            this.now = at;
            act();
            for (const held of this.#held.splice(0)) this.runJs(held.act, held.isAllowed);
            await nextTurn();
        }
        this.now = until;
    }

    setMusic(level) {
        if (this.music.at(-1).level !== level) this.music.push({ level, at: this.now });
    }

    get playing() {
        return this.players.filter(({ playing }) => playing);
    }

    get waitingTimers() {
        return this.#events.filter(({ isTimer, cleared }) => isTimer && !cleared).length;
    }

    isAudible() {
        return this.mode?.playsInSilentMode === true;
    }

    replaysOnSeek() {
        return false;
    }

    setAppState(state) {
        this.inBackground = state === 'background';
        if (this.inBackground && !this.mode?.shouldPlayInBackground) {
            this.players
                .filter(({ registered }) => registered)
                .forEach((player) => this.pause(player));
        }
        this.#appStateListeners.forEach((listener) => listener(state));
        this.after(0, () => {});
    }

    lock() {
        this.lockedAt = this.now;
        this.setAppState('background');
    }

    unlock() {
        this.setAppState('active');
    }

    /** The globals and the native modules that the app runs on. */
    get platform() {
        return {
            setTimeout: (act, ms) => {
                const timer = this.after(ms + this.latency(), () =>
                    this.runJs(
                        () => timer.cleared || act(),
                        () => timer.cleared || this.timersRun(),
                    ),
                );
                return Object.assign(timer, { isTimer: true });
            },
            clearTimeout: (timer) => timer && (timer.cleared = true),
            modules: {
                'react-native': {
                    Platform: { OS: this.os },
                    AppState: {
                        addEventListener: (_, listener) => this.#appStateListeners.push(listener),
                    },
                },
                'expo-audio': {
                    createAudioPlayer: (source, options) =>
                        this.players[this.players.push(new Player(this, source, options)) - 1],
                    // A field that is left out is lost, since the whole mode is replaced.
                    setAudioModeAsync: (mode) =>
                        this.callAsync(() => {
                            this.mode = mode;
                            this.modeChanges++;
                        }),
                },
                'expo-keep-awake': {
                    activateKeepAwakeAsync: () => this.callAsync(() => (this.holdsScreen = true)),
                    deactivateKeepAwake: () => this.callAsync(() => (this.holdsScreen = false)),
                },
                'expo-haptics': {
                    AndroidHaptics: {},
                    ImpactFeedbackStyle: {},
                    // On Android, this one needs the VIBRATE permission, which the app gives up.
                    impactAsync: async () => this.os === 'ios' && this.pulses++,
                    performAndroidHapticsAsync: async () => this.os === 'android' && this.pulses++,
                },
            },
        };
    }
}
