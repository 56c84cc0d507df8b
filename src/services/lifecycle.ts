import { AppState, type AppStateStatus } from 'react-native';

import { setAudioWarning } from '@/stores/audio-warning';
import { useRun } from '@/stores/run';
import { vault } from '@/stores/saving';
import { useSettings } from '@/stores/settings';

import { loadSounds } from './audio/run-audio';
import { keepScreenOn } from './keep-awake';
import { recoverSavedRun } from './recovery';
import { checkpoint, pauseRunSilently, resumeRun, tick } from './run-driver';

/** A gong later than this was held up by the OS, and not by a busy moment. */
const TOO_LATE_MS = 2000;

let launched = false;
let inBackground = false;

// iOS also reports `inactive`, for a banner or the app switcher. That changes nothing.
const onAppState = (state: AppStateStatus): void => {
    if (state === 'background') {
        if (!useSettings.getState().backgroundAudio) pauseRunSilently();
        checkpoint();
        vault.flush();
        inBackground = true;
    } else if (state === 'active') {
        tick();
        inBackground = false;
        if (useRun.getState().run) keepScreenOn();
    }
};

const warnOfLateGongs = (): void => {
    useRun.subscribe((_, { run: before }) => {
        const deadline = before?.phaseEndsAt ?? Infinity;
        if (inBackground && Date.now() - deadline > TOO_LATE_MS) setAudioWarning(true);
    });
};

/** Wires the run to the device, once. It plays nothing and does not read the log. */
export const launch = (): void => {
    if (launched) return;
    launched = true;
    loadSounds({ onHeartbeat: tick, onControlPause: pauseRunSilently, onControlPlay: resumeRun });
    recoverSavedRun();
    warnOfLateGongs();
    AppState.addEventListener('change', onAppState);
};
