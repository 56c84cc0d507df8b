import { AndroidPlayer } from './android-player';
import { Phone } from './phone';

const LIMIT_WITHOUT_SERVICE_MS = 180_000;

export class AndroidPhone extends Phone {
    os = 'android';
    Player = AndroidPlayer;
    audioEnabled = true;
    timesSwitchedOff = 0;
    /** The app's request for audio focus: null, 'granted', or 'waiting' for a call to end. */
    focus = null;
    /** The lock screen's control, which comes with the foreground service. */
    mediaControl = null;
    titleChanges = 0;
    /** These fail each time that they are prepared. */
    unreadableSounds = new Set();
    /** Whether the user's music app is playing, ducked or not. */
    musicIsOn = true;
    /** Every player has a media session, as 'music' has. The last to start playing comes first. */
    #sessions = ['music'];

    /** Without the foreground service, background audio dies after about three minutes. */
    isSuspended() {
        return (
            this.inBackground &&
            !this.mediaControl &&
            this.now - this.lockedAt > LIMIT_WITHOUT_SERVICE_MS
        );
    }

    /** Timers stop in the background. Events and promises go on. */
    timersRun() {
        return !this.inBackground;
    }

    get holdsAudio() {
        return this.focus !== null || this.mediaControl !== null;
    }

    isAudible() {
        return this.mode?.playsInSilentMode !== false;
    }

    get #registered() {
        return this.players.filter(({ registered }) => registered);
    }

    #setFocus(focus) {
        this.focus = focus;
        const level = this.mode?.interruptionMode ? 'ducked' : 'stopped';
        this.setMusic(focus === 'granted' ? level : 'full');
    }

    /** Focus is taken unless mixing, and switching back to mixing does not give it up. */
    requestFocus() {
        if (this.focus === 'granted' || this.mode?.interruptionMode === 'mixWithOthers') return;
        this.#setFocus(this.inCall ? 'waiting' : 'granted');
    }

    /** The module counts a request that is waiting as refused, and does not withdraw it. */
    releaseFocus() {
        if (this.focus === 'granted') this.#setFocus(null);
    }

    onPlayerStopped() {
        if (!this.#registered.some(({ playing }) => playing)) this.releaseFocus();
    }

    setAudioActive(enabled) {
        this.audioEnabled = enabled;
        if (enabled) return;
        this.timesSwitchedOff++;
        this.releaseFocus();
        this.#registered.filter(({ playing }) => playing).forEach((player) => player.pause());
    }

    stopForBackground() {
        this.releaseFocus();
        this.#registered.forEach((player) => player.pause());
    }

    onPlayerStarted(session) {
        this.#sessions = [session, ...this.#sessions.filter((other) => other !== session)];
    }

    /** The music takes the focus for good, and the module pauses every player that it knows. */
    startMusic() {
        this.musicIsOn = true;
        this.onPlayerStarted('music');
        if (this.focus !== 'granted') return;
        this.#setFocus(null);
        this.#registered.forEach((player) => player.pause());
    }

    /** 'pause', 'play' or 'stop', on the lock screen's control. Hiding the control is a stop. */
    pressMediaButton(button) {
        this.mediaControl.player.obey(button);
    }

    /**
     * A headset also has 'toggle'. As in AOSP's MediaSessionStack, the press goes to the last session
     * to start of those that are playing, or else of them all. Returns the name of who got it.
     */
    pressHeadsetButton(button) {
        const isPlaying = (session) => (session === 'music' ? this.musicIsOn : session.playing);
        const session = this.#sessions.find(isPlaying) ?? this.#sessions[0];
        const command = button !== 'toggle' ? button : isPlaying(session) ? 'pause' : 'play';
        if (session !== 'music') session.obey(command);
        else if (command === 'play') this.startMusic();
        else this.musicIsOn = false;
        return session.name ?? session;
    }

    /** The activity is destroyed, which React Native answers by unmounting the screens. */
    dropScreens() {
        this.deliver(() => this.unmountScreens());
    }

    /** The screens go, and media3 pauses the loop. The bound service keeps the process alive. */
    swipeFromRecents({ screensGoAtMs = 200, loopStopsAtMs = 500 } = {}) {
        this.lock();
        this.after(screensGoAtMs, () => this.dropScreens());
        this.after(loopStopsAtMs, () => this.mediaControl?.player.pause());
    }

    /** expo-audio does not ask ExoPlayer to pause for this. */
    unplugHeadphones() {}

    startCall() {
        this.inCall = true;
        if (this.focus !== 'granted') return;
        this.#setFocus('waiting');
        for (const player of this.#registered.filter(({ playing }) => playing)) {
            player.pausedByCall = true;
            player.pause();
        }
    }

    endCall() {
        this.inCall = false;
        if (this.focus !== 'waiting') return;
        this.#setFocus('granted');
        for (const player of this.#registered.filter(({ pausedByCall }) => pausedByCall)) {
            player.pausedByCall = false;
            player.setPlayWhenReady(true);
        }
    }
}
