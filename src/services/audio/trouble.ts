import { AppState, Platform } from 'react-native';

import { setAudioWarning } from '@/stores/audio-warning';

/** Whatever goes wrong with a sound ends here: the run goes on, and the banner tells the user. */
export const reportTrouble = (): void => setAudioWarning(true);

/**
 * For a play or a change of mode that threw. iOS refuses those during a call, which on screen says
 * nothing about what will happen once the phone is locked.
 */
export const reportRefusal = (): void => {
    if (Platform.OS !== 'ios' || AppState.currentState === 'background') reportTrouble();
};
