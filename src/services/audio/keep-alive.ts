import { AppState, Platform } from 'react-native';

import { Track, type TrackChange } from './track';

const HEARTBEAT_MS = 100;
/** A loop that fails this often without playing for a second is not restarted at once again. */
const MOST_FAILURES = 3;

export interface LoopListeners {
    /** Comes with every status event, which Android still sends when it has stopped JS timers. */
    onHeartbeat: () => void;
    /** Android's media control, or a swipe from Recents, while the app is in the background. */
    onControlPause: () => void;
    onControlPlay: () => void;
    /** The loop has started or stopped unasked, for whatever reason. */
    onChange: () => void;
}

/** A near-silent loop. While it plays, neither OS suspends the app. */
export class KeepAlive {
    private readonly track: Track;
    private controlTitle: string | null = null;
    private failures = 0;

    constructor(private readonly listeners: LoopListeners) {
        this.track = new Track('keep-alive', {
            updateInterval: HEARTBEAT_MS,
            setUp: (player) => {
                player.loop = true;
                // Android gives audio focus back only when no registered player is playing. `remove`
                // just unregisters this one, so that the music comes back after each gong.
                if (Platform.OS === 'android') player.remove();
            },
            onChange: (change) => this.follow(change),
            onStatus: ({ playing, currentTime }) => {
                if (playing && currentTime >= 1) this.failures = 0;
                listeners.onHeartbeat();
            },
        });
    }

    get isOn(): boolean {
        return this.track.isOn;
    }

    /** iOS can pause the loop without a word. Android reports it, and the report must come first. */
    get needsStarting(): boolean {
        return !this.isOn || (Platform.OS !== 'android' && this.track.player?.paused === true);
    }

    /** Tells whether there is a player that can play. */
    load(): boolean {
        return this.track.load() !== null;
    }

    play(): void {
        this.track.play(1);
    }

    pause(): void {
        if (this.isOn) this.track.pause();
    }

    /** The control comes with the foreground service, without which Android allows three minutes. */
    showControl(title: string): void {
        const { player } = this.track;
        if (!player || title === this.controlTitle) return;
        if (this.controlTitle === null) player.setActiveForLockScreen(true, { title });
        else player.updateLockScreenMetadata({ title });
        this.controlTitle = title;
    }

    hideControl(): void {
        if (this.controlTitle !== null) this.track.player?.setActiveForLockScreen(false);
        this.controlTitle = null;
    }

    private follow(change: TrackChange): void {
        if (change === 'failed' && ++this.failures > MOST_FAILURES) return;
        // On screen, a speaker's button is meant for the music. Only Android has a control.
        const obeysControl = this.controlTitle !== null && AppState.currentState === 'background';
        if (change === 'started' && obeysControl) this.listeners.onControlPlay();
        if (change === 'stopped' && obeysControl) {
            // After a Stop, the control's Play would find the player idle.
            this.track.load();
            this.listeners.onControlPause();
        }
        this.listeners.onChange();
    }
}
