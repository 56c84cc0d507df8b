import { create } from 'zustand';

import { audioWarningSlot } from '@/storage/slots';

import { follow, vault } from './saving';

/** Whether to show "Audio may not play when locked". It lasts until it is dismissed. */
export const useAudioWarning = create<boolean>(() => false);
follow(audioWarningSlot, (stored) => useAudioWarning.setState(stored ?? false));

export const setAudioWarning = (shown: boolean): void => {
    if (shown === useAudioWarning.getState()) return;
    useAudioWarning.setState(shown);
    vault.change(audioWarningSlot, () => shown || null);
};
