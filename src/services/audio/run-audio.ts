import { Platform } from 'react-native';

import { CUES, type Cue } from '@/domain/cues';
import { useSettings } from '@/stores/settings';

import { createCallQueue } from '../call-queue';
import { CuePlayer } from './cue-player';
import { KeepAlive } from './keep-alive';
import { NEEDS_PRIMING } from './playback';
import { isInMode, switchMode, type Mixing } from './audio-mode';
import { soundFile } from './sound-files';
import { reportTrouble } from './trouble';

export type Activity = 'idle' | 'running' | 'paused';

/** iOS can pause the loop without a word, so it is also looked at this often. */
const INSPECT_EVERY_MS = 1000;

const enqueue = createCallQueue(reportTrouble);

let cues: Record<Cue, CuePlayer>;
let loop: KeepAlive;
let activity: Activity = 'idle';
let inspectedAt = -Infinity;
let primed = !NEEDS_PRIMING;

const isRinging = (): boolean => Object.values(cues).some((cue) => cue.isRinging);

const wantsLoop = (): boolean =>
    useSettings.getState().backgroundAudio &&
    (activity === 'running' || (activity === 'idle' && loop.isOn && isRinging()));

/**
 * Android ducks while a cue holds the focus. iOS ducks while the session is active, which the
 * loop makes all the time, so there the mode has to follow the cues.
 */
const wantedMixing = (): Mixing => {
    const { duckOthers, backgroundAudio } = useSettings.getState();
    const followsCues = Platform.OS !== 'android' && backgroundAudio;
    return duckOthers && (!followsCues || isRinging()) ? 'duckOthers' : 'mixWithOthers';
};

/** Brings the loop and the mode to what is wanted now, from whatever state they are in. */
const reconcile = async (): Promise<void> => {
    if (!wantsLoop()) {
        loop.pause();
        if (activity === 'idle') loop.leaveLockScreen();
    } else if (!loop.isOn || !loop.isPlaying) {
        // Started in any other mode, the loop would hold the music down for the whole session.
        await switchMode('mixWithOthers');
        loop.play();
    }
    const switched = await switchMode(wantedMixing());
    // iOS applies a mode when the session is activated, which `play` does.
    if (switched && loop.isOn && Platform.OS === 'ios') loop.play();
};

const settle = (): void => {
    inspectedAt = performance.now();
    enqueue(reconcile);
};

const inspect = (): void => {
    if (loop.isOn && performance.now() - inspectedAt >= INSPECT_EVERY_MS) settle();
};

/** Creates the players. It plays nothing and takes no audio focus. */
export const loadSounds = (onHeartbeat: () => void): void => {
    cues = Object.fromEntries(
        CUES.map((cue) => [cue, new CuePlayer(soundFile(cue), settle)]),
    ) as typeof cues;
    loop = new KeepAlive({
        onHeartbeat: () => {
            onHeartbeat();
            inspect();
        },
        onMeddling: settle,
    });
};

export const playCue = (cue: Cue): void => {
    const { gongVolume } = useSettings.getState();

    const strike = (): void => void cues[cue].strike(gongVolume);
    cues[cue].expectStrike();
    // Mid-run the session is already set up, and the gong does not wait for the music to dip.
    const isSetUp = loop.isOn || isInMode(wantedMixing());
    settle();
    if (isSetUp) strike();
    else enqueue(strike);
};

/** Called at every step of a run, with what the run is doing and the sound that is due. */
export const soundRun = (next: Activity, cue: Cue | null): void => {
    const changed = next !== activity;
    activity = next;
    if (!primed) {
        primed = true;
        for (const player of Object.values(cues)) void player.strike(0);
    }
    if (cue) playCue(cue);
    if (changed) settle();
    else inspect();
};
