import { Platform } from 'react-native';

import { t } from '@/locale/i18n';

import { Track } from './track';

const HEARTBEAT_MS = 100;
/** A loop that fails this often without playing for a second is not restarted at once again. */
const MOST_FAILURES = 3;

export interface LoopListeners {
    /** Comes with every status event, which Android still sends when it has stopped JS timers. */
    onHeartbeat: () => void;
    /** On Android: by a headset, the media control or a swipe from Recents, which look alike. */
    onStoppedFromOutside: () => void;
    /** The loop has started or stopped unasked, for whatever reason. */
    onChange: () => void;
}

/** A near-silent loop. While it plays, neither OS suspends the app. */
export class KeepAlive {
    private readonly track: Track;
    /** What Android's media control reads, while it is shown. */
    private controlText: string | null = null;
    private failures = 0;

    constructor({ onHeartbeat, onStoppedFromOutside, onChange }: LoopListeners) {
        this.track = new Track('keep-alive', {
            updateInterval: HEARTBEAT_MS,
            setUp: (player) => {
                player.loop = true;
                // Android gives audio focus back only when no registered player is playing. `remove`
                // just unregisters this one, so that the music comes back after each gong.
                if (Platform.OS === 'android') player.remove();
            },
            onChange: (change) => {
                if (change === 'stopped') onStoppedFromOutside();
                if (change !== 'failed' || ++this.failures <= MOST_FAILURES) onChange();
            },
            onStatus: ({ playing, currentTime }) => {
                if (playing && currentTime >= 1) this.failures = 0;
                onHeartbeat();
            },
        });
    }

    get isOn(): boolean {
        return this.track.isOn;
    }

    /** iOS can pause the loop unreported. On Android a restart before the report would hide a swipe. */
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
    showControl(title: string, isPaused: boolean): void {
        const { player } = this.track;
        // The artist is the control's second line.
        const lines = { title, artist: t(`mediaControl.${isPaused ? 'toResume' : 'toPause'}`) };
        if (!player || JSON.stringify(lines) === this.controlText) return;
        if (this.controlText === null) player.setActiveForLockScreen(true, lines);
        else player.updateLockScreenMetadata(lines);
        this.controlText = JSON.stringify(lines);
    }

    hideControl(): void {
        if (this.controlText !== null) this.track.player?.setActiveForLockScreen(false);
        this.controlText = null;
    }
}
