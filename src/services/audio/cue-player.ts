import type { AudioPlayer } from 'expo-audio';

import type { Cue } from '@/domain/cues';

import { Track } from './track';
import { reportTrouble } from './trouble';

/** Longer than any cue. On iOS, one that a call cuts off never reports its end. */
const LONGEST_RING_MS = 5000;

/** On Android a headset's Play can reach any player, so a cue has a volume only while it rings. */
const mute = (player: AudioPlayer): void => {
    player.volume = 0;
};

/** One sound. It is rewound as soon as it ends, so that striking it needs no wait. */
export class CuePlayer {
    private readonly track: Track;
    private atStart = true;
    private isDue = false;
    private struckAt = -Infinity;

    constructor(
        cue: Cue,
        private readonly onOver: () => void,
    ) {
        // Whether it ended, failed, or was started or stopped from outside, it goes back to rest.
        const onChange = (): void => {
            this.rewind().catch(reportTrouble);
            onOver();
        };
        this.track = new Track(cue, { setUp: mute, onChange });
    }

    get isRinging(): boolean {
        return (
            this.isDue || (this.track.isOn && performance.now() - this.struckAt < LONGEST_RING_MS)
        );
    }

    load(): void {
        this.track.load();
    }

    /** Starts the player silently and stops it, after which a browser lets it play unasked. */
    prime(): void {
        if (this.track.isOn) return;
        this.track.play(0);
        this.track.pause();
    }

    /** Counts the cue as ringing from now, so that the music ducks and the loop stays on for it. */
    expectStrike(): void {
        this.isDue = true;
    }

    async strike(volume: number): Promise<void> {
        if (!this.atStart) await this.rewind().catch(reportTrouble);
        this.track.play(volume);
        this.isDue = false;
        this.struckAt = performance.now();
        this.atStart = false;
        if (!this.track.isOn) this.onOver();
    }

    private async rewind(): Promise<void> {
        // Android would replay an ended player as soon as it is moved back.
        this.track.pause();
        const { player } = this.track;
        if (player) mute(player);
        await player?.seekTo(0);
        this.atStart = true;
    }
}
