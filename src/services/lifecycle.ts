import { AppState, type AppStateStatus } from 'react-native';

import { setAudioWarning } from '@/stores/audio-warning';
import { useRun } from '@/stores/run';
import { vault } from '@/stores/saving';
import { useSettings } from '@/stores/settings';

import { loadSounds, releaseLateFocus } from './audio/run-audio';
import { keepScreenOn } from './keep-awake';
import { recoverSavedRun } from './recovery';
import { checkpoint, pauseRunSilently, tick } from './run-driver';

/** A gong later than this was held up by the OS, and not by a busy moment. */
const TOO_LATE_MS = 2000;
/** The two signs of one swipe from Recents come within this of each other, in either order. */
const SAME_SWIPE_MS = 3000;

let launched = false;
let inBackground = false;
const signOfSwipeAt = { loopStopped: -Infinity, screensGone: -Infinity };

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
        releaseLateFocus();
        if (useRun.getState().run) keepScreenOn();
    }
};

const warnOfLateGongs = (): void => {
    useRun.subscribe((_, { run: before }) => {
        const deadline = before?.phaseEndsAt ?? Infinity;
        if (inBackground && Date.now() - deadline > TOO_LATE_MS) setAudioWarning(true);
    });
};

/** Neither sign is enough: an earbud stops the loop too, and Android drops screens to save memory. */
const noteSignOfSwipe = (sign: keyof typeof signOfSwipeAt): void => {
    signOfSwipeAt[sign] = performance.now();
    const { loopStopped, screensGone } = signOfSwipeAt;
    if (Math.abs(loopStopped - screensGone) <= SAME_SWIPE_MS) pauseRunSilently();
};

// On screen, they have only made way for the crash screen.
const onScreensUnmount = (): void => {
    if (inBackground) noteSignOfSwipe('screensGone');
};

/**
 * The root screen's effect, which returns its cleanup. The first call wires the run to the device.
 * It plays nothing, and reads the log only to check a saved run against it.
 */
export const launch = (): (() => void) => {
    if (launched) return onScreensUnmount;
    launched = true;
    loadSounds({ onHeartbeat: tick, onStoppedFromOutside: () => noteSignOfSwipe('loopStopped') });
    recoverSavedRun();
    warnOfLateGongs();
    AppState.addEventListener('change', onAppState);
    return onScreensUnmount;
};
