import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { inCountdown, type Cue } from '@/domain/cues';
import type { Run } from '@/domain/run';
import { useSettings } from '@/stores/settings';

import { Track } from './track';

/**
 * Both phones let the music up as soon as no cue is playing, so it would pump between the ticks.
 * A near-silent player holds it down from the countdown's first sound to its gong.
 */
export class CountdownDip extends Track {
    isDue = false;

    constructor(onChange: () => void) {
        super('keep-alive', { setUp: (player) => (player.loop = true), onChange });
    }

    follow(run: Run, cue: Cue | null): void {
        const hasBegun = this.isDue || cue !== null;
        this.isDue = hasBegun && inCountdown(run) && useSettings.getState().countdown;
    }

    /** A browser ducks nothing, so it gets no player. */
    override load(): AudioPlayer | null {
        return Platform.OS === 'web' ? null : super.load();
    }

    reconcile(): void {
        if (this.isDue === this.isOn) return;
        if (this.isDue) this.play();
        else this.pause();
    }
}
