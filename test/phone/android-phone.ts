import { AndroidPlayer } from './android-player';
import { Phone } from './phone';

const LIMIT_WITHOUT_SERVICE_MS = 180_000;

export class AndroidPhone extends Phone {
    os = 'android';
    Player = AndroidPlayer;
    audioEnabled = true;
    /** The app's request for audio focus: null, 'granted', or 'waiting' for a call to end. */
    focus = null;
    /** The lock screen's control, which comes with the foreground service. */
    mediaControl = null;
    titleChanges = 0;
    /** These fail each time that they are prepared. */
    unreadableSounds = new Set();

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
        this.releaseFocus();
        this.#registered.filter(({ playing }) => playing).forEach((player) => player.pause());
    }

    stopForBackground() {
        this.releaseFocus();
        this.#registered.forEach((player) => player.pause());
    }

    /** 'pause', 'play' or 'stop', on the lock screen's control. Hiding the control is a stop. */
    pressMediaButton(button, player = this.mediaControl.player) {
        if (button === 'stop') player.goIdle();
        else player.setPlayWhenReady(button === 'play');
    }

    /** Every player has a media session, so a headset's button can reach any of them. */
    pressHeadsetButton(button, name) {
        for (const player of this.playersOf(name)) this.pressMediaButton(button, player);
    }

    /** media3 pauses the loop, and the bound service keeps the process alive. */
    swipeFromRecents() {
        this.lock();
        this.after(500, () => this.mediaControl.player.pause());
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
