import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import { startPlayback, stopPlayback } from './playback';
import { soundFile, type SoundName } from './sound-files';
import { reportRefusal, reportTrouble } from './trouble';

/** What a player did without the app asking: by reaching its end, or for the OS or a headset. */
type TrackChange = 'started' | 'stopped' | 'failed';

interface TrackOptions {
    /** Runs whenever the player has been given its source. */
    setUp: (player: AudioPlayer) => void;
    onChange: (change: TrackChange) => void;
    onStatus?: (status: AudioStatus) => void;
    updateInterval?: number;
}

/** One file's native player. It is made when first needed, and reloaded after a failure. */
export class Track {
    /** Missing until `load` has worked. */
    player?: AudioPlayer;
    /** Whether the player is playing, as far as the app has asked or been told. */
    isOn = false;
    private isIdle = false;
    private hasFailed = false;

    constructor(
        private readonly name: SoundName,
        private readonly options: TrackOptions,
    ) {}

    /** After an error, or a media Stop on Android, `play()` does nothing until the source is set. */
    load(): AudioPlayer | null {
        if (this.player && !this.isIdle && !this.hasFailed) return this.player;
        try {
            // A player that died while playing would start again as soon as it had a source.
            this.pause();
            this.player?.replace(soundFile(this.name));
            this.player ??= this.createPlayer();
            this.isIdle = this.hasFailed = false;
            this.options.setUp(this.player);
            return this.player;
        } catch {
            reportTrouble();
            return null;
        }
    }

    play(volume = 1): void {
        const player = this.load();
        if (!player) return;
        try {
            startPlayback(player, volume);
            this.isOn = true;
        } catch {
            this.isOn = false;
            reportRefusal();
        }
    }

    pause(): void {
        this.isOn = false;
        if (this.player) stopPlayback(this.player);
    }

    /** A player that cannot be moved counts as failed, so a new source brings it to its start. */
    async seekToStart(): Promise<void> {
        await this.player?.seekTo(0).catch(() => this.fail());
    }

    private fail(): void {
        this.hasFailed = true;
        reportTrouble();
    }

    private createPlayer(): AudioPlayer {
        const { updateInterval, onChange, onStatus } = this.options;
        const player = createAudioPlayer(soundFile(this.name), { updateInterval });
        player.addListener('playbackStatusUpdate', (status) => {
            const change = this.changeIn(status, player);
            this.isIdle = status.playbackState === 'idle';
            if (change) {
                this.isOn = change === 'started';
                if (change === 'failed') this.fail();
                onChange(change);
            }
            onStatus?.(status);
        });
        return player;
    }

    private changeIn(status: AudioStatus, player: AudioPlayer): TrackChange | null {
        const { error, didJustFinish, playing } = status;
        if (error) return 'failed';
        if (didJustFinish) return this.isOn ? 'stopped' : null;
        // Events come late, so one that the player itself contradicts is about an earlier call.
        if (playing === this.isOn || playing === player.paused) return null;
        if (playing) return 'started';
        // Android counts a player that is still loading as paused.
        return player.isBuffering ? null : 'stopped';
    }
}
