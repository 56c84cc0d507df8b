import { Platform } from 'react-native';

import type { Cue } from '@/domain/cues';
import { remainingMs, type Run } from '@/domain/run';
import { useSettings } from '@/stores/settings';

import { Track } from './track';

/** From here on, the next tick or the gong is at most a second away. */
const COUNTDOWN_REACH_MS = 4000;

/**
 * Both phones let the music up as soon as no cue is playing, so it would pump between the ticks.
 * A near-silent player holds it down from the first tick to the gong.
 */
export class CountdownDip {
    /** Whether the countdown's ticks have begun. */
    isDue = false;
    private readonly track: Track;

    constructor(onChange: () => void) {
        this.track = new Track('keep-alive', { setUp: (player) => (player.loop = true), onChange });
    }

    follow(run: Run, cue: Cue | null): void {
        this.isDue =
            (this.isDue || cue === 'tick') &&
            !run.paused &&
            (run.phase === 'prep' || run.phase === 'rest') &&
            remainingMs(run) <= COUNTDOWN_REACH_MS &&
            useSettings.getState().countdown;
    }

    load(): void {
        if (Platform.OS !== 'web') this.track.load();
    }

    reconcile(): void {
        // A browser ducks nothing.
        if (this.isDue === this.track.isOn || Platform.OS === 'web') return;
        if (this.isDue) this.track.play(1);
        else this.track.pause();
    }
}
