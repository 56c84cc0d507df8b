import { Phone } from './phone';

const LIMIT_WITHOUT_SERVICE_MS = 180_000;

export class AndroidPhone extends Phone {
    os = 'android';
    hasFocus = false;
    hasService = false;

    /** Without the foreground service, background audio dies after about three minutes. */
    isSuspended() {
        return (
            this.inBackground &&
            !this.hasService &&
            this.now - this.lockedAt > LIMIT_WITHOUT_SERVICE_MS
        );
    }

    /** Timers stop in the background. Events and promises go on. */
    timersRun() {
        return !this.inBackground;
    }

    get holdsAudio() {
        return this.hasFocus || this.hasService;
    }

    /** Focus is taken unless mixing, and switching back to mixing does not give it up. */
    play(player) {
        const mixing = this.mode?.interruptionMode;
        if (!this.hasFocus && !this.inCall && mixing !== 'mixWithOthers') {
            this.hasFocus = true;
            this.setMusic(mixing === 'duckOthers' ? 'ducked' : 'stopped');
        }
        player.playWhenReady = true;
        player.start();
    }

    pause(player) {
        player.playWhenReady = false;
        if (!player.playing) return;
        player.stop();
        this.onPlayerStopped();
    }

    replaysOnSeek(player) {
        return player.playWhenReady;
    }

    onPlayerStopped() {
        if (this.playing.some(({ registered }) => registered)) return;
        this.hasFocus = false;
        this.setMusic('full');
    }

    setLockScreen(active) {
        if (active && this.hasService) throw new Error('Session ID must be unique');
        if (active && this.inBackground)
            throw new Error('A service cannot start in the background');
        this.hasService = active;
    }

    /** The headset's button, or the one on the lock screen, reaches the loop. */
    unplugHeadphones() {
        this.playing.filter(({ loop }) => loop).forEach((player) => this.pause(player));
    }

    startCall() {
        this.inCall = true;
        if (!this.hasFocus) return;
        this.playing.filter(({ registered }) => registered).forEach((player) => this.pause(player));
    }

    endCall() {
        this.inCall = false;
    }
}
