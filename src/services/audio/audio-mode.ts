import { setAudioModeAsync, type AudioMode } from 'expo-audio';

import { useSettings } from '@/stores/settings';

import { reportRefusal } from './trouble';

export type Mixing = 'mixWithOthers' | 'duckOthers';

let applied: string | null = null;

// A field that is left out is reset, so the mode is always given whole.
const modeFor = (interruptionMode: Mixing): AudioMode => ({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: useSettings.getState().backgroundAudio,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
});

export const isInMode = (mixing: Mixing): boolean => applied === JSON.stringify(modeFor(mixing));

/** Tells whether the mode changed. Android re-routes the speaker on each call, so repeats are skipped. */
export const switchMode = async (mixing: Mixing): Promise<boolean> => {
    if (isInMode(mixing)) return false;
    const mode = modeFor(mixing);
    try {
        await setAudioModeAsync(mode);
    } catch {
        reportRefusal();
        return false;
    }
    applied = JSON.stringify(mode);
    return true;
};
