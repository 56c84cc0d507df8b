import type { AudioPlayer } from 'expo-audio';

import type { Cue } from '@/domain/cues';

import { Track } from './track';

/** Longer than any cue. On iOS, one that is cut off by a call or by unplugging reports nothing. */
const LONGEST_RING_MS = 5000;

/** On Android a headset's Play can reach any player, so a cue has a volume only while it rings. */
const mute = (player: AudioPlayer): void => {
    player.volume = 0;
};

/** One sound. It is rewound as soon as it ends, so that striking it needs no wait. */
export class CuePlayer extends Track {
    private atStart = true;
    private isDue = false;
    private ringTimer?: ReturnType<typeof setTimeout>;

    constructor(
        cue: Cue,
        private readonly onOver: () => void,
    ) {
        super(cue, { setUp: mute, onChange: () => this.finish() });
    }

    get isRinging(): boolean {
        return this.isDue || this.isOn;
    }

    /** Starts the player silently and stops it, after which a browser lets it play unasked. */
    prime(): void {
        if (this.isOn) return;
        this.play(0);
        this.pause();
    }

    /** Counts the cue as ringing from now, so that the music ducks and the loop stays on for it. */
    markDue(): void {
        this.isDue = true;
    }

    async strike(volume: number): Promise<void> {
        if (!this.atStart) await this.rewind();
        this.play(volume);
        this.isDue = false;
        this.atStart = false;
        if (this.isOn) this.ringTimer = setTimeout(() => this.finish(), LONGEST_RING_MS);
        else this.finish();
    }

    /** For a cue that has ended or failed, or that was started or stopped from outside. */
    private finish(): void {
        void this.rewind();
        this.onOver();
    }

    private async rewind(): Promise<void> {
        clearTimeout(this.ringTimer);
        // Android would replay an ended player as soon as it is moved back.
        this.pause();
        if (this.player) mute(this.player);
        await this.seekToStart();
        this.atStart = true;
    }
}
