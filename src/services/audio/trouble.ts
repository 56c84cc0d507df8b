import { setAudioWarning } from '@/stores/audio-warning';

/** Whatever goes wrong with a sound ends here: the run goes on, and the banner tells the user. */
export const reportTrouble = (): void => setAudioWarning(true);
