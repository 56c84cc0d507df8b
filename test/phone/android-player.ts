import { Player } from './player';

const SEEK_MS = 20;
const PREPARE_MS = 40;

/** expo-audio's AudioPlayer.kt, over an ExoPlayer, which plays when it is ready and wants to. */
export class AndroidPlayer extends Player {
    state = 'ready';
    playWhenReady = false;
    registered = true;
    /** The module plays these again when it gets the focus back. */
    pausedByCall = false;
    #loads = 0;

    play() {
        if (this.phone.brokenSounds.has(this.name)) throw new Error('The player failed');
        if (!this.phone.audioEnabled) return;
        this.phone.requestFocus();
        this.setPlayWhenReady(true);
    }

    pause() {
        this.setPlayWhenReady(false);
    }

    seekTo(seconds) {
        return this.phone.callAsync(() => {
            if (this.state !== 'idle') this.#buffer(SEEK_MS);
            this.moveTo(seconds * 1000);
        });
    }

    replace() {
        this.emit();
        this.#buffer(PREPARE_MS);
        this.moveTo(0);
    }

    remove() {
        this.registered = false;
    }

    setActiveForLockScreen(active, { title, artist } = {}) {
        const { phone } = this;
        if (active && phone.mediaControl) throw new Error('Session ID must be unique');
        if (active && phone.inBackground)
            throw new Error('A service cannot start in the background');
        phone.mediaControl = active ? { player: this, title, artist } : null;
    }

    updateLockScreenMetadata({ title, artist }) {
        if (this.phone.mediaControl?.player !== this) return;
        Object.assign(this.phone.mediaControl, { title, artist });
        this.phone.titleChanges++;
    }

    start() {
        if (!this.playing) this.phone.onPlayerStarted(this);
        super.start();
    }

    /** A media session's command goes straight to the ExoPlayer, so it asks for no focus. */
    obey(command) {
        if (command === 'stop') this.goIdle();
        else this.setPlayWhenReady(command === 'play');
    }

    setPlayWhenReady(wanted) {
        this.playWhenReady = wanted;
        if (wanted && this.state === 'ready') this.start();
        else if (!wanted && this.playing) {
            this.#enter('ready');
            this.emit();
        }
    }

    /** A media Stop or an error. Only a new source brings the player back. */
    goIdle(error = null) {
        this.#enter('idle');
        if (error) this.emit({ error });
        this.emit();
    }

    fail() {
        this.goIdle('Source error');
    }

    reachEnd() {
        this.#enter('ended');
        this.emit({ didJustFinish: true });
    }

    #enter(state) {
        const wasPlaying = this.playing;
        this.#loads++;
        this.state = state;
        this.halt();
        if (wasPlaying) this.phone.onPlayerStopped();
    }

    #buffer(ms) {
        // While it buffers, the module reports what the player was doing before.
        const playing = this.playing;
        this.#enter('buffering');
        this.emit({ playing });
        const load = this.#loads;
        this.phone.after(ms, () => {
            if (load !== this.#loads) return;
            if (this.phone.unreadableSounds.has(this.name)) return this.fail();
            this.state = 'ready';
            if (this.playWhenReady) this.start();
            else this.emit();
        });
    }
}
