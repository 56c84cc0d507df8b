import { NOW, seededRandom } from '../samples';

const nextTurn = () => new Promise(setImmediate);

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
    /** Each cue that sounded: its name, when, how loud, and from and to where in its file. */
    heard = [];
    /** `play()` throws for these. */
    brokenSounds = new Set();
    refusesPlayers = false;
    refusesModes = false;
    /** Each change to the user's music: 'full', 'ducked' or 'stopped'. */
    music = [{ level: 'full', at: NOW }];
    holdsScreen = false;
    pulses = 0;

    #events = [];
    #held = [];
    #appStateListeners = [];
    #appState = {
        currentState: 'active',
        addEventListener: (_, listener) => this.#appStateListeners.push(listener),
    };
    #lastDeliveryAt = 0;
    #hasWakeTag = false;
    #hasRunJs = false;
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
        if (!isAllowed()) return void this.#held.push({ act, isAllowed });
        this.#hasRunJs = true;
        act();
    }

    /** Events and the results of native calls reach JS late, but in the order of their making. */
    deliver(act, lateMs = this.latency()) {
        this.#lastDeliveryAt = Math.max(this.#lastDeliveryAt, this.now + lateMs);
        this.after(this.#lastDeliveryAt - this.now, () => this.runJs(act));
    }

    callAsync(act) {
        return new Promise((resolve, reject) =>
            this.after(4, () => {
                try {
                    act();
                    this.deliver(resolve, 0);
                } catch (error) {
                    this.deliver(() => reject(error), 0);
                }
            }),
        );
    }

    #createPlayer(name, options) {
        if (this.refusesPlayers) throw new Error('The player could not be created');
        const player = new this.Player(this, name, options);
        this.players.push(player);
        return player;
    }

    playersOf(name) {
        return this.players.filter((player) => player.name === name);
    }

    async wait(ms) {
        const until = this.now + ms;
        await nextTurn();
        while (this.#events[0]?.at <= until) {
            const { at, act } = this.#events.shift();
            this.now = at;
            this.#hasRunJs = false;
            act();
            for (const held of this.#held.splice(0)) this.runJs(held.act, held.isAllowed);
            // Only JS leaves promises to settle, and a turn for each native event is slow.
            if (this.#hasRunJs) await nextTurn();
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

    setAppState(state) {
        this.#appState.currentState = state;
        this.inBackground = state === 'background';
        if (this.inBackground && !this.mode?.shouldPlayInBackground) this.stopForBackground();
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
                    AppState: this.#appState,
                },
                'expo-audio': {
                    createAudioPlayer: (name, options) => this.#createPlayer(name, options),
                    setIsAudioActiveAsync: (active) =>
                        this.callAsync(() => this.setAudioActive(active)),
                    // A field that is left out is lost, since the whole mode is replaced.
                    setAudioModeAsync: (mode) =>
                        this.callAsync(() => {
                            if (this.refusesModes) throw new Error('The mode was refused');
                            this.mode = mode;
                            this.modeChanges++;
                        }),
                },
                'expo-keep-awake': {
                    // The module sets the window's flag only for a tag that it does not hold yet.
                    activateKeepAwakeAsync: () =>
                        this.callAsync(() => {
                            if (!this.#hasWakeTag) this.holdsScreen = this.#hasWakeTag = true;
                        }),
                    deactivateKeepAwake: () =>
                        this.callAsync(() => (this.holdsScreen = this.#hasWakeTag = false)),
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
