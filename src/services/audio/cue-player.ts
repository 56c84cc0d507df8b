import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { startPlayback } from './playback';
import { reportTrouble } from './trouble';

/** Longer than any cue. One that a call cuts off never reports its end. */
const LONGEST_RING_MS = 5000;

/** One sound. It is rewound as soon as it ends, so that striking it needs no wait. */
export class CuePlayer {
    private readonly player: AudioPlayer;
    private atStart = true;
    private isRewinding = false;
    private strikes = 0;
    private ringsUntil = -Infinity;

    constructor(
        source: number,
        private readonly onOver: () => void,
    ) {
        this.player = createAudioPlayer(source);
        this.player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
            if (error) this.fail();
            // While a strike waits for its seek, a report of the end is about the strike before.
            else if (didJustFinish && !this.isRewinding) this.makeReady().catch(reportTrouble);
        });
    }

    get isRinging(): boolean {
        return performance.now() < this.ringsUntil;
    }

    /** Counts the cue as ringing from now, so that the music ducks and the loop stays on for it. */
    expectStrike(): void {
        this.ringsUntil = performance.now() + LONGEST_RING_MS;
    }

    async strike(volume: number): Promise<void> {
        this.strikes++;
        try {
            if (!this.atStart) {
                this.isRewinding = true;
                await this.rewind().finally(() => (this.isRewinding = false));
            }
            this.atStart = false;
            startPlayback(this.player, volume);
        } catch {
            this.fail();
        }
    }

    private async rewind(): Promise<void> {
        // Android would replay an ended player as soon as it is moved back.
        if (Platform.OS === 'android') this.player.pause();
        await this.player.seekTo(0);
    }

    private async makeReady(): Promise<void> {
        const strikes = this.strikes;
        this.fallSilent();
        await this.rewind();
        if (strikes === this.strikes) this.atStart = true;
    }

    private fail(): void {
        reportTrouble();
        this.fallSilent();
    }

    private fallSilent(): void {
        if (!this.isRinging) return;
        this.ringsUntil = -Infinity;
        this.onOver();
    }
}
