import { Phone } from './phone';

const SUSPENDED_AFTER_MS = 3000;
const SESSION_RELEASED_AFTER_MS = 100;

/** The silent switch is on. */
export class IPhone extends Phone {
    os = 'ios';
    sessionActive = false;
    quietSince = 0;

    /** A background app that plays nothing is suspended. Until then, its timers run. */
    isSuspended() {
        const quietFor = this.now - Math.max(this.quietSince, this.lockedAt);
        return this.inBackground && this.playing.length === 0 && quietFor > SUSPENDED_AFTER_MS;
    }

    timersRun() {
        return !this.isSuspended();
    }

    get holdsAudio() {
        return this.sessionActive;
    }

    /** Activates the session, which is when its mode reaches the music. */
    play(player) {
        if (this.inCall) throw new Error('Session activation failed');
        this.sessionActive = true;
        const levels = { mixWithOthers: 'full', duckOthers: 'ducked' };
        this.setMusic(levels[this.mode?.interruptionMode] ?? 'stopped');
        if (!this.inBackground || this.mode?.shouldPlayInBackground) player.start();
    }

    pause(player) {
        player.stop();
        this.onPlayerStopped();
    }

    onPlayerStopped() {
        this.quietSince = this.now;
        this.after(SESSION_RELEASED_AFTER_MS, () => {
            if (this.playing.length > 0) return;
            this.sessionActive = false;
            this.setMusic('full');
        });
    }

    setLockScreen() {
        throw new Error('On iOS this would take the lock screen from the music');
    }

    /** Every player pauses for good, and the app is told nothing. */
    unplugHeadphones() {
        this.playing.forEach((player) => player.stop({ quietly: true }));
        this.quietSince = this.now;
    }

    startCall() {
        this.inCall = true;
        this.interrupted = this.playing;
        this.unplugHeadphones();
    }

    endCall({ resumes = true } = {}) {
        this.inCall = false;
        if (resumes) this.interrupted.forEach((player) => player.start());
    }
}
