import { setIsAudioActiveAsync } from 'expo-audio';

import { remainingMs, type Run } from '@/domain/run';

const SWEEP_EVERY_MS = 1000;
/** Ten minutes of the app being on screen, since Android's timers stop in the background. */
const SWEEPS_AFTER_A_CUE = 600;

/**
 * Android grants the audio focus that a cue asked for during a call when the call ends. expo-audio
 * tells nobody, and keeps it until a player next stops, with the music down. Switching its audio
 * off and on gives the focus up, and does nothing if none is held, so that is done every second.
 */
export class LateFocus {
    /** `play()` is ignored for these few milliseconds. */
    isSweeping = false;
    private second = NaN;
    private timer?: ReturnType<typeof setTimeout>;

    /** `onDue` should call `sweep`, at a moment when no cue is ringing. */
    constructor(private readonly onDue: () => void) {}

    /** A running run paces the sweeps. Its cues fall on whole seconds, and these fall between. */
    paceBy(run: Run): void {
        clearTimeout(this.timer);
        const second = Math.round(remainingMs(run) / 1000);
        if (second !== this.second) this.onDue();
        this.second = second;
    }

    /** For when no run is running. */
    paceByTimer(sweepsLeft = SWEEPS_AFTER_A_CUE): void {
        clearTimeout(this.timer);
        if (sweepsLeft === 0) return;
        this.timer = setTimeout(() => {
            this.onDue();
            this.paceByTimer(sweepsLeft - 1);
        }, SWEEP_EVERY_MS);
    }

    async sweep(): Promise<void> {
        this.isSweeping = true;
        await setIsAudioActiveAsync(false);
        await setIsAudioActiveAsync(true);
        this.isSweeping = false;
    }
}
