import { create } from 'zustand';

import { audioWarningSlot } from '@/storage/slots';

import { vault } from './saving';

const readWarning = (): boolean =>
    vault.read(audioWarningSlot, () => useAudioWarning.setState(readWarning())) ?? false;

/** Whether to show "Audio may not play when locked". It lasts until it is dismissed. */
export const useAudioWarning = create<boolean>(readWarning);

export const setAudioWarning = (shown: boolean): void => {
    if (shown === useAudioWarning.getState()) return;
    useAudioWarning.setState(shown);
    vault.change(audioWarningSlot, () => shown || null);
};
