import { Phone } from './phone';
import { Player } from './player';

const SUSPENDED_AFTER_MS = 3000;
const SESSION_RELEASED_AFTER_MS = 100;

/** expo-audio's AudioPlayer.swift, over an AVPlayer. */
class IPhonePlayer extends Player {
    state = 'readyToPlay';

    play() {
        const { phone } = this;
        if (phone.brokenSounds.has(this.name)) throw new Error('The player failed');
        phone.activateSession();
        const mayPlay = !phone.inBackground || phone.mode?.shouldPlayInBackground;
        const hasMore = this.loop || this.positionMs < this.lengthMs;
        if (mayPlay && hasMore && this.state !== 'failed') this.start();
    }

    pause() {
        const wasPlaying = this.playing;
        this.halt();
        if (wasPlaying) this.emit();
        this.phone.onPlayerStopped();
    }

    seekTo(seconds) {
        return this.phone.callAsync(() => {
            const wasPlaying = this.playing;
            this.moveTo(seconds * 1000);
            if (wasPlaying) this.start();
            else this.emit();
        });
    }

    replace() {
        this.moveTo(0);
        this.state = 'readyToPlay';
    }

    remove() {
        throw new Error('On iOS the session would be released under this player');
    }

    setActiveForLockScreen() {
        throw new Error('On iOS this would take the lock screen from the music');
    }

    fail() {
        this.halt();
        this.state = 'failed';
        this.emit({ error: 'The operation could not be completed' });
        this.phone.quietSince = this.phone.now;
    }

    reachEnd() {
        this.halt();
        this.emit({ didJustFinish: true });
        this.phone.onPlayerStopped();
    }
}

/** The silent switch is on. */
export class IPhone extends Phone {
    os = 'ios';
    Player = IPhonePlayer;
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

    /** This is when the session's mode reaches the music. */
    activateSession() {
        if (this.inCall) throw new Error('Session activation failed');
        this.sessionActive = true;
        this.#applyMode();
    }

    #applyMode() {
        const levels = { mixWithOthers: 'full', duckOthers: 'ducked' };
        this.setMusic(levels[this.mode?.interruptionMode] ?? 'stopped');
    }

    onPlayerStopped() {
        this.quietSince = this.now;
        this.after(SESSION_RELEASED_AFTER_MS, () => {
            if (this.playing.length > 0) return;
            this.sessionActive = false;
            this.setMusic('full');
        });
    }

    setAudioActive() {
        throw new Error('On iOS this would stop the loop');
    }

    stopForBackground() {
        this.playing.forEach((player) => player.pause());
    }

    /** Every player pauses for good, and the app is told nothing. */
    unplugHeadphones() {
        this.playing.forEach((player) => player.halt());
        this.quietSince = this.now;
    }

    startCall() {
        this.inCall = true;
        this.interrupted = this.playing;
        this.wasActive = this.sessionActive;
        this.sessionActive = false;
        this.unplugHeadphones();
    }

    endCall({ resumes = true } = {}) {
        this.inCall = false;
        // The module activates an interrupted session again, even if it has nothing to play.
        if (this.wasActive) this.#applyMode();
        // In duck mode it only restores the players' volume.
        if (!resumes || this.mode?.interruptionMode === 'duckOthers') return;
        for (const player of this.interrupted) {
            this.sessionActive = true;
            player.start();
        }
    }
}
